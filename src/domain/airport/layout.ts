import type { Building, FloodlightMast, JetBridge, RunwayEnd, Stand, Taxiway } from './airport';
import { createRange } from './polyline';
import { getOffsetPoint } from './pose';
import type { Point, Rect } from '../geometry/rect';
import { AIRCRAFT_GEOMETRY } from '../scene/sceneFrame';

const RUNWAY_NAME = '09/27';
export const RUNWAY_LENGTH_M = 3000;
export const RUNWAY_WIDTH_M = 45;
export const AIMING_POINT_DISTANCE_M = 400;
export const TAXIWAY_WIDTH_M = 23;
/** From the runway centre line to holding position patterns A and B. */
export const HOLDING_DISTANCE_M = 90;
export const ILS_HOLDING_DISTANCE_M = 130;

const PARALLEL_TAXIWAY_Y = 180;
export const TAXILANE_Y = 290;
const TAXILANE_WIDTH_M = 50;
const STAND_Y = 350;
const STAND_SPACING_M = 46;
const BUILDING_LINE_Y = 395;
const OCCUPIED_STAND_NUMBERS = [2, 5, 7, 10];

export const RUNWAY_RECT: Rect = {
  x: 0,
  y: -RUNWAY_WIDTH_M / 2,
  width: RUNWAY_LENGTH_M,
  height: RUNWAY_WIDTH_M,
};
export const APRON_RECT: Rect = { x: 398.5, y: 265, width: 781.5, height: 130 };

export const RUNWAY_09: RunwayEnd = {
  designator: '09',
  position: { x: 0, y: 0 },
  headingDeg: 90,
  isPrecision: true,
};
export const RUNWAY_ENDS: RunwayEnd[] = [
  RUNWAY_09,
  { designator: '27', position: { x: RUNWAY_LENGTH_M, y: 0 }, headingDeg: 270, isPrecision: false },
];

export const STANDS: Stand[] = createRange(1, 10, 1).map((standNumber) => ({
  id: `stand-${standNumber}`,
  name: String(standNumber),
  position: { x: 437 + standNumber * STAND_SPACING_M, y: STAND_Y },
  headingDeg: 0,
  isOccupied: OCCUPIED_STAND_NUMBERS.includes(standNumber),
}));

export const BUILDINGS: Building[] = [
  { kind: 'terminal', rect: { x: 440, y: BUILDING_LINE_Y, width: 490, height: 55 }, heightM: 17 },
  { kind: 'tower', rect: { x: 333, y: 393, width: 14, height: 14 }, heightM: 48 },
  { kind: 'hangar', rect: { x: 1000, y: BUILDING_LINE_Y, width: 76, height: 62 }, heightM: 21 },
  { kind: 'hangar', rect: { x: 1092, y: BUILDING_LINE_Y, width: 76, height: 62 }, heightM: 21 },
];

export const JET_BRIDGES: JetBridge[] = STANDS.map((stand) => ({
  standId: stand.id,
  rotunda: getOffsetPoint(stand, 38, -15),
  cab: stand.isOccupied ? getOffsetPoint(stand, 12.7, -3.8) : getOffsetPoint(stand, 17, -10),
}));

export const FLOODLIGHT_MASTS: FloodlightMast[] = [...createRange(456, 916, 2 * STAND_SPACING_M), 1084].map(
  (x) => ({ position: { x, y: BUILDING_LINE_Y - 3 }, heightM: 28 }),
);

/** A junction's id names the two paths that meet there. A stand's node is its nose wheel stop mark. */
export const NODES: Record<string, Point> = {
  'RWY/A1': { x: 12, y: 0 },
  'RWY/A2': { x: 690, y: 0 },
  'RWY/A3': { x: 1400, y: 0 },
  'RWY/A4': { x: 1900, y: 0 },
  'RWY/A5': { x: 2988, y: 0 },
  'A4/bend': { x: 2090, y: 110 },
  'A/A1': { x: 12, y: PARALLEL_TAXIWAY_Y },
  'A/B': { x: 410, y: PARALLEL_TAXIWAY_Y },
  'A/A2': { x: 690, y: PARALLEL_TAXIWAY_Y },
  'A/C': { x: 970, y: PARALLEL_TAXIWAY_Y },
  'A/A3': { x: 1400, y: PARALLEL_TAXIWAY_Y },
  'A/A4': { x: 2090, y: PARALLEL_TAXIWAY_Y },
  'A/A5': { x: 2988, y: PARALLEL_TAXIWAY_Y },
  'L/B': { x: 410, y: TAXILANE_Y },
  'L/C': { x: 970, y: TAXILANE_Y },
  'L/end': { x: 1130, y: TAXILANE_Y },
  ...Object.fromEntries(
    STANDS.flatMap((stand) => [
      [`L/${stand.id}`, { x: stand.position.x, y: TAXILANE_Y }],
      [stand.id, getOffsetPoint(stand, AIRCRAFT_GEOMETRY.wheelbaseM)],
    ]),
  ),
};

export type TaxiwayPlan = Omit<Taxiway, 'centerLine'>;

function planTaxiway(
  name: string,
  kind: Taxiway['kind'],
  nodeIds: string[],
  widthM = TAXIWAY_WIDTH_M,
): TaxiwayPlan {
  return { name, kind, nodeIds, widthM };
}

/** A path precedes the paths that branch off it. */
export const TAXIWAY_PLANS: TaxiwayPlan[] = [
  planTaxiway(RUNWAY_NAME, 'runway', ['RWY/A1', 'RWY/A2', 'RWY/A3', 'RWY/A4', 'RWY/A5'], RUNWAY_WIDTH_M),
  planTaxiway('A', 'taxiway', ['A/A1', 'A/B', 'A/A2', 'A/C', 'A/A3', 'A/A4', 'A/A5']),
  planTaxiway(
    'L',
    'taxilane',
    ['L/B', ...STANDS.map(({ id }) => `L/${id}`), 'L/C', 'L/end'],
    TAXILANE_WIDTH_M,
  ),
  planTaxiway('A1', 'exit', ['RWY/A1', 'A/A1']),
  planTaxiway('A2', 'exit', ['RWY/A2', 'A/A2']),
  planTaxiway('A3', 'exit', ['RWY/A3', 'A/A3']),
  planTaxiway('A4', 'exit', ['RWY/A4', 'A4/bend', 'A/A4']),
  planTaxiway('A5', 'exit', ['RWY/A5', 'A/A5']),
  planTaxiway('B', 'taxiway', ['A/B', 'L/B']),
  planTaxiway('C', 'taxiway', ['A/C', 'L/C']),
  ...STANDS.map(({ id, name }) => planTaxiway(name, 'stand', [`L/${id}`, id])),
];

export function getNode(nodeId: string): Point {
  const node = NODES[nodeId];
  if (!node) throw new Error(`Unknown nodeId "${nodeId}"`);
  return node;
}
