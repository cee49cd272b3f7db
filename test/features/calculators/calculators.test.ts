import { screen, waitFor, within } from '@testing-library/react-native';
import { AccessibilityInfo, Dimensions } from 'react-native';

import { CALCULATORS } from '../../../src/domain/content/tool';
import { launchAtHome, press, typeText } from '../../fixtures/appDriver';
import { layOutDrawings } from '../../fixtures/drawingDriver';

async function openCalculator(calculatorId) {
  const { title, summary } = CALCULATORS.find(({ id }) => id === calculatorId);
  await press('Limits & Performance', `${title}, ${summary}`);
  await layOutDrawings();
}

describe('a calculator', () => {
  beforeEach(() => launchAtHome());

  it.each([
    ['weight-and-balance', 'Takeoff at 68,464 kg, CG 29.6% MAC'],
    ['speeds', 'VAPP 137 kt'],
    ['wind', 'Head 14G20 kt, cross 12G17 kt from the right'],
    ['top-of-descent', 'Start down at 104 NM'],
    ['takeoff-table', 'V2 at least 141 kt'],
    ['cruise-table', 'Optimum FL361'],
  ])('%s opens with a drawing of its example, labelled illustrative', async (calculatorId, expectedText) => {
    await openCalculator(calculatorId);
    expect(screen.getByText(expectedText)).toBeOnTheScreen();
    expect(screen.getByText('ILLUSTRATIVE')).toBeOnTheScreen();
    expect(screen.getByRole('img')).toBeOnTheScreen();
  });

  it('follows the typed weight', async () => {
    await openCalculator('speeds');
    await typeText('Landing weight', '64,5');
    expect(screen.getByText('VAPP 140 kt')).toBeOnTheScreen();
  });

  it('announces the new result to a screen reader', async () => {
    await openCalculator('speeds');
    await typeText('Landing weight', '64,5');
    await waitFor(() =>
      expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
        expect.stringMatching(/^VAPP 140/),
      ),
    );
  });

  it('shows the range in place of a result for an entry outside it', async () => {
    await openCalculator('speeds');
    await typeText('Landing weight', '90');
    expect(screen.getByRole('alert')).toHaveTextContent('Enter 43,000 to 77,000 kg.');
    expect(screen.queryByText(/^VAPP \d/)).toBeNull();
  });

  it('resolves an ambiguous entry with one tap', async () => {
    await openCalculator('top-of-descent');
    await typeText('Target altitude', '100');
    await press('FL100');
    expect(screen.getByText('Start down at 81 NM')).toBeOnTheScreen();
  });

  it('shows a conflict at the field that it rules out', async () => {
    await openCalculator('weight-and-balance');
    await typeText('Takeoff fuel', '5000');
    expect(screen.getByRole('alert')).toHaveTextContent('Enter at most the takeoff fuel, 5,000 kg.');
  });

  it('restores its example', async () => {
    await openCalculator('wind');
    await typeText('Wind', '090/20');
    await press('Reset to the example');
    expect(screen.getByText('Within limits')).toBeOnTheScreen();
  });

  it('works in pounds with that setting', async () => {
    await press('Settings', 'lb', 'Back');
    await openCalculator('speeds');
    await typeText('Landing weight', '150');
    expect(screen.getByText('4,495 lb above the maximum landing weight')).toBeOnTheScreen();
  });
});

describe('a calculator on a small phone', () => {
  const defaultWindow = Dimensions.get('window');
  beforeAll(() => Dimensions.set({ window: { ...defaultWindow, width: 375, height: 667 } }));
  afterAll(() => Dimensions.set({ window: defaultWindow }));

  it('keeps the result outside the scrolling fields', async () => {
    await launchAtHome();
    await openCalculator('speeds');
    let scrollView = screen.getByLabelText('Landing weight');
    while (scrollView.type !== 'RCTScrollView') scrollView = scrollView.parent;
    expect(screen.getByText('VAPP 137 kt')).toBeOnTheScreen();
    expect(within(scrollView).queryByText('VAPP 137 kt')).toBeNull();
  });
});
