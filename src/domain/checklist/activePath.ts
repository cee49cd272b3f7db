import type { RunProgress } from './run';
import type { Branch, ConditionStep, Step } from '../content/procedure';

type BranchSelections = RunProgress['branchSelections'];

export interface PathEntry {
  step: Step;
  /** The number of branches that enclose the step. */
  depth: number;
}

export function findSelectedBranch(
  condition: ConditionStep,
  branchSelections: BranchSelections,
): Branch | undefined {
  return condition.branches.find((branch) => branch.id === branchSelections[condition.id]);
}

/** Returns the steps in document order, entering only the selected branch of each condition. */
export function getActivePath(steps: Step[], branchSelections: BranchSelections, depth = 0): PathEntry[] {
  const path: PathEntry[] = [];
  for (const step of steps) {
    path.push({ step, depth });
    const branch = step.type === 'condition' ? findSelectedBranch(step, branchSelections) : undefined;
    if (branch) path.push(...getActivePath(branch.steps, branchSelections, depth + 1));
  }
  return path;
}
