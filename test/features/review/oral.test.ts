import { screen } from '@testing-library/react-native';

import { flushAsyncWork, launchAtHome, press } from '../../fixtures/appDriver';
import { createFakeSpeechService } from '../../fixtures/fakeServices';
import { createBareManifest } from '../../fixtures/studyContent';
import { advanceSeconds, installFakeIntervals } from '../../fixtures/studyDriver';

async function startOral(speech = createFakeSpeechService()) {
  await launchAtHome({ manifest: createBareManifest({ limitIds: ['vmo'], panelId: 'apu' }), speech });
  await press('Review', /^Oral mode/);
  return speech;
}

describe('oral mode', () => {
  installFakeIntervals();

  it('leaves out the cards that need a picture', async () => {
    await startOral();
    expect(screen.getByText('Oral · 1 of 1')).toBeOnTheScreen();
  });

  it('does not start waiting before the question has been spoken', async () => {
    const speech = await startOral();
    await advanceSeconds(60);
    expect(speech.getSpokenTexts()).toEqual([expect.stringMatching(/^Maximum operating speed/)]);
  });

  it('speaks the answer after the wait', async () => {
    const speech = await startOral();
    await flushAsyncWork(speech.finishUtterance);
    await advanceSeconds(8);
    expect(speech.getSpokenTexts()[1]).toBe('350 knots');
    expect(screen.getByLabelText('Knew it')).toBeOnTheScreen();
  });

  it('stops speaking when the user leaves', async () => {
    const speech = await startOral();
    await press('Back');
    expect(speech.isSpeaking()).toBe(false);
  });

  it('shows the answer after the wait on a device without a voice', async () => {
    await startOral(createFakeSpeechService([]));
    await advanceSeconds(8);
    expect(screen.getByText('350 kt')).toBeOnTheScreen();
  });
});
