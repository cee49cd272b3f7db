import type { Kysely } from 'kysely';

import { getChangeStatements, type Statement } from './changeStatements';
import type { Schema } from './schema';
import type { QuizData } from '../domain/quiz/quiz';
import type { ReviewCard, ReviewData } from '../domain/review/reviewCard';

/** True after a reset, which one DELETE stores however many rows there are. */
function isCleared(previous: object, next: object): boolean {
  return previous !== next && Object.keys(next).length === 0;
}

export function getReviewStatements(
  database: Kysely<Schema>,
  previous: ReviewData,
  next: ReviewData,
): Statement[] {
  if (isCleared(previous.cards, next.cards))
    return [database.deleteFrom('reviewCards'), database.deleteFrom('reviewLogs')];

  // The log row is keyed by the review's number, so a card that changes without a review adds none.
  const createReplace = (card: ReviewCard): Statement[] => [
    database.replaceInto('reviewCards').values({ ...card, isRetired: Number(card.isRetired) }),
    database
      .replaceInto('reviewLogs')
      .values({
        cardKey: card.key,
        reviewNumber: card.reviewCount,
        day: card.lastReviewDay,
        grade: card.lastGrade,
      }),
  ];
  return getChangeStatements(previous.cards, next.cards, createReplace, (key) =>
    database.deleteFrom('reviewCards').where('key', '=', key),
  );
}

function getSessionStatement(database: Kysely<Schema>, session: QuizData['session']): Statement {
  return session
    ? database.replaceInto('quizSession').values({ id: 1, session: JSON.stringify(session) })
    : database.deleteFrom('quizSession');
}

export function getQuizStatements(database: Kysely<Schema>, previous: QuizData, next: QuizData): Statement[] {
  const attemptStatements = isCleared(previous.attempts, next.attempts)
    ? [database.deleteFrom('quizAttempts')]
    : getChangeStatements(
        previous.attempts,
        next.attempts,
        (attempt) =>
          database
            .replaceInto('quizAttempts')
            .values({ ...attempt, isExam: Number(attempt.isExam), misses: JSON.stringify(attempt.misses) }),
        (id) => database.deleteFrom('quizAttempts').where('id', '=', id),
      );
  return previous.session === next.session
    ? attemptStatements
    : [...attemptStatements, getSessionStatement(database, next.session)];
}
