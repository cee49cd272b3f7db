import { useRun } from './runContext';
import { findNextChecklistId } from '../../domain/checklist/nextProcedure';
import { findPhaseIndex } from '../../domain/content/manifest';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { useAppContext, useUserData } from '../../state/hooks';
import { getRunSummary } from '../../state/selectors';

interface Continuation {
  /** What the primary button of a complete run opens. Undefined after the last phase and outside the phases. */
  nextProcedureId: string | undefined;
  /** After a checklist: its own flow if that is unfinished, otherwise the next phase's flow. */
  alternativeFlowId: string | undefined;
  /** Opens `procedureId` instead of this run, or returns to it if this run was opened from it. */
  continueWith: (procedureId: string) => void;
}

export function useContinuation(): Continuation {
  const { procedure } = useRun();
  const { content } = useAppContext();
  const navigation = useAppNavigation();
  const runs = useUserData((data) => data.runs);

  function continueWith(procedureId: string): void {
    const previousParams = navigation.getState().routes.at(-2)?.params;
    const isOpenedFromTarget =
      previousParams && 'procedureId' in previousParams && previousParams.procedureId === procedureId;
    if (isOpenedFromTarget) navigation.goBack();
    else navigation.replace('ProcedureRun', { procedureId, isContinuation: true });
  }

  const phaseIndex = findPhaseIndex(content.phases, procedure.id);
  const phase = content.phases[phaseIndex];
  const nextFlowId = content.phases[phaseIndex + 1]?.flowId;
  const nextChecklistId = findNextChecklistId(content.phases, procedure.id);
  if (!phase) return { nextProcedureId: undefined, alternativeFlowId: undefined, continueWith };

  if (procedure.type === 'flow') {
    // Several flows link to their checklist before their own end.
    const isChecklistComplete = getRunSummary(content, runs, phase.checklistId).status === 'complete';
    return {
      nextProcedureId: isChecklistComplete ? nextFlowId : nextChecklistId,
      alternativeFlowId: undefined,
      continueWith,
    };
  }
  const isFlowUnfinished = getRunSummary(content, runs, phase.flowId).status === 'inProgress';
  return {
    nextProcedureId: nextChecklistId,
    alternativeFlowId: isFlowUnfinished ? phase.flowId : nextFlowId,
    continueWith,
  };
}
