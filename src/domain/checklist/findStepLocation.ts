import type { PathEntry } from './activePath';
import { flattenSteps, type Branch, type Step } from '../content/procedure';

export interface StepLocation {
  step: Step;
  /** The step itself, or the last condition on the path that encloses it. */
  rowId: string;
  /** The branches that lead from that condition to the step. Empty when the step is on the path. */
  branchLabels: string[];
}

function findBranchLabels(steps: Step[], target: Step): string[] {
  const enclosingBranch = steps
    .flatMap((step): Branch[] => (step.type === 'condition' ? step.branches : []))
    .find((branch) => flattenSteps(branch.steps).includes(target));
  return enclosingBranch ? [enclosingBranch.label, ...findBranchLabels(enclosingBranch.steps, target)] : [];
}

/** Finds where a run shows `stepId`, which may lie in a branch that the user has not taken. */
export function findStepLocation(path: PathEntry[], stepId: string): StepLocation | undefined {
  for (const { step: rowStep } of [...path].reverse()) {
    const step = flattenSteps([rowStep]).find(({ id }) => id === stepId);
    if (step) return { step, rowId: rowStep.id, branchLabels: findBranchLabels([rowStep], step) };
  }
  return undefined;
}
