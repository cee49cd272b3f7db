import { useEffect, useState, type ReactElement } from 'react';

import { useNewFlight } from '../../../components/useNewFlight';
import { useAppNavigation } from '../../../navigation/useAppNavigation';
import { useAppContext } from '../../../state/hooks';
import { Button, type ButtonProps } from '../../../ui/Button';
import { layout } from '../../../ui/layout';
import { useRun } from '../runContext';
import { useContinuation } from '../useContinuation';

/** This button replaces Check, so it ignores the surplus taps of a rapid series. */
const ACTIVATION_DELAY_MS = 400;

export function ContinueButton({ isDelayed }: { isDelayed: boolean }): ReactElement {
  const { procedure, resetRun } = useRun();
  const { content } = useAppContext();
  const navigation = useAppNavigation();
  const { nextProcedureId, continueWith } = useContinuation();
  const { requestNewFlight, newFlightDialog } = useNewFlight(() => navigation.popToTop());
  const [isDisabled, setIsDisabled] = useState(isDelayed);

  useEffect(() => {
    const timeoutId = setTimeout(() => setIsDisabled(false), ACTIVATION_DELAY_MS);
    return () => clearTimeout(timeoutId);
  }, []);

  function getAction(): Pick<ButtonProps, 'label' | 'icon' | 'onPress'> {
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
      <Button {...getAction()} variant="success" disabled={isDisabled} style={layout.fill} />
      {newFlightDialog}
    </>
  );
}
