import type { ReactElement } from 'react';

import { ReadAloudSettings } from '../../../components/ReadAloudSettings';
import { SettingSwitch } from '../../../components/SettingControl';
import { ListCard } from '../../../ui/Card';
import { SectionTitle } from '../../../ui/SectionTitle';
import { Sheet } from '../../../ui/Sheet';
import { useRun } from '../runContext';

export function RunOptionsSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { procedure } = useRun();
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
      </ListCard>
      <SectionTitle title="Read aloud" />
      <ReadAloudSettings />
    </Sheet>
  );
}
