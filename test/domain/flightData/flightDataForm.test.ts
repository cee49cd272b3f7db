import * as fc from 'fast-check';

import { FLIGHT_DATA_FIELDS } from '../../../src/domain/flightData/flightData';
import { createFlightDataForm, parseFlightDataForm } from '../../../src/domain/flightData/flightDataForm';
import { formatFlightValues } from '../../../src/domain/flightData/formatFlightData';

function parseFields(fields, weightUnit = 'kg') {
  return parseFlightDataForm({ ...createFlightDataForm({}, weightUnit), ...fields }, weightUnit);
}

function getDisplayText(fields) {
  return formatFlightValues(FLIGHT_DATA_FIELDS, parseFields(fields).flightData, 'kg')
    .join()
    .replace(/\s/g, ' ');
}

describe('parseFlightDataForm', () => {
  it.each([
    [{ v1: ' 142 ' }, 'V1 142'],
    [{ v1: '142 kts' }, 'V1 142'],
    [{ fuel: '6200' }, '6,200 KG'],
    [{ fuel: '6,200' }, '6,200 KG'],
    [{ fuel: '6.200' }, '6,200 KG'],
    [{ fuel: '6 200 KG' }, '6,200 KG'],
    [{ fuel: '6,2' }, '6,200 KG'],
    [{ fuel: '6.25' }, '6,250 KG'],
    [{ departureQnh: '1 013' }, 'QNH 1013'],
    [{ departureQnh: '29,92' }, 'QNH 29.92'],
    [{ arrivalQnh: '2990' }, 'QNH 29.90'],
    [{ arrivalRunway: 'rwy 9 l' }, 'RWY 09L'],
    [{ trim: ',5', trimReference: 'DN' }, 'DN 0.5'],
    [{ trim: '28%', trimReference: 'CG' }, 'CG 28.0%'],
    [{ minimums: '1,250' }, 'BARO 1,250 FT'],
    [{ minimums: '0', minimumsReference: 'RADIO' }, 'NO DH'],
  ])('reads %j as %s', (fields, expectedText) => {
    expect(getDisplayText(fields)).toBe(expectedText);
  });

  it.each([
    [{ v1: '89' }, 'Enter 90 to 200 kt.'],
    [{ v1: '1e2' }, 'Enter 90 to 200 kt.'],
    [{ v1: '142.5' }, 'Enter a whole number, 90 to 200 kt.'],
    [{ v1: '145', vr: '140' }, 'Must be at least V1, 145 kt.'],
    [{ fuel: '620' }, 'Enter 1,500 to 20,000 kg.'],
    [{ fuel: '6200 lb' }, 'Enter 1,500 to 20,000 kg.'],
    [{ departureQnh: '1100' }, 'Enter 745 to 1,050 hPa or 22 to 31 inHg.'],
    [{ departureRunway: '37' }, 'Enter 01 to 36, with L, C or R if needed.'],
    [{ trim: '-1' }, 'Enter 0 to 7 up.'],
    [{ minimums: '800', minimumsReference: 'RADIO' }, 'Enter 0 to 700 ft.'],
  ])('refuses %j with "%s"', (fields, expectedError) => {
    expect(Object.values(parseFields(fields).errors).join().replace(/\s/g, ' ')).toBe(expectedError);
  });

  it('shows any fuel quantity in pounds again as it was typed', async () => {
    const property = fc.property(fc.integer({ min: 3307, max: 44092 }), (weightLb) => {
      const { flightData } = parseFields({ fuel: String(weightLb) }, 'lb');
      expect(createFlightDataForm(flightData, 'lb').fuel).toBe(String(weightLb));
    });
    await fc.assert(property, { seed: 320 });
  });

  it('parses its own normalised form to the same data', async () => {
    const textFields = FLIGHT_DATA_FIELDS.filter((field) => field !== 'flaps');
    const property = fc.property(
      fc.constantFrom(...textFields),
      fc.stringMatching(/^[0-9., lr]{1,5}$/),
      (field, text) => {
        const { flightData } = parseFields({ [field]: text });
        expect(parseFields(createFlightDataForm(flightData, 'kg'))).toEqual({ flightData, errors: {} });
      },
    );
    await fc.assert(property, { seed: 320, numRuns: 1000 });
  });
});
