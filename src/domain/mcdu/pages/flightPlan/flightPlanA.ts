import { createFlightPlanView } from './flightPlanView';
import { getDisplayedPrediction } from './lines';
import type { LineData } from './lineViews';
import { isConstraintMet } from '../../../performance/legRestrictions';
import { findPseudoWaypoint } from '../../../performance/prediction';
import { getTimeLabel } from '../../page/fields';
import { formatAltitude, formatSpeed, formatTime } from '../../page/formatValue';
import { requireRoute, type PageContext, type PageView } from '../../page/pageView';
import { small, type Text } from '../../page/text';
import { getTransitionAltitudeFt } from '../../page/transitionAltitude';
import { getConstraintFormat } from '../vertical/constraints';

const DITTO = '"';

/** A star marks a constraint: magenta if the prediction meets it, and amber if not. */
function drawStar(isMet: boolean | undefined): Text {
  return isMet === undefined ? ' ' : small(isMet ? 'magenta' : 'amber', '*');
}

function drawSpeed({ color, leg, point, previousPoint }: LineData): Text {
  const constraintKt = leg?.speedConstraintKt;
  if (!point)
    return constraintKt ? small('magenta', String(constraintKt).padStart(4)) : small('white', ' ---');
  const speed = formatSpeed(point.speeds);
  const isRepeated = !constraintKt && previousPoint && formatSpeed(previousPoint.speeds) === speed;
  return [
    drawStar(constraintKt ? true : undefined),
    small(color, isRepeated ? ` ${DITTO} ` : speed.padStart(3)),
  ];
}

function drawAltitude(context: PageContext, { color, leg, point, previousPoint }: LineData): Text {
  const constraint = leg?.altitudeConstraint;
  if (!point) {
    return leg && constraint
      ? small('magenta', getConstraintFormat(context, leg).format(constraint).padStart(6))
      : small('white', ' -----');
  }
  const route = requireRoute(context);
  const topOfDescent = findPseudoWaypoint(getDisplayedPrediction(context), 'T/D');
  const isOverflown = point === context.aircraft?.overflight.point;
  const isClimb = topOfDescent !== undefined && (isOverflown || point.distanceNm < topOfDescent.distanceNm);
  const altitude = formatAltitude(point.altitudeFt, getTransitionAltitudeFt(context.plan, route, isClimb));
  const isRepeated = !constraint && previousPoint?.altitudeFt === point.altitudeFt;
  return [
    drawStar(constraint && isConstraintMet(point.altitudeFt, constraint)),
    small(color, isRepeated ? `  ${DITTO}` : altitude.padStart(5)),
  ];
}

export function createFlightPlanAPage(context: PageContext): PageView {
  return createFlightPlanView(context, {
    otherPageId: 'flightPlanB',
    heading: `${getTimeLabel(context)}  SPD/ALT`,
    draw: (data) => [
      data.point ? small(data.color, `${formatTime(data.point.timeMin)} `) : small('white', '---- '),
      drawSpeed(data),
      small(data.point ? data.color : 'white', '/'),
      drawAltitude(context, data),
    ],
  });
}
