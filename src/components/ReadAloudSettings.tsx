import type { ReactElement } from 'react';

import { SettingSelector } from './SettingControl';
import { SPEECH_RATES, type ReadAloudMode } from '../domain/userData/settings';
import { useSetting, useVoices } from '../state/hooks';
import { Callout } from '../ui/Callout';
import { Card } from '../ui/Card';

export const SPEECH_UNAVAILABLE_MESSAGE = 'Text-to-speech unavailable on this device';

const MODE_OPTIONS = [
  { value: 'readThrough', label: 'Read through' },
  { value: 'challengeAndWait', label: 'Challenge and wait' },
] as const;

const MODE_HINTS: Record<ReadAloudMode, string> = {
  readThrough: 'Reads every open item with its response.',
  challengeAndWait: 'Calls the challenge, waits for Check, then gives the response.',
};

const RATE_OPTIONS = SPEECH_RATES.map((rate) => ({ value: rate, label: `${rate}×` }));

export function ReadAloudSettings(): ReactElement {
  const mode = useSetting('readAloudMode');
  if (useVoices()?.length === 0) {
    return (
      <Callout
        icon="volume-off"
        title="No voice installed"
        text={`${SPEECH_UNAVAILABLE_MESSAGE}. Add an English voice in the phone’s speech settings.`}
      />
    );
  }
  return (
    <Card>
      <SettingSelector
        settingKey="readAloudMode"
        label="Mode"
        hint={MODE_HINTS[mode]}
        options={MODE_OPTIONS}
      />
      <SettingSelector settingKey="speechRate" label="Speed" options={RATE_OPTIONS} />
    </Card>
  );
}
