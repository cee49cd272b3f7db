import { memo, useDeferredValue, useMemo, useState, type ReactElement } from 'react';
import { ScrollView, View } from 'react-native';

import { AutoScroll, COMPLETION_ROW_ID } from './AutoScroll';
import { CompletionPanel } from './CompletionPanel';
import { useRun, useRunView } from './runContext';
import { RunIntro } from './RunIntro';
import { LinkedStepView } from './steps/LinkedStepView';
import { StepView } from './steps/StepView';
import { getActivePath, type PathEntry } from '../../domain/checklist/activePath';
import { findStepLocation, type StepLocation } from '../../domain/checklist/findStepLocation';
import { createListScroller, type ListScroller } from '../../ui/createListScroller';
import { layout } from '../../ui/layout';
import { createStylesHook } from '../../ui/theme';
import { SPACING } from '../../ui/tokens';

/** Enough to fill a phone screen below the introduction. */
const INITIAL_ROW_COUNT = 8;
const GROUP_SIZE = 10;

interface RowContext {
  scroller: ListScroller;
  /** The step that the run was opened at. */
  linkedLocation: StepLocation | undefined;
}

const ListRow = memo(function ListRow({
  step,
  depth,
  scroller,
  linkedLocation,
}: PathEntry & RowContext): ReactElement {
  const styles = useStyles();
  return (
    <View
      ref={(view) => scroller.registerRow(step.id, view)}
      collapsable={false}
      style={{ paddingLeft: depth * SPACING.lg }}
    >
      {depth > 0 && <View style={styles.branchRail} />}
      {depth > 1 && <View style={[styles.branchRail, styles.nestedBranchRail]} />}
      {linkedLocation?.rowId === step.id ? (
        <LinkedStepView step={step} location={linkedLocation} />
      ) : (
        <StepView step={step} />
      )}
    </View>
  );
});

/** React visits every sibling of an updated row, so groups keep the cost of a tick low in a long list. */
function RowGroup({ entries, ...rowContext }: { entries: PathEntry[] } & RowContext): ReactElement[] {
  return entries.map(({ step, depth }) => (
    <ListRow key={step.id} step={step} depth={depth} {...rowContext} />
  ));
}

function splitIntoGroups(path: PathEntry[]): PathEntry[][] {
  return Array.from({ length: Math.ceil(path.length / GROUP_SIZE) }, (_, index) =>
    path.slice(index * GROUP_SIZE, (index + 1) * GROUP_SIZE),
  );
}

export function StepList({ initialStepId }: { initialStepId?: string }): ReactElement {
  const styles = useStyles();
  const { procedure, store } = useRun();
  const branchSelections = useRunView((view) => view.progress.branchSelections);
  const path = useMemo(() => getActivePath(procedure.steps, branchSelections), [procedure, branchSelections]);
  const linkedLocation = useMemo(
    () => (initialStepId ? findStepLocation(path, initialStepId) : undefined),
    [path, initialStepId],
  );
  const [scroller] = useState(createListScroller);

  // The first render has at most one screen of rows, so the transition starts at once. React mounts the
  // others in a background render, and a run that opens further down waits for them.
  const isFullyMounted = useDeferredValue(true, false);
  const targetId = linkedLocation?.rowId ?? store.getState().currentTask?.id;
  const initialPath = path.slice(0, INITIAL_ROW_COUNT);
  const isTargetMounted = isFullyMounted || initialPath.some(({ step }) => step.id === targetId);
  const mountedPath = isFullyMounted ? path : initialPath;

  return (
    <ScrollView {...scroller.scrollViewProps} scrollEventThrottle={64}>
      <View
        ref={(view) => scroller.registerContent(view)}
        collapsable={false}
        style={[layout.column, styles.content, !isTargetMounted && styles.hidden]}
      >
        <RunIntro />
        {splitIntoGroups(mountedPath).map((entries, index) => (
          <RowGroup key={index} entries={entries} scroller={scroller} linkedLocation={linkedLocation} />
        ))}
        <View ref={(view) => scroller.registerRow(COMPLETION_ROW_ID, view)} collapsable={false}>
          <CompletionPanel />
        </View>
      </View>
      {isTargetMounted && <AutoScroll scroller={scroller} initialStepId={linkedLocation?.rowId} />}
    </ScrollView>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  content: { paddingTop: SPACING.xs, paddingBottom: SPACING.lg },
  hidden: { opacity: 0 },
  branchRail: { position: 'absolute', top: 0, bottom: 0, left: 6, width: 2, backgroundColor: colors.border },
  nestedBranchRail: { left: 6 + SPACING.lg },
}));
