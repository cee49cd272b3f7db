import type { Airport, Sign, SignSegment, StopBar } from './airport';
import { isRapidExit, type Junction } from './graph';
import { getIlsHoldingPoses } from './holdingPositions';
import { RUNWAY_WIDTH_M, TAXIWAY_WIDTH_M } from './layout';
import { getCornerAngleDeg, getTangentLength } from './polyline';
import { getOffsetPoint, reversePose } from './pose';
import { normalizeAngle } from '../geometry/polar';

const EDGE_DISTANCE_M = 11;
const TAXIWAY_OFFSET_M = TAXIWAY_WIDTH_M / 2 + EDGE_DISTANCE_M;
const RUNWAY_OFFSET_M = RUNWAY_WIDTH_M / 2 + EDGE_DISTANCE_M;
const CURVE_DISTANCE_M = 20;

/** Elsewhere a sign names both thresholds, each on the side where it lies. */
const END_DESIGNATORS: Record<string, string> = { A1: '09', A5: '27' };

/** The location segment stands outboard on both sides. */
function createHoldingSigns(holdingPosition: StopBar, text: string): Sign[] {
  const location: SignSegment = { kind: 'location', text: holdingPosition.taxiwayName };
  const mandatory: SignSegment = { kind: 'mandatory', text };
  const facingDeg = reversePose(holdingPosition).headingDeg;
  return [
    {
      position: getOffsetPoint(holdingPosition, 0, -TAXIWAY_OFFSET_M),
      facingDeg,
      segments: [location, mandatory],
    },
    {
      position: getOffsetPoint(holdingPosition, 0, TAXIWAY_OFFSET_M),
      facingDeg,
      segments: [mandatory, location],
    },
  ];
}

function reverseJunction(junction: Junction): Junction {
  const { plans, corner } = junction;
  return {
    ...junction,
    plans: [plans[1], plans[0]],
    corner: {
      position: corner.position,
      inboundDeg: normalizeAngle(corner.outboundDeg + 180),
      outboundDeg: normalizeAngle(corner.inboundDeg + 180),
    },
  };
}

function isLeftTurn({ corner }: Junction): boolean {
  return getCornerAngleDeg(corner) < 0;
}

function createDirectionSegment(junction: Junction): SignSegment {
  const sharpArrow = isLeftTurn(junction) ? 'left' : 'right';
  const shallowArrow = isLeftTurn(junction) ? 'aheadLeft' : 'aheadRight';
  return {
    kind: 'direction',
    text: junction.plans[1].name,
    arrow: isRapidExit(junction.corner) ? shallowArrow : sharpArrow,
  };
}

/** `choices` are the turns open to an aircraft that arrives as in `arrival`. */
function createDirectionSign(arrival: Junction, choices: Junction[]): Sign {
  const { plans, corner, radiusM } = arrival;
  const pose = { position: corner.position, headingDeg: corner.inboundDeg };
  const forwardM = -getTangentLength(corner, radiusM) - CURVE_DISTANCE_M;
  const facingDeg = reversePose(pose).headingDeg;
  if (plans[0].kind === 'runway') {
    const rightM = isLeftTurn(arrival) ? -RUNWAY_OFFSET_M : RUNWAY_OFFSET_M;
    return {
      position: getOffsetPoint(pose, forwardM, rightM),
      facingDeg,
      segments: [createDirectionSegment(arrival)],
    };
  }
  return {
    position: getOffsetPoint(pose, forwardM, -TAXIWAY_OFFSET_M),
    facingDeg,
    segments: [
      ...choices.filter(isLeftTurn).map(createDirectionSegment),
      { kind: 'location', text: plans[0].name },
      ...choices.filter((choice) => !isLeftTurn(choice)).map(createDirectionSegment),
    ],
  };
}

function createDirectionSigns(junctions: Junction[]): Sign[] {
  const arrivals = [...junctions, ...junctions.map(reverseJunction)].filter(
    ({ plans }) => plans[1].kind !== 'runway' && plans.every(({ kind }) => kind !== 'stand'),
  );
  return arrivals.flatMap((arrival) => {
    const choices = arrivals.filter(
      ({ nodeId, corner }) => nodeId === arrival.nodeId && corner.inboundDeg === arrival.corner.inboundDeg,
    );
    return choices[0] === arrival ? [createDirectionSign(arrival, choices)] : [];
  });
}

export function createSigns(
  junctions: Junction[],
  stopBars: StopBar[],
  isOnPavement: Airport['isOnPavement'],
): Sign[] {
  return [
    ...stopBars.flatMap((stopBar) =>
      createHoldingSigns(stopBar, END_DESIGNATORS[stopBar.taxiwayName] ?? '27-09'),
    ),
    ...getIlsHoldingPoses(stopBars).flatMap((pose) => createHoldingSigns(pose, '09 CAT II/III')),
    ...createDirectionSigns(junctions).filter(({ position }) => !isOnPavement(position)),
  ];
}
