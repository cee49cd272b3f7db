import { getDistanceNm } from '../../../navigation/coordinates';
import { getPathLegAt, measurePath } from '../../../navigation/path';
import { getDestinationIndex, getLeg, type Route } from '../../../navigation/route';
import type { Prediction, PseudoWaypoint } from '../../../performance/prediction';
import { getForecast } from '../../forecast';
import type { PageContext } from '../../page/pageView';

export type FlightPlanLine =
  | { type: 'waypoint'; legIndex: number; distanceNm?: number }
  | { type: 'hold' | 'holdExit' | 'discontinuity'; legIndex: number }
  | { type: 'pseudoWaypoint'; waypoint: PseudoWaypoint; distanceNm: number }
  | { type: 'alternate'; ident: string }
  | { type: 'marker'; text: string };

export const DISCONTINUITY_TEXT = '---F-PLN DISCONTINUITY--';
const END_LINE: FlightPlanLine = { type: 'marker', text: '------END OF F-PLN------' };
const NO_ALTERNATE_LINE: FlightPlanLine = { type: 'marker', text: '-----NO ALTN F-PLN------' };

/** The temporary plan has no predictions on the F-PLN pages. */
export function getDisplayedPrediction(context: PageContext): Prediction | undefined {
  return context.isTemporary ? undefined : getForecast(context)?.prediction;
}

function createLegLines(context: PageContext, route: Route): FlightPlanLine[] {
  const path = measurePath(route, context.aircraft?.position);
  const pseudoWaypoints = getDisplayedPrediction(context)?.pseudoWaypoints ?? [];
  const lines: FlightPlanLine[] = [{ type: 'waypoint', legIndex: route.fromIndex }];

  for (let legIndex = route.fromIndex + 1; legIndex < route.legs.length; legIndex += 1) {
    const leg = getLeg(route, legIndex);
    const pathLeg = path[legIndex - route.fromIndex - 1];
    let distanceNm = pathLeg
      ? pathLeg.endNm - pathLeg.startNm
      : getDistanceNm(getLeg(route, legIndex - 1).position, leg.position);
    if (leg.isAfterDiscontinuity) lines.push({ type: 'discontinuity', legIndex });

    for (const waypoint of pseudoWaypoints) {
      if (!pathLeg || getPathLegAt(path, waypoint.point.distanceNm) !== pathLeg) continue;
      const remainingNm = pathLeg.endNm - waypoint.point.distanceNm;
      lines.push({ type: 'pseudoWaypoint', waypoint, distanceNm: distanceNm - remainingNm });
      distanceNm = remainingNm;
    }
    lines.push({ type: 'waypoint', legIndex, distanceNm });
    if (leg.hold) lines.push({ type: 'hold', legIndex }, { type: 'holdExit', legIndex });
  }
  return lines;
}

function createAlternateLines({ destination, alternate }: Route): FlightPlanLine[] {
  if (!alternate) return [NO_ALTERNATE_LINE];
  return [
    { type: 'alternate', ident: destination.ident },
    { type: 'marker', text: DISCONTINUITY_TEXT },
    { type: 'alternate', ident: alternate.ident },
    { type: 'marker', text: '---END OF ALTN F-PLN----' },
  ];
}

/** Returns every line from the FROM waypoint on. */
export function createFlightPlanLines(context: PageContext): FlightPlanLine[] {
  const { route } = context;
  if (!route) return [END_LINE, NO_ALTERNATE_LINE];
  return [...createLegLines(context, route), END_LINE, ...createAlternateLines(route)];
}

/** Returns the scroll position that puts the next airport on line 1: destination, alternate, then the start. */
export function getNextAirportScrollIndex(context: PageContext): number {
  const { route, page } = context;
  if (!route) return 0;
  const currentIndex = page.id === 'flightPlanA' || page.id === 'flightPlanB' ? page.scrollIndex : 0;
  const isAirport = (line: FlightPlanLine): boolean =>
    line.type === 'waypoint'
      ? line.legIndex === getDestinationIndex(route)
      : line.type === 'alternate' && line.ident === route.alternate?.ident;
  return Math.max(
    0,
    createFlightPlanLines(context).findIndex((line, index) => index > currentIndex && isAirport(line)),
  );
}
