import type { ReactElement } from 'react';

import { ReadAloudSettings } from '../../../components/ReadAloudSettings';
import { SettingSwitch } from '../../../components/SettingControl';
import { isPractisable } from '../../../domain/practice/flowPractice';
import { useAppNavigation } from '../../../navigation/useAppNavigation';
import { ListCard } from '../../../ui/Card';
import { ListRow } from '../../../ui/ListRow';
import { SectionTitle } from '../../../ui/SectionTitle';
import { Sheet } from '../../../ui/Sheet';
import { useRun } from '../runContext';

export function RunOptionsSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { procedure } = useRun();
  const navigation = useAppNavigation();

  function openPractice(): void {
    onClose();
    navigation.navigate('FlowPractice', { procedureId: procedure.id });
  }

  return (
    <Sheet title="Run options" onClose={onClose}>
      <ListCard>
        <SettingSwitch
          settingKey="glanceMode"
          icon="scan-eye"
          title="Glance mode"
          description="One large item at a time"
        />
        {procedure.type === 'abnormal' && (
          <SettingSwitch
            settingKey="recallMode"
            icon="eye-off"
            title="Recall mode"
            description="Hide responses until tapped"
          />
        )}
        {isPractisable(procedure) && (
          <ListRow
            icon="pointer"
            title="Practise on the flight deck"
            description="Operate the controls yourself"
            onPress={openPractice}
          />
        )}
      </ListCard>
      <SectionTitle title="Read aloud" />
      <ReadAloudSettings />
    </Sheet>
  );
}
