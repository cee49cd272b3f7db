import type { Mesh } from 'three';

import { createStrokeMesh } from './createStrokeMesh';
import { convertRectToStroke, type Stroke } from './strokeGeometry';
import type { Airport } from '../../domain/airport/airport';
import { offsetPolyline } from '../../domain/airport/polyline';
import { expandRect, type Rect } from '../../domain/geometry/rect';
import type { PartContext } from '../core/scenePart';

/** The albedo, then 0 for asphalt or 1 for concrete. */
const PAINTS = {
  shoulder: [0.175, 0.168, 0.152, 0],
  taxiway: [0.105, 0.105, 0.107, 0],
  runway: [0.092, 0.092, 0.096, 0],
  apron: [0.29, 0.28, 0.255, 1],
} satisfies Record<string, Stroke['paint']>;

const RUNWAY_SHOULDER_WIDTH_M = 7.5;
const TAXIWAY_SHOULDER_WIDTH_M = 3.5;
/** A shoulder runs this far under the pavement, so that no grass shows between them. */
const SHOULDER_OVERLAP_M = 1;
const FORECOURT_WIDTH_M = 12;

const SURFACE_GLSL = /* glsl */ `
float getHash(vec2 cell) {
  vec3 seed = fract(cell.xyx * 0.1031);
  seed += dot(seed, seed.yzx + 33.33);
  return fract((seed.x + seed.y) * seed.z);
}

float getJoints(vec2 grid, vec2 footprint, vec2 duty) {
  return max(getStripeCoverage(grid.x, duty.x, footprint.x), getStripeCoverage(grid.y, duty.y, footprint.y));
}

// Slabs of uneven tone, with sealed joints and oil stains.
float getConcreteTone(vec2 point, vec2 footprintM, vec2 noise) {
  vec2 grid = point / 5.0;
  vec2 footprint = footprintM / 5.0;
  float slab = (getHash(floor(grid)) - 0.5) * (1.0 - smoothstep(0.1, 0.6, max(footprint.x, footprint.y)));
  float stain = smoothstep(0.16, 0.42, noise.y + 0.25 * noise.x);
  return (1.0 + 0.13 * slab) * (1.0 - 0.55 * getJoints(grid, footprint, vec2(0.012))) * (1.0 - 0.3 * stain);
}

// Paving lanes, some of them resurfaced in patches.
float getAsphaltTone(vec2 point, vec2 footprintM) {
  vec2 cellM = vec2(31.0, 4.5);
  vec2 grid = point / cellM + vec2(0.0, 0.5);
  vec2 footprint = footprintM / cellM;
  vec2 inset = clamp((0.5 - abs(fract(grid) - 0.5)) / (footprint + 1e-4), 0.0, 1.0);
  float repair = step(0.93, getHash(floor(grid))) * inset.x * inset.y;
  repair *= 1.0 - smoothstep(0.2, 0.7, max(footprint.x, footprint.y));
  return (1.0 - 0.2 * repair) * (1.0 - 0.3 * getStripeCoverage(grid.y, 0.012, footprint.y));
}

vec4 getSurface(vec2 point) {
  vec2 footprintM = fwidth(point);
  vec2 noise = sampleNoise(point, vec2(83.0));
  float tone = vPaint.a > 0.5 ? getConcreteTone(point, footprintM, noise) : getAsphaltTone(point, footprintM);
  float roughness = 1.0 - 0.55 * vPaint.a;
  tone *= 1.0 + roughness * (0.34 * noise.y + 0.22 * noise.x);
  #ifdef HAS_FINE_DETAIL
    vec2 fineNoise = sampleNoise(point, vec2(7.3));
    tone *= 1.0 + roughness * (0.5 * fineNoise.x + 0.14 * fineNoise.y);
  #endif
  return vec4(vPaint.rgb * tone * (1.0 - 0.78 * getRubber(point)), 1.0);
}
`;

function createRunwayShoulders(runway: Rect): Stroke[] {
  const height = RUNWAY_SHOULDER_WIDTH_M + SHOULDER_OVERLAP_M;
  return [runway.y - RUNWAY_SHOULDER_WIDTH_M, runway.y + runway.height - SHOULDER_OVERLAP_M].map((y) =>
    convertRectToStroke({ ...runway, y, height }, PAINTS.shoulder),
  );
}

export function createPavement(context: PartContext, { buildings, pavement, runway }: Airport): Mesh {
  const strokes: Stroke[] = [
    ...buildings.map(({ rect }) => convertRectToStroke(expandRect(rect, FORECOURT_WIDTH_M), PAINTS.shoulder)),
    ...pavement.edges.map((points) => ({
      points: offsetPolyline(points, (TAXIWAY_SHOULDER_WIDTH_M - SHOULDER_OVERLAP_M) / 2),
      widthM: TAXIWAY_SHOULDER_WIDTH_M + SHOULDER_OVERLAP_M,
      paint: PAINTS.shoulder,
    })),
    ...pavement.areas
      .filter(({ kind }) => kind === 'runway')
      .flatMap(({ rect }) => createRunwayShoulders(rect)),
    ...pavement.ribbons.map((ribbon) => ({ ...ribbon, paint: PAINTS.taxiway })),
    ...pavement.areas.map(({ kind, rect }) => convertRectToStroke(rect, PAINTS[kind])),
  ];
  return createStrokeMesh(context, runway.rect, strokes, SURFACE_GLSL);
}
