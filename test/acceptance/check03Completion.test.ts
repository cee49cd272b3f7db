import { screen } from '@testing-library/react-native';

import { launchAtHome, openNormal, press, pressCheck } from '../fixtures/appDriver';
import { getChallenges } from '../fixtures/testContent';

const ITEM_COUNT = getChallenges('before-start-checklist').length;

describe('acceptance check 3: completing a checklist', () => {
  it('shows Complete with the strong haptic at the last item', async () => {
    const { services } = await launchAtHome();
    await openNormal('Before start checklist');
    await pressCheck(ITEM_COUNT - 1);
    expect(screen.queryByText('Complete')).not.toBeOnTheScreen();

    await pressCheck(1);

    expect(screen.getByText('Complete')).toBeOnTheScreen();
    expect(services.haptics.play.mock.calls.flat()).toEqual([
      ...Array(ITEM_COUNT - 1).fill('tick'),
      'complete',
    ]);
  });

  it('plays no haptic when haptics are off', async () => {
    const { services } = await launchAtHome();
    await press('Settings', /^Haptics/, 'Back');
    await openNormal('Before start checklist');
    await pressCheck(ITEM_COUNT);
    expect(services.haptics.play).not.toHaveBeenCalled();
  });

  it('opens After start with Next phase', async () => {
    await launchAtHome();
    await openNormal('Before start checklist');
    await pressCheck(ITEM_COUNT);
    await press('Next phase');
    expect(screen.getByRole('heading', { name: 'After start' })).toBeOnTheScreen();
    expect(screen.getByRole('radio', { name: 'Checklist' })).toBeChecked();
  });
});
