import { findTextErrors } from './findTextErrors';
import type { ContentFiles } from './readContent';
import { createLimitLookup } from '../../src/domain/content/limit';
import { flattenSteps, type Procedure, type Step } from '../../src/domain/content/procedure';

const MAX_BRANCH_DEPTH = 2;

function findDuplicateErrors(idName: string, ids: string[]): string[] {
  return ids.filter((id, index) => ids.indexOf(id) !== index).map((id) => `Duplicate ${idName} "${id}"`);
}

function findUnknownErrors(idName: string, ids: string[], knownIds: string[]): string[] {
  return ids.filter((id) => !knownIds.includes(id)).map((id) => `Unknown ${idName} "${id}"`);
}

function getBranchDepth(steps: Step[]): number {
  const branches = steps.flatMap((step) => (step.type === 'condition' ? step.branches : []));
  return Math.max(0, ...branches.map((branch) => 1 + getBranchDepth(branch.steps)));
}

function findStepErrors(procedure: Procedure, procedureIds: string[]): string[] {
  const steps = flattenSteps(procedure.steps);
  const stepIds = steps.map((step) => step.id);
  const linkedIds = steps.flatMap((step) => (step.type === 'link' ? [step.procedureId] : []));
  const otherProcedureIds = procedureIds.filter((id) => id !== procedure.id);
  const branchIdLists = steps.flatMap((step) =>
    step.type === 'condition' ? [step.branches.map((branch) => branch.id)] : [],
  );
  const branchDepth = getBranchDepth(procedure.steps);
  return [
    ...findDuplicateErrors('stepId', stepIds),
    ...branchIdLists.flatMap((branchIds) => findDuplicateErrors('branchId', branchIds)),
    ...findUnknownErrors('linked procedureId', linkedIds, otherProcedureIds),
    ...(branchDepth > MAX_BRANCH_DEPTH ? [`Branch depth ${branchDepth} exceeds ${MAX_BRANCH_DEPTH}`] : []),
  ];
}

function findPhaseErrors({ phases, normalFiles }: ContentFiles): string[] {
  const getIdsOfType = (type: Procedure['type']): string[] =>
    normalFiles.filter(({ data }) => data.type === type).map(({ data }) => data.id);
  return phases.flatMap(({ flowId, checklistId, supplementaryId }) => [
    ...findUnknownErrors('flowId', [flowId], getIdsOfType('flow')),
    ...findUnknownErrors('checklistId', [checklistId], getIdsOfType('checklist')),
    ...findUnknownErrors(
      'supplementaryId',
      supplementaryId ? [supplementaryId] : [],
      getIdsOfType('supplementary'),
    ),
  ]);
}

/** Returns one message for each duplicate id, broken cross-reference and invalid text. */
export function findContentErrors(content: ContentFiles): string[] {
  const limits = content.limitFiles.flatMap(({ data }) => data);
  const limitIds = limits.map((limit) => limit.id);
  const limitSourceIds = limits.map((limit) => limit.sourceId);
  const getLimit = createLimitLookup(limits);
  const procedureFiles = [...content.normalFiles, ...content.abnormalFiles];
  const procedureIds = procedureFiles.map(({ data }) => data.id);

  const procedureErrors = procedureFiles.flatMap(({ filePath, data: procedure }) =>
    [
      ...(filePath.endsWith(`/${procedure.id}.json`) ? [] : [`File name differs from id "${procedure.id}"`]),
      ...findUnknownErrors('sourceId', procedure.sourceIds, content.sourceIds),
      ...findStepErrors(procedure, procedureIds),
      ...findTextErrors(procedure, getLimit),
    ].map((message) => `${filePath}: ${message}`),
  );

  return [
    ...findDuplicateErrors('limitId', limitIds),
    ...findUnknownErrors('limit sourceId', limitSourceIds, content.sourceIds),
    ...findDuplicateErrors('procedureId', procedureIds),
    ...findPhaseErrors(content),
    ...procedureErrors,
  ];
}
