import { screen } from '@testing-library/react-native';

import { flushAsyncWork, getTickedChallenges, press } from '../../fixtures/appDriver';
import { createFakeSpeechService } from '../../fixtures/fakeServices';
import { openChecklistWith, THREE_ITEMS } from '../../fixtures/runDriver';
import { createCondition, createItem } from '../../fixtures/testContent';

async function openWithSpeech(steps = THREE_ITEMS) {
  const { services } = await openChecklistWith(steps);
  const finishUtterance = () => flushAsyncWork(services.speech.finishUtterance);
  return { services, speech: services.speech, finishUtterance };
}

describe('read through', () => {
  it('speaks the unticked items in order, then ends', async () => {
    const { speech, finishUtterance } = await openWithSpeech();
    await press('Bravo, SET', 'Read aloud');
    await finishUtterance();
    await finishUtterance();
    expect(speech.getSpokenTexts()).toEqual(['Alpha: set', 'Charlie: set']);
    expect(screen.getByLabelText('Read aloud')).toBeOnTheScreen();
  });

  it('highlights the spoken item without ticking it', async () => {
    const { finishUtterance } = await openWithSpeech();
    await press('Read aloud');
    await finishUtterance();
    expect(screen.getByLabelText('Bravo, SET, being read')).toBeOnTheScreen();
    expect(getTickedChallenges()).toEqual([]);
  });

  it('resumes from the item at which it was paused', async () => {
    const { speech, finishUtterance } = await openWithSpeech();
    await press('Read aloud');
    await finishUtterance();
    await press('Pause', 'Read aloud');
    expect(speech.getSpokenTexts()).toEqual(['Alpha: set', 'Bravo: set', 'Bravo: set']);
  });

  it('waits at a condition and continues into the chosen branch', async () => {
    const { speech, finishUtterance } = await openWithSpeech([
      createCondition('fire', [createItem('alpha')]),
      createItem('bravo'),
    ]);
    await press('Read aloud');
    await finishUtterance();
    expect(speech.isSpeaking()).toBe(false);
    await press('Yes to fire');
    expect(speech.getSpokenTexts()).toEqual(['Is there fire?', 'Alpha: set']);
  });

  it('speaks abbreviations from the pronunciation table', async () => {
    const { speech } = await openWithSpeech([
      createItem('memo', { challenge: 'T.O memo', response: 'CONF 1+F' }),
    ]);
    await press('Read aloud');
    expect(speech.getSpokenTexts()).toEqual(['takeoff memo: config one plus F']);
  });
});

describe('challenge and wait', () => {
  async function startChallengeAndWait(steps) {
    const app = await openWithSpeech(steps);
    await press('Run options', 'Challenge and wait', 'Close', 'Read aloud');
    return app;
  }

  it('speaks only the challenge until Check', async () => {
    const { speech, finishUtterance } = await startChallengeAndWait();
    await finishUtterance();
    expect(speech.getSpokenTexts()).toEqual(['Alpha']);
  });

  it('speaks the response at Check, then the next challenge', async () => {
    const { speech, finishUtterance } = await startChallengeAndWait();
    await press('Check');
    await finishUtterance();
    expect(speech.getSpokenTexts()).toEqual(['Alpha', 'set', 'Bravo']);
  });

  it('gives no response for a skipped item', async () => {
    const { speech } = await startChallengeAndWait();
    await press('Skip');
    expect(speech.getSpokenTexts()).toEqual(['Alpha', 'Bravo']);
  });

  it('announces completion after the last response', async () => {
    const { speech, finishUtterance } = await startChallengeAndWait([createItem('alpha')]);
    await press('Check');
    await finishUtterance();
    expect(speech.getSpokenTexts().at(-1)).toBe('Before start checklist complete');
  });

  it('stays silent at Check after Pause', async () => {
    const { speech } = await startChallengeAndWait();
    await press('Pause', 'Check');
    expect(speech.getSpokenTexts()).toEqual(['Alpha']);
  });
});

describe('speech', () => {
  it.each(['Back', 'Abnormal procedures', 'Add note on Alpha'])(
    'stops when %s leaves the screen',
    async (label) => {
      const { speech } = await openWithSpeech();
      await press('Read aloud', label);
      expect(speech.isSpeaking()).toBe(false);
    },
  );

  it('stops when the app leaves the foreground', async () => {
    const { services, speech } = await openWithSpeech();
    await press('Read aloud');
    await flushAsyncWork(services.lifecycle.moveToBackground);
    expect(speech.isSpeaking()).toBe(false);
  });

  it('reports an engine error and offers play again', async () => {
    const { speech } = await openWithSpeech();
    await press('Read aloud');
    await flushAsyncWork(speech.failUtterance);
    expect(screen.getByRole('alert')).toHaveTextContent(/Read aloud stopped/);
    expect(screen.getByLabelText('Read aloud')).toBeOnTheScreen();
  });

  it.each([
    ['has no voice', createFakeSpeechService([])],
    ['rejects the voice query', { getVoices: () => Promise.reject(new Error('No engine')) }],
  ])('is replaced by a message when the engine %s', async (_, speech) => {
    await openChecklistWith(THREE_ITEMS, { speech });
    expect(screen.getByText('Text-to-speech unavailable on this device')).toBeOnTheScreen();
    expect(screen.queryByLabelText('Read aloud')).not.toBeOnTheScreen();
  });
});
