import { drawPolygon, drawRegion, type Outline } from './svgShapes';
import { createAllSurfaces } from '../../../src/scene/aircraft/airframe/airframe';
import type { AirframePoint, Surface } from '../../../src/scene/aircraft/airframe/surface';
import { LIVERY_REGIONS } from '../../../src/scene/aircraft/liveryAtlas';

type Projection = (point: AirframePoint) => [number, number];

const projectFromAbove: Projection = ([rightM, , stationM]) => [stationM, rightM];
const projectFromSide: Projection = ([, heightM, stationM]) => [stationM, heightM];

function getQuads({ rings }: Surface): AirframePoint[][] {
  return rings.slice(1).flatMap((ring, previousRingIndex) => {
    const previousRing = rings[previousRingIndex] ?? [];
    return ring.map((_, index) => {
      const nextIndex = (index + 1) % ring.length;
      const corners = [ring[index], ring[nextIndex], previousRing[nextIndex], previousRing[index]];
      return corners.flatMap((vertex) => (vertex ? [vertex.position] : []));
    });
  });
}

/** Adds the blurred union of `outlines` to the channels of `color`. */
function drawLayer(id: string, outlines: Outline[], color: string, blurM: number): string {
  return `<filter id="${id}" x="-50%" y="-50%" width="200%" height="200%"><feGaussianBlur stdDeviation="${blurM}"/></filter>
    <g filter="url(#${id})" style="mix-blend-mode: screen" fill="${color}" stroke="${color}" stroke-width="0.16"
      stroke-linejoin="round">${outlines.map((outline) => drawPolygon(outline, '')).join('')}</g>`;
}

export function drawSilhouettes(): string {
  const quads = createAllSurfaces(0.5).flatMap(getQuads);
  const projectQuadsBelow = (maxHeightM: number, project: Projection): Outline[] =>
    quads
      .filter((quad) => quad.every(([, heightM]) => heightM < maxHeightM))
      .map((quad) => quad.map(project));
  return drawRegion(LIVERY_REGIONS.silhouettes, '#000000', [
    drawLayer('planform', projectQuadsBelow(Infinity, projectFromAbove), '#FF0000', 0.1),
    drawLayer('profile', projectQuadsBelow(Infinity, projectFromSide), '#00FF00', 0.1),
    drawLayer('occlusion', projectQuadsBelow(Infinity, projectFromAbove), '#0000C8', 1.3),
    drawLayer('engines', projectQuadsBelow(1.3, projectFromAbove), '#0000A0', 0.5),
    drawLayer('wheels', projectQuadsBelow(0.4, projectFromAbove), '#0000FF', 0.16),
  ]);
}
