import type { ReactElement } from 'react';

import { ScreenHeader } from '../../components/ScreenHeader';
import { BottomBar } from '../../ui/BottomBar';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import type { IconName } from '../../ui/Icon';
import { Screen, ScreenScrollView } from '../../ui/Screen';
import { useAnnouncement } from '../../ui/useAnnouncement';

interface BackupOutcomeProps {
  icon: IconName;
  title: string;
  message: string;
  action: { label: string; onPress: () => void };
}

export function BackupOutcome({ icon, title, message, action }: BackupOutcomeProps): ReactElement {
  useAnnouncement(`${title}. ${message}`);
  const footer = (
    <BottomBar>
      <Button {...action} />
    </BottomBar>
  );
  return (
    <Screen header={<ScreenHeader title="Backup" />} footer={footer}>
      <ScreenScrollView>
        <EmptyState icon={icon} title={title} message={message} />
      </ScreenScrollView>
    </Screen>
  );
}
