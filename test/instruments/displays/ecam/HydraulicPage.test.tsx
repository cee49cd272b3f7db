import { renderDrawing } from './renderDrawing';
import {
  HydraulicPage,
  type HydraulicPageProps,
} from '../../../../src/instruments/displays/ecam/hydraulic/HydraulicPage';
import {
  HYDRAULIC_NORMAL,
  HYDRAULIC_PUMP_FAULT,
} from '../../../../src/instruments/displays/ecam/situations/hydraulic';

function renderPage(overrides: Partial<HydraulicPageProps>) {
  return renderDrawing(<HydraulicPage {...HYDRAULIC_NORMAL} {...overrides} />);
}

describe('HydraulicPage', () => {
  it.each([
    [1450, 'amber'],
    [1500, 'green'],
  ])('shows %i psi in %s', async (pressurePsi, expectedColor) => {
    const page = await renderPage({ blue: { ...HYDRAULIC_NORMAL.blue, pressurePsi } });

    expect(page.getTextColors(String(pressurePsi))).toEqual([expectedColor]);
  });

  it('names only the depressurised system in amber', async () => {
    const page = await renderPage({ yellow: { ...HYDRAULIC_NORMAL.yellow, pressurePsi: 0 } });

    expect(['GREEN', 'BLUE', 'YELLOW'].flatMap(page.getTextColors)).toEqual(['white', 'white', 'amber']);
  });

  it('shows an amber LO for a pump at low pressure', async () => {
    const page = await renderPage(HYDRAULIC_PUMP_FAULT);

    expect(page.getTextColors('LO')).toEqual(['amber']);
  });

  it('names an unpowered electric pump in amber', async () => {
    const page = await renderPage({ blueElectricPump: { isPowered: false, isOverheated: false } });

    expect(page.getTextColors('ELEC')).toEqual(['amber', 'white']);
  });

  it('shows OVHT for an overheated reservoir', async () => {
    const { green } = HYDRAULIC_NORMAL;
    const page = await renderPage({
      green: { ...green, reservoir: { ...green.reservoir, isOverheated: true } },
    });

    expect(page.getTextColors('OVHT')).toEqual(['amber']);
  });
});
