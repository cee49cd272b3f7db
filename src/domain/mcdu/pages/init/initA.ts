import type { Airport } from '../../../navigation/navigationDatabase';
import { createRoute } from '../../../navigation/route';
import { loadCompanyRoute } from '../../../navigation/routeEdits';
import { getStandardTemperatureC, STANDARD_TROPOPAUSE_FT } from '../../../performance/atmosphere';
import { createAltitudeFormat, TROPOPAUSE } from '../../entries/altitudeFormats';
import { parseCompletePair, parsePair, type EntryFormat } from '../../entries/entryFormat';
import { FLIGHT_NUMBER, parseAirport, parseDatabaseItem } from '../../entries/navigationFormats';
import { TEMPERATURE } from '../../entries/weatherFormats';
import { rejectEntry } from '../../messages';
import {
  createEntryField,
  createPagePrompt,
  createPlanField,
  createSideArrows,
  createTitle,
} from '../../page/fields';
import { formatFlightLevel } from '../../page/formatValue';
import type { Field, PageContext, PageView, Update } from '../../page/pageView';
import { drawBoxes, drawEditable, large, small } from '../../page/text';
import { commitRoute, openPage, updatePlan } from '../../page/updates';
import { createCostIndexField, setCruiseAltitude } from '../cruiseEntries';
import { createWindPrompt } from '../vertical/wind';

function createCompanyRouteField(context: PageContext): Field {
  const { database, plan, aircraft } = context;
  const { route } = plan;
  const onEnter = (text: string): Update =>
    commitRoute(context, loadCompanyRoute(database, parseDatabaseItem(database.companyRoutes, text, 10)));
  return {
    label: ' CO RTE',
    value: route ? large('cyan', route.companyRouteIdent ?? '') : drawBoxes('##########'),
    onEnter: aircraft ? undefined : onEnter,
  };
}

function createCityPairField(context: PageContext): Field {
  const { route } = context.plan;
  const airportFormat = { parse: (text: string) => parseAirport(context, text) };
  const onEnter = (text: string): Update => ({
    ...commitRoute(context, createRoute(...parseCompletePair(text, airportFormat, airportFormat))),
    ...openPage(context, 'routeSelection'),
  });
  return {
    label: 'FROM/TO  ',
    value: route
      ? large(context.aircraft ? 'green' : 'cyan', `${route.origin.ident}/${route.destination.ident}`)
      : drawBoxes('####/####'),
    onEnter: context.aircraft ? undefined : onEnter,
  };
}

function createAlternateField(context: PageContext): Field {
  const { route } = context.plan;
  const label = 'ALTN/CO RTE';
  if (!route) return { label, value: '----/----------' };
  const format: EntryFormat<Airport | undefined> = {
    parse: (text) => (text === 'NONE' ? undefined : parseAirport(context, text)),
    format: (airport) => airport?.ident ?? '',
  };
  const update = (alternate?: Airport): Update =>
    context.isTemporary
      ? rejectEntry('TEMPORARY F-PLN EXISTS')
      : updatePlan(context, { route: { ...route, alternate } });
  return createEntryField<Airport | undefined>(format, route.alternate, update, {
    label,
    fallback: large('cyan', 'NONE'),
  });
}

function createCruiseField(context: PageContext): Field {
  const { model, plan } = context;
  const { cruiseAltitudeFt, cruiseTemperatureC } = plan;
  const label = 'CRZ FL/TEMP';
  if (!plan.route) return { label, value: '-----/---°' };

  function onEnter(text: string): Update {
    const [altitudeFt = cruiseAltitudeFt, temperatureC] = parsePair(
      text,
      createAltitudeFormat(model),
      TEMPERATURE,
    );
    if (altitudeFt === undefined) rejectEntry('NOT ALLOWED');
    return setCruiseAltitude(context, altitudeFt, temperatureC);
  }

  if (cruiseAltitudeFt === undefined) return { label, value: drawBoxes('#####/###°'), onEnter };
  const temperature = TEMPERATURE.format(
    cruiseTemperatureC ?? getStandardTemperatureC(cruiseAltitudeFt, plan.tropopauseFt),
  );
  const value = [
    large('cyan', `${formatFlightLevel(cruiseAltitudeFt)}/`),
    drawEditable(temperature, cruiseTemperatureC !== undefined),
  ];
  return { label, value, onEnter };
}

export function createInitAPage(context: PageContext): PageView {
  const { plan, planId, aircraft } = context;
  const { route } = plan;
  const isActive = planId === 'active';
  const groundTemperature =
    route && small('cyan', TEMPERATURE.format(getStandardTemperatureC(route.origin.elevationFt)));
  return {
    title: createTitle(context, 'INIT'),
    fields: {
      L1: createCompanyRouteField(context),
      L2: createAlternateField(context),
      L3: createPlanField(context, 'flightNumber', FLIGHT_NUMBER, {
        label: 'FLT NBR',
        fallback: drawBoxes('########'),
      }),
      L5: createCostIndexField(context, 'COST INDEX'),
      L6: createCruiseField(context),
      R1: createCityPairField(context),
      R3: route && isActive && !aircraft ? createPagePrompt(context, 'irsInit', 'IRS INIT>') : undefined,
      R4: createWindPrompt(context, 'WIND/TEMP>'),
      R5: createPlanField(context, 'tropopauseFt', TROPOPAUSE, {
        label: 'TROPO',
        fallback: small('cyan', TROPOPAUSE.format(STANDARD_TROPOPAUSE_FT)),
      }),
      R6: createPlanField(context, 'groundTemperatureC', TEMPERATURE, {
        label: 'GND TEMP',
        fallback: groundTemperature ?? '---°',
      }),
    },
    arrows: isActive ? createSideArrows(openPage(context, aircraft ? 'fuelPrediction' : 'initB')) : undefined,
  };
}
