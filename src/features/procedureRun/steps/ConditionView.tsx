import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { ConditionStep } from '../../../domain/content/procedure';
import { Icon } from '../../../ui/Icon';
import { layout } from '../../../ui/layout';
import { Text } from '../../../ui/Text';
import { createStylesHook } from '../../../ui/theme';
import { RADIUS, SPACING, TOUCH_TARGET_SIZE } from '../../../ui/tokens';
import { Touchable } from '../../../ui/Touchable';
import { useIsSpoken, useRun, useRunView, useTaskStatus } from '../runContext';
import { Countdown } from './Countdown';

interface ConditionViewProps {
  condition: ConditionStep;
  isLarge?: boolean;
}

export function ConditionView({ condition, isLarge = false }: ConditionViewProps): ReactElement {
  const styles = useStyles();
  const { selectBranch } = useRun();
  const status = useTaskStatus(condition);
  const isSpoken = useIsSpoken(condition);
  const selectedBranchId = useRunView((view) => view.progress.branchSelections[condition.id]);

  return (
    <View style={[styles.card, status === 'current' && styles.currentCard, isSpoken && styles.spokenCard]}>
      <View style={layout.row}>
        <Icon name={isSpoken ? 'audio-lines' : 'split'} size={16} color="textSecondary" />
        <Text variant="label" color="textSecondary">
          {status === 'skipped' ? 'DECISION · SKIPPED' : 'DECISION'}
        </Text>
      </View>
      <Text variant={isLarge ? 'display' : 'bodyStrong'}>{condition.question}</Text>
      {condition.timerSeconds !== undefined && (status === 'current' || status === 'skipped') && (
        <Countdown task={condition} />
      )}
      <View role="radiogroup" aria-label={condition.question} style={styles.options}>
        {condition.branches.map(({ id, label }) => {
          const isSelected = id === selectedBranchId;
          const unselectedColor = status === 'done' ? 'textSecondary' : 'accent';
          const color = isSelected ? 'success' : unselectedColor;
          return (
            <Touchable
              key={id}
              role="radio"
              aria-checked={isSelected}
              aria-label={label}
              onPress={() => selectBranch(condition.id, isSelected ? null : id)}
              style={[styles.option, isSelected && styles.selectedOption]}
            >
              <Icon name={isSelected ? 'circle-check' : 'circle'} size={20} color={color} />
              <Text variant={isLarge ? 'title' : 'bodyStrong'} color={color} style={layout.shrink}>
                {label}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  card: {
    gap: SPACING.sm,
    marginVertical: SPACING.xs,
    padding: SPACING.md,
    borderRadius: RADIUS.lg,
    borderWidth: 1,
    borderColor: colors.border,
  },
  currentCard: { borderColor: colors.accent, backgroundColor: colors.surface },
  spokenCard: { backgroundColor: colors.accentTint },
  options: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  option: {
    minHeight: TOUCH_TARGET_SIZE,
    maxWidth: '100%',
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.md,
    backgroundColor: colors.surfaceRaised,
  },
  selectedOption: { backgroundColor: colors.successTint },
}));
