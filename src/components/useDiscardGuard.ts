import { usePreventRemove } from '@react-navigation/native';
import { useEffect, useState, type ReactElement } from 'react';
import { Keyboard } from 'react-native';

import { useAppNavigation } from '../navigation/useAppNavigation';
import { useConfirmation } from '../ui/useConfirmation';

interface DiscardGuard {
  /** Closes the screen once `write` has succeeded. After a failure the screen keeps the user's input. */
  closeAfterWrite: (write: Promise<boolean>) => Promise<void>;
  discardDialog: ReactElement | null;
}

/** Asks before a back button or gesture leaves an editor that has unsaved changes. */
export function useDiscardGuard(hasUnsavedChanges: boolean): DiscardGuard {
  const navigation = useAppNavigation();
  const { requestConfirmation, confirmationDialog } = useConfirmation();
  const [isSaved, setIsSaved] = useState(false);

  usePreventRemove(hasUnsavedChanges && !isSaved, ({ data }) => {
    Keyboard.dismiss();
    requestConfirmation({
      title: 'Discard your changes?',
      message: 'What you typed has not been saved.',
      cancelLabel: 'Keep editing',
      confirmLabel: 'Discard',
      onConfirm: () => navigation.dispatch(data.action),
    });
  });

  // In an effect, so that the guard above is already off.
  useEffect(() => {
    if (isSaved) navigation.goBack();
  }, [isSaved, navigation]);

  async function closeAfterWrite(write: Promise<boolean>): Promise<void> {
    if (await write) setIsSaved(true);
  }
  return { closeAfterWrite, discardDialog: confirmationDialog };
}
