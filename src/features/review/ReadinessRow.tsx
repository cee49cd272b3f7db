import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { PASS_PERCENT } from '../../domain/quiz/quiz';
import { getReadinessPercent, type Readiness } from '../../domain/review/readiness';
import { formatNumber } from '../../domain/units/formatNumber';
import { Icon, type IconName } from '../../ui/Icon';
import { IconBadge } from '../../ui/IconBadge';
import { layout } from '../../ui/layout';
import { Meter } from '../../ui/Meter';
import { Text } from '../../ui/Text';
import { useTheme } from '../../ui/theme';
import { SPACING } from '../../ui/tokens';
import { Touchable } from '../../ui/Touchable';

interface ReadinessRowProps {
  title: string;
  readiness: Readiness;
  onPress: () => void;
  /** Set for a category, whose row shows or hides its topics. */
  category?: { icon: IconName; isExpanded: boolean };
}

export function ReadinessRow({ title, readiness, onPress, category }: ReadinessRowProps): ReactElement {
  const { isNarrow } = useTheme();
  const percent = getReadinessPercent(readiness);
  const seenText = `${formatNumber(readiness.seenCount)} of ${formatNumber(readiness.itemCount)} seen`;
  const categoryIcon = category?.isExpanded ? 'chevron-up' : 'chevron-down';
  return (
    <Touchable
      aria-label={`${title}, ${percent}% ready, ${seenText}`}
      aria-expanded={category?.isExpanded}
      onPress={onPress}
      style={styles.row}
    >
      {category && !isNarrow && <IconBadge icon={category.icon} color="accent" fill="accentTint" />}
      <View style={styles.texts}>
        <View style={layout.row}>
          <Text variant={category ? 'bodyStrong' : 'body'} style={layout.fill}>
            {title}
          </Text>
          <Text variant="control">{`${percent}%`}</Text>
        </View>
        <View style={layout.row}>
          <Meter fraction={percent / 100} color={percent >= PASS_PERCENT ? 'success' : 'accent'} />
        </View>
        <Text variant="caption" color="textSecondary">
          {seenText}
        </Text>
      </View>
      <Icon name={category ? categoryIcon : 'chevron-right'} size={20} color="textSecondary" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
  texts: { flex: 1, gap: SPACING.xs },
});
