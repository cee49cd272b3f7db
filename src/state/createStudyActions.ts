import type { UserDataStore } from './createUserDataStore';
import type { ContentLibrary } from '../content/createContentLibrary';
import type { Question } from '../domain/content/question';
import {
  createQuizAttempt,
  createQuizSession,
  type QuizRequest,
  type QuizSession,
} from '../domain/quiz/quiz';
import { getItemCardKey, getQuestionCardKey, type ReviewGrade } from '../domain/review/reviewCard';
import { reconcileCards } from '../domain/review/reviewQueue';
import { gradeCards } from '../domain/review/scheduler';
import { getCalendarDay } from '../domain/units/calendarDay';
import { addPracticeResult, updateSettings, type PracticeResultInput } from '../domain/userData/updates';
import type { LoadedUserData, UserData, WriteStamp } from '../domain/userData/userData';

/** The actions that change the quiz history or the review schedule. */
export interface StudyActions {
  /** Replaces the unfinished quiz, if there is one. */
  startQuiz: (request: QuizRequest) => Promise<boolean>;
  answerQuestion: (question: Question, option: string, remainingSeconds: number | null) => Promise<boolean>;
  saveExamTime: (sessionId: string, remainingSeconds: number) => Promise<boolean>;
  /** Stores the attempt under the session's id. `questionIds` are those that were asked. */
  finishQuiz: (questionIds: string[]) => Promise<boolean>;
  gradeCard: (cardKey: string, grade: ReviewGrade) => Promise<boolean>;
  /** Also makes the card of each error due. */
  addPracticeResult: (input: PracticeResultInput) => Promise<boolean>;
  /** Also retires the cards of content that the new version removed. */
  acceptDisclaimer: () => Promise<boolean>;
  resetAllProgress: () => Promise<boolean>;
}

function updateSession(data: LoadedUserData<'quiz'>, changes: Partial<QuizSession>): UserData {
  const { session } = data.quiz;
  return session ? { ...data, quiz: { ...data.quiz, session: { ...session, ...changes } } } : data;
}

export function createStudyActions(
  { commit, commitLoaded, getState }: UserDataStore,
  content: ContentLibrary,
  createStamp: () => WriteStamp,
): StudyActions {
  function createGrader(
    cardKeys: string[],
    grade: ReviewGrade,
  ): <Data extends LoadedUserData<'review'>>(data: Data) => Data {
    const today = getCalendarDay(Date.parse(createStamp().timestamp));
    return (data) => ({ ...data, review: gradeCards(data.review, cardKeys, grade, today) });
  }

  return {
    startQuiz(request) {
      const session = createQuizSession(request, createStamp().newId);
      return commitLoaded(['quiz'], (data) => ({ ...data, quiz: { ...data.quiz, session } }));
    },
    answerQuestion(question, option, remainingSeconds) {
      const answer = { option, isCorrect: option === question.answer };
      const applyGrade = createGrader([getQuestionCardKey(question.id)], answer.isCorrect ? 'good' : 'again');
      return commitLoaded(['quiz', 'review'], (data) => {
        const answers = data.quiz.session?.answers;
        if (!answers || question.id in answers) return data;
        return updateSession(applyGrade(data), {
          answers: { ...answers, [question.id]: answer },
          remainingSeconds,
        });
      });
    },
    saveExamTime: (sessionId, remainingSeconds) =>
      commitLoaded(['quiz'], (data) =>
        data.quiz.session?.id === sessionId ? updateSession(data, { remainingSeconds }) : data,
      ),
    finishQuiz(questionIds) {
      const { timestamp } = createStamp();
      return commitLoaded(['quiz'], (data) => {
        const { session, attempts } = data.quiz;
        if (!session) return data;
        const attempt = createQuizAttempt(session, questionIds, timestamp);
        return { ...data, quiz: { session: null, attempts: { ...attempts, [attempt.id]: attempt } } };
      });
    },
    gradeCard: (cardKey, grade) => commitLoaded(['review'], createGrader([cardKey], grade)),
    addPracticeResult(input) {
      const stamp = createStamp();
      if (input.errorRefs.length === 0) return commit((data) => addPracticeResult(data, input, stamp));
      const applyGrade = createGrader(input.errorRefs.map(getItemCardKey), 'again');
      return commitLoaded(['review'], (data) => addPracticeResult(applyGrade(data), input, stamp));
    },
    acceptDisclaimer() {
      const accept = (data: UserData): UserData =>
        updateSettings(data, { disclaimerAcceptedVersion: content.contentVersion });
      if (Object.keys(getState().launchDueCounts).length === 0) return commit(accept);
      return commitLoaded(['review'], (data) =>
        accept({
          ...data,
          review: { ...data.review, cards: reconcileCards(data.review.cards, content.getStudyCatalog()) },
        }),
      );
    },
    resetAllProgress: () =>
      commitLoaded(['quiz', 'review'], (data) => ({
        ...updateSettings(data, { lastRunId: null }),
        runs: {},
        practiceResults: {},
        quiz: { session: null, attempts: {} },
        review: { cards: {}, reviewCountsByDay: {} },
      })),
  };
}
