import { findSelectedBranch, getActivePath } from './activePath';
import type { RunProgress, RunStatus } from './run';
import { isTaskStep, type Step, type TaskStep } from '../content/procedure';

/** Stored progress, evaluated against the current steps of its procedure. */
export interface RunState {
  status: RunStatus;
  /** The items and conditions on the active path. */
  tasks: TaskStep[];
  doneTaskIds: ReadonlySet<string>;
  skippedTasks: TaskStep[];
  /** The first open task that is not skipped, then the skipped ones. Undefined when complete. */
  currentTask: TaskStep | undefined;
}

export function getRunState(steps: Step[], progress: RunProgress): RunState {
  const tickedItemIds = new Set(progress.tickedItemIds);
  const tasks: TaskStep[] = [];
  const openTasks: TaskStep[] = [];
  const doneTaskIds = new Set<string>();
  let hasTickedItem = false;

  for (const { step } of getActivePath(steps, progress.branchSelections)) {
    if (!isTaskStep(step)) continue;
    const isDone =
      step.type === 'item'
        ? tickedItemIds.has(step.id)
        : findSelectedBranch(step, progress.branchSelections) !== undefined;
    tasks.push(step);
    if (isDone) doneTaskIds.add(step.id);
    else openTasks.push(step);
    if (isDone && step.type === 'item') hasTickedItem = true;
  }

  const skippedTasks = progress.skippedStepIds.flatMap((id) => openTasks.filter((task) => task.id === id));
  const currentTask = openTasks.find((task) => !skippedTasks.includes(task)) ?? skippedTasks[0];
  const incompleteStatus = hasTickedItem ? 'inProgress' : 'notStarted';
  return {
    status: currentTask ? incompleteStatus : 'complete',
    tasks,
    doneTaskIds,
    skippedTasks,
    currentTask,
  };
}
