import { renderDrawing, type RenderedDrawing } from './renderDrawing';
import { FuelPage } from '../../../../src/instruments/displays/ecam/fuel/FuelPage';
import type { PumpState } from '../../../../src/instruments/displays/ecam/indicators/Pump';
import { FUEL_NORMAL } from '../../../../src/instruments/displays/ecam/situations/fuel';

function renderCenterTank(quantityKg: number, leftPump: PumpState, rightPump: PumpState) {
  const [leftFeed, rightFeed] = FUEL_NORMAL.feeds;
  return renderDrawing(
    <FuelPage
      {...FUEL_NORMAL}
      centerQuantityKg={quantityKg}
      feeds={[
        { ...leftFeed, centerPump: leftPump },
        { ...rightFeed, centerPump: rightPump },
      ]}
    />,
  );
}

function countAmberPaths({ paths }: RenderedDrawing): number {
  return paths.filter(({ color }) => color === 'amber').length;
}

describe('FuelPage', () => {
  it('shows the sum of the five tanks as the fuel on board', async () => {
    const page = await renderCenterTank(1000, 'running', 'running');

    expect(page.getTextColors('7380')).toEqual(['green']);
  });

  it('boxes the centre quantity and the fuel on board when both centre pumps are lost', async () => {
    const emptyTankPage = await renderCenterTank(0, 'off', 'lowPressure');
    const filledTankPage = await renderCenterTank(1000, 'off', 'lowPressure');

    expect(countAmberPaths(filledTankPage)).toBe(countAmberPaths(emptyTankPage) + 2);
  });

  it('marks only the failed pump while the other centre pump runs', async () => {
    const page = await renderCenterTank(1000, 'off', 'running');

    expect(countAmberPaths(page)).toBe(1);
  });

  it('shows no amber for centre pumps that stopped automatically', async () => {
    const page = await renderCenterTank(1000, 'standby', 'standby');

    expect(countAmberPaths(page)).toBe(0);
  });
});
