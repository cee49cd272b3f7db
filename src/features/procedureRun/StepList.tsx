import { memo, useDeferredValue, useMemo, useState, type ReactElement } from 'react';
import { ScrollView, View } from 'react-native';

import { AutoScroll, COMPLETION_ROW_ID } from './AutoScroll';
import { CompletionPanel } from './CompletionPanel';
import { createListScroller, type ListScroller } from './createListScroller';
import { useRun, useRunView } from './runContext';
import { RunIntro } from './RunIntro';
import { StepView } from './steps/StepView';
import { getActivePath, type PathEntry } from '../../domain/checklist/activePath';
import { layout } from '../../ui/layout';
import { createStylesHook } from '../../ui/theme';
import { SPACING } from '../../ui/tokens';

/** Enough rows after the current one to fill a phone screen. */
const INITIAL_LOOKAHEAD_COUNT = 10;

const ListRow = memo(function ListRow({
  step,
  depth,
  scroller,
}: PathEntry & { scroller: ListScroller }): ReactElement {
  const styles = useStyles();
  return (
    <View
      ref={(view) => scroller.registerRow(step.id, view)}
      collapsable={false}
      style={{ paddingLeft: depth * SPACING.lg }}
    >
      {depth > 0 && <View style={styles.branchRail} />}
      {depth > 1 && <View style={[styles.branchRail, styles.nestedBranchRail]} />}
      <StepView step={step} />
    </View>
  );
});

export function StepList({ initialStepId }: { initialStepId?: string }): ReactElement {
  const styles = useStyles();
  const { procedure, store } = useRun();
  const branchSelections = useRunView((view) => view.progress.branchSelections);
  const path = useMemo(() => getActivePath(procedure.steps, branchSelections), [procedure, branchSelections]);
  const [scroller] = useState(createListScroller);

  // The first render stops after the visible rows. React mounts the others in a background render.
  const isFullyMounted = useDeferredValue(true, false);
  const firstVisibleId = initialStepId ?? store.getState().currentTask?.id;
  const firstVisibleIndex = path.findIndex(({ step }) => step.id === firstVisibleId);
  const mountedPath =
    isFullyMounted || firstVisibleIndex === -1
      ? path
      : path.slice(0, firstVisibleIndex + INITIAL_LOOKAHEAD_COUNT);

  return (
    <ScrollView {...scroller.scrollViewProps} scrollEventThrottle={64}>
      <View
        ref={(view) => scroller.registerContent(view)}
        collapsable={false}
        style={[layout.column, styles.content]}
      >
        <RunIntro />
        {mountedPath.map(({ step, depth }) => (
          <ListRow key={step.id} step={step} depth={depth} scroller={scroller} />
        ))}
        <View ref={(view) => scroller.registerRow(COMPLETION_ROW_ID, view)} collapsable={false}>
          <CompletionPanel />
        </View>
      </View>
      <AutoScroll scroller={scroller} initialStepId={initialStepId} />
    </ScrollView>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  content: { paddingTop: SPACING.xs, paddingBottom: SPACING.lg },
  branchRail: { position: 'absolute', top: 0, bottom: 0, left: 6, width: 2, backgroundColor: colors.border },
  nestedBranchRail: { left: 6 + SPACING.lg },
}));
