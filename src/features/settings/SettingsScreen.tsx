import type { ReactElement } from 'react';

import { DISCLAIMER_SUMMARY } from '../../components/disclaimerText';
import { ProSettings } from '../../components/pro/ProSettings';
import { ReadAloudSettings } from '../../components/ReadAloudSettings';
import { ScreenHeader } from '../../components/ScreenHeader';
import { SettingSelector, SettingSwitch } from '../../components/SettingControl';
import { selectVoice } from '../../domain/speech/voice';
import { WEIGHT_UNITS } from '../../domain/units/weight';
import { TEXT_SCALES } from '../../domain/userData/settings';
import type { ScreenProps } from '../../navigation/routes';
import { useAppContext, useSetting, useVoices } from '../../state/hooks';
import { Card, ListCard } from '../../ui/Card';
import { ListRow } from '../../ui/ListRow';
import { Screen, ScreenScrollView } from '../../ui/Screen';
import { SectionTitle } from '../../ui/SectionTitle';
import { useConfirmation } from '../../ui/useConfirmation';

const THEME_OPTIONS = [
  { value: 'system', label: 'System' },
  { value: 'dark', label: 'Dark' },
  { value: 'light', label: 'Light' },
] as const;
const TEXT_SCALE_OPTIONS = TEXT_SCALES.map((value) => ({ value, label: `${Math.round(value * 100)}%` }));
const WEIGHT_UNIT_OPTIONS = WEIGHT_UNITS.map((value) => ({ value, label: value }));

function ResetProgressRow(): ReactElement {
  const { actions } = useAppContext();
  const { requestConfirmation, confirmationDialog } = useConfirmation();

  function requestReset(): void {
    requestConfirmation({
      title: 'Reset all progress?',
      message:
        'Every flow, checklist and abnormal procedure starts again. Quiz attempts, reviews and practice results are deleted. Bookmarks, notes and flight data stay.',
      confirmLabel: 'Reset all',
      onConfirm: actions.resetAllProgress,
    });
  }

  return (
    <>
      <ListRow
        icon="rotate-ccw"
        color="warning"
        title="Reset all progress"
        description="Keeps bookmarks and notes"
        accessory={null}
        onPress={requestReset}
      />
      {confirmationDialog}
    </>
  );
}

export function SettingsScreen({ navigation }: ScreenProps<'Settings'>): ReactElement {
  const voice = selectVoice(useVoices() ?? [], useSetting('voiceId'));
  return (
    <Screen header={<ScreenHeader title="Settings" breadcrumb="Home" />}>
      <ScreenScrollView>
        <SectionTitle title="Read aloud" />
        <ReadAloudSettings />
        {voice && (
          <ListCard>
            <ListRow
              icon="speech"
              title="Voice"
              description={voice.name}
              onPress={() => navigation.navigate('Voice')}
            />
          </ListCard>
        )}
        <SectionTitle title="Display" />
        <Card>
          <SettingSelector settingKey="theme" label="Theme" options={THEME_OPTIONS} />
          <SettingSelector settingKey="textScale" label="Text size" options={TEXT_SCALE_OPTIONS} />
          <SettingSelector settingKey="weightUnit" label="Weight" options={WEIGHT_UNIT_OPTIONS} />
        </Card>
        <SectionTitle title="Checklists" />
        <ListCard>
          <SettingSwitch
            settingKey="haptics"
            icon="vibrate"
            title="Haptics"
            description="A tap for each tick"
          />
        </ListCard>
        <SectionTitle title="Your data" />
        <ListCard>
          <ListRow
            icon="archive"
            title="Backup"
            description="Save your data to a file, or restore it"
            onPress={() => navigation.navigate('Backup')}
          />
          <ResetProgressRow />
        </ListCard>
        <SectionTitle title="Pro" />
        <ProSettings />
        <SectionTitle title="About" />
        <ListCard>
          <ListRow
            icon="scroll-text"
            title="Disclaimer"
            description={DISCLAIMER_SUMMARY}
            onPress={() => navigation.navigate('Disclaimer')}
          />
          <ListRow
            icon="info"
            title="About this app"
            description="Version, sources and licences"
            onPress={() => navigation.navigate('About')}
          />
        </ListCard>
      </ScreenScrollView>
    </Screen>
  );
}
