import { renderDrawing } from './renderDrawing';
import {
  ElectricalPage,
  type ElectricalPageProps,
} from '../../../../src/instruments/displays/ecam/electrical/ElectricalPage';
import {
  ELECTRICAL_GENERATOR_FAULT,
  ELECTRICAL_NORMAL,
  createRunningGenerator,
} from '../../../../src/instruments/displays/ecam/situations/electrical';

const BUS_NAMES = {
  ac1: 'AC 1',
  ac2: 'AC 2',
  acEssential: 'AC ESS',
  dc1: 'DC 1',
  dc2: 'DC 2',
  dcBattery: 'DC BAT',
  dcEssential: 'DC ESS',
};

function renderPage(overrides: Partial<ElectricalPageProps>) {
  return renderDrawing(<ElectricalPage {...ELECTRICAL_NORMAL} {...overrides} />);
}

describe('ElectricalPage', () => {
  it.each(Object.entries(BUS_NAMES))(
    'names only %s in amber when it has no source',
    async (busId, busName) => {
      const page = await renderPage({ sources: { ...ELECTRICAL_NORMAL.sources, [busId]: null } });

      const amberNames = Object.values(BUS_NAMES).filter((name) =>
        page.getTextColors(name).includes('amber'),
      );
      expect(amberNames).toEqual([busName]);
    },
  );

  it('names a generator without output in amber', async () => {
    const page = await renderPage(ELECTRICAL_GENERATOR_FAULT);

    expect(['GEN 1', 'GEN 2'].flatMap(page.getTextColors)).toEqual(['amber', 'white']);
  });

  it('shows a generator load above 100% in amber', async () => {
    const page = await renderPage({ apuGenerator: createRunningGenerator(104) });

    expect(page.getTextColors('104')).toEqual(['amber']);
  });

  it('hides the parameters of a generator that is switched off', async () => {
    const page = await renderPage({ apuGenerator: { ...createRunningGenerator(77), isOn: false } });

    expect(page.getTextColors('77')).toEqual([]);
  });

  it.each([
    [12, 'green'],
    [-12, 'amber'],
  ])('shows a battery current of %i A in %s', async (amps, expectedColor) => {
    const [leftBattery, rightBattery] = ELECTRICAL_NORMAL.batteries;
    const page = await renderPage({ batteries: [{ ...leftBattery, isConnected: true, amps }, rightBattery] });

    expect(page.getTextColors('12')).toEqual([expectedColor]);
  });
});
