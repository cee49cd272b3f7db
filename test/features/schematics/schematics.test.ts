import { fireEvent, screen } from '@testing-library/react-native';

import { flushAsyncWork, launchAtHome, press } from '../../fixtures/appDriver';
import { layOutDrawings } from '../../fixtures/drawingDriver';

async function openSchematic(title) {
  await launchAtHome();
  await press('Limits & Performance', new RegExp(`^${title}, Fail`));
  await layOutDrawings();
}

describe('a schematic', () => {
  it('fails the part that is tapped on the page, and checks its chip', async () => {
    await openSchematic('Hydraulics');
    await fireEvent.press(screen.getByTestId('touch-area-engine1', { includeHiddenElements: true }));
    await flushAsyncWork();
    expect(screen.getByText(/^The PTU takes over green/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Fail Engine 1')).toBeChecked();
  });

  it('recovers a system with a switch after a scenario', async () => {
    await openSchematic('Hydraulics');
    await press('Green + blue', 'RAT MAN ON');
    expect(screen.getByText('Green system lost')).toBeOnTheScreen();
  });

  it('opens the abnormal procedure of the failure', async () => {
    await openSchematic('Electrics');
    await press('Fail AC BUS 1', /^AC bus 1 lost,/);
    expect(screen.getByRole('checkbox', { name: /^BLOWER,/ })).toBeOnTheScreen();
  });

  it('returns to normal on Reset', async () => {
    await openSchematic('Fuel');
    await press('Gravity feed', 'Reset');
    expect(screen.getByText('Normal feed')).toBeOnTheScreen();
  });
});
