import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { Phase } from '../../domain/content/manifest';
import type { RunSummary } from '../../state/selectors';
import { IconBadge } from '../../ui/IconBadge';
import { layout } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { createStylesHook, useTheme } from '../../ui/theme';
import { RADIUS, SPACING, TOUCH_TARGET_SIZE } from '../../ui/tokens';
import { Touchable } from '../../ui/Touchable';

const MARKER_SIZE = 28;

const STATUS_COLORS = {
  notStarted: { text: 'text', fill: 'surfaceRaised' },
  inProgress: { text: 'accent', fill: 'accentTint' },
  complete: { text: 'success', fill: 'successTint' },
} as const;

interface RunBadgeProps {
  phaseTitle: string;
  label: string;
  run: RunSummary;
  onPress: () => void;
}

function RunBadge({
  phaseTitle,
  label,
  run: { status, doneCount, taskCount },
  onPress,
}: RunBadgeProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const { text, fill } = STATUS_COLORS[status];
  return (
    <Touchable
      aria-label={`${phaseTitle} ${label.toLowerCase()}, ${doneCount} of ${taskCount} done`}
      onPress={onPress}
      style={[styles.badge, { backgroundColor: colors[fill] }]}
    >
      <Text variant="label" color="textSecondary" style={styles.badgeLabel}>
        {label}
      </Text>
      <Text variant="readoutSmall" color={text}>
        {`${doneCount}/${taskCount}`}
      </Text>
    </Touchable>
  );
}

interface PhaseRowProps {
  phase: Phase;
  phaseNumber: number;
  flow: RunSummary;
  checklist: RunSummary;
  onOpen: (procedureId: string) => void;
}

export function PhaseRow({ phase, phaseNumber, flow, checklist, onOpen }: PhaseRowProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.row}>
      <Touchable
        aria-label={`Phase ${phaseNumber}, ${phase.title}`}
        accessibilityHint={phase.summary}
        onPress={() => onOpen(phase.checklistId)}
        style={styles.phase}
      >
        {checklist.status === 'complete' ? (
          <IconBadge icon="check" color="onFill" fill="success" size={MARKER_SIZE} isRound />
        ) : (
          <View style={styles.marker}>
            <Text variant="label" color="textSecondary" style={styles.badgeLabel}>
              {phaseNumber}
            </Text>
          </View>
        )}
        <View style={layout.fill}>
          <Text variant="bodyStrong">{phase.title}</Text>
          <Text variant="caption" color="textSecondary">
            {phase.summary}
          </Text>
        </View>
      </Touchable>
      <View style={styles.badges}>
        <RunBadge phaseTitle={phase.title} label="Flow" run={flow} onPress={() => onOpen(phase.flowId)} />
        <RunBadge
          phaseTitle={phase.title}
          label="Checklist"
          run={checklist}
          onPress={() => onOpen(phase.checklistId)}
        />
      </View>
    </View>
  );
}

const useStyles = createStylesHook(({ colors, isNarrow }) => ({
  row: { flexDirection: isNarrow ? 'column' : 'row', gap: SPACING.sm, padding: SPACING.md },
  phase: {
    ...(!isNarrow && { flex: 1 }),
    minHeight: TOUCH_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
  },
  marker: {
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.full,
    borderWidth: 1.5,
    borderColor: colors.outline,
  },
  badges: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  badge: {
    ...(isNarrow && { flex: 1 }),
    minWidth: 60,
    minHeight: TOUCH_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.md,
  },
  badgeLabel: { letterSpacing: 0 },
}));
