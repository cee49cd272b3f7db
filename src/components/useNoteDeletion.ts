import type { ReactElement } from 'react';

import { useConfirmation } from '../ui/useConfirmation';

interface NoteDeletion {
  requestNoteDeletion: (onConfirm: () => void) => void;
  noteDeletionDialog: ReactElement | null;
}

export function useNoteDeletion(): NoteDeletion {
  const { requestConfirmation, confirmationDialog } = useConfirmation();
  return {
    requestNoteDeletion: (onConfirm) =>
      requestConfirmation({
        title: 'Delete this note?',
        message: 'This cannot be undone.',
        confirmLabel: 'Delete note',
        onConfirm,
      }),
    noteDeletionDialog: confirmationDialog,
  };
}
