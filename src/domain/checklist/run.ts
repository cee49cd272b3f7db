export type RunStatus = 'notStarted' | 'inProgress' | 'complete';

/** Ids that the current content lacks are kept and ignored, so a content update loses nothing. */
export interface RunProgress {
  tickedItemIds: string[];
  /** In the order in which they become current again. */
  skippedStepIds: string[];
  /** The selected branch id for each answered condition id. */
  branchSelections: Record<string, string>;
}

export interface ChecklistRun extends RunProgress {
  id: string;
  checklistId: string;
  /** The status at `updatedAt`. Screens derive the status from the current content instead. */
  status: RunStatus;
  updatedAt: string;
}

export const EMPTY_PROGRESS: RunProgress = { tickedItemIds: [], skippedStepIds: [], branchSelections: {} };

function removeId(ids: string[], removedId: string): string[] {
  return ids.filter((id) => id !== removedId);
}

export function unskipStep(progress: RunProgress, stepId: string): RunProgress {
  return { ...progress, skippedStepIds: removeId(progress.skippedStepIds, stepId) };
}

export function skipStep(progress: RunProgress, stepId: string): RunProgress {
  return { ...progress, skippedStepIds: [...removeId(progress.skippedStepIds, stepId), stepId] };
}

export function setItemTicked(progress: RunProgress, itemId: string, isTicked: boolean): RunProgress {
  const otherItemIds = removeId(progress.tickedItemIds, itemId);
  return {
    ...unskipStep(progress, itemId),
    tickedItemIds: isTicked ? [...otherItemIds, itemId] : otherItemIds,
  };
}

/** A null `branchId` removes the answer. */
export function setBranchSelection(
  progress: RunProgress,
  conditionId: string,
  branchId: string | null,
): RunProgress {
  const branchSelections = { ...progress.branchSelections };
  if (branchId === null) delete branchSelections[conditionId];
  else branchSelections[conditionId] = branchId;
  return { ...unskipStep(progress, conditionId), branchSelections };
}
