import { createStudyActions, type StudyActions } from './createStudyActions';
import type { UserDataStore } from './createUserDataStore';
import type { ContentLibrary } from '../content/createContentLibrary';
import type { RunProgress } from '../domain/checklist/run';
import type { ContentRef } from '../domain/content/contentRef';
import type { Procedure } from '../domain/content/procedure';
import type { FlightData } from '../domain/flightData/flightData';
import type { Settings } from '../domain/userData/settings';
import * as updates from '../domain/userData/updates';
import type { Entitlement, UserData, WriteStamp } from '../domain/userData/userData';
import type { Services } from '../services/services';

/** Each action is one transaction, and resolves to whether it was saved. */
export interface UserActions extends StudyActions {
  updateSettings: (changes: Partial<Settings>) => Promise<boolean>;
  updateRun: (procedure: Procedure, update: (progress: RunProgress) => RunProgress) => Promise<boolean>;
  resetRun: (procedureId: string) => Promise<boolean>;
  saveFlightData: (flightData: FlightData) => Promise<boolean>;
  startNewFlight: () => Promise<boolean>;

  addBookmark: (input: updates.BookmarkInput) => Promise<boolean>;
  deleteBookmark: (contentRef: ContentRef) => Promise<boolean>;
  saveNote: (input: updates.NoteInput) => Promise<boolean>;
  deleteNote: (contentRef: ContentRef) => Promise<boolean>;
  saveEntitlement: (entitlement: Omit<Entitlement, 'verifiedAt'>) => Promise<boolean>;
}

export function createUserActions(
  store: UserDataStore,
  content: ContentLibrary,
  { createId, getTimeMs }: Services,
): UserActions {
  const { commit } = store;
  const createStamp = (): WriteStamp => ({
    newId: createId(),
    timestamp: new Date(getTimeMs()).toISOString(),
  });

  // The stamp is created once, outside the update, so that the update stays pure.
  function commitWithStamp(update: (data: UserData, stamp: WriteStamp) => UserData): Promise<boolean> {
    const stamp = createStamp();
    return commit((data) => update(data, stamp));
  }

  function startNewFlight(): Promise<boolean> {
    const normalIds = content.normalSummaries.map((summary) => summary.id);
    return commit((data) => ({ ...updates.deleteRuns(data, normalIds), flightData: {} }));
  }

  return {
    ...createStudyActions(store, content, createStamp),
    updateSettings: (changes) => commit((data) => updates.updateSettings(data, changes)),
    updateRun: (procedure, update) =>
      commitWithStamp((data, stamp) => updates.updateRun(data, procedure, update, stamp)),
    resetRun: (procedureId) => commit((data) => updates.deleteRuns(data, [procedureId])),
    saveFlightData: (flightData) => commit((data) => ({ ...data, flightData })),
    startNewFlight,

    addBookmark: (input) => commitWithStamp((data, stamp) => updates.addBookmark(data, input, stamp)),
    deleteBookmark: (contentRef) => commit((data) => updates.deleteBookmark(data, contentRef)),
    saveNote: (input) => commitWithStamp((data, stamp) => updates.saveNote(data, input, stamp)),
    deleteNote: (contentRef) => commit((data) => updates.deleteNote(data, contentRef)),
    saveEntitlement: (entitlement) =>
      commitWithStamp((data, { timestamp }) => ({
        ...data,
        entitlement: { ...entitlement, verifiedAt: timestamp },
      })),
  };
}
