import type { Kysely } from 'kysely';

import { getChangeStatements, type Statement } from './changeStatements';
import { convertResultToRow, convertRunToRow, flattenContentRef } from './rowConverters';
import type { Database, Schema } from './schema';
import { getQuizStatements, getReviewStatements } from './studyStatements';
import type { UserData } from '../domain/userData/userData';

function getStatements(database: Kysely<Schema>, previous: UserData, next: UserData): Statement[] {
  return [
    ...getChangeStatements<unknown>(
      { ...previous.settings },
      { ...next.settings },
      (value, key) => database.replaceInto('settings').values({ key, value: JSON.stringify(value) }),
      (key) => database.deleteFrom('settings').where('key', '=', key),
    ),
    ...getChangeStatements(
      previous.flightData,
      next.flightData,
      (value, key) => database.replaceInto('flightData').values({ key, value }),
      (key) => database.deleteFrom('flightData').where('key', '=', key),
    ),
    ...(next.entitlement && next.entitlement !== previous.entitlement
      ? [
          database
            .replaceInto('entitlement')
            .values({ ...next.entitlement, id: 1, pro: Number(next.entitlement.pro) }),
        ]
      : []),
    ...getChangeStatements(
      previous.runs,
      next.runs,
      (run) => database.replaceInto('checklistRuns').values(convertRunToRow(run)),
      (_, run) => database.deleteFrom('checklistRuns').where('id', '=', run.id),
    ),
    ...getChangeStatements(
      previous.bookmarks,
      next.bookmarks,
      (bookmark) => database.replaceInto('bookmarks').values(flattenContentRef(bookmark)),
      (_, bookmark) => database.deleteFrom('bookmarks').where('id', '=', bookmark.id),
    ),
    ...getChangeStatements(
      previous.notes,
      next.notes,
      (note) => database.replaceInto('notes').values(flattenContentRef(note)),
      (_, note) => database.deleteFrom('notes').where('id', '=', note.id),
    ),
    ...getChangeStatements(
      previous.practiceResults,
      next.practiceResults,
      (result) => database.replaceInto('practiceResults').values(convertResultToRow(result)),
      (_, result) => database.deleteFrom('practiceResults').where('id', '=', result.id),
    ),
    ...(previous.review && next.review ? getReviewStatements(database, previous.review, next.review) : []),
    ...(previous.quiz && next.quiz ? getQuizStatements(database, previous.quiz, next.quiz) : []),
  ];
}

/** Writes the difference between `previous`, which the database holds, and `next`, in one transaction. */
export async function saveUserData(database: Database, previous: UserData, next: UserData): Promise<void> {
  await database
    .getKysely()
    .transaction()
    .execute(async (transaction) => {
      for (const statement of getStatements(transaction, previous, next)) await statement.execute();
    });
}
