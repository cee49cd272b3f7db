import { formatJsonBoolean, formatJsonObject, formatRecordQuery, readJson, salvageJson } from './jsonQuery';
import type { RowSource } from './schema';
import type { QuizData } from '../domain/quiz/quiz';
import { ACTIVITY_DAY_COUNT, type ReviewData } from '../domain/review/reviewCard';
import type { ReviewLog } from '../domain/review/reviewLog';
import { EMPTY_USER_DATA } from '../domain/userData/emptyUserData';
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

const DRAFT_QUERIES = { noteDrafts: formatRecordQuery('noteDrafts', 'key', 'json(value)') };

export async function loadDeferredData(source: RowSource, key: DeferredKey): Promise<Partial<UserData>> {
  switch (key) {
    case 'review':
      return { review: await readJson<ReviewData>(source, REVIEW_QUERIES) };
    case 'quiz':
      return { quiz: await readJson<QuizData>(source, QUIZ_QUERIES) };
    case 'noteDrafts':
      return readJson<Pick<UserData, 'noteDrafts'>>(source, DRAFT_QUERIES);
  }
}

/** Reads what it can of a damaged database. */
export async function salvageDeferredData(source: RowSource, key: DeferredKey): Promise<Partial<UserData>> {
  const { review, quiz, noteDrafts } = EMPTY_USER_DATA;
  switch (key) {
    case 'review':
      return { review: await salvageJson(source, REVIEW_QUERIES, review) };
    case 'quiz':
      return { quiz: await salvageJson(source, QUIZ_QUERIES, quiz) };
    case 'noteDrafts':
      return salvageJson(source, DRAFT_QUERIES, { noteDrafts });
  }
}

export async function loadReviewLogs(source: RowSource): Promise<ReviewLog[]> {
  const log = formatJsonObject(['cardKey', 'reviewNumber', 'day', 'grade']);
  const { reviewLogs } = await readJson<{ reviewLogs: ReviewLog[] }>(source, {
    reviewLogs: `SELECT json_group_array(${log}) FROM reviewLogs`,
  });
  return reviewLogs;
}
