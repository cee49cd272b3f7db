import { AccessibilityInfo } from 'react-native';

import type { RunController } from './createRunController';
import { getTaskLabel } from '../../domain/content/procedure';

/** Reads the store at the time of the press, so presses that arrive before the next render each tick one item. */
export function checkCurrentItem({ store, pressItem }: RunController): void {
  const task = store.getState().currentTask;
  if (task?.type !== 'item') return;
  pressItem(task);
  const nextTask = store.getState().currentTask;
  if (nextTask !== task)
    AccessibilityInfo.announceForAccessibility(nextTask ? getTaskLabel(nextTask) : 'Complete');
}
