import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo } from 'react-native';

import { ScreenHeader } from '../../components/ScreenHeader';
import { BottomBar } from '../../ui/BottomBar';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import type { IconName } from '../../ui/Icon';
import { Screen, ScreenScrollView } from '../../ui/Screen';

interface BackupOutcomeProps {
  icon: IconName;
  title: string;
  message: string;
  action: { label: string; onPress: () => void };
}

export function BackupOutcome({ icon, title, message, action }: BackupOutcomeProps): ReactElement {
  useEffect(() => AccessibilityInfo.announceForAccessibility(`${title}. ${message}`), [title, message]);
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
