import { fireEvent, screen } from '@testing-library/react-native';

import { launchAtHome, press } from '../../fixtures/appDriver';

async function openFrames() {
  await launchAtHome();
  await press('Sight Picture');
}

function queryOverlays() {
  return screen.queryAllByTestId('sight-aids');
}

describe('the sight picture frames', () => {
  it('keep the variant when a swipe reaches the next position', async () => {
    await openFrames();
    await press('Low');
    await fireEvent(screen.getByTestId('sight-carousel'), 'snapToItem', 1);
    expect(screen.getByRole('heading', { name: 'Low by 450 ft' })).toBeOnTheScreen();
  });

  it("show the frame's height, descent rate, configuration and PAPI", async () => {
    await openFrames();
    await press('2 NM', 'High');
    for (const label of [
      'Height: 780 ft',
      'Descent: 740 ft/min',
      'Configuration: CONF FULL, gear down',
      'PAPI: 3 white, 1 red',
    ]) {
      expect(screen.getByLabelText(label)).toBeOnTheScreen();
    }
  });

  it('remove the overlays when all three are switched off', async () => {
    await openFrames();
    expect(queryOverlays()).not.toHaveLength(0);
    await press('Horizon', 'Aiming point', 'On-profile outline');
    expect(queryOverlays()).toHaveLength(0);
  });

  it('open from a bookmark at its position', async () => {
    await openFrames();
    await press('Flare', 'Bookmark', 'Back', 'Bookmarks', /^Open.*Flare/);
    expect(screen.getByRole('tab', { name: 'Flare' })).toBeSelected();
  });
});
