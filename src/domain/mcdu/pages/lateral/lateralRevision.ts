import { openHold, openPresentPositionHold } from './hold';
import { restartRoute } from '../../../navigation/directTo';
import { getLeg, type Route } from '../../../navigation/route';
import { insertFixes, setDestination } from '../../../navigation/routeEdits';
import { parseAirport, parseFix } from '../../entries/navigationFormats';
import { createPagePrompt, createReturnPrompt, createTitle } from '../../page/fields';
import { formatPosition } from '../../page/formatValue';
import {
  placeCells,
  requireRoute,
  type Fields,
  type PageContext,
  type PageView,
  type Update,
} from '../../page/pageView';
import { drawBrackets, large, small } from '../../page/text';
import { returnToFlightPlan, reviseRoute } from '../../page/updates';
import { getPresentPosition } from '../../planContext';

/** Returns the fields that continue the route from a waypoint before the destination. */
function createOnwardFields(context: PageContext, route: Route, legIndex: number): Fields {
  const { alternate } = route;
  const revise = (revisedRoute: Route): Update => ({
    ...reviseRoute(context, revisedRoute),
    ...returnToFlightPlan(context),
  });
  return {
    L4: alternate && {
      label: small('cyan', ' ENABLE'),
      value: large('cyan', '←ALTN'),
      onPress: () => revise(setDestination(route, legIndex, alternate)),
    },
    R3: {
      label: 'NEXT WPT ',
      value: drawBrackets(7),
      onEnter: (text) => revise(insertFixes(route, legIndex, [parseFix(context, text)])),
    },
    R4: {
      label: 'NEW DEST ',
      value: drawBrackets(4),
      onEnter: (text) => revise(setDestination(route, legIndex, parseAirport(context, text))),
    },
  };
}

function createWaypointFields(context: PageContext, route: Route, legIndex: number): Fields {
  const { aircraft } = context;
  const { segment } = getLeg(route, legIndex);
  if (segment === 'destination') return { R1: createPagePrompt(context, 'arrival', 'ARRIVAL>') };

  const isFrom = legIndex === route.fromIndex;
  if (isFrom && aircraft) {
    const presentRoute = restartRoute(route, { ident: 'PPOS', position: aircraft.position });
    const { L4, R4 } = createOnwardFields(context, presentRoute, presentRoute.fromIndex);
    return { L3: { value: '<HOLD', onPress: () => openPresentPositionHold(context, aircraft) }, L4, R4 };
  }
  if (isFrom) {
    const departurePrompt = legIndex === 0 ? createPagePrompt(context, 'departure', '<DEPARTURE') : undefined;
    return { L1: departurePrompt, ...createOnwardFields(context, route, legIndex) };
  }
  return {
    L3: { value: '<HOLD', onPress: () => openHold(context) },
    ...createOnwardFields(context, route, legIndex),
    R5: createPagePrompt(context, 'airways', 'AIRWAYS>'),
  };
}

export function createLateralRevisionPage(context: PageContext): PageView {
  const route = requireRoute(context);
  const { legIndex } = context.page;
  const leg = getLeg(route, legIndex);
  const { ident, position } =
    leg.segment === 'destination' || leg.segment === 'origin' ? route[leg.segment] : leg;
  const isPresentPosition = context.aircraft !== undefined && legIndex === route.fromIndex;
  const coordinates = formatPosition(isPresentPosition ? getPresentPosition(context) : position);
  return {
    title: createTitle(context, 'LAT REV', 'FROM', isPresentPosition ? 'PPOS' : ident),
    fields: { ...createWaypointFields(context, route, legIndex), L6: createReturnPrompt(context) },
    cells: placeCells(1, 'center', small('green', coordinates)),
  };
}
