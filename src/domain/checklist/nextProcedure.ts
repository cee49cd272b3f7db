import type { ChecklistRun } from './run';
import { findPhaseIndex, type Phase } from '../content/manifest';

/** A flow continues with its own checklist, and a checklist with the next phase's checklist. */
export function findNextChecklistId(phases: Phase[], procedureId: string): string | undefined {
  const phaseIndex = findPhaseIndex(phases, procedureId);
  const phase = phases[phaseIndex];
  if (!phase) return undefined;
  return procedureId === phase.flowId ? phase.checklistId : phases[phaseIndex + 1]?.checklistId;
}

/**
 * Returns the procedure that continues the flight after its last complete one, or undefined at the end.
 * The flow is offered unless the user completed the previous phase without its flow.
 */
export function findNextProcedureId(
  phases: Phase[],
  isComplete: (procedureId: string) => boolean,
): string | undefined {
  const lastPhaseIndex = phases.findLastIndex(
    (phase) => isComplete(phase.flowId) || isComplete(phase.checklistId),
  );
  const lastPhase = phases[lastPhaseIndex];
  if (lastPhase && !isComplete(lastPhase.checklistId)) return lastPhase.checklistId;

  const nextPhase = phases[lastPhaseIndex + 1];
  return lastPhase && !isComplete(lastPhase.flowId) ? nextPhase?.checklistId : nextPhase?.flowId;
}

/** Returns the runs stored as inProgress, latest first. `lastRunId` leads even if the clock was set back. */
export function getUnfinishedRuns(runs: ChecklistRun[], lastRunId: string | null): ChecklistRun[] {
  const unfinishedRuns = runs
    .filter((run) => run.status === 'inProgress')
    .sort((first, second) => Date.parse(second.updatedAt) - Date.parse(first.updatedAt));
  return [
    ...unfinishedRuns.filter((run) => run.id === lastRunId),
    ...unfinishedRuns.filter((run) => run.id !== lastRunId),
  ];
}
