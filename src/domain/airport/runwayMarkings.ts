import type { Markings, RunwayEnd } from './airport';
import { createDigitStrokes } from './digitStrokes';
import { AIMING_POINT_DISTANCE_M, RUNWAY_09, RUNWAY_ENDS, RUNWAY_LENGTH_M, RUNWAY_WIDTH_M } from './layout';
import { createRange } from './polyline';
import { getOffsetPoint, movePose } from './pose';
import type { Rect } from '../geometry/rect';

const LINE_WIDTH_M = 0.9;
const TOUCHDOWN_STRIPE_WIDTH_M = 1.8;
/** At the nominal 1.8 m, the outer stripes would merge with the side stripes. */
const THRESHOLD_STRIPE_WIDTH_M = 1.7;
const INNER_EDGE_OFFSET_M = 9;
const DESIGNATOR_DISTANCE_M = 48;
const CENTER_LINE_START_M = 69;
const CENTER_STRIPE_LENGTH_M = 30;
const CENTER_STRIPE_COUNT = 48;

/** The pair at 450 m is omitted, being within 50 m of the aiming point. */
const TOUCHDOWN_ZONE_PAIRS = [
  { distanceM: 150, stripeCount: 3 },
  { distanceM: 300, stripeCount: 3 },
  { distanceM: 600, stripeCount: 2 },
  { distanceM: 750, stripeCount: 1 },
  { distanceM: 900, stripeCount: 1 },
];

interface Stripe {
  /** From the threshold to the near end. */
  distanceM: number;
  lengthM: number;
  /** From the centre line to the left edge, positive to the right. */
  offsetM: number;
  widthM: number;
}

function createStripe(end: RunwayEnd, { distanceM, lengthM, offsetM, widthM }: Stripe): Rect {
  const { x, y } = getOffsetPoint(end, distanceM + lengthM / 2, offsetM + widthM / 2);
  return { x: x - lengthM / 2, y: y - widthM / 2, width: lengthM, height: widthM };
}

function createStripePair(end: RunwayEnd, stripe: Stripe): Rect[] {
  return [stripe.offsetM, -stripe.offsetM - stripe.widthM].map((offsetM) =>
    createStripe(end, { ...stripe, offsetM }),
  );
}

function createEndStripes(end: RunwayEnd): Rect[] {
  const thresholdStripes = createRange(0, 5, 1).map((index) => ({
    distanceM: 6,
    lengthM: 30,
    offsetM: (1 + 2 * index) * THRESHOLD_STRIPE_WIDTH_M,
    widthM: THRESHOLD_STRIPE_WIDTH_M,
  }));
  const touchdownStripes = TOUCHDOWN_ZONE_PAIRS.flatMap(({ distanceM, stripeCount }) =>
    createRange(0, stripeCount - 1, 1).map((index) => ({
      distanceM,
      lengthM: 22.5,
      offsetM: INNER_EDGE_OFFSET_M + index * (TOUCHDOWN_STRIPE_WIDTH_M + 1.5),
      widthM: TOUCHDOWN_STRIPE_WIDTH_M,
    })),
  );
  const aimingPoint = {
    distanceM: AIMING_POINT_DISTANCE_M,
    lengthM: 60,
    offsetM: INNER_EDGE_OFFSET_M,
    widthM: 9,
  };
  return [...thresholdStripes, ...touchdownStripes, aimingPoint].flatMap((stripe) =>
    createStripePair(end, stripe),
  );
}

function createCenterStripes(): Rect[] {
  const lastDistanceM = RUNWAY_LENGTH_M - CENTER_LINE_START_M - CENTER_STRIPE_LENGTH_M;
  const pitchM = (lastDistanceM - CENTER_LINE_START_M) / (CENTER_STRIPE_COUNT - 1);
  return createRange(CENTER_LINE_START_M, lastDistanceM, pitchM).map((distanceM) =>
    createStripe(RUNWAY_09, {
      distanceM,
      lengthM: CENTER_STRIPE_LENGTH_M,
      offsetM: -LINE_WIDTH_M / 2,
      widthM: LINE_WIDTH_M,
    }),
  );
}

export function createRunwayMarkings(): Markings {
  const sideStripes = createStripePair(RUNWAY_09, {
    distanceM: 0,
    lengthM: RUNWAY_LENGTH_M,
    offsetM: RUNWAY_WIDTH_M / 2 - LINE_WIDTH_M,
    widthM: LINE_WIDTH_M,
  });
  const rects = [...RUNWAY_ENDS.flatMap(createEndStripes), ...createCenterStripes(), ...sideStripes];
  return {
    rects: rects.map((rect) => ({ rect, color: 'white' })),
    strokes: RUNWAY_ENDS.flatMap((end) =>
      createDigitStrokes(end.designator, movePose(end, DESIGNATOR_DISTANCE_M), {
        heightM: 9,
        widthM: 3.2,
        gapM: 2.2,
        strokeWidthM: 0.8,
        color: 'white',
      }),
    ),
  };
}
