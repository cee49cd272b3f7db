import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { ItemStep } from '../../../domain/content/procedure';
import { Icon, type IconName } from '../../../ui/Icon';
import { Text } from '../../../ui/Text';
import { createStylesHook } from '../../../ui/theme';
import { RADIUS, SPACING, TOUCH_TARGET_SIZE } from '../../../ui/tokens';
import { Touchable } from '../../../ui/Touchable';
import { isResponseHidden } from '../createRunController';
import {
  useIsSpoken,
  useItemResponse,
  useRun,
  useRunView,
  useTaskStatus,
  type TaskStatus,
} from '../runContext';
import { ItemDetails } from './ItemDetails';
import { NoteButton } from './NoteButton';
import { Readout } from '../../../ui/Readout';

const CHECKBOX_SIZE = 26;

function getCheckboxIcon(status: TaskStatus, isSpoken: boolean): IconName | undefined {
  if (status === 'done') return 'check';
  if (isSpoken) return 'audio-lines';
  return status === 'skipped' ? 'chevrons-right' : undefined;
}

interface ItemRowProps {
  item: ItemStep;
  /** Shows the details although the item is not the current one. */
  isExpanded?: boolean;
}

export function ItemRow({ item, isExpanded = false }: ItemRowProps): ReactElement {
  const styles = useStyles();
  const { pressItem } = useRun();
  const status = useTaskStatus(item);
  const isHidden = useRunView((view) => isResponseHidden(view, item.id));
  const isSpoken = useIsSpoken(item);
  const response = useItemResponse(item);

  const isDone = status === 'done';
  const checkboxIcon = getCheckboxIcon(status, isSpoken);
  const labelParts = [
    item.challenge,
    isHidden ? 'response hidden' : response,
    item.isMemoryItem && 'memory item',
    status === 'skipped' && 'skipped',
    isSpoken && 'being read',
  ];

  return (
    <View style={[styles.row, status === 'current' && styles.currentRow, isSpoken && styles.spokenRow]}>
      <Touchable
        role="checkbox"
        aria-checked={isDone}
        aria-label={labelParts.filter(Boolean).join(', ')}
        onPress={() => pressItem(item)}
        style={styles.target}
      >
        <View style={[styles.checkbox, isDone && styles.tickedCheckbox]}>
          {checkboxIcon && <Icon name={checkboxIcon} size={16} color={isDone ? 'onFill' : 'text'} />}
        </View>
        <View style={styles.line}>
          <View style={styles.challenge}>
            {item.isMemoryItem && <Icon name="brain" size={16} color={isDone ? 'textSecondary' : 'text'} />}
            <Text variant="bodyStrong" color={isDone ? 'textSecondary' : 'text'} style={styles.challengeText}>
              {item.challenge}
            </Text>
          </View>
          <View style={styles.leader} />
          {isHidden ? (
            <Text variant="caption" color="textSecondary" style={styles.hiddenResponse}>
              Tap to reveal
            </Text>
          ) : (
            <Readout text={response} color={isDone ? 'success' : 'accent'} style={styles.response} />
          )}
        </View>
      </Touchable>
      <NoteButton item={item} />
      {(isExpanded || status === 'current') && (
        <ItemDetails item={item} isResponseHidden={isHidden} style={styles.details} />
      )}
      {status === 'skipped' && (
        <Text aria-hidden variant="label" color="textSecondary" style={styles.skippedLabel}>
          SKIPPED
        </Text>
      )}
    </View>
  );
}

const useStyles = createStylesHook(({ colors, typography, isNarrow }) => {
  const textIndent = SPACING.md + CHECKBOX_SIZE + SPACING.md;
  return {
    row: { borderRadius: RADIUS.lg, borderWidth: 1, borderColor: 'transparent' },
    currentRow: { borderColor: colors.accent, backgroundColor: colors.surface },
    spokenRow: { backgroundColor: colors.accentTint },
    target: {
      flexDirection: 'row',
      alignItems: 'flex-start',
      gap: SPACING.md,
      marginRight: TOUCH_TARGET_SIZE,
      paddingLeft: SPACING.md,
      paddingVertical: 14,
    },
    checkbox: {
      width: CHECKBOX_SIZE,
      height: CHECKBOX_SIZE,
      marginTop: Math.max(0, (typography.body.lineHeight - CHECKBOX_SIZE) / 2),
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: RADIUS.full,
      borderWidth: 1.5,
      borderColor: colors.outline,
    },
    tickedCheckbox: { borderColor: colors.success, backgroundColor: colors.success },
    // A response that does not fit beside its challenge wraps to the next line.
    line: {
      flex: 1,
      minHeight: CHECKBOX_SIZE,
      alignContent: 'center',
      flexDirection: 'row',
      flexWrap: 'wrap',
      alignItems: 'center',
      columnGap: SPACING.sm,
    },
    challenge: { flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
    challengeText: { flexShrink: 1 },
    leader: {
      flexGrow: 1,
      height: 1,
      marginTop: SPACING.sm,
      backgroundColor: colors.border,
      display: isNarrow ? 'none' : 'flex',
    },
    response: isNarrow ? { width: '100%' } : { flexShrink: 1, marginLeft: 'auto', textAlign: 'right' },
    hiddenResponse: {
      marginLeft: isNarrow ? 0 : 'auto',
      paddingHorizontal: SPACING.sm,
      paddingVertical: 2,
      overflow: 'hidden',
      borderRadius: RADIUS.sm,
      backgroundColor: colors.surfaceRaised,
    },
    details: {
      paddingLeft: isNarrow ? SPACING.md : textIndent,
      paddingRight: SPACING.lg,
      paddingBottom: SPACING.md,
    },
    skippedLabel: { marginTop: -SPACING.sm, paddingLeft: textIndent, paddingBottom: SPACING.sm },
  };
});
