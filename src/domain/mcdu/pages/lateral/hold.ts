import { restartRoute } from '../../../navigation/directTo';
import {
  createComputedHold,
  createDefaultHold,
  getHoldLegLengthNm,
  getHoldLegTimeMin,
} from '../../../navigation/hold';
import { getLeg, type Hold, type Leg } from '../../../navigation/route';
import { updateLeg } from '../../../navigation/routeEdits';
import { BEARING, parseHoldLegLength, parseTurnDirection } from '../../entries/navigationFormats';
import type { Aircraft } from '../../flight';
import { getForecast } from '../../forecast';
import { createRevisionPrompts, createTitle, getTimeLabel } from '../../page/fields';
import { formatBearing, formatTime, formatTonnes } from '../../page/formatValue';
import {
  placeCells,
  requireRoute,
  type Field,
  type PageContext,
  type PageView,
  type Update,
} from '../../page/pageView';
import { large, small, type Text } from '../../page/text';
import { openPage, reviseRoute } from '../../page/updates';

const TITLES: Record<Hold['source'], string> = {
  computed: 'COMPUTED HOLD',
  database: 'DATABASE HOLD',
  crew: 'HOLD',
};

function getDefaultHold(context: PageContext): Hold {
  const { database, aircraft, page } = context;
  const route = requireRoute(context);
  const { ident, altitudeConstraint } = getLeg(route, page.legIndex);
  if (aircraft && ident === 'PPOS') return createComputedHold(aircraft.trackDeg, aircraft.altitudeFt);
  const point = getForecast(context, route)?.prediction.pointsByLegIndex.get(page.legIndex);
  return createDefaultHold(
    database,
    route,
    page.legIndex,
    point?.altitudeFt ?? altitudeConstraint?.altitudeFt ?? 0,
  );
}

function setHold(context: PageContext, hold: Hold): Update {
  return reviseRoute(context, updateLeg(requireRoute(context), context.page.legIndex, { hold }));
}

/** Opens the HOLD page, and adds the default hold if the waypoint has none. */
export function openHold(context: PageContext): Update {
  const { hold } = getLeg(requireRoute(context), context.page.legIndex);
  return { ...(!hold && setHold(context, getDefaultHold(context))), ...openPage(context, 'hold') };
}

export function openPresentPositionHold(
  context: PageContext,
  { position, trackDeg, altitudeFt }: Aircraft,
): Update {
  const route = restartRoute(requireRoute(context), { ident: 'T-P', position });
  const legIndex = route.fromIndex + 1;
  const holdLeg: Leg = {
    ident: 'PPOS',
    position,
    segment: 'enroute',
    hold: createComputedHold(trackDeg, altitudeFt),
  };
  const legs = [...route.legs.slice(0, legIndex), holdLeg, ...route.legs.slice(legIndex)];
  return { ...reviseRoute(context, { ...route, legs }), ...openPage(context, 'hold', { legIndex }) };
}

/** Returns the time and fuel at which holding has used up the extra fuel. */
function drawLastExit(context: PageContext): Text {
  const forecast = getForecast(context, context.route);
  const point = forecast?.prediction.pointsByLegIndex.get(context.page.legIndex);
  if (!forecast || !point || forecast.fuel.extra.fuelKg < 0) return '----  --.-';
  const { durationMin, fuelKg } = forecast.fuel.extra;
  return small(
    'green',
    formatTime(point.timeMin + durationMin) + formatTonnes(point.fuelKg - fuelKg).padStart(6),
  );
}

export function createHoldPage(context: PageContext): PageView {
  const { ident, hold } = getLeg(requireRoute(context), context.page.legIndex);
  if (!hold) throw new Error(`The leg to "${ident}" has no hold`);
  const color = context.isTemporary ? 'yellow' : 'cyan';
  const changeHold = (changes: Partial<Hold>): Update =>
    setHold(context, { ...hold, ...changes, source: 'crew' });
  const drawLength = (unit: Hold['legLength']['unit'], text: string): Text =>
    (hold.legLength.unit === unit ? large : small)(color, text);
  const defaultHold = getDefaultHold(context);
  const revertPrompt: Field = {
    label: small('cyan', 'REVERT TO '),
    value: large('cyan', `${defaultHold.source.toUpperCase()}→`),
    onPress: () => setHold(context, defaultHold),
  };
  return {
    title: createTitle(context, context.planId === 'active' ? TITLES[hold.source] : 'HOLD', 'AT', ident),
    fields: {
      L1: {
        label: 'INB CRS',
        value: large(color, formatBearing(hold.inboundCourseDeg)),
        onEnter: (text) => changeHold({ inboundCourseDeg: BEARING.parse(text) }),
      },
      L2: {
        label: 'TURN',
        value: large(color, hold.turnDirection),
        onEnter: (text) => changeHold({ turnDirection: parseTurnDirection(text) }),
      },
      L3: {
        label: 'TIME/DIST',
        value: [
          drawLength('min', getHoldLegTimeMin(hold).toFixed(1)),
          drawLength('nm', `/${getHoldLegLengthNm(hold).toFixed(1)}`),
        ],
        onEnter: (text) => changeHold({ legLength: parseHoldLegLength(text) }),
      },
      R2: hold.source === 'crew' ? revertPrompt : undefined,
      ...createRevisionPrompts(context),
    },
    cells: [
      ...placeCells(4, 7, ' LAST EXIT', small('white', `${getTimeLabel(context)}  FUEL`)),
      { row: 9, column: 7, text: drawLastExit(context) },
    ],
  };
}
