import type { Kysely } from 'kysely';

import { convertResultToRow, convertRunToRow, flattenContentRef } from './rowConverters';
import type { Database, Schema } from './schema';
import type { UserData } from '../domain/userData/userData';

interface Statement {
  execute: () => Promise<unknown>;
}

/** Compares two collections by reference, and returns a statement for each removed or changed entry. */
function getChangeStatements<Value>(
  previous: Record<string, Value>,
  next: Record<string, Value>,
  createReplace: (value: Value, key: string) => Statement,
  createDelete: (value: Value, key: string) => Statement,
): Statement[] {
  if (previous === next) return [];
  const removedEntries = Object.entries(previous).filter(([key]) => !(key in next));
  const changedEntries = Object.entries(next).filter(([key, value]) => previous[key] !== value);
  return [
    ...removedEntries.map(([key, value]) => createDelete(value, key)),
    ...changedEntries.map(([key, value]) => createReplace(value, key)),
  ];
}

function getStatements(database: Kysely<Schema>, previous: UserData, next: UserData): Statement[] {
  return [
    ...getChangeStatements<unknown>(
      { ...previous.settings },
      { ...next.settings },
      (value, key) => database.replaceInto('settings').values({ key, value: JSON.stringify(value) }),
      (_, key) => database.deleteFrom('settings').where('key', '=', key),
    ),
    ...getChangeStatements(
      previous.flightData,
      next.flightData,
      (value, key) => database.replaceInto('flightData').values({ key, value }),
      (_, key) => database.deleteFrom('flightData').where('key', '=', key),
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
      (run) => database.deleteFrom('checklistRuns').where('id', '=', run.id),
    ),
    ...getChangeStatements(
      previous.bookmarks,
      next.bookmarks,
      (bookmark) => database.replaceInto('bookmarks').values(flattenContentRef(bookmark)),
      (bookmark) => database.deleteFrom('bookmarks').where('id', '=', bookmark.id),
    ),
    ...getChangeStatements(
      previous.notes,
      next.notes,
      (note) => database.replaceInto('notes').values(flattenContentRef(note)),
      (note) => database.deleteFrom('notes').where('id', '=', note.id),
    ),
    ...getChangeStatements(
      previous.practiceResults,
      next.practiceResults,
      (result) => database.replaceInto('practiceResults').values(convertResultToRow(result)),
      (result) => database.deleteFrom('practiceResults').where('id', '=', result.id),
    ),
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
