import { renderDrawing } from './renderDrawing';
import { EgtDial } from '../../../../src/instruments/displays/ecam/engineWarning/EngineDials';
import { getDialAngleDeg } from '../../../../src/instruments/displays/ecam/indicators/Dial';
import { Valve } from '../../../../src/instruments/displays/ecam/indicators/Valve';
import { CabinDials } from '../../../../src/instruments/displays/ecam/pressure/CabinDials';
import { PRESSURE_CRUISE } from '../../../../src/instruments/displays/ecam/situations/air';
import { Brakes } from '../../../../src/instruments/displays/ecam/wheel/Brakes';

describe('Valve', () => {
  it.each([
    { pipe: 'vertical', isOpen: true, expectedBar: 'v32' },
    { pipe: 'vertical', isOpen: false, expectedBar: 'h32' },
    { pipe: 'horizontal', isOpen: true, expectedBar: 'h32' },
    { pipe: 'horizontal', isOpen: false, expectedBar: 'v32' },
  ] as const)(
    'aligns its bar with a $pipe pipe only when open (isOpen: $isOpen)',
    async ({ pipe, isOpen, expectedBar }) => {
      const { paths } = await renderDrawing(<Valve x={0} y={0} pipe={pipe} isOpen={isOpen} />);

      expect(paths[0]?.commands).toContain(expectedBar);
    },
  );
});

describe('getDialAngleDeg', () => {
  it('stops at the end of the scale', () => {
    const scale = { radius: 50, min: 0, max: 100, startAngleDeg: -90, endAngleDeg: 90, ticks: [] };

    expect(getDialAngleDeg(scale, 250)).toBe(90);
  });
});

describe('EgtDial', () => {
  it.each([
    [915, 915, 'green'],
    [930, 915, 'amber'],
    [930, null, 'green'],
    [960, null, 'red'],
  ])('shows %i °C with a limit of %s in %s', async (egtCelsius, limitCelsius, expectedColor) => {
    const dial = await renderDrawing(
      <EgtDial side={0} egtCelsius={egtCelsius} limitCelsius={limitCelsius} />,
    );

    expect(dial.getTextColors(String(egtCelsius))).toEqual([expectedColor]);
  });
});

describe('CabinDials', () => {
  it.each([
    [9500, 'green'],
    [9550, 'red'],
  ])('shows a cabin altitude of %i ft in %s', async (altitudeFt, expectedColor) => {
    const dials = await renderDrawing(<CabinDials cabin={{ ...PRESSURE_CRUISE.cabin, altitudeFt }} />);

    expect(dials.getTextColors(String(altitudeFt))).toEqual([expectedColor]);
  });
});

describe('Brakes', () => {
  it('shows only temperatures above 300 °C in amber', async () => {
    const brakes = await renderDrawing(<Brakes temperaturesCelsius={[300, 305, 90, 90]} />);

    expect(['300', '305'].flatMap(brakes.getTextColors)).toEqual(['green', 'amber']);
  });

  it('marks only the hottest brake with a coloured arc', async () => {
    const { paths } = await renderDrawing(<Brakes temperaturesCelsius={[120, 150, 110, 90]} />);

    expect(paths.map(({ color }) => color).filter((color) => color !== 'white')).toEqual(['green']);
  });
});
