import type { Kysely } from 'kysely';

import { getChangeStatements, type Statement } from './changeStatements';
import { convertResultToRow, convertRunToRow, flattenContentRef } from './rowConverters';
import type { Database, Schema } from './schema';
import { getQuizStatements, getReviewLogStatements, getReviewStatements } from './studyStatements';
import { getContentRefKey } from '../domain/content/contentRef';
import type { ReviewLog } from '../domain/review/reviewLog';
import type { UserData } from '../domain/userData/userData';

function getKeyValueStatements<Value>(
  database: Kysely<Schema>,
  table: 'settings' | 'flightData',
  [previous, next]: [Record<string, Value>, Record<string, Value>],
  formatValue: (value: Value) => string,
): Statement[] {
  const removedKeys = Object.keys(previous).filter((key) => !(key in next));
  const changedRows = Object.entries(next)
    .filter(([key, value]) => previous[key] !== value)
    .map(([key, value]) => ({ key, value: formatValue(value) }));
  return [
    ...(removedKeys.length > 0 ? [database.deleteFrom(table).where('key', 'in', removedKeys)] : []),
    ...(changedRows.length > 0 ? [database.replaceInto(table).values(changedRows)] : []),
  ];
}

function getStatements(database: Kysely<Schema>, previous: UserData, next: UserData): Statement[] {
  return [
    ...getKeyValueStatements<unknown>(
      database,
      'settings',
      [{ ...previous.settings }, { ...next.settings }],
      JSON.stringify,
    ),
    ...getKeyValueStatements(database, 'flightData', [previous.flightData, next.flightData], String),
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
      (runs) => database.replaceInto('checklistRuns').values(runs.map(convertRunToRow)),
      (run) => database.deleteFrom('checklistRuns').where('id', '=', run.id),
    ),
    ...getChangeStatements(
      previous.bookmarks,
      next.bookmarks,
      (bookmarks) => database.replaceInto('bookmarks').values(bookmarks.map(flattenContentRef)),
      (bookmark) => database.deleteFrom('bookmarks').where('id', '=', bookmark.id),
    ),
    ...getChangeStatements(
      previous.notes,
      next.notes,
      (notes) => database.replaceInto('notes').values(notes.map(flattenContentRef)),
      (note) => database.deleteFrom('notes').where('id', '=', note.id),
    ),
    ...getChangeStatements(
      previous.noteDrafts ?? {},
      next.noteDrafts ?? {},
      (drafts) =>
        database.replaceInto('noteDrafts').values(
          drafts.map((draft) => ({
            key: getContentRefKey(draft.contentRef),
            value: JSON.stringify(draft),
          })),
        ),
      (draft) => database.deleteFrom('noteDrafts').where('key', '=', getContentRefKey(draft.contentRef)),
    ),
    ...getChangeStatements(
      previous.practiceResults,
      next.practiceResults,
      (results) => database.replaceInto('practiceResults').values(results.map(convertResultToRow)),
      (result) => database.deleteFrom('practiceResults').where('id', '=', result.id),
    ),
    ...(previous.review && next.review ? getReviewStatements(database, previous.review, next.review) : []),
    ...(previous.quiz && next.quiz ? getQuizStatements(database, previous.quiz, next.quiz) : []),
  ];
}

/**
 * Appends `reviewLogs` and writes the difference between `previous`, which the database holds, and `next`, in one
 * transaction.
 */
export async function saveUserData(
  database: Database,
  previous: UserData,
  next: UserData,
  reviewLogs: ReviewLog[] = [],
): Promise<void> {
  await database
    .getKysely()
    .transaction()
    .execute(async (transaction) => {
      const statements = [
        ...getReviewLogStatements(transaction, reviewLogs),
        ...getStatements(transaction, previous, next),
      ];
      for (const statement of statements) await statement.execute();
    });
}
