import type { ContentLibrary } from './createContentLibrary';
import type { ContentRef } from '../domain/content/contentRef';
import {
  flattenSteps,
  getProcedureRef,
  getQualifiedTitle,
  type Procedure,
} from '../domain/content/procedure';
import { applyItems, getMainPathItems } from '../domain/flightDeck/controlPositions';
import type { ControlPositions } from '../domain/flightDeck/panel';

export interface ControlUse {
  /** The first item of the procedure that involves the control. */
  contentRef: ContentRef;
  title: string;
  response: string;
}

/** Returns the procedures that involve `controlId`: the phases in flight order, then the others. */
export function findControlUses(content: ContentLibrary, controlId: string): ControlUse[] {
  const procedureIds = new Set([
    ...content.phases.flatMap(({ flowId, checklistId }) => [flowId, checklistId]),
    ...[...content.normalSummaries, ...content.abnormalSummaries].map(({ id }) => id),
  ]);
  return [...procedureIds].map(content.getProcedure).flatMap((procedure) => {
    const item = flattenSteps(procedure.steps)
      .filter((step) => step.type === 'item')
      .find(({ controls }) => controls.some((action) => action.controlId === controlId));
    if (!item) return [];
    return {
      contentRef: getProcedureRef(procedure, item.id),
      title: getQualifiedTitle(procedure),
      response: `${item.challenge}: ${item.response}`,
    };
  });
}

function countPrecedingFlows({ phases }: ContentLibrary, procedure: Procedure): number {
  switch (procedure.type) {
    case 'flow':
      return phases.findIndex((phase) => phase.flowId === procedure.id);
    case 'checklist':
      return phases.findIndex((phase) => phase.checklistId === procedure.id) + 1;
    case 'supplementary':
      return phases.findLastIndex((phase) => phase.supplementaryId === procedure.id) + 1;
    case 'abnormal':
      return phases.findIndex((phase) => phase.flowId === procedure.precedingFlowId) + 1;
  }
}

/** Returns the control positions in which the flows before `procedure` leave a cold and dark aircraft. */
export function getInitialPositions(content: ContentLibrary, procedure: Procedure): ControlPositions {
  const precedingItems = content.phases
    .slice(0, countPrecedingFlows(content, procedure))
    .flatMap((phase) => getMainPathItems(content.getProcedure(phase.flowId).steps));
  const positions = applyItems(content.getFlightDeck(), {}, precedingItems);
  return procedure.type === 'abnormal' ? { ...positions, ...procedure.initialPositions } : positions;
}
