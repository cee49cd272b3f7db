import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatNumber } from '../../domain/units/formatNumber';
import { Card } from '../../ui/Card';
import { Readout } from '../../ui/Readout';
import { Text } from '../../ui/Text';
import { useTheme } from '../../ui/theme';
import { SPACING, type ColorToken } from '../../ui/tokens';

interface CountCell {
  label: string;
  /** Undefined while it loads. */
  count: number | undefined;
  color?: ColorToken;
}

export function CountGrid({ cells }: { cells: CountCell[] }): ReactElement {
  const { isNarrow } = useTheme();
  return (
    <Card style={styles.grid}>
      {cells.map(({ label, count, color }) => {
        const value = count === undefined ? '–' : formatNumber(count);
        return (
          <View
            key={label}
            accessible
            aria-label={`${label}: ${value}`}
            style={{ width: isNarrow ? '50%' : '33.3%' }}
          >
            <Readout text={value} variant="readoutLarge" color={count ? color : 'textSecondary'} />
            <Text variant="caption" color="textSecondary">
              {label}
            </Text>
          </View>
        );
      })}
    </Card>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: 0, rowGap: SPACING.lg },
});
