import { AccessibilityInfo } from 'react-native';

import { launchAtHome, press, typeText } from '../../fixtures/appDriver';
import { createBareManifest } from '../../fixtures/studyContent';
import { answerQuestion, pressActions } from '../../fixtures/studyDriver';

async function startReview(options) {
  await launchAtHome({ manifest: createBareManifest(options) });
  await press('Review', 'Start review');
}

function getFocusedLabel() {
  const [view] = AccessibilityInfo.sendAccessibilityEvent.mock.lastCall ?? [];
  return view?.props['aria-label'];
}

describe('a screen reader', () => {
  it('moves to the verdict after an answer', async () => {
    await startReview({ questionCounts: { systems: 1 } });
    await answerQuestion(false);
    expect(getFocusedLabel()).toBe('Not quite');
  });

  it('moves to the prompt after Next', async () => {
    await startReview({ questionCounts: { systems: 1 } });
    await answerQuestion(false);
    await press('Next');
    expect(getFocusedLabel()).toBe('Prompt of systems-0?');
  });

  it('announces a revealed memory item', async () => {
    await startReview({ memoryProcedureId: 'stall-warning-at-lift-off' });
    await pressActions('Reveal');
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
      'Thrust levers, TOGA. Say item 2 of 3, then reveal it.',
    );
  });

  it('announces why a figure was refused', async () => {
    await startReview({ limitIds: ['vfe-2'] });
    await typeText('Your figure', 'fast');
    await pressActions('Check');
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
      expect.stringMatching(/^Your figure: Type a number/),
    );
  });
});
