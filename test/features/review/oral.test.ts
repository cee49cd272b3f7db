import { screen } from '@testing-library/react-native';

import { flushAsyncWork, launchAtHome, press } from '../../fixtures/appDriver';
import { createFakeSpeechService } from '../../fixtures/fakeServices';
import { createBareManifest } from '../../fixtures/studyContent';
import { advanceSeconds, installFakeIntervals, pressActions } from '../../fixtures/studyDriver';

async function startOral(speech = createFakeSpeechService()) {
  const { services } = await launchAtHome({
    manifest: createBareManifest({ limitIds: ['vmo'], panelId: 'apu' }),
    speech,
  });
  await press('Review', /^Oral mode/);
  return services;
}

describe('oral mode', () => {
  installFakeIntervals();

  it('leaves out the cards that need a picture', async () => {
    await startOral();
    expect(screen.getByText('Oral · 1 of 1')).toBeOnTheScreen();
  });

  it('does not start waiting before the question has been spoken', async () => {
    const { speech } = await startOral();
    await advanceSeconds(60);
    expect(speech.getSpokenTexts()).toEqual([expect.stringMatching(/^Maximum operating speed/)]);
  });

  it('speaks the answer after the wait', async () => {
    const { speech } = await startOral();
    await flushAsyncWork(speech.finishUtterance);
    await advanceSeconds(8);
    expect(speech.getSpokenTexts()[1]).toBe('350 knots');
    expect(screen.getByLabelText('Knew it')).toBeOnTheScreen();
  });

  it('stops speaking when the user leaves', async () => {
    const { speech } = await startOral();
    await press('Back');
    expect(speech.isSpeaking()).toBe(false);
  });

  it('shows the answer after the wait on a device without a voice', async () => {
    await startOral(createFakeSpeechService([]));
    await advanceSeconds(8);
    expect(screen.getByText('350 kt')).toBeOnTheScreen();
  });

  it('repeats a question that the background interrupted', async () => {
    const { speech, lifecycle } = await startOral();
    await flushAsyncWork(lifecycle.moveToBackground);
    await flushAsyncWork(lifecycle.moveToForeground);
    expect(speech.getSpokenTexts()).toEqual(Array(2).fill(expect.stringMatching(/^Maximum operating speed/)));
  });

  it('stops speaking when the user follows the link', async () => {
    const { speech } = await startOral();
    await pressActions('Show answer');
    await press(/^Read: /);
    expect(speech.isSpeaking()).toBe(false);
  });

  it('does not offer to continue with cards that it cannot ask', async () => {
    await startOral();
    await pressActions('Show answer', 'Knew it');
    expect(screen.getByLabelText(/2 cards left for today, none for oral mode/)).toBeOnTheScreen();
    expect(screen.queryByLabelText('Continue')).toBeNull();
  });
});
