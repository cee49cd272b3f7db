import type { ReactElement } from 'react';

import { useNewFlight } from '../../../components/useNewFlight';
import { useAppNavigation } from '../../../navigation/useAppNavigation';
import { useAppContext } from '../../../state/hooks';
import { Button, type ButtonProps } from '../../../ui/Button';
import { layout } from '../../../ui/layout';
import { useRun } from '../runContext';
import { useContinuation } from '../useContinuation';

interface ContinueButtonProps {
  disabled: boolean;
  /** False for a run that was already complete when its screen opened. */
  isJustCompleted: boolean;
}

export function ContinueButton({ disabled, isJustCompleted }: ContinueButtonProps): ReactElement {
  const { procedure, resetRun } = useRun();
  const { content } = useAppContext();
  const navigation = useAppNavigation();
  const { nextProcedureId, continueWith } = useContinuation();
  const { requestNewFlight, newFlightDialog } = useNewFlight(() => navigation.popToTop());

  function getAction(): Pick<ButtonProps, 'label' | 'icon' | 'onPress'> {
    const isOpenedFromRun = navigation.getState().routes.at(-2)?.name === 'ProcedureRun';
    if (procedure.type === 'abnormal' && isOpenedFromRun && isJustCompleted) {
      return { label: 'Resume run', icon: 'undo-2', onPress: () => navigation.goBack() };
    }
    if (procedure.type === 'abnormal' || procedure.type === 'supplementary') {
      return { label: 'Run again', icon: 'rotate-ccw', onPress: resetRun };
    }
    if (!nextProcedureId) return { label: 'New flight', icon: 'plane-takeoff', onPress: requestNewFlight };
    const isOwnChecklist =
      content.findSummary(nextProcedureId)?.type === 'checklist' && procedure.type === 'flow';
    return {
      label: isOwnChecklist ? 'Open checklist' : 'Next phase',
      icon: 'arrow-right',
      onPress: () => continueWith(nextProcedureId),
    };
  }

  return (
    <>
      <Button {...getAction()} variant="success" disabled={disabled} style={layout.fill} />
      {newFlightDialog}
    </>
  );
}
