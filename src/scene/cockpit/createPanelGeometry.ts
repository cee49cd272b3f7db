import { type BufferGeometry, Float32BufferAttribute } from 'three';

import { knobs } from './deckFeatures.generated.json';
import { type Facet, FACETS, getFacet } from './deckFolding';
import { getAtlasPoint } from './panelAtlas';
import { createSurfaceGeometry } from './surface';
import { getPolarPoint } from '../../domain/geometry/polar';
import type { Point } from '../../domain/geometry/rect';
import { createSeries } from '../../domain/geometry/series';
import type { SceneQuality } from '../../domain/scene/sceneConfig';

interface ReliefPoint extends Point {
  height: number;
}

interface Relief {
  facet: Facet;
  rows: ReliefPoint[][];
  isClosed: boolean;
}

const CELL_SIZE = { width: 100, height: 40 };
const KNOB_ANGLES_DEG = createSeries(0, 360, 11).slice(1);
/** From the skirt to the centre, in fractions of the knob's radius. */
const KNOB_PROFILE = [
  { radius: 0.92, height: 0 },
  { radius: 0.76, height: 0.7 },
  { radius: 0, height: 0.75 },
];

function createPlate(facet: Facet): Relief {
  const { x, y, width, height } = facet.deckRect;
  const columnXs = createSeries(x, x + width, Math.ceil(width / CELL_SIZE.width) + 1);
  const rows = createSeries(0, 1, Math.ceil(height / CELL_SIZE.height) + 1).map((fraction) =>
    columnXs.map((deckX) => {
      const topY = facet.getTopY?.(deckX) ?? y;
      return { x: deckX, y: topY + (y + height - topY) * fraction, height: 0 };
    }),
  );
  return { facet, rows, isClosed: false };
}

/** Raises the knob's own picture off its panel. */
function createKnob(knob: Point & { radius: number }): Relief {
  const rows = KNOB_PROFILE.map(({ radius, height }) =>
    KNOB_ANGLES_DEG.map((angleDeg) => {
      const { x, y } = getPolarPoint(knob, knob.radius * radius, angleDeg);
      return { x, y, height: knob.radius * height };
    }),
  );
  return { facet: getFacet(knob), rows, isClosed: true };
}

/** `uv` addresses the panel atlas, and `uv1` holds the deck point, which a raycast interpolates. */
export function createPanelGeometry(quality: SceneQuality): BufferGeometry {
  const reliefs = [...FACETS.map(createPlate), ...(quality === 'full' ? knobs.map(createKnob) : [])];
  const uvs: number[] = [];
  const deckPoints: number[] = [];
  for (const { facet, rows } of reliefs) {
    for (const point of rows.flat()) {
      const atlasPoint = getAtlasPoint(facet.region, point);
      uvs.push(atlasPoint.x, 1 - atlasPoint.y);
      deckPoints.push(point.x, point.y);
    }
  }
  const surfaces = reliefs.map(({ facet, rows, isClosed }) => ({
    rows: rows.map((row) => row.map((point) => facet.fold(point, point.height))),
    isClosed,
  }));
  return createSurfaceGeometry(surfaces)
    .setAttribute('uv', new Float32BufferAttribute(uvs, 2))
    .setAttribute('uv1', new Float32BufferAttribute(deckPoints, 2));
}
