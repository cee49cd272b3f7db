import { screen } from '@testing-library/react-native';

import { FLIGHT_LEGS } from '../../../src/features/startHere/flightLegs';
import { launchAtHome, press } from '../../fixtures/appDriver';

describe('Start here', () => {
  beforeEach(async () => {
    await launchAtHome();
    await press('Start here');
  });

  it('returns to the same leg after a linked screen', async () => {
    await press('Next', /^Type in a route,/, 'Back');
    expect(screen.getByRole('heading', { name: 'Planning the trip' })).toBeOnTheScreen();
  });

  it('opens a screen that is not content', async () => {
    await press(...Array(5).fill('Next'), /^Find the switches,/);
    expect(screen.getByRole('heading', { name: /practi/i })).toBeOnTheScreen();
  });

  it('ends on Home', async () => {
    await press(...Array(FLIGHT_LEGS.length - 1).fill('Next'), 'Finish');
    expect(screen.getByLabelText('Settings')).toBeOnTheScreen();
  });
});
