import type { Kysely } from 'kysely';

import { getChangeStatements, splitIntoBatches, type Statement } from './changeStatements';
import { convertAttemptToRow } from './rowConverters';
import type { Schema } from './schema';
import type { QuizData } from '../domain/quiz/quiz';
import type { ReviewCard, ReviewData } from '../domain/review/reviewCard';
import type { ReviewLog } from '../domain/review/reviewLog';

/** True after a reset, which one DELETE stores however many rows there are. */
function isCleared(previous: object, next: object): boolean {
  return previous !== next && Object.keys(next).length === 0;
}

/** A log that is already stored stays as it is. */
export function getReviewLogStatements(database: Kysely<Schema>, reviewLogs: ReviewLog[]): Statement[] {
  return splitIntoBatches(reviewLogs).map((batch) =>
    database
      .insertInto('reviewLogs')
      .values(batch)
      .onConflict((conflict) => conflict.doNothing()),
  );
}

function getLastReviewLog(card: ReviewCard): ReviewLog {
  return {
    cardKey: card.key,
    reviewNumber: card.reviewCount,
    day: card.lastReviewDay,
    grade: card.lastGrade,
  };
}

export function getReviewStatements(
  database: Kysely<Schema>,
  previous: ReviewData,
  next: ReviewData,
): Statement[] {
  if (isCleared(previous.cards, next.cards))
    return [database.deleteFrom('reviewCards'), database.deleteFrom('reviewLogs')];

  // The log row is keyed by the review's number, so a card that changes without a review adds none.
  const createReplace = (cards: ReviewCard[]): Statement[] => [
    database
      .replaceInto('reviewCards')
      .values(cards.map((card) => ({ ...card, isRetired: Number(card.isRetired) }))),
    ...getReviewLogStatements(database, cards.map(getLastReviewLog)),
  ];
  return getChangeStatements(previous.cards, next.cards, createReplace, ({ key }) =>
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
        (attempts) => database.replaceInto('quizAttempts').values(attempts.map(convertAttemptToRow)),
        ({ id }) => database.deleteFrom('quizAttempts').where('id', '=', id),
      );
  return previous.session === next.session
    ? attemptStatements
    : [...attemptStatements, getSessionStatement(database, next.session)];
}
