import { createReserveFields, createZeroFuelWeightField, drawFuelQuantity } from './fuelFields';
import { TRIP_WIND } from '../../entries/weatherFormats';
import { FUEL, FUEL_CAPACITY_KG, TAXI_FUEL } from '../../entries/weightFormats';
import { DEFAULT_TAXI_FUEL_KG } from '../../flight';
import { getForecast } from '../../forecast';
import { createEntryField, createPlanField, createSideArrows } from '../../page/fields';
import { formatTonnes } from '../../page/formatValue';
import type { Field, PageContext, PageView, Update } from '../../page/pageView';
import { drawBoxes, large, small } from '../../page/text';
import { openPage, updateLoad, updatePage } from '../../page/updates';

const PLANNING_ITERATION_COUNT = 3;
const FIRST_BLOCK_ESTIMATE_KG = 6000;

function withBlockFuel(context: PageContext, blockFuelKg: number): PageContext {
  return { ...context, flight: { ...context.flight, load: { ...context.flight.load, blockFuelKg } } };
}

/** Finds the block fuel that leaves no extra fuel, rounded up to 100 kg. */
function planBlockFuelKg(context: PageContext): number {
  let blockFuelKg = FIRST_BLOCK_ESTIMATE_KG;
  for (let iteration = 0; iteration < PLANNING_ITERATION_COUNT; iteration += 1) {
    const extraKg = getForecast(withBlockFuel(context, blockFuelKg))?.fuel.extra.fuelKg ?? 0;
    blockFuelKg = Math.min(FUEL_CAPACITY_KG, blockFuelKg - extraKg);
  }
  return Math.ceil(blockFuelKg / 100) * 100;
}

function createFuelPlanningPrompt(context: PageContext, plannedKg: number | undefined): Field | undefined {
  const { plan, flight } = context;
  if (plannedKg !== undefined) {
    const onPress = (): Update => ({
      ...updateLoad(context, { blockFuelKg: plannedKg }),
      ...openPage(context, 'initB'),
    });
    return { label: small('amber', 'BLOCK '), value: large('amber', 'CONFIRM*'), onPress };
  }
  const isPlannable = ![plan.costIndex, plan.cruiseAltitudeFt, flight.load.zeroFuelWeightKg].includes(
    undefined,
  );
  if (!isPlannable || flight.load.blockFuelKg !== undefined) return undefined;
  const onPress = (): Update => updatePage(context, { isConfirming: true });
  return { label: small('amber', 'FUEL '), value: large('amber', 'PLANNING→'), onPress };
}

function createTripWindField(context: PageContext): Field {
  const label = 'TRIP WIND';
  if (Object.values(context.plan.winds).some((levels) => levels.length > 0)) return { label, value: '-----' };
  return createPlanField(context, 'tripWindKt', TRIP_WIND, {
    label,
    fallback: small('cyan', TRIP_WIND.format(0)),
  });
}

export function createInitBPage(context: PageContext): PageView {
  const { blockFuelKg, taxiFuelKg } = context.flight.load;
  const plannedKg =
    context.page.isConfirming && blockFuelKg === undefined ? planBlockFuelKg(context) : undefined;
  const fuel = getForecast(plannedKg === undefined ? context : withBlockFuel(context, plannedKg))?.fuel;
  const weights = fuel && `${formatTonnes(fuel.startWeightKg)}/${formatTonnes(fuel.landingWeightKg)}`;
  return {
    title: 'INIT FUEL PRED',
    fields: {
      ...createReserveFields(context, fuel),
      L1: createEntryField(
        TAXI_FUEL,
        taxiFuelKg === DEFAULT_TAXI_FUEL_KG ? undefined : taxiFuelKg,
        (fuelKg = DEFAULT_TAXI_FUEL_KG) => updateLoad(context, { taxiFuelKg: fuelKg }),
        { label: 'TAXI', fallback: small('cyan', formatTonnes(DEFAULT_TAXI_FUEL_KG)) },
      ),
      L2: { label: 'TRIP /TIME', value: drawFuelQuantity(fuel?.trip) },
      R1: createZeroFuelWeightField(context),
      R2: createEntryField(FUEL, blockFuelKg, (fuelKg) => updateLoad(context, { blockFuelKg: fuelKg }), {
        label: 'BLOCK',
        fallback: plannedKg === undefined ? drawBoxes('##.#') : small('cyan', formatTonnes(plannedKg)),
      }),
      R3: createFuelPlanningPrompt(context, plannedKg),
      R4: { label: 'TOW/  LW', value: weights ? small('green', weights) : '--.-/--.-' },
      R5: createTripWindField(context),
    },
    arrows: createSideArrows(openPage(context, 'initA')),
  };
}
