import { movePosition, projectPosition, type MapProjection } from './mapProjection';
import type { Hold, MapPosition, RoutePoint } from './ndProps';
import { DISPLAY_SIZE } from '../../../../domain/content/displayGuide';
import { interpolatePoint } from '../../../../domain/geometry/offsets';
import type { Point } from '../../../../domain/geometry/rect';
import { listTickValues } from '../drawing/scales';

const TURN_ANTICIPATION_NM = 1.2;
const TURN_FRACTIONS = listTickValues(0.5, 0.5, 0.125);
const HOLD_LEG_NM = 3.6;
const HOLD_RADIUS_NM = 1.2;
const LABEL_GAP = 11;

/** Returns the runs of points that are joined by legs. */
function splitAtDiscontinuities(points: RoutePoint[]): RoutePoint[][] {
  const runs: RoutePoint[][] = [];
  for (const point of points) {
    const currentRun = runs.at(-1);
    if (currentRun && !point.isAfterDiscontinuity) currentRun.push(point);
    else runs.push([point]);
  }
  return runs;
}

/** A racetrack of a fixed size that starts and ends at `fix`. */
export function createHoldOutline(
  fix: MapPosition,
  { inboundCourseDeg, turnDirection }: Hold,
): MapPosition[] {
  const side = turnDirection === 'right' ? 1 : -1;
  const outboundTurnCenter = movePosition(fix, inboundCourseDeg + 90 * side, HOLD_RADIUS_NM);
  const inboundTurnCenter = movePosition(outboundTurnCenter, inboundCourseDeg, -HOLD_LEG_NM);
  const createTurn = (center: MapPosition, startDeg: number): MapPosition[] =>
    listTickValues(90, 90, 15).map((turnDeg) =>
      movePosition(center, inboundCourseDeg + side * (startDeg + turnDeg), HOLD_RADIUS_NM),
    );
  return [...createTurn(outboundTurnCenter, -90), ...createTurn(inboundTurnCenter, 90), fix];
}

function createFlyByTurn(previous: Point, corner: Point, next: Point, anticipation: number): Point[] {
  const getTangentPoint = (neighbor: Point): Point =>
    interpolatePoint(
      corner,
      neighbor,
      Math.min(anticipation / Math.hypot(neighbor.x - corner.x, neighbor.y - corner.y), 0.5),
    );
  const start = getTangentPoint(previous);
  const end = getTangentPoint(next);
  return TURN_FRACTIONS.map((fraction) =>
    interpolatePoint(
      interpolatePoint(start, corner, fraction),
      interpolatePoint(corner, end, fraction),
      fraction,
    ),
  );
}

/** Returns the screen lines of a path: its legs, joined by fly-by turns, and its holds. */
export function createRoutePolylines(points: RoutePoint[], projection: MapProjection): Point[][] {
  const project = (position: MapPosition): Point => projectPosition(position, projection);
  const legs = splitAtDiscontinuities(points).map((run) =>
    run.flatMap((point, index) => {
      const previous = run[index - 1];
      const next = run[index + 1];
      if (!previous || !next || point.hold) return [project(point)];
      return createFlyByTurn(
        project(previous),
        project(point),
        project(next),
        TURN_ANTICIPATION_NM * projection.unitsPerNm,
      );
    }),
  );
  const holds = points.flatMap((point) =>
    point.hold ? [createHoldOutline(point, point.hold).map(project)] : [],
  );
  return [...legs, ...holds];
}

/** A label starts to the right of its symbol, unless it would then leave the screen. */
export function getLabelX(symbolX: number, labelWidth: number): number {
  const x = symbolX + LABEL_GAP;
  return x + labelWidth <= DISPLAY_SIZE ? x : symbolX - LABEL_GAP - labelWidth;
}
