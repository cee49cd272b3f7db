import { screen, within } from '@testing-library/react-native';

import { COLORS } from '../../src/ui/tokens';
import { launchAtHome, press } from '../fixtures/appDriver';

describe('acceptance check 4: the abnormal filter', () => {
  it.each([
    ['Warning', 'WARNING', COLORS.light.warningHeader],
    ['Caution', 'CAUTION', COLORS.light.cautionHeader],
  ])('lists only %s procedures, each with its coloured chip', async (filterLabel, tag, chipColor) => {
    await launchAtHome();
    await press('Abnormal', filterLabel);

    const rows = screen.getAllByLabelText(/, (WARNING|CAUTION)/);
    for (const row of rows)
      expect(within(row).getByText(tag).parent).toHaveStyle({ backgroundColor: chipColor });
  });
});
