import { convertMachToAirspeedKt } from '../../../../../src/instruments/displays/efis/situations/airData';

it('equals the true airspeed at sea level', () => {
  expect(convertMachToAirspeedKt(0.5, 0)).toBeCloseTo(330.7, 1);
});

it('converts Mach 0.82 to 350 kt at the crossover altitude', () => {
  expect(convertMachToAirspeedKt(0.82, 24_600)).toBeCloseTo(350, 0);
});
