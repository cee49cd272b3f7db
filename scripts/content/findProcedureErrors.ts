import { findTextErrors, getProcedureTextFields } from './findTextErrors';
import { findDuplicateErrors, findUnknownErrors } from './idErrors';
import type { LimitLookup } from '../../src/domain/content/limit';
import type { Phase } from '../../src/domain/content/manifest';
import {
  flattenSteps,
  type ControlAction,
  type Procedure,
  type Step,
} from '../../src/domain/content/procedure';
import type { Control, ControlPositions } from '../../src/domain/flightDeck/panel';

const MAX_BRANCH_DEPTH = 2;

/** What a procedure can refer to. */
export interface ProcedureReferences {
  procedures: Procedure[];
  controls: Control[];
  getLimit: LimitLookup;
}

function getBranchDepth(steps: Step[]): number {
  const branches = steps.flatMap((step) => (step.type === 'condition' ? step.branches : []));
  return Math.max(0, ...branches.map((branch) => 1 + getBranchDepth(branch.steps)));
}

function getIdsOfType(procedures: Procedure[], type: Procedure['type']): string[] {
  return procedures.filter((procedure) => procedure.type === type).map(({ id }) => id);
}

function convertToActions(positions: ControlPositions = {}): ControlAction[] {
  return Object.entries(positions).map(([controlId, positionId]) => ({ controlId, positionId }));
}

function findActionErrors(
  { controlId, positionId, otherPositionIds = [] }: ControlAction,
  controls: Control[],
): string[] {
  const control = controls.find(({ id }) => id === controlId);
  if (!control) return [`Unknown controlId "${controlId}"`];
  const positionIds = positionId === undefined ? [] : [positionId, ...otherPositionIds];
  const knownIds = control.positions.map(({ id }) => id);
  return findUnknownErrors('positionId', positionIds, knownIds).map(
    (error) => `${error} of controlId "${controlId}"`,
  );
}

export function findProcedureErrors(
  procedure: Procedure,
  { procedures, controls, getLimit }: ProcedureReferences,
): string[] {
  const steps = flattenSteps(procedure.steps);
  const stepIds = steps.map((step) => step.id);
  const linkedIds = steps.flatMap((step) => (step.type === 'link' ? [step.procedureId] : []));
  const otherProcedureIds = procedures.map(({ id }) => id).filter((id) => id !== procedure.id);
  const branchIdLists = steps.flatMap((step) =>
    step.type === 'condition' ? [step.branches.map(({ id }) => id)] : [],
  );
  const items = steps.filter((step) => step.type === 'item');
  const actions = [
    ...items.flatMap((item) => [...item.controls, ...convertToActions(item.resultingPositions)]),
    ...(procedure.type === 'abnormal' ? convertToActions(procedure.initialPositions) : []),
  ];
  const precedingFlowIds = procedure.type === 'abnormal' ? [procedure.precedingFlowId] : [];
  const branchDepth = getBranchDepth(procedure.steps);
  return [
    ...findDuplicateErrors('stepId', stepIds),
    ...branchIdLists.flatMap((branchIds) => findDuplicateErrors('branchId', branchIds)),
    ...findUnknownErrors('linked procedureId', linkedIds, otherProcedureIds),
    ...findUnknownErrors('precedingFlowId', precedingFlowIds, getIdsOfType(procedures, 'flow')),
    ...actions.flatMap((action) => findActionErrors(action, controls)),
    ...(branchDepth > MAX_BRANCH_DEPTH ? [`Branch depth ${branchDepth} exceeds ${MAX_BRANCH_DEPTH}`] : []),
    ...findTextErrors(getProcedureTextFields(procedure), getLimit),
  ];
}

export function findPhaseErrors(
  { flowId, checklistId, supplementaryId }: Phase,
  procedures: Procedure[],
): string[] {
  const supplementaryIds = supplementaryId ? [supplementaryId] : [];
  return [
    ...findUnknownErrors('flowId', [flowId], getIdsOfType(procedures, 'flow')),
    ...findUnknownErrors('checklistId', [checklistId], getIdsOfType(procedures, 'checklist')),
    ...findUnknownErrors('supplementaryId', supplementaryIds, getIdsOfType(procedures, 'supplementary')),
  ];
}
