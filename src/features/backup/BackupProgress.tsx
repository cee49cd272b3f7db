import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { ScreenHeader } from '../../components/ScreenHeader';
import { Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { useTheme } from '../../ui/theme';
import { SPACING } from '../../ui/tokens';

export function BackupProgress({ label }: { label: string }): ReactElement {
  const { colors } = useTheme();
  return (
    <Screen header={<ScreenHeader title="Backup" breadcrumb="Settings" />}>
      <View accessible role="progressbar" aria-label={label} style={styles.body}>
        <ActivityIndicator aria-hidden size="large" color={colors.accent} />
        <Text color="textSecondary">{label}</Text>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  body: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: SPACING.lg },
});
