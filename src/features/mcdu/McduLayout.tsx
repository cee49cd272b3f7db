import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IllustrativeNote } from './IllustrativeNote';
import { ScreenHeader } from '../../components/ScreenHeader';
import { useWakeLock } from '../../components/useWakeLock';
import { Screen } from '../../ui/Screen';
import { SPACING } from '../../ui/tokens';

interface McduLayoutProps {
  title: string;
  actions: ReactNode;
  children: ReactNode;
}

/** The frame of a screen on which the user presses the keys. */
export function McduLayout({ title, actions, children }: McduLayoutProps): ReactElement {
  const insets = useSafeAreaInsets();
  useWakeLock();
  return (
    <Screen header={<ScreenHeader title={title} isCompact actions={actions} />}>
      <View style={{ flex: 1, gap: SPACING.xs, paddingBottom: insets.bottom + SPACING.xs }}>
        {children}
        <IllustrativeNote />
      </View>
    </Screen>
  );
}
