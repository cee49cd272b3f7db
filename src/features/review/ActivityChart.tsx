import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useToday } from '../../components/useToday';
import { ACTIVITY_DAY_COUNT, type ReviewData } from '../../domain/review/reviewCard';
import { formatCount } from '../../domain/units/formatNumber';
import { Card } from '../../ui/Card';
import { Text } from '../../ui/Text';
import { useTheme } from '../../ui/theme';
import { SPACING } from '../../ui/tokens';

const CHART_HEIGHT = 64;
const MIN_BAR_HEIGHT = 4;

export function ActivityChart({ reviewCountsByDay }: Pick<ReviewData, 'reviewCountsByDay'>): ReactElement {
  const { colors } = useTheme();
  const today = useToday();
  const counts = Array.from(
    { length: ACTIVITY_DAY_COUNT },
    (_, index) => reviewCountsByDay[today - ACTIVITY_DAY_COUNT + 1 + index] ?? 0,
  );
  const maxCount = Math.max(1, ...counts);
  const totalCount = counts.reduce((sum, count) => sum + count);
  const summary =
    totalCount === 0
      ? 'Every quiz answer and practice error joins this queue.'
      : `${formatCount(totalCount, 'answer')} in the last two weeks`;

  return (
    <Card accessible role="img" aria-label={summary} style={styles.card}>
      <Text variant="caption" color="textSecondary">
        {summary}
      </Text>
      <View style={styles.bars}>
        {counts.map((count, index) => (
          <View
            key={index}
            style={[
              styles.bar,
              {
                height: Math.max(MIN_BAR_HEIGHT, (CHART_HEIGHT * count) / maxCount),
                backgroundColor: count > 0 ? colors.accent : colors.border,
              },
            ]}
          />
        ))}
      </View>
      <View style={styles.axis}>
        <Text variant="footnote" color="textSecondary">
          Two weeks ago
        </Text>
        <Text variant="footnote" color="textSecondary">
          Today
        </Text>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.sm },
  bars: { flexDirection: 'row', alignItems: 'flex-end', gap: SPACING.xs, paddingTop: SPACING.xs },
  bar: { flex: 1, borderRadius: 3 },
  axis: { flexDirection: 'row', justifyContent: 'space-between' },
});
