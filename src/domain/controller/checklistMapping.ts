import type { ControllerButton, ControllerInput } from './controllerInput';
import type { RunProgress } from '../checklist/run';
import type { TaskStep } from '../content/procedure';

export type ChecklistCommand =
  | { type: 'check' | 'skip' | 'undo' | 'toggleReadAloud' | 'continue' }
  | { type: 'answer'; branchIndex: number };

const BUTTON_COMMANDS: Partial<Record<ControllerButton, ChecklistCommand>> = {
  a: { type: 'check' },
  b: { type: 'undo' },
  x: { type: 'skip' },
  y: { type: 'toggleReadAloud' },
  rightShoulder: { type: 'continue' },
  dpadUp: { type: 'answer', branchIndex: 0 },
  dpadRight: { type: 'answer', branchIndex: 1 },
  dpadDown: { type: 'answer', branchIndex: 2 },
  dpadLeft: { type: 'answer', branchIndex: 3 },
};

export function getChecklistCommand(input: ControllerInput): ChecklistCommand | undefined {
  return input.type === 'button' && input.isPressed ? BUTTON_COMMANDS[input.button] : undefined;
}

/**
 * Returns the task that undo reopens: the item of `tasks` that was ticked last, or the answered condition that
 * directly follows it. Answers have no stored order, so their position decides.
 */
export function findUndoTask(tasks: TaskStep[], progress: RunProgress): TaskStep | undefined {
  const taskIds = tasks.map(({ id }) => id);
  let index = progress.tickedItemIds.map((id) => taskIds.indexOf(id)).findLast((value) => value >= 0) ?? -1;
  while ((taskIds[index + 1] ?? '') in progress.branchSelections) index++;
  return tasks[index];
}
