import type { ReactElement } from 'react';

import type { QuizRequest } from '../../domain/quiz/quiz';
import { formatCount } from '../../domain/units/formatNumber';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { useAppContext } from '../../state/hooks';
import { useConfirmation } from '../../ui/useConfirmation';

interface QuizStart {
  /** Asks first if it would replace an unfinished quiz. */
  startQuiz: (request: QuizRequest) => void;
  replaceDialog: ReactElement | null;
}

/** `openRun` navigates to the quiz once it has started. */
export function useStartQuiz(openRun: () => void): QuizStart {
  const { actions, userDataStore } = useAppContext();
  const navigation = useAppNavigation();
  const { requestConfirmation, confirmationDialog } = useConfirmation();

  function startQuiz(request: QuizRequest): void {
    function start(): void {
      void actions.startQuiz(request).then((isSaved) => isSaved && navigation.isFocused() && openRun());
    }
    const answerCount = Object.keys(userDataStore.getState().quiz?.session?.answers ?? {}).length;
    if (answerCount === 0) return start();
    requestConfirmation({
      title: 'Replace the unfinished quiz?',
      message: `It has ${formatCount(answerCount, 'answer')} and will not get a score.`,
      confirmLabel: 'Start new quiz',
      onConfirm: start,
    });
  }

  return { startQuiz, replaceDialog: confirmationDialog };
}
