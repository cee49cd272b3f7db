import { createReserveFields, createZeroFuelWeightField } from './fuelFields';
import { isDestinationFuelBelowMinimum } from '../../alerts';
import { CENTER_OF_GRAVITY, FUEL } from '../../entries/weightFormats';
import { getForecast, getGrossWeightKg } from '../../forecast';
import { getTimeLabel } from '../../page/fields';
import { formatTime, formatTonnes } from '../../page/formatValue';
import type { Field, PageContext, PageView } from '../../page/pageView';
import { large, small, type Text } from '../../page/text';
import { updateFlight, updateLoad } from '../../page/updates';
import type { McduColor } from '../../screen';

function drawArrival(
  ident: string | undefined,
  arrival?: { timeMin: number; fuelKg: number },
  fuelColor: McduColor = 'green',
): Text {
  const name = large('green', (ident ?? 'NONE').padEnd(10));
  if (!ident || !arrival) return [name, '----      --.-'];
  return [
    name,
    large('green', formatTime(arrival.timeMin)),
    large(fuelColor, formatTonnes(arrival.fuelKg).padStart(10)),
  ];
}

function createFuelOnBoardField(context: PageContext): Field {
  const { aircraft, load } = context.flight;
  const fuelKg = aircraft?.fuelKg ?? load.blockFuelKg;
  return {
    label: 'FOB      ',
    value: fuelKg === undefined ? '--.-/-----' : small('cyan', `${formatTonnes(fuelKg)}/FF+FQ`),
    onEnter: (text) =>
      aircraft
        ? updateFlight(context, { aircraft: { ...aircraft, fuelKg: FUEL.parse(text) } })
        : updateLoad(context, { blockFuelKg: FUEL.parse(text) }),
  };
}

export function createFuelPredictionPage(context: PageContext): PageView {
  const { route } = context.plan;
  const { prediction, fuel } = getForecast(context) ?? {};
  const destination = prediction?.destination;
  const alternate = destination &&
    fuel && {
      timeMin: destination.timeMin + fuel.alternate.durationMin,
      fuelKg: destination.fuelKg - fuel.alternate.fuelKg,
    };
  const weightKg = getGrossWeightKg(context);
  const cg = CENTER_OF_GRAVITY.format(context.flight.load.zeroFuelCgPercent ?? 0).padStart(4);
  return {
    title: 'FUEL PRED',
    fields: {
      ...createReserveFields(context, fuel),
      L1: {
        label: ` AT       ${getTimeLabel(context)}      EFOB`,
        value: drawArrival(
          route?.destination.ident,
          destination,
          isDestinationFuelBelowMinimum(context) ? 'amber' : 'green',
        ),
      },
      L2: { value: drawArrival(route?.alternate?.ident, alternate) },
      R3: createZeroFuelWeightField(context),
      R4: createFuelOnBoardField(context),
      R5: {
        label: 'GW/  CG',
        value: weightKg === undefined ? '--.-/--.-' : small('green', `${formatTonnes(weightKg)}/${cg}`),
      },
    },
  };
}
