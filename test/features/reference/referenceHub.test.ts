import { screen } from '@testing-library/react-native';

import { launchAtHome, press } from '../../fixtures/appDriver';

describe('the Limits & Performance hub', () => {
  it.each([
    ['Speeds', 'Flap and slat speeds'],
    ['Hydraulics', /^Hydraulics, Three separate systems.*\d\smin\sread$/],
    ['Glossary', 'Glossary'],
  ])('opens %s', async (expectedTitle, label) => {
    await launchAtHome();
    await press('Limits & Performance', label);
    expect(screen.getByRole('heading', { name: expectedTitle })).toBeOnTheScreen();
  });

  it('follows the variant that a table chose', async () => {
    await launchAtHome();
    await press('Limits & Performance', /^Weights, /, 'A321', 'Back');
    expect(screen.getByText(/^MTOW 89,000\skg$/)).toBeOnTheScreen();
  });
});
