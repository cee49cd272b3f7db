import { useMemo, useState, type ReactElement } from 'react';

import { useExamClock } from './useExamClock';
import { ScreenHeader } from '../../components/ScreenHeader';
import { DeferredDataGate } from '../../components/study/DeferredDataGate';
import { PromptHeader } from '../../components/study/PromptHeader';
import { QuestionView } from '../../components/study/QuestionView';
import { TimerChip } from '../../components/study/TimerChip';
import type { Question } from '../../domain/content/question';
import type { QuizSession } from '../../domain/quiz/quiz';
import type { ScreenProps } from '../../navigation/routes';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { useAppContext, useUserData } from '../../state/hooks';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { Screen } from '../../ui/Screen';
import type { ColorToken } from '../../ui/tokens';

const URGENT_SECONDS = 60;

function findOpenIndex(questions: Question[], { answers }: QuizSession): number {
  const index = questions.findIndex(({ id }) => !(id in answers));
  return index === -1 ? questions.length - 1 : index;
}

function QuizRun({
  session,
  questions,
}: {
  session: QuizSession;
  questions: Question[];
}): ReactElement | null {
  const { actions, playHaptic } = useAppContext();
  const navigation = useAppNavigation();
  const [furthestIndex, setFurthestIndex] = useState(() => findOpenIndex(questions, session));
  /** In an exam, the option that Next will submit. */
  const [draft, setDraft] = useState<{ questionId: string; option: string }>();
  const remainingSeconds = useExamClock(session, () => void finish());
  const isExam = remainingSeconds !== null;
  const isExpired = remainingSeconds === 0;

  // An answer that could not be saved is asked again.
  const index = Math.min(furthestIndex, findOpenIndex(questions, session));
  const question = questions[index];
  if (!question) return null;
  const isLast = isExpired || index === questions.length - 1;
  const draftOption = draft?.questionId === question.id ? draft.option : undefined;
  const selectedOption = session.answers[question.id]?.option ?? draftOption;

  /** Resolves to false if the answer could not be saved. */
  async function submitDraft(): Promise<boolean> {
    if (!question || draftOption === undefined) return true;
    return actions.answerQuestion(question, draftOption, remainingSeconds);
  }

  async function finish(): Promise<void> {
    // A user who left during the save can resume this quiz, or has started another.
    if (!(await submitDraft()) || !navigation.isFocused()) return;
    const isSaved = await actions.finishQuiz(questions.map(({ id }) => id));
    if (!isSaved || !navigation.isFocused()) return;
    playHaptic('complete');
    navigation.replace('QuizResult', { attemptId: session.id });
  }

  function goToNext(): void {
    void submitDraft();
    setFurthestIndex(index + 1);
  }

  const select = (option: string): void => {
    if (isExpired) return;
    if (isExam) return setDraft({ questionId: question.id, option });
    playHaptic(option === question.answer ? 'tick' : 'alert');
    void actions.answerQuestion(question, option, null);
  };

  const answers = questions.flatMap(({ id }) => session.answers[id] ?? []);
  const resultColors = answers.map(({ isCorrect }): ColorToken => {
    if (isExam) return 'accent';
    return isCorrect ? 'success' : 'warning';
  });

  return (
    <QuestionView
      key={question.id}
      question={question}
      seed={session.id}
      selectedOption={selectedOption}
      isRevealed={!isExam && selectedOption !== undefined}
      onSelect={select}
      header={
        <PromptHeader
          title={`${session.title} · ${index + 1} of ${questions.length}`}
          actions={
            isExam && (
              <TimerChip
                label="Time left"
                seconds={remainingSeconds}
                isUrgent={remainingSeconds <= URGENT_SECONDS}
              />
            )
          }
          resultColors={resultColors}
          totalCount={questions.length}
        />
      }
      actions={
        <Button
          label={isLast ? 'See results' : 'Next'}
          disabled={selectedOption === undefined && !isExpired}
          onPress={isLast ? () => void finish() : goToNext}
        />
      }
    />
  );
}

export function QuizRunScreen({ navigation }: ScreenProps<'QuizRun'>): ReactElement {
  const { content } = useAppContext();
  const storedSession = useUserData((data) => data.quiz?.session);
  // Finishing removes the stored session before this screen is replaced.
  const [session, setSession] = useState(storedSession);
  if (storedSession && storedSession !== session) setSession(storedSession);
  const questionIds = session?.questionIds;
  const questions = useMemo(
    () => questionIds?.flatMap((id) => content.findQuestion(id) ?? []) ?? [],
    [content, questionIds],
  );

  const header = <ScreenHeader title="Quiz" isCompact />;

  if (session && questions.length > 0) {
    // Each answer also grades a review card.
    return (
      <DeferredDataGate dataKey="review" header={header}>
        {() => <QuizRun session={session} questions={questions} />}
      </DeferredDataGate>
    );
  }
  return (
    <Screen header={header}>
      <EmptyState
        icon="archive"
        title="These questions have gone"
        message="An update replaced the questions of this quiz."
        action={{ label: 'Choose a new quiz', onPress: () => navigation.goBack() }}
      />
    </Screen>
  );
}
