import { formatJsonBoolean, formatJsonObject, formatRecordQuery, readJson } from './jsonQuery';
import type { Database } from './schema';
import { parseSettings } from '../domain/userData/settings';
import type { DeferredKey, UserData } from '../domain/userData/userData';

type StoredData = Omit<UserData, DeferredKey | 'settings'> & { settings: Record<string, unknown> };

const contentRef = formatJsonObject(['itemId'], { kind: 'contentKind', id: 'contentId' });
/** As `getContentRefKey` formats it. */
const contentRefKey = `contentKind || '/' || contentId || '/' || ifnull(itemId, '')`;

const LAUNCH_QUERIES = {
  // A value that is not JSON is left out, so that only that setting takes its default.
  settings: formatRecordQuery('settings WHERE json_valid(value)', 'key', 'json(value)'),
  flightData: formatRecordQuery('flightData', 'key', 'value'),
  entitlement: `SELECT ${formatJsonObject(['source', 'verifiedAt'], { pro: formatJsonBoolean('pro') })} FROM entitlement`,
  runs: formatRecordQuery(
    'checklistRuns',
    'checklistId',
    formatJsonObject(['id', 'checklistId', 'status', 'updatedAt'], {
      tickedItemIds: 'json(tickedItemIds)',
      skippedStepIds: 'json(skippedStepIds)',
      branchSelections: 'json(branchSelections)',
    }),
  ),
  bookmarks: formatRecordQuery(
    'bookmarks',
    contentRefKey,
    formatJsonObject(['id', 'contentTitle', 'createdAt'], { contentRef }),
  ),
  notes: formatRecordQuery(
    'notes',
    contentRefKey,
    formatJsonObject(['id', 'contentTitle', 'itemTitle', 'text', 'updatedAt'], { contentRef }),
  ),
  practiceResults: formatRecordQuery(
    'practiceResults',
    'id',
    formatJsonObject(['id', 'durationMs', 'stepCount', 'finishedAt'], {
      contentRef,
      isGuided: formatJsonBoolean('isGuided'),
      errorRefs: 'json(errorRefs)',
    }),
  ),
  launchDueCounts: formatRecordQuery(
    '(SELECT dueDay, count(*) AS cardCount FROM reviewCards WHERE isRetired = 0 GROUP BY dueDay)',
    'dueDay',
    'cardCount',
  ),
};

/** Reads everything but the deferred parts. */
export async function loadUserData(database: Database): Promise<UserData> {
  const storedData = await readJson<StoredData>(database, LAUNCH_QUERIES);
  return { ...storedData, settings: parseSettings(storedData.settings), review: null, quiz: null };
}
