import {
  createConstraintActions,
  createDiscontinuityActions,
  createHoldActions,
  createHoldExitPrompt,
  createWaypointActions,
} from './lineActions';
import { DISCONTINUITY_TEXT, getDisplayedPrediction, type FlightPlanLine } from './lines';
import { getBearingDeg } from '../../../navigation/coordinates';
import { getLeg, getLegTrackDeg, type Leg, type Route } from '../../../navigation/route';
import { getGreenDotKt } from '../../../performance/characteristicSpeeds';
import type { FlightPoint, Prediction } from '../../../performance/prediction';
import { getRouteColor } from '../../page/fields';
import { formatBearing } from '../../page/formatValue';
import { requireRoute, type Field, type PageContext } from '../../page/pageView';
import { large, small } from '../../page/text';
import { SCREEN_SYMBOLS, type McduColor } from '../../screen';

/** What the prediction columns of a line are drawn from. */
export interface LineData {
  color: McduColor;
  leg?: Leg;
  point?: FlightPoint;
  /** The prediction on the line above, for ditto marks. */
  previousPoint?: FlightPoint;
}

export interface LineView {
  left?: Field;
  right?: Field;
  data?: LineData;
  trackDeg?: number;
  distanceNm?: number;
}

function getLegColor(context: PageContext, route: Route, legIndex: number): McduColor {
  const color = getRouteColor(context);
  if (color !== 'green') return color;
  if (getLeg(route, legIndex).segment === 'missedApproach') return 'cyan';
  return legIndex === route.fromIndex + 1 ? 'white' : 'green';
}

function getLegLabel(route: Route, legIndex: number): string {
  const { segment, viaIdent = '', isAfterDiscontinuity } = getLeg(route, legIndex);
  if (legIndex === route.fromIndex || isAfterDiscontinuity) return '';
  const isCourseLeg = ['approach', 'destination', 'missedApproach'].includes(segment);
  return isCourseLeg ? ` C${formatBearing(getLegTrackDeg(route, legIndex))}` : ` ${viaIdent}`;
}

/** A FROM waypoint that was not overflown, such as the origin or T-P, is where the prediction starts. */
function getFromPoint({ aircraft }: PageContext, leg: Leg, prediction: Prediction): FlightPoint {
  return aircraft?.overflight.ident === leg.ident ? aircraft.overflight.point : prediction.start;
}

function createWaypointView(
  context: PageContext,
  legIndex: number,
  distanceNm: number | undefined,
): LineView {
  const route = requireRoute(context);
  const leg = getLeg(route, legIndex);
  const color = getLegColor(context, route, legIndex);
  const prediction = getDisplayedPrediction(context);
  const isFrom = legIndex === route.fromIndex;
  const point = isFrom
    ? prediction && getFromPoint(context, leg, prediction)
    : prediction?.pointsByLegIndex.get(legIndex);
  const name = leg.ident + (leg.isOverfly ? SCREEN_SYMBOLS.overfly : '');
  const isMeasured = !isFrom && !leg.isAfterDiscontinuity;
  const start = (legIndex === route.fromIndex + 1 && context.aircraft) || route.legs[legIndex - 1];
  return {
    left: {
      label: getLegLabel(route, legIndex),
      value: large(color, name),
      ...createWaypointActions(context, legIndex),
    },
    right: createConstraintActions(context, legIndex),
    data: { color, leg: isFrom ? undefined : leg, point },
    trackDeg: isMeasured && start ? getBearingDeg(start.position, leg.position) : undefined,
    distanceNm: isMeasured ? distanceNm : undefined,
  };
}

function createHoldView(context: PageContext, type: 'hold' | 'holdExit', legIndex: number): LineView {
  const route = requireRoute(context);
  const { ident, hold } = getLeg(route, legIndex);
  if (!hold) throw new Error(`legIndex ${legIndex} has no hold`);
  const color = getRouteColor(context);
  const point = getDisplayedPrediction(context)?.pointsByLegIndex.get(legIndex);
  const actions = createHoldActions(context, legIndex);
  if (type === 'holdExit') {
    const label = ` C${formatBearing(hold.inboundCourseDeg)}`;
    return { left: { label, value: large(color, ident), ...actions }, data: { color, point } };
  }
  const weightKg = (context.flight.load.zeroFuelWeightKg ?? 0) + Math.max(0, point?.fuelKg ?? 0);
  const speed = point ? String(getGreenDotKt(weightKg, point.altitudeFt)) : '---';
  const value = [large(color, `HOLD ${hold.turnDirection}`), small('white', '   SPD '), small(color, speed)];
  return {
    left: { label: '        HOLD', value, ...actions },
    right: createHoldExitPrompt(context, legIndex, hold),
  };
}

export function createLineView(context: PageContext, line: FlightPlanLine): LineView {
  switch (line.type) {
    case 'waypoint':
      return createWaypointView(context, line.legIndex, line.distanceNm);
    case 'hold':
    case 'holdExit':
      return createHoldView(context, line.type, line.legIndex);
    case 'discontinuity':
      return { left: { value: DISCONTINUITY_TEXT, ...createDiscontinuityActions(context, line.legIndex) } };
    case 'pseudoWaypoint': {
      const { ident, point } = line.waypoint;
      const color = getRouteColor(context);
      const left = { label: ident === 'LIM' ? ' (SPD)' : undefined, value: large(color, `(${ident})`) };
      return { left, data: { color, point }, distanceNm: line.distanceNm };
    }
    case 'alternate':
      return { left: { value: large('cyan', line.ident) }, data: { color: 'cyan' } };
    case 'marker':
      return { left: { value: line.text } };
  }
}
