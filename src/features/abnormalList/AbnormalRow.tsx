import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import { SeverityChip } from '../../components/SeverityChip';
import type { ChecklistRun } from '../../domain/checklist/run';
import { getRunState } from '../../domain/checklist/runState';
import type { AbnormalSummary } from '../../domain/content/manifest';
import { useAppContext } from '../../state/hooks';
import { Chip } from '../../ui/Chip';
import { Icon } from '../../ui/Icon';
import { layout } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { createStylesHook } from '../../ui/theme';
import { RADIUS, SPACING } from '../../ui/tokens';
import { Touchable } from '../../ui/Touchable';

interface AbnormalRowProps {
  summary: AbnormalSummary;
  run: ChecklistRun | undefined;
  onOpen: (procedureId: string) => void;
}

export const AbnormalRow = memo(function AbnormalRow({
  summary,
  run,
  onOpen,
}: AbnormalRowProps): ReactElement {
  const styles = useStyles();
  const { content } = useAppContext();
  const { id, title, tag, hasMemoryItems } = summary;
  const state = run && getRunState(content.getProcedure(id).steps, run);
  const progressLabel =
    state?.status === 'inProgress' && `${state.doneTaskIds.size} of ${state.tasks.length}`;
  const isComplete = state?.status === 'complete';
  const labelParts = [title, tag, hasMemoryItems && 'memory items', progressLabel, isComplete && 'complete'];

  return (
    <Touchable
      aria-label={labelParts.filter(Boolean).join(', ')}
      onPress={() => onOpen(id)}
      style={styles.row}
    >
      <View style={styles.texts}>
        <Text variant="bodyStrong">{title}</Text>
        <View style={layout.wrappingRow}>
          <SeverityChip tag={tag} />
          {hasMemoryItems && <Chip icon="brain" label="Memory" />}
          {progressLabel && <Chip label={progressLabel} color="accent" fill="accentTint" />}
          {isComplete && <Chip icon="check" label="Done" color="success" fill="successTint" />}
        </View>
      </View>
      <Icon name="chevron-right" size={20} color="textSecondary" />
    </Touchable>
  );
});

const useStyles = createStylesHook(({ colors }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    marginBottom: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    borderRadius: RADIUS.lg,
    backgroundColor: colors.surface,
  },
  texts: { flex: 1, gap: SPACING.xs },
}));
