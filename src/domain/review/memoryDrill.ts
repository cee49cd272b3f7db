import type { ItemStep, Step } from '../content/procedure';

export interface MemoryLine {
  item: ItemStep;
  /** The label of the branch that the item is in. */
  branchLabel?: string;
}

/** Returns the memory items in order, those of every branch included. */
export function getMemoryLines(steps: Step[], branchLabel?: string): MemoryLine[] {
  return steps.flatMap((step) => {
    if (step.type === 'condition')
      return step.branches.flatMap((branch) => getMemoryLines(branch.steps, branch.label));
    return step.type === 'item' && step.isMemoryItem ? { item: step, branchLabel } : [];
  });
}
