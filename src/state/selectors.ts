import type { ContentLibrary } from '../content/createContentLibrary';
import type { RunStatus } from '../domain/checklist/run';
import { getRunState } from '../domain/checklist/runState';
import type { UserData } from '../domain/userData/userData';

export interface RunSummary {
  status: RunStatus;
  doneCount: number;
  taskCount: number;
}

/** Loads the body of `procedureId` only if it has a run. */
export function getRunSummary(
  content: ContentLibrary,
  runs: UserData['runs'],
  procedureId: string,
): RunSummary {
  const run = runs[procedureId];
  if (!run) {
    return {
      status: 'notStarted',
      doneCount: 0,
      taskCount: content.findSummary(procedureId)?.taskCount ?? 0,
    };
  }
  const { status, doneTaskIds, tasks } = getRunState(content.getProcedure(procedureId).steps, run);
  return { status, doneCount: doneTaskIds.size, taskCount: tasks.length };
}
