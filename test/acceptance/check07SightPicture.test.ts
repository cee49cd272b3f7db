import { screen, within } from '@testing-library/react-native';

import position from '../../content/sight/3-nm.json';
import { launchAtHome, press } from '../fixtures/appDriver';

// The preset gives every image the same asset id.
jest.mock('../../assets/sight/3-nm-on-profile.jpg', () => 300);
jest.mock('../../assets/sight/3-nm-high.jpg', () => 301);

function getShownAssetId() {
  const picture = screen.getByRole('img', { name: /^View of the runway/ });
  return within(picture).getAllByTestId('sight-image', { includeHiddenElements: true })[0].props.source;
}

describe('acceptance check 7: sight picture', () => {
  it('changes the 3 NM image when High is selected', async () => {
    await launchAtHome();
    await press('Sight Picture', '3 NM');
    expect(getShownAssetId()).toBe(300);
    await press('High');
    expect(getShownAssetId()).toBe(301);
  });

  it('shows the correction text when High is selected at 3 NM', async () => {
    await launchAtHome();
    await press('Sight Picture', '3 NM', 'High');
    expect(
      screen.getByText(position.frames.find(({ id }) => id === 'high').correctionText),
    ).toBeOnTheScreen();
  });
});
