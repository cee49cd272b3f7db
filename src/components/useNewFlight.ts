import type { ReactElement } from 'react';

import { useAppContext } from '../state/hooks';
import { useConfirmation } from '../ui/useConfirmation';

interface NewFlight {
  requestNewFlight: () => void;
  newFlightDialog: ReactElement | null;
}

/** `onStarted` runs after the reset has been saved. */
export function useNewFlight(onStarted?: () => void): NewFlight {
  const { actions } = useAppContext();
  const { requestConfirmation, confirmationDialog } = useConfirmation();

  function requestNewFlight(): void {
    requestConfirmation({
      title: 'Start a new flight?',
      message:
        'This clears the flows and checklists of all 12 phases, and your flight data. Notes and bookmarks stay.',
      confirmLabel: 'Clear and start',
      async onConfirm() {
        if (await actions.startNewFlight()) onStarted?.();
      },
    });
  }
  return { requestNewFlight, newFlightDialog: confirmationDialog };
}
