import { screen } from '@testing-library/react-native';

import { contentManifest } from '../../../src/content/manifest.generated';
import { launchAtHome, press } from '../../fixtures/appDriver';
import { layOutDrawings } from '../../fixtures/drawingDriver';
import { getMcduText } from '../../fixtures/mcduDriver';

describe('an approach guide', () => {
  it('opens a setup step on the MCDU', async () => {
    await launchAtHome();
    await press('Approaches', /^ILS CAT II,/, /^Enter the radio minimum,/);
    await layOutDrawings();
    expect(getMcduText()).toMatch(/APPR.*RADIO.*104/);
  });

  it.each(contentManifest.loadApproaches())('shows how to fly $title', async ({ title, summary }) => {
    await launchAtHome();
    await press('Approaches', `${title}, ${summary}`, 'Fly');
    const headings = screen.getAllByRole('heading').map((heading) => heading.props.children);
    expect(headings).toEqual([
      title,
      'CONFIGURATION POINTS',
      'FMA SEQUENCE',
      'CALLOUTS',
      'VISUAL REFERENCES',
      'GO AROUND IF',
      'COMMON ERRORS',
    ]);
  });
});
