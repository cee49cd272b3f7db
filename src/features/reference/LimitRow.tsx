import { memo, type ReactElement } from 'react';
import { Text as NativeText, View } from 'react-native';

import { STATUS_MARKS } from './statusMarks';
import { BASELINE_VARIANT, VARIANT_LABELS } from '../../domain/content/aircraftVariant';
import type { LimitTableRow } from '../../domain/limits/limitTable';
import type { ListScroller } from '../../ui/createListScroller';
import { Icon } from '../../ui/Icon';
import { Text } from '../../ui/Text';
import { createStylesHook } from '../../ui/theme';
import { RADIUS, SPACING } from '../../ui/tokens';

const BASELINE_NAME = VARIANT_LABELS[BASELINE_VARIANT].name;

interface LimitRowProps extends LimitTableRow {
  isHighlighted: boolean;
  scroller: ListScroller;
}

function describeRow({
  label,
  valueText,
  baselineText,
  note,
  variantNote,
  sourceTitle,
}: LimitTableRow): string {
  const parts = [
    `${label}: ${valueText}.`,
    baselineText && `${BASELINE_NAME}: ${baselineText}.`,
    variantNote,
    note,
    sourceTitle && `Source: ${sourceTitle}`,
  ];
  return parts.filter(Boolean).join(' ');
}

/** A figure that is not the baseline's has a mark, and the baseline's figure under it. */
function Figure({ status, valueText, baselineText }: LimitTableRow): ReactElement {
  const styles = useStyles();
  if (status === 'same')
    return (
      <Text variant="heading" style={styles.value}>
        {valueText}
      </Text>
    );
  const { icon, color } = STATUS_MARKS[status];
  return (
    <View style={styles.comparison}>
      <View style={styles.markedValue}>
        <Icon name={icon} size={14} color={color} />
        <Text variant={status === 'different' ? 'heading' : 'body'} color={color} style={styles.value}>
          {valueText}
        </Text>
      </View>
      <Text variant="caption" color="textSecondary">{`${BASELINE_NAME}: ${baselineText}`}</Text>
    </View>
  );
}

export const LimitRow = memo(function LimitRow({
  isHighlighted,
  scroller,
  ...row
}: LimitRowProps): ReactElement {
  const styles = useStyles();
  return (
    <View
      ref={(view) => scroller.registerRow(row.limitId, view)}
      accessible
      aria-label={describeRow(row)}
      accessibilityState={{ selected: isHighlighted }}
      style={[styles.row, isHighlighted && styles.highlightedRow]}
    >
      <View style={styles.labelAndFigure}>
        <Text style={styles.label}>
          {row.label}
          {row.sourceNumber && (
            <NativeText style={styles.sourceNumber}>{`\u00A0[${row.sourceNumber}]`}</NativeText>
          )}
        </Text>
        <Figure {...row} />
      </View>
      {row.variantNote && <Text variant="caption">{row.variantNote}</Text>}
      {row.note && (
        <Text variant="caption" color="textSecondary">
          {row.note}
        </Text>
      )}
    </View>
  );
});

const useStyles = createStylesHook(({ colors, typography, isNarrow }) => ({
  row: { gap: 2, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
  highlightedRow: {
    paddingHorizontal: SPACING.lg - 2,
    paddingVertical: SPACING.md - 2,
    borderWidth: 2,
    borderRadius: RADIUS.lg,
    borderColor: colors.accent,
    backgroundColor: colors.accentTint,
  },
  labelAndFigure: { flexDirection: isNarrow ? 'column' : 'row', columnGap: SPACING.lg, rowGap: 2 },
  label: isNarrow ? {} : { flex: 1 },
  sourceNumber: { fontSize: typography.label.fontSize, color: colors.textSecondary },
  comparison: { alignItems: isNarrow ? 'flex-start' : 'flex-end', gap: 2 },
  markedValue: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  value: { fontVariant: ['tabular-nums'] },
}));
