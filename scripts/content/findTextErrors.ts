import { resolveLimitReferences, type LimitLookup } from '../../src/domain/content/limit';
import { flattenSteps, type Procedure, type Step } from '../../src/domain/content/procedure';

export type TextField = [text: string, maxLength: number];

function getStepTextFields(step: Step): TextField[] {
  switch (step.type) {
    case 'item':
      return [
        [step.challenge, 32],
        [step.response, 28],
        [step.explanation, 240],
      ];
    case 'condition':
      return [[step.question, 120], ...step.branches.map((branch): TextField => [branch.label, 32])];
    case 'heading':
      return [[step.text, 40]];
    case 'link':
      return [[step.text, 80]];
    default:
      return [[step.text, 240]];
  }
}

export function getProcedureTextFields(procedure: Procedure): TextField[] {
  const introTexts =
    procedure.type === 'abnormal' ? [procedure.condition, procedure.objective] : [procedure.summary];
  return [
    [procedure.title, 40],
    ...introTexts.map((text): TextField => [text, 200]),
    ...flattenSteps(procedure.steps).flatMap(getStepTextFields),
  ];
}

function findTextError([text, maxLength]: TextField, getLimit: LimitLookup): string | undefined {
  if (/\d\s*(kg|lb|tonnes?)\b/i.test(text)) return `Literal weight in "${text}": cite a limit`;
  try {
    const resolvedText = resolveLimitReferences(text, getLimit, 'kg');
    if (/[{}]/.test(resolvedText)) return `Malformed limit reference in "${text}"`;
    if (resolvedText.length > maxLength) return `Length of "${resolvedText}" exceeds maxLength ${maxLength}`;
    return undefined;
  } catch (error) {
    return (error as Error).message;
  }
}

/** Checks the limit references and the displayed length of every text. */
export function findTextErrors(fields: TextField[], getLimit: LimitLookup): string[] {
  return fields.flatMap((field) => findTextError(field, getLimit) ?? []);
}
