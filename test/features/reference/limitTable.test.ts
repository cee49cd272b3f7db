import { fireEvent, screen } from '@testing-library/react-native';

import { launchAtHome, press, relaunchApp } from '../../fixtures/appDriver';
import { layOutDrawings } from '../../fixtures/drawingDriver';
import { openChecklistWith } from '../../fixtures/runDriver';
import { createItem } from '../../fixtures/testContent';

async function openTopic(title) {
  await press('Limits & Performance', new RegExp(`^${title}, \\d+ limits$`));
}

describe('a limits table', () => {
  it("shows the chosen variant's figure beside the baseline's, with its source", async () => {
    await launchAtHome();
    await openTopic('Speeds');
    await press('A321');
    expect(
      screen.getByLabelText(/^Maximum speed in CONF 2 \(VFE\): 215\skt\. A320: 200\skt\. Source: Jon Hurst/),
    ).toBeOnTheScreen();
  });

  it('marks a figure that no source gives for the variant', async () => {
    await launchAtHome();
    await openTopic('Envelope and wind');
    await press('A320neo');
    expect(screen.getByLabelText(/^Maximum operating altitude: Not known\./)).toBeOnTheScreen();
  });

  it('keeps the variant after a restart', async () => {
    const app = await launchAtHome();
    await openTopic('Speeds');
    await press('A319');
    await relaunchApp(app);
    await openTopic('Fuel');
    expect(screen.getByRole('radio', { name: 'A319' })).toBeChecked();
  });

  it('charts the weights in pounds when the setting says so', async () => {
    await launchAtHome();
    await press('Settings', 'lb', 'Back');
    await openTopic('Weights');
    expect(screen.getByLabelText(/^Chart of Structural weights\..*Takeoff: 169,756\slb/)).toBeOnTheScreen();
  });

  it.each([
    ['Autopilot and autoland', /^Wind envelope\. Headwind: 20\skt/],
    ['Flight controls', /^Bank limits\..*Full stick: 67°/],
    ['Dimensions', /^The aircraft from above\. Length 33\.84\sm/],
  ])('draws %s for the chosen variant', async (title, expectedLabel) => {
    await launchAtHome();
    await openTopic(title);
    await press('A319');
    await layOutDrawings();
    expect(screen.getByLabelText(expectedLabel)).toBeOnTheScreen();
  });

  it('highlights the row that a link names', async () => {
    await openChecklistWith([createItem('alpha', { explanation: 'Above VMCG.' })]);
    await fireEvent.press(screen.getByText('VMCG'));
    await press(/Learn more$/);
    expect(screen.getByLabelText(/^Minimum control speed on the ground/)).toBeSelected();
  });

  it('reopens from its bookmark', async () => {
    await launchAtHome();
    await openTopic('APU');
    await press('Bookmark', 'Back', 'Back', 'Bookmarks', 'Open APU');
    expect(screen.getByLabelText(/^Maximum APU rotor speed: 107%/)).toBeOnTheScreen();
  });
});
