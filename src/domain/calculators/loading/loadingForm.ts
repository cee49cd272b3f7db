import { CABIN_ZONES, HOLDS, type CabinZoneId, type HoldId } from './stations';
import { formatWeight } from '../../units/weight';
import type { CalculatorContext } from '../calculatorContext';
import type { CalculatorForm, FieldDefinition } from '../form/calculatorForm';
import { allowEmpty, createWholeNumberField } from '../form/simpleFields';
import { createWeightField } from '../form/weightField';

/** The passenger count of each zone, and the weight in kg of each hold. */
export interface LoadingInput extends Record<CabinZoneId | HoldId, number> {
  takeoffFuelKg: number;
  tripFuelKg: number;
}

function createZoneField(zoneId: CabinZoneId, example: number): FieldDefinition<number> {
  const { label, seatCount } = CABIN_ZONES[zoneId];
  return allowEmpty(createWholeNumberField(label, { min: 0, max: seatCount, unit: 'pax' }, example));
}

export function createLoadingForm({ getLimit, weightUnit }: CalculatorContext): CalculatorForm<LoadingInput> {
  function createHoldField(holdId: HoldId, exampleKg: number): FieldDefinition<number> {
    const { label, limitId } = HOLDS[holdId];
    return allowEmpty(
      createWeightField(label, { minKg: 0, maxKg: getLimit(limitId).value, exampleKg }, weightUnit),
    );
  }

  function createFuelField(label: string, minKg: number, exampleKg: number): FieldDefinition<number> {
    return createWeightField(
      label,
      { minKg, maxKg: getLimit('total-fuel-capacity').value, exampleKg },
      weightUnit,
    );
  }

  return {
    fields: {
      zoneA: createZoneField('zoneA', 30),
      zoneB: createZoneField('zoneB', 36),
      zoneC: createZoneField('zoneC', 40),
      zoneD: createZoneField('zoneD', 40),
      hold1: createHoldField('hold1', 1200),
      hold3: createHoldField('hold3', 900),
      hold4: createHoldField('hold4', 600),
      hold5: createHoldField('hold5', 0),
      takeoffFuelKg: createFuelField('Takeoff fuel', getLimit('min-takeoff-fuel').value, 11000),
      tripFuelKg: createFuelField('Trip fuel', 200, 7000),
    },
    findConflicts: ({ takeoffFuelKg, tripFuelKg }) =>
      tripFuelKg > takeoffFuelKg
        ? { tripFuelKg: `Enter at most the takeoff fuel, ${formatWeight(takeoffFuelKg, weightUnit)}.` }
        : {},
  };
}
