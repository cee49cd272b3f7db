import { getAirport } from '../../../src/domain/airport/getAirport';
import { getPapiColor } from '../../../src/domain/airport/papi';

const METERS_PER_FOOT = 0.3048;
const METERS_PER_NM = 1852;

function getPapiColors(eye) {
  return getAirport().papiUnits.map((unit) => getPapiColor(unit, eye));
}

describe('PAPI', () => {
  it('stands left of runway 09 at 400 m, 15 m from the edge and 9 m apart', () => {
    expect(
      getAirport()
        .papiUnits.slice(0, 4)
        .map(({ position }) => position),
    ).toEqual([64.5, 55.5, 46.5, 37.5].map((y) => ({ x: expect.closeTo(400), y: expect.closeTo(y) })));
  });

  // At 2 NM the units change colour at 588, 666, 745 and 824 ft.
  it.each([
    [580, 'red red red red'],
    [596, 'white red red red'],
    [658, 'white red red red'],
    [674, 'white white red red'],
    [737, 'white white red red'],
    [753, 'white white white red'],
    [816, 'white white white red'],
    [832, 'white white white white'],
  ])('at 2 NM and %d ft shows %s from left to right', (heightFt, expectedColors) => {
    const colors = getPapiColors({ x: -2 * METERS_PER_NM, y: 0, heightM: heightFt * METERS_PER_FOOT });
    expect(colors.slice(0, 4).join(' ')).toBe(expectedColors);
  });

  it('shows four reds to a cockpit on the threshold', () => {
    expect(getPapiColors({ x: 15, y: 0, heightM: 4.55 }).slice(0, 4)).toEqual(Array(4).fill('red'));
  });
});
