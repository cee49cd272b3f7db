import { getFractions } from '../../../src/scene/aircraft/airframe/surface';
import type { LiveryRegion } from '../../../src/scene/aircraft/liveryAtlas';

export type Outline = [x: number, y: number][];

function formatPoints(outline: Outline): string {
  return outline.map(([x, y]) => `${x.toFixed(3)},${y.toFixed(3)}`).join(' ');
}

export function drawPolygon(outline: Outline, attributes: string): string {
  return `<polygon points="${formatPoints(outline)}" ${attributes}/>`;
}

export function drawPolyline(outline: Outline, attributes: string): string {
  return `<polyline points="${formatPoints(outline)}" fill="none" ${attributes}/>`;
}

/** The stroke's width is in pixels of the texture, whatever the scale of its region. */
export function formatStroke(color: string, widthPx: number): string {
  return `stroke="${color}" stroke-width="${widthPx}" stroke-linejoin="round" vector-effect="non-scaling-stroke"`;
}

export function sampleCurve(getPoint: (fraction: number) => [number, number]): Outline {
  return getFractions(160).map(getPoint);
}

/** `content` is in the coordinates of the region's extent, and is clipped to it. */
export function drawRegion({ pixels, extent }: LiveryRegion, background: string, content: string[]): string {
  return `<svg x="${pixels.x}" y="${pixels.y}" width="${pixels.width}" height="${pixels.height}"
    viewBox="${extent.x} ${extent.y} ${extent.width} ${extent.height}" preserveAspectRatio="none">
    <rect x="${extent.x}" y="${extent.y}" width="${extent.width}" height="${extent.height}" fill="${background}"/>
    ${content.join('')}</svg>`;
}
