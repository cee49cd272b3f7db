import type { RunController } from './createRunController';

/** Reads the store at the time of the press, so presses that arrive before the next render each tick one item. */
export function checkCurrentItem({ store, pressItem, announceCurrentTask }: RunController): void {
  const task = store.getState().currentTask;
  if (task?.type !== 'item') return;
  pressItem(task);
  announceCurrentTask();
}
