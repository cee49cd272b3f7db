import { isPhaseAfter, type Receiver, type Tuning } from './flight';
import { getPresentPosition, type PlanContext } from './planContext';
import { getDistanceNm, sortByDistance } from '../navigation/coordinates';
import { findByIdent } from '../navigation/databaseQueries';
import type { NavigationDatabase, Runway, Station } from '../navigation/navigationDatabase';
import { findApproach, findArrivalRunway, findDepartureRunway } from '../navigation/route';

const LOCALIZER_TUNING_DISTANCE_NM = 300;

function tuneLocalizer(runway: Runway | undefined): Tuning | undefined {
  return runway?.localizer && { ...runway.localizer, courseDeg: runway.courseDeg };
}

/** Returns every station that `receiver` can tune. A localiser comes with its course. */
export function getStations(database: NavigationDatabase, receiver: Receiver): Tuning[] {
  if (receiver === 'landingSystem') {
    return database.airports.flatMap(({ runways }) =>
      runways.flatMap((runway) => tuneLocalizer(runway) ?? []),
    );
  }
  const isAdf = receiver === 'adf1' || receiver === 'adf2';
  return database.navaids
    .filter(({ type }) => (type === 'NDB') === isAdf)
    .map(({ ident, frequency }) => ({ ident, frequency }));
}

/** Returns the localiser of the departure runway up to takeoff, and of the selected approach afterwards. */
export function findPlannedLocalizer({ plan: { route }, phase }: PlanContext): Tuning | undefined {
  if (!route) return undefined;
  if (!isPhaseAfter(phase, 'takeoff')) return tuneLocalizer(findDepartureRunway(route));
  const approachType = findApproach(route)?.type;
  return approachType === 'ILS' || approachType === 'LOC'
    ? tuneLocalizer(findArrivalRunway(route))
    : undefined;
}

function findAutomaticNavaid(context: PlanContext, receiver: Receiver): Station | undefined {
  const { database, plan, phase } = context;
  const approach = plan.route && isPhaseAfter(phase, 'descent') ? findApproach(plan.route) : undefined;
  const approachNavaid = findByIdent(database.navaids, approach?.navaidIdent);
  if (receiver === 'adf1' || receiver === 'adf2')
    return approachNavaid?.type === 'NDB' ? approachNavaid : undefined;
  if (approachNavaid && approachNavaid.type !== 'NDB') return approachNavaid;
  return sortByDistance(
    database.navaids.filter(({ type }) => type === 'VOR/DME'),
    getPresentPosition(context),
  )[0];
}

/** Returns what the flight management system tunes on `receiver` unless the crew tunes it. */
export function findAutomaticTuning(context: PlanContext, receiver: Receiver): Tuning | undefined {
  if (receiver !== 'landingSystem') {
    const navaid = findAutomaticNavaid(context, receiver);
    return navaid && { ident: navaid.ident, frequency: navaid.frequency };
  }
  const { plan, phase } = context;
  const isOutOfRange =
    plan.route &&
    isPhaseAfter(phase, 'takeoff') &&
    getDistanceNm(getPresentPosition(context), plan.route.destination.position) >
      LOCALIZER_TUNING_DISTANCE_NM;
  return isOutOfRange ? undefined : findPlannedLocalizer(context);
}
