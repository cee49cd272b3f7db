import type { ReactElement } from 'react';
import { View } from 'react-native';

import { formatDuration } from '../domain/units/formatNumber';
import { Card } from '../ui/Card';
import { layout } from '../ui/layout';
import { Readout } from '../ui/Readout';
import { Text } from '../ui/Text';

interface PracticeStatsProps {
  durationMs: number;
  stepCount: number;
  errorCount: number;
}

export function PracticeStats({ durationMs, stepCount, errorCount }: PracticeStatsProps): ReactElement {
  const stats = [
    { label: 'TIME', value: formatDuration(Math.round(durationMs / 1000)), color: 'text' },
    { label: 'STEPS', value: String(stepCount), color: 'text' },
    { label: 'ERRORS', value: String(errorCount), color: errorCount === 0 ? 'success' : 'warning' },
  ] as const;
  return (
    <Card style={layout.row}>
      {stats.map(({ label, value, color }) => (
        <View key={label} accessible aria-label={`${label}: ${value}`} style={layout.fill}>
          <Text variant="label" color="textSecondary">
            {label}
          </Text>
          <Readout text={value} variant="readoutLarge" color={color} />
        </View>
      ))}
    </Card>
  );
}
