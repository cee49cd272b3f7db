import type { RunState } from '../../../domain/checklist/runState';
import { getTaskLabel, type ItemStep, type TaskStep } from '../../../domain/content/procedure';
import type { ReadAloudMode } from '../../../domain/userData/settings';

/** One playback. After a pause, no promise of `speak` or `waitUntil` settles, which ends the script. */
export interface Playback {
  title: string;
  /** The task at which the previous playback was paused. */
  pausedTaskId: string | null;
  getRunState: () => RunState;
  getResponse: (item: ItemStep) => string;
  /** Interrupts the current utterance, and highlights `task`. */
  speak: (text: string, task: TaskStep | null) => Promise<void>;
  waitUntil: (predicate: (state: RunState) => boolean) => Promise<void>;
}

function findOpenTask({ tasks, doneTaskIds }: RunState, startIndex: number): TaskStep | undefined {
  return tasks.find((task, index) => index >= startIndex && !doneTaskIds.has(task.id));
}

function findTaskIndex({ tasks }: RunState, taskId: string | null): number {
  return tasks.findIndex((task) => task.id === taskId);
}

async function readThrough({
  pausedTaskId,
  getRunState,
  getResponse,
  speak,
  waitUntil,
}: Playback): Promise<void> {
  const initialState = getRunState();
  let nextTask =
    findOpenTask(initialState, findTaskIndex(initialState, pausedTaskId)) ?? findOpenTask(initialState, 0);

  while (nextTask) {
    const task = nextTask;
    if (task.type === 'item') {
      await speak(`${task.challenge}: ${getResponse(task)}`, task);
    } else {
      await speak(task.question, task);
      // The answer selects the items that follow.
      await waitUntil(
        (state) =>
          findOpenTask(state, findTaskIndex(state, task.id)) !== task || state.skippedTasks.includes(task),
      );
    }
    const state = getRunState();
    nextTask = findOpenTask(state, findTaskIndex(state, task.id) + 1);
  }
}

async function challengeAndWait({
  title,
  getRunState,
  getResponse,
  speak,
  waitUntil,
}: Playback): Promise<void> {
  let nextTask = getRunState().currentTask;

  while (nextTask) {
    const task = nextTask;
    // Not awaited: an early Check interrupts the challenge.
    void speak(getTaskLabel(task), task);
    await waitUntil((state) => state.currentTask !== task);
    if (task.type === 'item' && getRunState().doneTaskIds.has(task.id)) await speak(getResponse(task), task);
    nextTask = getRunState().currentTask;
  }
  await speak(`${title} complete`, null);
}

export const READ_ALOUD_SCRIPTS: Record<ReadAloudMode, (playback: Playback) => Promise<void>> = {
  readThrough,
  challengeAndWait,
};
