import type { Taxiway, Turn } from './airport';
import { getNode, TAXIWAY_PLANS, type TaxiwayPlan } from './layout';
import {
  createCorner,
  createCurve,
  getCornerAngleDeg,
  getPoseAt,
  getSegments,
  getTangentLength,
  insetCorner,
  type Corner,
} from './polyline';
import { getOffsetPoint } from './pose';
import type { Point } from '../geometry/rect';

const TURN_RADIUS_M = 40;
const STAND_TURN_RADIUS_M = 25;
const RAPID_EXIT_RADIUS_M = 550;
const MAX_RAPID_EXIT_ANGLE_DEG = 45;
const MAX_TURN_ANGLE_DEG = 91;
const EXIT_LINE_OFFSET_M = 0.9;
const EXIT_LINE_PARALLEL_LENGTH_M = 60;

/** A corner of the graph that an aircraft can take, from `plans[0]` to `plans[1]` or back. */
export interface Junction {
  nodeId: string;
  plans: [TaxiwayPlan, TaxiwayPlan];
  corner: Corner;
  radiusM: number;
}

export function isRapidExit(corner: Corner): boolean {
  return Math.abs(getCornerAngleDeg(corner)) <= MAX_RAPID_EXIT_ANGLE_DEG;
}

export function getTurnRadius(nodeId: string, corner: Corner): number {
  if (nodeId.includes('stand')) return STAND_TURN_RADIUS_M;
  return isRapidExit(corner) ? RAPID_EXIT_RADIUS_M : TURN_RADIUS_M;
}

/** Returns the line through `nodeIds`, with each corner replaced by its curve. */
export function createCenterLine(nodeIds: string[]): Point[] {
  const points = nodeIds.map(getNode);
  return nodeIds.flatMap((nodeId, index) => {
    const previous = points[index - 1];
    const next = points[index + 1];
    if (!previous || !next) return [getNode(nodeId)];
    const corner = createCorner(previous, getNode(nodeId), next);
    return getCornerAngleDeg(corner) === 0 ? [] : createCurve(corner, getTurnRadius(nodeId, corner));
  });
}

function getNeighbors({ nodeIds }: TaxiwayPlan, nodeId: string): Point[] {
  const index = nodeIds.indexOf(nodeId);
  if (index < 0) return [];
  return nodeIds.filter((_, otherIndex) => Math.abs(otherIndex - index) === 1).map(getNode);
}

function findJunctionsBetween(main: TaxiwayPlan, branch: TaxiwayPlan): Junction[] {
  return branch.nodeIds.flatMap((nodeId) =>
    getNeighbors(main, nodeId)
      .flatMap((previous) =>
        getNeighbors(branch, nodeId).map((next) => createCorner(previous, getNode(nodeId), next)),
      )
      .filter((corner) => Math.abs(getCornerAngleDeg(corner)) <= MAX_TURN_ANGLE_DEG)
      .map((corner) => ({ nodeId, plans: [main, branch], corner, radiusM: getTurnRadius(nodeId, corner) })),
  );
}

export function findJunctions(): Junction[] {
  return TAXIWAY_PLANS.flatMap((main, index) =>
    TAXIWAY_PLANS.slice(index + 1).flatMap((branch) => findJunctionsBetween(main, branch)),
  );
}

function createTaxiway(plan: TaxiwayPlan, junctions: Junction[]): Taxiway {
  const points = createCenterLine(plan.nodeIds);
  const trimEnd = (nodeId: string | undefined, endPoints: Point[]): Point => {
    const junction = junctions.find((candidate) => candidate.nodeId === nodeId);
    const trimLengthM =
      junction && plan.kind !== 'runway' ? getTangentLength(junction.corner, junction.radiusM) : 0;
    return getPoseAt(getSegments(endPoints), trimLengthM).position;
  };
  const start = trimEnd(plan.nodeIds[0], points);
  const end = trimEnd(plan.nodeIds.at(-1), [...points].reverse());
  return { ...plan, centerLine: [start, ...points.slice(1, -1), end] };
}

function createTurnPoints({ plans, corner, radiusM }: Junction): Point[] {
  if (plans[0].kind !== 'runway') return createCurve(corner, radiusM);
  const exitCorner = insetCorner(corner, EXIT_LINE_OFFSET_M, 0);
  const start = getOffsetPoint(
    { position: exitCorner.position, headingDeg: corner.inboundDeg },
    -getTangentLength(corner, radiusM) - EXIT_LINE_PARALLEL_LENGTH_M,
  );
  return [start, ...createCurve(exitCorner, radiusM)];
}

export function createGraph(junctions: Junction[]): { taxiways: Taxiway[]; turns: Turn[] } {
  const taxiways = TAXIWAY_PLANS.map((plan) => createTaxiway(plan, junctions));
  const getTaxiway = (plan: TaxiwayPlan): Taxiway => {
    const taxiway = taxiways.find(({ name }) => name === plan.name);
    if (!taxiway) throw new Error(`Unknown taxiway name "${plan.name}"`);
    return taxiway;
  };
  const turns = junctions.map<Turn>((junction) => ({
    nodeId: junction.nodeId,
    taxiways: [getTaxiway(junction.plans[0]), getTaxiway(junction.plans[1])],
    points: createTurnPoints(junction),
  }));
  return { taxiways, turns };
}
