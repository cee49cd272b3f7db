import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';

import { checkCurrentItem } from './checkCurrentItem';
import { isResponseHidden } from './createRunController';
import { useIsSpoken, useItemResponse, useRun, useRunView } from './runContext';
import { RunIntro } from './RunIntro';
import { ConditionView } from './steps/ConditionView';
import { ItemDetails } from './steps/ItemDetails';
import { StepView } from './steps/StepView';
import { getActivePath } from '../../domain/checklist/activePath';
import { EMPTY_PROGRESS } from '../../domain/checklist/run';
import { getTaskLabel, isTaskStep, type ItemStep, type TaskStep } from '../../domain/content/procedure';
import { layout } from '../../ui/layout';
import { Readout } from '../../ui/Readout';
import { Text } from '../../ui/Text';
import { createStylesHook, useTheme } from '../../ui/theme';
import { RADIUS, SPACING } from '../../ui/tokens';
import { Touchable } from '../../ui/Touchable';

function GlanceItem({ item }: { item: ItemStep }): ReactElement {
  const styles = useStyles();
  const run = useRun();
  const response = useItemResponse(item);
  const isHidden = useRunView((view) => isResponseHidden(view, item.id));
  const isSpoken = useIsSpoken(item);

  return (
    <View style={[styles.card, isSpoken && styles.spokenCard]}>
      <Touchable
        role="checkbox"
        aria-checked={false}
        aria-label={`${item.challenge}, ${isHidden ? 'response hidden' : response}`}
        onPress={() => checkCurrentItem(run)}
        style={styles.callout}
      >
        <Text variant="glance" style={styles.largeText}>
          {item.challenge}
        </Text>
        <Readout
          text={isHidden ? '• • •' : response}
          variant="glanceReadout"
          color={isHidden ? 'textSecondary' : 'accent'}
          style={styles.largeReadout}
        />
      </Touchable>
      <ItemDetails item={item} isResponseHidden={isHidden} />
    </View>
  );
}

/** Shows `task` at arm's-length size, after the previous task and any note or caution between the two. */
export function GlanceView({ task }: { task: TaskStep }): ReactElement {
  const styles = useStyles();
  const { isShort } = useTheme();
  const { procedure } = useRun();
  const { progress, tasks, doneTaskIds } = useRunView((view) => view);
  const steps = getActivePath(procedure.steps, progress.branchSelections).map(({ step }) => step);
  const precedingSteps = steps.slice(0, steps.indexOf(task));
  const previousTaskIndex = precedingSteps.findLastIndex(isTaskStep);
  const contextSteps = precedingSteps.slice(Math.max(0, previousTaskIndex));
  // A short window has room above the task only for what must be read before it.
  const stepsAbove = contextSteps.filter((step) => !isShort || step.type === 'caution');
  const stepsBelow = contextSteps.filter((step) => !stepsAbove.includes(step));
  const nextTask = tasks.slice(tasks.indexOf(task) + 1).find(({ id }) => !doneTaskIds.has(id));

  return (
    <ScrollView key={task.id} contentContainerStyle={[layout.column, styles.content]}>
      {procedure.type === 'abnormal' && progress === EMPTY_PROGRESS && <RunIntro />}
      {stepsAbove.map((step) => (
        <StepView key={step.id} step={step} />
      ))}
      {task.type === 'item' ? <GlanceItem item={task} /> : <ConditionView condition={task} isLarge />}
      {nextTask && (
        <Text variant="heading" color="textSecondary" style={styles.next}>
          Next: {getTaskLabel(nextTask)}
        </Text>
      )}
      {stepsBelow.map((step) => (
        <StepView key={step.id} step={step} />
      ))}
    </ScrollView>
  );
}

const useStyles = createStylesHook(({ colors, isNarrow }) => ({
  content: { flexGrow: 1, gap: SPACING.xs, paddingBottom: SPACING.md },
  card: {
    flexGrow: 1,
    padding: SPACING.lg,
    gap: SPACING.lg,
    borderRadius: RADIUS.lg,
    borderWidth: 1,
    borderColor: colors.accent,
    backgroundColor: colors.surface,
  },
  spokenCard: { backgroundColor: colors.accentTint },
  callout: { flexGrow: 1, justifyContent: 'center', gap: SPACING.md },
  // The longest words must fit on one line.
  largeText: isNarrow ? { fontSize: 34, lineHeight: 40 } : {},
  largeReadout: isNarrow ? { fontSize: 30, lineHeight: 38 } : {},
  next: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.sm },
}));
