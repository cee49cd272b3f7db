import * as Haptics from 'expo-haptics';
import * as Speech from 'expo-speech';

import { expoHaptics } from '../../src/platform/expoHaptics';
import { expoSpeech } from '../../src/platform/expoSpeech';

jest.mock('expo-speech', () => ({ getAvailableVoicesAsync: jest.fn(), speak: jest.fn() }));

async function getVoicesFrom(engineVoices) {
  Speech.getAvailableVoicesAsync.mockResolvedValue(
    engineVoices.map(([identifier, language]) => ({ identifier, name: identifier, language })),
  );
  return expoSpeech.getVoices();
}

describe('expoSpeech', () => {
  it('omits network, novelty and non-English voices', async () => {
    const voices = await getVoicesFrom([
      ['en-us-x-sfg-network', 'en-US'],
      ['com.apple.speech.synthesis.voice.Bubbles', 'en-US'],
      ['de-de-x-deb-local', 'de-DE'],
      ['en-us-x-sfg-local', 'en-US'],
    ]);
    expect(voices).toEqual([{ id: 'en-us-x-sfg-local', name: 'Voice 1', language: 'en-US' }]);
  });

  it('lists the commonly installed regions first', async () => {
    const voices = await getVoicesFrom([
      ['a', 'en-AU'],
      ['b', 'en-GB'],
      ['c', 'en-US'],
    ]);
    expect(voices.map((voice) => voice.language)).toEqual(['en-US', 'en-GB', 'en-AU']);
  });

  it.each([
    ['onDone', 'finished'],
    ['onStopped', 'stopped'],
  ])('resolves the %s callback to %s', async (callbackName, expectedResult) => {
    const utterance = expoSpeech.speak('Text', { rate: 1, voiceId: 'voice' });
    Speech.speak.mock.lastCall[1][callbackName]();
    await expect(utterance).resolves.toBe(expectedResult);
  });
});

describe('expoHaptics', () => {
  it('handles the rejection of a device without a haptic motor', () => {
    const rejection = Promise.reject(new Error('No haptic motor'));
    const catchSpy = jest.spyOn(rejection, 'catch');
    jest.spyOn(Haptics, 'impactAsync').mockReturnValue(rejection);
    expoHaptics.play('tick');
    expect(catchSpy).toHaveBeenCalled();
  });
});
