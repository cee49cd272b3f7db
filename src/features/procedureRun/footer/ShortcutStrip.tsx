import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useOpenProcedure } from '../../../components/useOpenProcedure';
import { findPhaseIndex } from '../../../domain/content/manifest';
import { getTaskLabel } from '../../../domain/content/procedure';
import { useAppContext } from '../../../state/hooks';
import { layout } from '../../../ui/layout';
import { PillButton } from '../../../ui/PillButton';
import { SPACING } from '../../../ui/tokens';
import { useRun, useRunView } from '../runContext';

/** The shortcuts that must not scroll out of view: skipped tasks, the go-around, and leaving recall mode. */
export function ShortcutStrip(): ReactElement | null {
  const { procedure, returnToTask } = useRun();
  const { content, actions } = useAppContext();
  const openProcedure = useOpenProcedure();
  const skippedTask = useRunView((view) => view.skippedTasks[0]);
  const skippedCount = useRunView((view) => view.skippedTasks.length);
  const isRecallMode = useRunView((view) => view.isRecallMode);
  const supplementaryId = content.phases[findPhaseIndex(content.phases, procedure.id)]?.supplementaryId;
  const supplementary = supplementaryId && content.findSummary(supplementaryId);
  if (!skippedTask && !supplementary && !isRecallMode) return null;

  return (
    <View style={[layout.row, { marginVertical: -SPACING.xs }]}>
      {skippedTask && (
        <PillButton
          icon="undo-2"
          label={`${skippedCount} skipped: ${getTaskLabel(skippedTask)}`}
          onPress={() => returnToTask(skippedTask.id)}
        />
      )}
      <View style={[layout.row, { marginLeft: 'auto' }]}>
        {supplementary && (
          <PillButton
            icon="plane-takeoff"
            label={supplementary.title}
            onPress={() => openProcedure(supplementary.id)}
          />
        )}
        {isRecallMode && (
          <PillButton
            icon="eye"
            label="Show all"
            accessibilityLabel="Leave recall mode"
            onPress={() => actions.updateSettings({ recallMode: false })}
          />
        )}
      </View>
    </View>
  );
}
