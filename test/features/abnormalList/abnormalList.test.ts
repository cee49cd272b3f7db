import { screen } from '@testing-library/react-native';

import { contentManifest } from '../../../src/content/manifest.generated';
import { getAbnormalSections } from '../../../src/features/abnormalList/getAbnormalSections';
import { launchAtHome, press, typeText } from '../../fixtures/appDriver';
import { openAbnormalWith } from '../../fixtures/runDriver';

describe('the abnormal list', () => {
  it('offers a way back from a search without matches', async () => {
    await launchAtHome();
    await press('Abnormal');
    await typeText('Search procedures', 'coffee maker');
    await press('Show all procedures');
    expect(screen.getByLabelText(/^Stall recovery,/)).toBeOnTheScreen();
  });

  it('shows the progress of a run after going back', async () => {
    await openAbnormalWith();
    await press('Check', 'Back');
    expect(screen.getByLabelText('APU fire, WARNING, 1 of 3')).toBeOnTheScreen();
  });

  it('lists every procedure under exactly one filter tag', () => {
    const { abnormalSummaries } = contentManifest;
    const listedSummaries = ['WARNING', 'CAUTION'].flatMap((tag) =>
      getAbnormalSections(abnormalSummaries, tag, '').flatMap((section) => section.data),
    );
    expect(listedSummaries.map(({ id }) => id).sort()).toEqual(abnormalSummaries.map(({ id }) => id).sort());
  });
});
