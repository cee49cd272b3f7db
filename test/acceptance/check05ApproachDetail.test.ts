import { screen } from '@testing-library/react-native';

import { launchAtHome, press } from '../fixtures/appDriver';

describe('acceptance check 5: approach details', () => {
  it('shows the minimums and the setup steps of ILS CAT II', async () => {
    await launchAtHome();
    await press('Approaches', /^ILS CAT II,/);
    expect(screen.getAllByText('DH 100 ft')).not.toHaveLength(0);
    expect(screen.getByText('RVR 300 m')).toBeOnTheScreen();
    expect(screen.getByText('FLIGHT-MANAGEMENT SETUP')).toBeOnTheScreen();
  });

  it.each([/^Visual/, /^Circling/])('shows minimums and no setup block for %s', async (titlePattern) => {
    await launchAtHome();
    await press('Approaches', titlePattern);
    expect(screen.getByText('MINIMUMS')).toBeOnTheScreen();
    expect(screen.queryByText('FLIGHT-MANAGEMENT SETUP')).not.toBeOnTheScreen();
  });
});
