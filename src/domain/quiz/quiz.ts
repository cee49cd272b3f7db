import type { Question, QuestionTopic, QuizCategory } from '../content/question';
import { shuffle } from '../random/shuffle';

export const EXAM_SECONDS_PER_QUESTION = 60;
export const PASS_PERCENT = 75;

export const CATEGORY_TITLES: Record<QuizCategory, string> = {
  limitations: 'Limitations',
  systems: 'Systems',
  normal: 'Normal procedures',
  abnormal: 'Abnormal procedures',
  navigation: 'Navigation and approaches',
};

/** What the questions are drawn from. */
export interface QuizScope {
  category: QuizCategory | 'all';
  topicId: string | null;
}

export interface QuizAnswer {
  /** The chosen option, with its limit references. */
  option: string;
  isCorrect: boolean;
}

/** The quiz in progress. */
export interface QuizSession {
  /** Also seeds the order of each question's options. */
  id: string;
  category: QuizScope['category'];
  title: string;
  questionIds: string[];
  /** Keyed by question id. */
  answers: Record<string, QuizAnswer>;
  /** Null unless the quiz is an exam. */
  remainingSeconds: number | null;
}

export interface QuizAttempt extends Pick<QuizSession, 'id' | 'category' | 'title'> {
  isExam: boolean;
  total: number;
  correct: number;
  /** In the order asked. `option` is null for a question left unanswered when the time ran out. */
  misses: { questionId: string; option: string | null }[];
  finishedAt: string;
}

export interface QuizData {
  session: QuizSession | null;
  /** Keyed by id. */
  attempts: Record<string, QuizAttempt>;
}

export interface QuizRequest extends Pick<QuizSession, 'category' | 'title' | 'questionIds'> {
  maxQuestionCount: number;
  isExam: boolean;
}

export function getScopeQuestions(topics: QuestionTopic[], { category, topicId }: QuizScope): Question[] {
  return topics
    .filter((topic) => (topicId ? topic.id === topicId : category === 'all' || topic.category === category))
    .flatMap((topic) => topic.questions);
}

export function createQuizSession(
  { category, title, questionIds, maxQuestionCount, isExam }: QuizRequest,
  id: string,
): QuizSession {
  const drawnIds = shuffle(questionIds, id, maxQuestionCount);
  const remainingSeconds = isExam ? drawnIds.length * EXAM_SECONDS_PER_QUESTION : null;
  return { id, category, title, questionIds: drawnIds, answers: {}, remainingSeconds };
}

export function getShuffledOptions({ id, answer, distractors }: Question, seed: string): string[] {
  return shuffle([answer, ...distractors], `${seed}/${id}`);
}

/** `questionIds` are those of the session that the content still has. */
export function createQuizAttempt(
  session: QuizSession,
  questionIds: string[],
  finishedAt: string,
): QuizAttempt {
  const { id, category, title, answers, remainingSeconds } = session;
  const misses = questionIds
    .filter((questionId) => !answers[questionId]?.isCorrect)
    .map((questionId) => ({ questionId, option: answers[questionId]?.option ?? null }));
  const total = questionIds.length;
  return {
    id,
    category,
    title,
    isExam: remainingSeconds !== null,
    total,
    correct: total - misses.length,
    misses,
    finishedAt,
  };
}

export function calculateScorePercent({ correct, total }: Pick<QuizAttempt, 'correct' | 'total'>): number {
  return Math.round((100 * correct) / total);
}

export function sortLatestFirst(attempts: QuizAttempt[]): QuizAttempt[] {
  // ISO 8601 times in UTC sort as text.
  return [...attempts].sort((first, second) => (first.finishedAt < second.finishedAt ? 1 : -1));
}
