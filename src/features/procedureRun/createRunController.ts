import { AccessibilityInfo } from 'react-native';
import { createStore, type StoreApi } from 'zustand/vanilla';

import * as run from '../../domain/checklist/run';
import { getRunState, type RunState } from '../../domain/checklist/runState';
import { getTaskLabel, type ItemStep, type Procedure, type TaskStep } from '../../domain/content/procedure';
import { getItemResponse } from '../../domain/flightData/formatFlightData';
import type { UserData } from '../../domain/userData/userData';
import type { AppContext } from '../../state/createAppContext';

/** The stored run as one screen shows it, with the state that lasts only as long as the screen. */
export interface RunView extends RunState {
  progress: run.RunProgress;
  isRecallMode: boolean;
  revealedItemIds: string[];
  /** The end time of each started countdown, by task id. */
  timerEndTimesMs: Record<string, number>;
}

export interface RunController {
  procedure: Procedure;
  store: StoreApi<RunView>;
  /** Keeps `store` in step with the user data until the returned function is called. */
  connect: () => () => void;
  /** Reveals a hidden response, and otherwise toggles the tick. */
  pressItem: (item: ItemStep) => void;
  selectBranch: (conditionId: string, branchId: string | null) => void;
  skipCurrentTask: () => void;
  returnToTask: (taskId: string) => void;
  startTimer: (task: TaskStep) => void;
  /** Has the screen reader speak the current task, with its response unless that is hidden. */
  announceCurrentTask: () => void;
}

const INITIAL_TRANSIENT_STATE = { revealedItemIds: [], timerEndTimesMs: {} };

export function isResponseHidden(view: RunView, itemId: string): boolean {
  return view.isRecallMode && !view.doneTaskIds.has(itemId) && !view.revealedItemIds.includes(itemId);
}

export function createRunController(
  procedure: Procedure,
  { userDataStore, actions, services, playHaptic }: AppContext,
): RunController {
  function getStoredView({ runs, settings }: UserData): Pick<RunView, 'progress' | 'isRecallMode'> {
    return {
      progress: runs[procedure.id] ?? run.EMPTY_PROGRESS,
      isRecallMode: procedure.type === 'abnormal' && settings.recallMode,
    };
  }

  const store = createStore((): RunView => {
    const storedView = getStoredView(userDataStore.getState());
    return {
      ...storedView,
      ...getRunState(procedure.steps, storedView.progress),
      ...INITIAL_TRANSIENT_STATE,
    };
  });

  function synchronize(): void {
    const { progress, isRecallMode } = getStoredView(userDataStore.getState());
    const view = store.getState();
    if (progress === view.progress && isRecallMode === view.isRecallMode) return;
    store.setState({
      progress,
      isRecallMode,
      ...getRunState(procedure.steps, progress),
      ...(progress === run.EMPTY_PROGRESS && INITIAL_TRANSIENT_STATE),
    });
  }

  function startTimer({ id, timerSeconds }: TaskStep): void {
    if (!timerSeconds) return;
    const endTimeMs = services.getTimeMs() + timerSeconds * 1000;
    store.setState((view) => ({ timerEndTimesMs: { ...view.timerEndTimesMs, [id]: endTimeMs } }));
  }

  function updateProgress(update: (progress: run.RunProgress) => run.RunProgress): void {
    const previousTask = store.getState().currentTask;
    void actions.updateRun(procedure, update);
    const { currentTask, doneTaskIds, skippedTasks } = store.getState();

    playHaptic(previousTask && !currentTask ? 'complete' : 'tick');
    const isPreviousTaskDone = previousTask && doneTaskIds.has(previousTask.id);
    // A skipped task that becomes current again keeps the countdown that it already has.
    if (isPreviousTaskDone && currentTask && !skippedTasks.includes(currentTask)) startTimer(currentTask);
  }

  function describeCurrentTask(): string {
    const view = store.getState();
    const task = view.currentTask;
    if (!task) return 'Complete';
    if (task.type === 'condition' || isResponseHidden(view, task.id)) return getTaskLabel(task);
    const { flightData, settings } = userDataStore.getState();
    return `${task.challenge}, ${getItemResponse(task, flightData, settings.weightUnit)}`;
  }

  function announceCurrentTask(): void {
    AccessibilityInfo.announceForAccessibility(describeCurrentTask());
  }

  return {
    procedure,
    store,
    startTimer,
    announceCurrentTask,
    connect() {
      synchronize();
      return userDataStore.subscribe(synchronize);
    },
    pressItem({ id }) {
      const view = store.getState();
      if (isResponseHidden(view, id)) store.setState({ revealedItemIds: [...view.revealedItemIds, id] });
      else updateProgress((progress) => run.setItemTicked(progress, id, !view.doneTaskIds.has(id)));
    },
    selectBranch(conditionId, branchId) {
      updateProgress((progress) => run.setBranchSelection(progress, conditionId, branchId));
      announceCurrentTask();
    },
    skipCurrentTask() {
      const { currentTask } = store.getState();
      if (!currentTask) return;
      updateProgress((progress) => run.skipStep(progress, currentTask.id));
      announceCurrentTask();
    },
    returnToTask: (taskId) => updateProgress((progress) => run.unskipStep(progress, taskId)),
  };
}
