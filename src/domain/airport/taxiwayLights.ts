import type { Airport, AirportLight, Pose, StopBar, Taxiway, Turn } from './airport';
import { BUILDINGS, FLOODLIGHT_MASTS, HOLDING_DISTANCE_M } from './layout';
import { createRange, samplePolyline } from './polyline';
import { getDistance, getOffsetPoint, reversePose } from './pose';
import { ELEVATED_LIGHT_HEIGHT_M, INSET_LIGHT_HEIGHT_M } from './runwayLights';
import { getCenter, type Point } from '../geometry/rect';

const STRAIGHT_SPACING_M = 15;
const CURVE_SPACING_M = 7.5;
const STRAIGHT_EDGE_SPACING_M = 45;
const CURVED_EDGE_SPACING_M = 15;
const MIN_EDGE_SPACING_M = 6;
const EDGE_OFFSET_M = 1.5;
const GUARD_PERIOD_S = 1.5;

function createCenterLight(position: Point): AirportLight {
  return {
    system: 'taxiwayCenterLine',
    position,
    heightM: INSET_LIGHT_HEIGHT_M,
    color: 'green',
    intensity: 'low',
  };
}

/**
 * `poses` lead from the runway to `stopBar`. A vacating aircraft sees green and yellow alternately,
 * and an entering aircraft sees green once the bar is cleared.
 */
function createExitLights(poses: Pose[], stopBar: StopBar): AirportLight[] {
  return poses.flatMap<AirportLight>((pose, index) => {
    const light = createCenterLight(pose.position);
    return [
      { ...light, color: index % 2 === 0 ? 'green' : 'yellow', facingDeg: reversePose(pose).headingDeg },
      { ...light, facingDeg: pose.headingDeg, switching: { stopBarId: stopBar.id, litWhen: 'cleared' } },
    ];
  });
}

function createCenterLights(poses: Pose[], taxiway: Taxiway, stopBars: StopBar[]): AirportLight[] {
  const stopBar = stopBars.find(({ taxiwayName }) => taxiwayName === taxiway.name);
  const isOnRunwaySide = ({ position }: Pose): boolean => position.y < HOLDING_DISTANCE_M;
  return [
    ...(stopBar ? createExitLights(poses.filter(isOnRunwaySide), stopBar) : []),
    ...poses.filter((pose) => !isOnRunwaySide(pose)).map(({ position }) => createCenterLight(position)),
  ];
}

/** Omits both ends, where the straight lines have their own lights. */
function sampleTurn({ points }: Turn): Pose[] {
  return samplePolyline(points, CURVE_SPACING_M).slice(1, -1);
}

function createEdgeLights(edges: Point[][]): AirportLight[] {
  const positions: Point[] = [];
  for (const points of edges) {
    const poses = samplePolyline(points, points.length > 2 ? CURVED_EDGE_SPACING_M : STRAIGHT_EDGE_SPACING_M);
    poses.forEach((pose, index) => {
      const position = getOffsetPoint(pose, 0, EDGE_OFFSET_M);
      const isEnd = index === 0 || index === poses.length - 1;
      if (isEnd && positions.some((other) => getDistance(other, position) < MIN_EDGE_SPACING_M)) return;
      positions.push(position);
    });
  }
  return positions.map((position) => ({
    system: 'taxiwayEdge',
    position,
    heightM: ELEVATED_LIGHT_HEIGHT_M,
    color: 'blue',
    intensity: 'low',
  }));
}

function createHoldingLights(stopBar: StopBar): AirportLight[] {
  const facingDeg = reversePose(stopBar).headingDeg;
  const halfWidthM = stopBar.widthM / 2;
  const barLights = createRange(1 - halfWidthM, halfWidthM - 1, 2.1).map<AirportLight>((rightM) => ({
    system: 'stopBar',
    position: getOffsetPoint(stopBar, 0, rightM),
    heightM: INSET_LIGHT_HEIGHT_M,
    color: 'red',
    intensity: 'medium',
    facingDeg,
    switching: { stopBarId: stopBar.id, litWhen: 'stop' },
  }));
  const guardLights = [-1, 1].flatMap((side) =>
    [0, 1].map<AirportLight>((lampIndex) => ({
      system: 'runwayGuard',
      position: getOffsetPoint(stopBar, 0, side * (halfWidthM + 3) + (lampIndex - 0.5) * 0.6),
      heightM: 0.6,
      color: 'yellow',
      intensity: 'high',
      facingDeg,
      flash: {
        periodS: GUARD_PERIOD_S,
        offsetS: (lampIndex * GUARD_PERIOD_S) / 2,
        durationS: GUARD_PERIOD_S / 2,
      },
    })),
  );
  return [...barLights, ...guardLights];
}

function createObstacleLights(): AirportLight[] {
  const towers = BUILDINGS.filter(({ kind }) => kind === 'tower').map(({ rect, heightM }) => ({
    position: getCenter(rect),
    heightM,
  }));
  return [...towers, ...FLOODLIGHT_MASTS].map(({ position, heightM }) => ({
    system: 'obstacle',
    position,
    heightM: heightM + 1,
    color: 'red',
    intensity: 'low',
  }));
}

export function createTaxiwayLights({
  taxiways,
  turns,
  pavement,
  stopBars,
  isOnPavement,
}: Pick<Airport, 'taxiways' | 'turns' | 'pavement' | 'stopBars' | 'isOnPavement'>): AirportLight[] {
  return [
    ...taxiways
      .filter(({ kind }) => kind !== 'runway' && kind !== 'stand')
      .flatMap((taxiway) =>
        createCenterLights(samplePolyline(taxiway.centerLine, STRAIGHT_SPACING_M), taxiway, stopBars),
      ),
    ...turns
      .filter((turn) => turn.taxiways[1].kind !== 'stand')
      .flatMap((turn) => createCenterLights(sampleTurn(turn), turn.taxiways[1], stopBars)),
    ...createEdgeLights(pavement.edges).filter(({ position }) => !isOnPavement(position)),
    ...stopBars.flatMap(createHoldingLights),
    ...createObstacleLights(),
  ];
}
