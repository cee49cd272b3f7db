import { formatJsonBoolean, formatJsonObject, formatRecordQuery, readJson } from './jsonQuery';
import type { Database } from './schema';
import type { QuizData } from '../domain/quiz/quiz';
import { ACTIVITY_DAY_COUNT, type ReviewData } from '../domain/review/reviewCard';
import type { DeferredKey, UserData } from '../domain/userData/userData';

const REVIEW_QUERIES = {
  cards: formatRecordQuery(
    'reviewCards',
    'key',
    formatJsonObject(
      [
        'key',
        'stability',
        'difficulty',
        'firstReviewDay',
        'lastReviewDay',
        'lastGrade',
        'reviewCount',
        'dueDay',
      ],
      { isRetired: formatJsonBoolean('isRetired') },
    ),
  ),
  reviewCountsByDay: formatRecordQuery(
    `(SELECT day, count(*) AS reviewCount FROM reviewLogs GROUP BY day ORDER BY day DESC LIMIT ${ACTIVITY_DAY_COUNT})`,
    'day',
    'reviewCount',
  ),
};

const QUIZ_QUERIES = {
  session: 'SELECT session FROM quizSession',
  attempts: formatRecordQuery(
    'quizAttempts',
    'id',
    formatJsonObject(['id', 'category', 'title', 'total', 'correct', 'finishedAt'], {
      isExam: formatJsonBoolean('isExam'),
      misses: 'json(misses)',
    }),
  ),
};

export async function loadDeferredData(database: Database, key: DeferredKey): Promise<Partial<UserData>> {
  return key === 'review'
    ? { review: await readJson<ReviewData>(database, REVIEW_QUERIES) }
    : { quiz: await readJson<QuizData>(database, QUIZ_QUERIES) };
}
