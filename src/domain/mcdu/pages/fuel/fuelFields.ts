import {
  DEFAULT_FINAL_RESERVE,
  DEFAULT_ROUTE_RESERVE,
  type FuelPlan,
  type FuelQuantity,
} from '../../../performance/fuelPlan';
import { parseCompletePair, parsePair } from '../../entries/entryFormat';
import {
  CENTER_OF_GRAVITY,
  createZeroFuelWeightFormat,
  FINAL_TIME,
  FUEL,
  RESERVE_PERCENT,
} from '../../entries/weightFormats';
import { createEntryField } from '../../page/fields';
import { formatTime, formatTonnes } from '../../page/formatValue';
import type { Field, Fields, PageContext } from '../../page/pageView';
import { drawBoxes, drawEditable, large, small, type Text } from '../../page/text';
import { updateLoad } from '../../page/updates';

export function drawFuelQuantity(quantity: FuelQuantity | undefined): Text {
  if (!quantity) return '--.-/----';
  return small('green', `${formatTonnes(quantity.fuelKg).padStart(4)}/${formatTime(quantity.durationMin)}`);
}

/** Draws `enteredKg`, or else `computedKg` in small figures. */
function drawFuel(enteredKg: number | undefined, computedKg: number | undefined): Text {
  const fuelKg = enteredKg ?? computedKg;
  return fuelKg === undefined
    ? '--.-'
    : drawEditable(formatTonnes(fuelKg).padStart(4), enteredKg !== undefined);
}

export function createZeroFuelWeightField(context: PageContext): Field {
  const { zeroFuelWeightKg, zeroFuelCgPercent } = context.flight.load;
  const weightFormat = createZeroFuelWeightFormat(context.model);
  const isEntered = zeroFuelWeightKg !== undefined && zeroFuelCgPercent !== undefined;
  return {
    label: 'ZFW/ZFWCG',
    value: isEntered
      ? large(
          'cyan',
          `${formatTonnes(zeroFuelWeightKg)}/${CENTER_OF_GRAVITY.format(zeroFuelCgPercent).padStart(4)}`,
        )
      : drawBoxes('###.#/##.#'),
    onEnter(text) {
      const [weightKg = zeroFuelWeightKg, cgPercent = zeroFuelCgPercent] = (
        isEntered ? parsePair : parseCompletePair
      )(text, weightFormat, CENTER_OF_GRAVITY);
      return updateLoad(context, { zeroFuelWeightKg: weightKg, zeroFuelCgPercent: cgPercent });
    },
  };
}

function createRouteReserveField(context: PageContext, fuel: FuelPlan | undefined): Field {
  const { routeReserve } = context.flight.load;
  const entry: { fuelKg?: number; percent?: number } = routeReserve ?? {};
  const percent = entry.percent ?? fuel?.routeReserve.percent ?? DEFAULT_ROUTE_RESERVE.percent;
  return {
    label: 'RTE RSV/%',
    value: [
      drawFuel(entry.fuelKg, fuel?.routeReserve.fuelKg),
      drawEditable(`/${Math.min(percent, 99.9).toFixed(1)}`, entry.percent !== undefined),
    ],
    onEnter(text) {
      const [fuelKg, enteredPercent = 0] = parsePair(text, FUEL, RESERVE_PERCENT);
      return updateLoad(context, {
        routeReserve: fuelKg === undefined ? { percent: enteredPercent } : { fuelKg },
      });
    },
    onClear: routeReserve && (() => updateLoad(context, { routeReserve: undefined })),
  };
}

function createFinalReserveField(context: PageContext, fuel: FuelPlan | undefined): Field {
  const { finalReserve } = context.flight.load;
  const entry: Partial<FuelQuantity> = finalReserve ?? {};
  const durationMin =
    entry.durationMin ?? fuel?.finalReserve.durationMin ?? DEFAULT_FINAL_RESERVE.durationMin;
  return {
    label: 'FINAL/TIME',
    value: [
      drawFuel(entry.fuelKg, fuel?.finalReserve.fuelKg),
      drawEditable(`/${formatTime(durationMin)}`, entry.durationMin !== undefined),
    ],
    onEnter(text) {
      const [fuelKg, enteredMin = 0] = parsePair(text, FUEL, FINAL_TIME);
      return updateLoad(context, {
        finalReserve: fuelKg === undefined ? { durationMin: enteredMin } : { fuelKg },
      });
    },
    onClear: finalReserve && (() => updateLoad(context, { finalReserve: undefined })),
  };
}

/** Returns the four reserve fields on the left and the extra fuel, which INIT B and FUEL PRED share. */
export function createReserveFields(context: PageContext, fuel: FuelPlan | undefined): Fields {
  const { load } = context.flight;
  const createFuelField = (
    key: 'alternateFuelKg' | 'minimumDestinationFuelKg',
    label: string,
    computedKg?: number,
    suffix?: Text,
  ): Field => ({
    ...createEntryField(FUEL, load[key], (fuelKg) => updateLoad(context, { [key]: fuelKg }), {
      label,
      fallback: undefined,
    }),
    value: [drawFuel(load[key], computedKg), suffix],
  });
  const alternateTime = fuel ? small('green', `/${formatTime(fuel.alternate.durationMin)}`) : '/----';
  return {
    L3: createRouteReserveField(context, fuel),
    L4: createFuelField('alternateFuelKg', 'ALTN /TIME', fuel?.alternate.fuelKg, alternateTime),
    L5: createFinalReserveField(context, fuel),
    L6: createFuelField('minimumDestinationFuelKg', 'MIN DEST FOB', fuel?.minimumDestinationFuelKg),
    R6: { label: 'EXTRA/TIME', value: drawFuelQuantity(fuel?.extra) },
  };
}
