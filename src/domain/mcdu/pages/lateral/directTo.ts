import { applyDirectTo, type DirectTo } from '../../../navigation/directTo';
import type { Fix } from '../../../navigation/navigationDatabase';
import { getDestinationIndex, getToLeg } from '../../../navigation/route';
import { BEARING, parseFix } from '../../entries/navigationFormats';
import { getForecast } from '../../forecast';
import { rejectEntry } from '../../messages';
import { createRevisionPrompts, scrollList } from '../../page/fields';
import { formatBearing, formatDistance, formatTime } from '../../page/formatValue';
import {
  placeCells,
  placeFields,
  type Field,
  type Fields,
  type PageContext,
  type PageView,
  type Update,
} from '../../page/pageView';
import { drawBrackets, large, small, type Text } from '../../page/text';
import { reviseRoute, updatePage } from '../../page/updates';

const VISIBLE_WAYPOINT_COUNT = 4;

/** Rebuilds the temporary plan from the active one, so that a new choice replaces the last. */
function selectDirectTo(context: PageContext, directTo: DirectTo): Update {
  const { plan, aircraft } = context;
  if (!plan.route || !aircraft) return rejectEntry('NOT ALLOWED');
  const route = applyDirectTo(
    plan.route,
    { position: aircraft.position, bearingDeg: aircraft.trackDeg },
    directTo,
  );
  return {
    ...reviseRoute(context, route),
    ...updatePage(context, { directTo }),
    message: getToLeg(route).isAfterDiscontinuity ? 'NO NAV INTERCEPT' : undefined,
  };
}

function createOptionFields(
  context: PageContext,
  { fix, hasAbeamPoints = false, inboundRadialDeg }: DirectTo,
): Fields {
  const drawOption = (name: string, isSelected: boolean): Text =>
    isSelected ? large('yellow', `${name} `) : large('cyan', `${name}→`);
  return {
    R2: {
      value: drawOption('DIRECT TO', !hasAbeamPoints && inboundRadialDeg === undefined),
      onPress: () => selectDirectTo(context, { fix }),
    },
    R3: {
      label: 'WITH   ',
      value: drawOption('ABEAM PTS', hasAbeamPoints),
      onPress: () => selectDirectTo(context, { fix, hasAbeamPoints: true }),
    },
    R4: {
      label: 'RADIAL IN ',
      value:
        inboundRadialDeg === undefined
          ? large('cyan', '[ ]° ')
          : large('yellow', `${formatBearing(inboundRadialDeg)} `),
      onEnter: (text) => selectDirectTo(context, { fix, inboundRadialDeg: BEARING.parse(text) }),
    },
  };
}

function drawTargetPrediction(context: PageContext, { ident }: Fix): Text {
  const prediction = getForecast(context, context.route)?.prediction;
  const legIndex = prediction?.path.find(({ leg }) => leg.ident === ident)?.legIndex;
  const point = legIndex === undefined ? undefined : prediction?.pointsByLegIndex.get(legIndex);
  return point && small('yellow', formatTime(point.timeMin) + formatDistance(point.distanceNm).padStart(7));
}

export function createDirectToPage(context: PageContext): PageView {
  const { route } = context.plan;
  const { directTo } = context.page;
  const legs =
    route && context.aircraft ? route.legs.slice(route.fromIndex + 1, getDestinationIndex(route) + 1) : [];
  const { visibleItems, arrows } = scrollList(context, legs, VISIBLE_WAYPOINT_COUNT);
  const waypointFields = visibleItems.map(({ ident, position }, index): Field => ({
    label: index === 0 ? ' F-PLN WPTS' : undefined,
    value: large('cyan', `←${ident}`),
    onPress: () => selectDirectTo(context, { fix: { ident, position } }),
  }));
  return {
    title: 'DIR TO',
    fields: {
      L1: {
        label: ' WAYPOINT',
        value: directTo ? large('yellow', ` ${directTo.fix.ident}`) : [large('cyan', '*'), drawBrackets(7)],
        onEnter: (text) => selectDirectTo(context, { fix: parseFix(context, text) }),
      },
      ...placeFields('L', 2, waypointFields),
      ...(directTo && { ...createOptionFields(context, directTo), ...createRevisionPrompts(context) }),
    },
    cells: placeCells(
      1,
      12,
      ' UTC   DIST',
      (directTo && drawTargetPrediction(context, directTo.fix)) ?? '----    ---',
    ),
    arrows,
  };
}
