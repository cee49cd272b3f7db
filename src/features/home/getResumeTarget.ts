import type { ContentLibrary } from '../../content/createContentLibrary';
import { findNextProcedureId, getUnfinishedRuns } from '../../domain/checklist/nextProcedure';
import { getRunState } from '../../domain/checklist/runState';
import { findPhaseIndex } from '../../domain/content/manifest';
import { getQualifiedTitle, getTaskLabel } from '../../domain/content/procedure';
import type { UserData } from '../../domain/userData/userData';
import { getRunSummary } from '../../state/selectors';

export interface ResumeTarget {
  eyebrow: 'RESUME' | 'START' | 'UP NEXT' | 'FLIGHT COMPLETE';
  title: string;
  detail: string;
  /** Undefined when the flight is complete. */
  procedureId?: string;
}

type ResumeData = Pick<UserData, 'runs' | 'settings'>;

function findUnfinishedTarget(
  content: ContentLibrary,
  { runs, settings }: ResumeData,
): ResumeTarget | undefined {
  for (const run of getUnfinishedRuns(Object.values(runs), settings.lastRunId)) {
    // A content update can remove the procedure, or the items that made its run unfinished.
    if (!content.findSummary(run.checklistId)) continue;
    const procedure = content.getProcedure(run.checklistId);
    const { status, tasks, doneTaskIds, currentTask } = getRunState(procedure.steps, run);
    if (status !== 'inProgress' || !currentTask) continue;

    const nextLabel = content.resolveLimits(getTaskLabel(currentTask), settings.weightUnit);
    return {
      eyebrow: 'RESUME',
      title: procedure.type === 'flow' ? getQualifiedTitle(procedure) : procedure.title,
      detail: `${doneTaskIds.size} of ${tasks.length} items · next: ${nextLabel}`,
      procedureId: procedure.id,
    };
  }
  return undefined;
}

/** Returns the last unfinished run, or else the procedure that continues the flight. */
export function getResumeTarget(content: ContentLibrary, data: ResumeData): ResumeTarget {
  const unfinishedTarget = findUnfinishedTarget(content, data);
  if (unfinishedTarget) return unfinishedTarget;

  const { phases } = content;
  const procedureId = findNextProcedureId(
    phases,
    (id) => getRunSummary(content, data.runs, id).status === 'complete',
  );
  const phase = procedureId && phases[findPhaseIndex(phases, procedureId)];
  if (!phase)
    return { eyebrow: 'FLIGHT COMPLETE', title: 'Aircraft secured', detail: 'Tap to start a new flight' };

  const { taskCount } = getRunSummary(content, data.runs, procedureId);
  return {
    eyebrow: procedureId === phases[0]?.flowId ? 'START' : 'UP NEXT',
    title: phase.title,
    detail: `${procedureId === phase.flowId ? 'Flow' : 'Checklist'} · ${taskCount} items`,
    procedureId,
  };
}
