import * as Speech from 'expo-speech';
import { Platform } from 'react-native';

import { expoSpeech } from '../../src/platform/expoSpeech';
import { flushAsyncWork, launchAtHome, openNormal, press } from '../fixtures/appDriver';

jest.mock('expo-speech', () => ({
  getAvailableVoicesAsync: async () => [{ identifier: 'voice', name: 'Voice', language: 'en-US' }],
  speak: jest.fn(),
  stop: jest.fn(),
}));

beforeEach(() => jest.clearAllMocks());

async function startReadAloud(rateLabel) {
  await launchAtHome({ speech: expoSpeech });
  await press('Settings', rateLabel, 'Back');
  await openNormal('Before start checklist');
  await press('Read aloud');
}

describe('acceptance check 6: the read-aloud rate', () => {
  it('passes the normal engine rate at 1.0', async () => {
    await startReadAloud('1×');
    expect(Speech.speak.mock.lastCall[1].rate).toBe(1);
  });

  it('passes the engine rate for twice normal speed at 2.0', async () => {
    await startReadAloud('2×');
    expect(Speech.speak.mock.lastCall[1].rate).toBe(Platform.select({ ios: 1.25, android: 2 }));
  });

  it('stops the engine on Pause and starts no further utterance', async () => {
    await startReadAloud('2×');
    await press('Pause');
    await flushAsyncWork(Speech.speak.mock.lastCall[1].onDone);
    expect(Speech.stop).toHaveBeenCalledTimes(1);
    expect(Speech.speak).toHaveBeenCalledTimes(1);
  });
});
