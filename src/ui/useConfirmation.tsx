import { useState, type ReactElement } from 'react';

import { ConfirmDialog, type ConfirmDialogProps } from './ConfirmDialog';

type ConfirmationRequest = Omit<ConfirmDialogProps, 'onCancel'>;

interface Confirmation {
  requestConfirmation: (request: ConfirmationRequest) => void;
  /** Render it anywhere in the calling component. */
  confirmationDialog: ReactElement | null;
}

export function useConfirmation(): Confirmation {
  const [request, setRequest] = useState<ConfirmationRequest | null>(null);
  const confirmationDialog = request && (
    <ConfirmDialog
      {...request}
      onCancel={() => setRequest(null)}
      onConfirm={() => {
        setRequest(null);
        request.onConfirm();
      }}
    />
  );
  return { requestConfirmation: setRequest, confirmationDialog };
}
