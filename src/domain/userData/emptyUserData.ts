import { DEFAULT_SETTINGS } from './settings';
import type { CompleteUserData } from './userData';

/** What a new database holds. */
export const EMPTY_USER_DATA: CompleteUserData = {
  settings: DEFAULT_SETTINGS,
  flightData: {},
  entitlement: null,
  runs: {},
  bookmarks: {},
  notes: {},
  practiceResults: {},
  launchDueCounts: {},
  noteDrafts: {},
  review: { cards: {}, reviewCountsByDay: {} },
  quiz: { session: null, attempts: {} },
};
