import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatDuration } from '../../domain/units/formatNumber';
import { Icon } from '../../ui/Icon';
import { Readout } from '../../ui/Readout';
import { SPACING } from '../../ui/tokens';

interface TimerChipProps {
  label: string;
  seconds: number;
  isUrgent?: boolean;
}

export function TimerChip({ label, seconds, isUrgent = false }: TimerChipProps): ReactElement {
  const color = isUrgent ? 'caution' : 'textSecondary';
  return (
    <View accessible role="timer" aria-label={`${label} ${formatDuration(seconds)}`} style={styles.chip}>
      <Icon name={isUrgent ? 'alarm-clock' : 'timer'} size={16} color={color} />
      <Readout text={formatDuration(seconds)} variant="readoutSmall" color={color} />
    </View>
  );
}

const styles = StyleSheet.create({
  chip: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs, paddingHorizontal: SPACING.md },
});
