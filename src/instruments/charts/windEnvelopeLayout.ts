import type { Point } from '../../domain/geometry/rect';

export const WIND_ENVELOPE_HEIGHT = 204;
export const RUNWAY_TOP = 38;
export const RUNWAY_BOTTOM = 166;

const ORIGIN_Y = 124;
const SIDE_LABEL_WIDTH = 46;
/** Every envelope is drawn to the scale at which this crosswind fits. */
const MAX_CROSSWIND_KT = 38;
const MAX_DP_PER_KT = 2.7;

/** A null component leaves that side of the envelope open. */
interface WindLimitsKt {
  headwindKt: number | null;
  tailwindKt: number | null;
  crosswindKt: number;
}

export interface WindEnvelopeLayout {
  /** The point of no wind. */
  origin: Point;
  /** Clockwise from the top left. */
  corners: [Point, Point, Point, Point];
  /** The closed sides. */
  edges: [Point, Point][];
}

/** Headwind is up. An open side reaches the end of the runway. */
export function layOutWindEnvelope(
  { headwindKt, tailwindKt, crosswindKt }: WindLimitsKt,
  width: number,
): WindEnvelopeLayout {
  const scale = Math.min(MAX_DP_PER_KT, (width / 2 - SIDE_LABEL_WIDTH) / MAX_CROSSWIND_KT);
  const origin = { x: width / 2, y: ORIGIN_Y };
  const top = headwindKt === null ? RUNWAY_TOP : origin.y - headwindKt * scale;
  const bottom = tailwindKt === null ? RUNWAY_BOTTOM : origin.y + tailwindKt * scale;
  const topLeft = { x: origin.x - crosswindKt * scale, y: top };
  const topRight = { x: origin.x + crosswindKt * scale, y: top };
  const bottomRight = { x: topRight.x, y: bottom };
  const bottomLeft = { x: topLeft.x, y: bottom };

  const edges: [Point, Point][] = [
    [topLeft, bottomLeft],
    [topRight, bottomRight],
  ];
  if (headwindKt !== null) edges.push([topLeft, topRight]);
  if (tailwindKt !== null) edges.push([bottomLeft, bottomRight]);
  return { origin, corners: [topLeft, topRight, bottomRight, bottomLeft], edges };
}
