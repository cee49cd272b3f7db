import { useControllerInput } from '../../../components/controller/useControllerInput';
import {
  findUndoTask,
  getChecklistCommand,
  type ChecklistCommand,
} from '../../../domain/controller/checklistMapping';
import { useAppContext } from '../../../state/hooks';
import { checkCurrentItem } from '../checkCurrentItem';
import { useRun, type RunSession } from '../runContext';
import { useContinuation } from '../useContinuation';

function undoLastTask({ store, pressItem, selectBranch }: RunSession): void {
  const { tasks, progress } = store.getState();
  const task = findUndoTask(tasks, progress);
  if (task?.type === 'item') pressItem(task);
  if (task?.type === 'condition') selectBranch(task.id, null);
}

function answerCondition({ store, selectBranch }: RunSession, branchIndex: number): void {
  const task = store.getState().currentTask;
  const branch = task?.type === 'condition' && task.branches[branchIndex];
  if (branch) selectBranch(task.id, branch.id);
}

/** Runs the checklist from a controller. It renders nothing. */
export function ControllerCommands(): null {
  const run = useRun();
  const { nextProcedureId, continueWith } = useContinuation();
  const { voiceStore } = useAppContext();

  function runCommand(command: ChecklistCommand): void {
    const isComplete = run.store.getState().status === 'complete';
    switch (command.type) {
      case 'check':
        return checkCurrentItem(run);
      case 'skip':
        return run.skipCurrentTask();
      case 'undo':
        return undoLastTask(run);
      case 'answer':
        return answerCondition(run, command.branchIndex);
      case 'toggleReadAloud':
        if (run.readAloud.store.getState().isPlaying) run.readAloud.pause();
        else if (!isComplete && voiceStore.getState().voices?.length) run.readAloud.play();
        return;
      case 'continue':
        if (isComplete && nextProcedureId) continueWith(nextProcedureId);
    }
  }

  useControllerInput((input) => {
    const command = getChecklistCommand(input);
    if (command) runCommand(command);
  });
  return null;
}
