import { useFocusEffect } from '@react-navigation/native';
import { useCallback, type ReactElement } from 'react';

import { SPEECH_UNAVAILABLE_MESSAGE } from '../../components/ReadAloudSettings';
import { ScreenHeader } from '../../components/ScreenHeader';
import { selectVoice } from '../../domain/speech/voice';
import { useAppContext, useSetting, useVoices } from '../../state/hooks';
import { ListCard } from '../../ui/Card';
import { Icon } from '../../ui/Icon';
import { ListRow } from '../../ui/ListRow';
import { Screen, ScreenScrollView } from '../../ui/Screen';
import { Text } from '../../ui/Text';

const SAMPLE_TEXT = 'Before start checklist complete.';

const REGION_NAMES: Record<string, string> = {
  'en-US': 'United States',
  'en-GB': 'United Kingdom',
  'en-AU': 'Australia',
  'en-CA': 'Canada',
  'en-IE': 'Ireland',
  'en-IN': 'India',
  'en-NG': 'Nigeria',
  'en-ZA': 'South Africa',
};

export function VoiceScreen(): ReactElement {
  const { actions, services, noticeStore } = useAppContext();
  const voices = useVoices() ?? [];
  const rate = useSetting('speechRate');
  const selectedVoice = selectVoice(voices, useSetting('voiceId'));

  useFocusEffect(useCallback(() => services.speech.stop, [services]));

  function chooseVoice(voiceId: string): void {
    void actions.updateSettings({ voiceId });
    services.speech.stop();
    services.speech
      .speak(SAMPLE_TEXT, { rate, voiceId })
      .catch(() => noticeStore.getState().setNotice('speechFailed'));
  }

  return (
    <Screen header={<ScreenHeader title="Voice" breadcrumb="Settings" />}>
      <ScreenScrollView>
        <Text variant="caption" color="textSecondary">
          {selectedVoice
            ? 'Tap a voice to hear it. Only English voices that work offline are listed.'
            : SPEECH_UNAVAILABLE_MESSAGE}
        </Text>
        <ListCard>
          {voices.map((voice) => (
            <ListRow
              key={voice.id}
              role="radio"
              aria-checked={voice === selectedVoice}
              title={voice.name}
              description={REGION_NAMES[voice.language] ?? voice.language}
              accessory={voice === selectedVoice ? <Icon name="check" color="accent" /> : null}
              onPress={() => chooseVoice(voice.id)}
            />
          ))}
        </ListCard>
      </ScreenScrollView>
    </Screen>
  );
}
