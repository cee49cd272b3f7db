import type { Mesh } from 'three';

import { createStrokeMesh } from './createStrokeMesh';
import { convertRectToStroke, type Stroke } from './strokeGeometry';
import type { Airport, MarkingColor } from '../../domain/airport/airport';
import { offsetPolyline } from '../../domain/airport/polyline';
import { AIRCRAFT_GEOMETRY } from '../../domain/scene/sceneFrame';
import type { PartContext } from '../core/scenePart';

/** The albedo, then the opacity. */
const PAINTS: Record<MarkingColor, Stroke['paint']> = {
  white: [0.74, 0.74, 0.71, 1],
  yellow: [0.85, 0.52, 0.025, 1],
  red: [0.5, 0.04, 0.03, 1],
};
const TYRE_TRACK = { widthM: 1.5, paint: [0.02, 0.02, 0.02, 0.13] } satisfies Partial<Stroke>;

const SURFACE_GLSL = /* glsl */ `
vec4 getSurface(vec2 point) {
  vec2 noise = sampleNoise(point, vec2(23.0, 11.0));
  float wear = 0.42 * smoothstep(-0.05, 0.55, noise.x + 0.7 * noise.y);
  return vec4(vPaint.rgb, vPaint.a * (1.0 - wear) * (1.0 - 0.72 * getRubber(point)));
}
`;

function createTyreTracks({ taxiways }: Airport): Stroke[] {
  return taxiways
    .filter(({ kind }) => kind !== 'runway')
    .flatMap(({ centerLine }) =>
      [-0.5, 0.5].map((side) => ({
        ...TYRE_TRACK,
        points: offsetPolyline(centerLine, side * AIRCRAFT_GEOMETRY.trackM),
      })),
    );
}

export function createMarkings(context: PartContext, airport: Airport): Mesh {
  const { markings, runway } = airport;
  const strokes: Stroke[] = [
    ...(context.quality === 'full' ? createTyreTracks(airport) : []),
    ...markings.rects.map(({ rect, color }) => convertRectToStroke(rect, PAINTS[color])),
    ...markings.strokes.map(({ points, widthM, color }) => ({ points, widthM, paint: PAINTS[color] })),
  ];
  return createStrokeMesh(context, runway.rect, strokes, SURFACE_GLSL);
}
