import { convertRowToResult, convertRowToRun, nestContentRef } from './rowConverters';
import type { Database } from './schema';
import { getContentRefKey, type ContentRef } from '../domain/content/contentRef';
import { parseSettings } from '../domain/userData/settings';
import type { UserData } from '../domain/userData/userData';

/** Returns undefined for invalid JSON, so that only that setting takes its default. */
function parseSettingValue(json: string): unknown {
  try {
    return JSON.parse(json);
  } catch {
    return undefined;
  }
}

function indexByContentRef<Entry extends { contentRef: ContentRef }>(
  entries: Entry[],
): Record<string, Entry> {
  return Object.fromEntries(entries.map((entry) => [getContentRefKey(entry.contentRef), entry]));
}

export async function loadUserData(database: Database): Promise<UserData> {
  const settingRows = await database.readTable('settings');
  const flightDataRows = await database.readTable('flightData');
  const [entitlementRow] = await database.readTable('entitlement');
  const runRows = await database.readTable('checklistRuns');
  const bookmarkRows = await database.readTable('bookmarks');
  const noteRows = await database.readTable('notes');
  const resultRows = await database.readTable('practiceResults');

  return {
    settings: parseSettings(
      Object.fromEntries(settingRows.map((row) => [row.key, parseSettingValue(row.value)])),
    ),
    flightData: Object.fromEntries(flightDataRows.map((row) => [row.key, row.value])),
    entitlement: entitlementRow
      ? {
          pro: entitlementRow.pro === 1,
          source: entitlementRow.source,
          verifiedAt: entitlementRow.verifiedAt,
        }
      : null,
    runs: Object.fromEntries(runRows.map((row) => [row.checklistId, convertRowToRun(row)])),
    bookmarks: indexByContentRef(bookmarkRows.map(nestContentRef)),
    notes: indexByContentRef(noteRows.map(nestContentRef)),
    practiceResults: Object.fromEntries(resultRows.map((row) => [row.id, convertRowToResult(row)])),
  };
}
