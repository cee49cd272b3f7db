import { getConstraintFormat, isConstrainable } from './constraints';
import { createStepPrompt } from './stepAltitudes';
import { createWindPrompt } from './wind';
import { getLeg, type Leg, type Route } from '../../../navigation/route';
import { updateLeg } from '../../../navigation/routeEdits';
import { isClimbLeg, isConstraintMet } from '../../../performance/legRestrictions';
import type { FlightPoint } from '../../../performance/prediction';
import type { EntryFormat } from '../../entries/entryFormat';
import { createSpeedFormat, createSpeedLimitFormat } from '../../entries/performanceFormats';
import { DEFAULT_SPEED_LIMIT } from '../../flight';
import { getForecast } from '../../forecast';
import { createEntryField, createPlanField, createReturnPrompt, createTitle } from '../../page/fields';
import { formatTonnes } from '../../page/formatValue';
import {
  requireRoute,
  type Field,
  type Fields,
  type PageContext,
  type PageView,
  type Update,
} from '../../page/pageView';
import { large, small, type Text } from '../../page/text';
import { getTransitionAltitudeFt } from '../../page/transitionAltitude';
import { amendRoute } from '../../page/updates';

function createSpeedLimitField(context: PageContext, route: Route, isClimb: boolean): Field {
  const key = isClimb ? 'climbSpeedLimit' : 'descentSpeedLimit';
  const limit = context.plan[key];
  const format = createSpeedLimitFormat(context.model, getTransitionAltitudeFt(context.plan, route, isClimb));
  const field = createPlanField(context, key, format, {
    label: isClimb ? ' CLB SPD LIM' : ' DES SPD LIM',
    fallback: large('cyan', '*[ ]/[   ]'),
  });
  return limit
    ? { ...field, value: (limit === DEFAULT_SPEED_LIMIT ? small : large)('magenta', format.format(limit)) }
    : field;
}

function createConstraintFields(context: PageContext, route: Route, legIndex: number): Fields {
  const leg = getLeg(route, legIndex);
  function createConstraintField<Key extends 'speedConstraintKt' | 'altitudeConstraint'>(
    key: Key,
    format: EntryFormat<NonNullable<Leg[Key]>>,
    label: string,
    brackets: string,
  ): Field {
    const value = leg[key] ?? undefined;
    const update = (entry?: Leg[Key]): Update =>
      amendRoute(context, updateLeg(route, legIndex, { [key]: entry }));
    const field = createEntryField(format, value, update, { label, fallback: large('cyan', brackets) });
    return value === undefined ? field : { ...field, value: large('magenta', format.format(value)) };
  }
  return {
    L3: createConstraintField('speedConstraintKt', createSpeedFormat(context.model), ' SPD CSTR', '*[ ]'),
    R3: createConstraintField('altitudeConstraint', getConstraintFormat(context, leg), 'ALT CSTR ', '[   ]*'),
  };
}

function createAltitudeErrorField(
  { altitudeConstraint }: Leg,
  point: FlightPoint | undefined,
): Field | undefined {
  if (!point || !altitudeConstraint || isConstraintMet(point.altitudeFt, altitudeConstraint))
    return undefined;
  const errorFt = Math.round((point.altitudeFt - altitudeConstraint.altitudeFt) / 10) * 10;
  return { label: 'ALT ERROR ', value: small('green', `${errorFt > 0 ? '+' : ''}${errorFt}`) };
}

export function createVerticalRevisionPage(context: PageContext): PageView {
  const route = requireRoute(context);
  const { legIndex } = context.page;
  const leg = getLeg(route, legIndex);
  const forecast = getForecast(context, route);
  const point = forecast?.prediction.pointsByLegIndex.get(legIndex);
  const drawFuel = (fuelKg: number | undefined): Text =>
    fuelKg === undefined ? small('white', '--.-') : small('green', formatTonnes(fuelKg).padStart(4));
  return {
    title: createTitle(context, 'VERT REV', 'AT', leg.ident),
    fields: {
      L1: { label: [' EFOB=', drawFuel(point?.fuelKg)] },
      R1: { label: ['EXTRA=', drawFuel(forecast?.fuel.extra.fuelKg), ' '] },
      L2: createSpeedLimitField(context, route, isClimbLeg(route, leg)),
      ...(isConstrainable(route, legIndex) && createConstraintFields(context, route, legIndex)),
      R4: createAltitudeErrorField(leg, point),
      L5: createWindPrompt(context, '<WIND/TEMP'),
      R5: createStepPrompt(context),
      L6: createReturnPrompt(context),
    },
  };
}
