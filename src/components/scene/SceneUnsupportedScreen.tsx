import type { ReactElement } from 'react';

import { EmptyState } from '../../ui/EmptyState';
import { Screen, ScreenScrollView } from '../../ui/Screen';
import { ScreenHeader } from '../ScreenHeader';

interface SceneUnsupportedScreenProps {
  title: string;
  /** Says what to use instead, which `action` opens. */
  message: string;
  action: { label: string; onPress: () => void };
}

export function SceneUnsupportedScreen({
  title,
  message,
  action,
}: SceneUnsupportedScreenProps): ReactElement {
  return (
    <Screen header={<ScreenHeader title={title} isCompact />}>
      <ScreenScrollView>
        <EmptyState
          icon="monitor-off"
          title="3D view not supported on this device"
          message={message}
          action={action}
        />
      </ScreenScrollView>
    </Screen>
  );
}
