import { createStudyActions, type StudyActions } from './createStudyActions';
import type { UserDataStore } from './createUserDataStore';
import type { ContentLibrary } from '../content/createContentLibrary';
import type { Backup } from '../domain/backup/backup';
import { mergeBackup } from '../domain/backup/mergeBackup';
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
  /** Also deletes the note's draft. */
  saveNote: (input: updates.NoteInput) => Promise<boolean>;
  /** Also deletes the note's draft. */
  deleteNote: (contentRef: ContentRef) => Promise<boolean>;
  saveNoteDraft: (input: updates.NoteInput) => Promise<boolean>;
  deleteNoteDraft: (contentRef: ContentRef) => Promise<boolean>;
  restoreBackup: (backup: Backup) => Promise<boolean>;
  saveEntitlement: (entitlement: Omit<Entitlement, 'verifiedAt'>) => Promise<boolean>;
}

export function createUserActions(
  store: UserDataStore,
  content: ContentLibrary,
  { createId, getTimeMs }: Services,
): UserActions {
  const { commit, commitLoaded } = store;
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
    saveNote(input) {
      const stamp = createStamp();
      return commitLoaded(['noteDrafts'], (data) =>
        updates.saveNote(updates.deleteNoteDraft(data, input.contentRef), input, stamp),
      );
    },
    deleteNote: (contentRef) =>
      commitLoaded(['noteDrafts'], (data) =>
        updates.deleteNote(updates.deleteNoteDraft(data, contentRef), contentRef),
      ),
    saveNoteDraft(input) {
      const stamp = createStamp();
      return commitLoaded(['noteDrafts'], (data) => updates.saveNoteDraft(data, input, stamp));
    },
    deleteNoteDraft: (contentRef) =>
      commitLoaded(['noteDrafts'], (data) => updates.deleteNoteDraft(data, contentRef)),
    restoreBackup(backup) {
      const context = { newId: createId(), catalog: content.getStudyCatalog() };
      return store.commitSnapshot((snapshot) => mergeBackup(snapshot, backup, context));
    },
    saveEntitlement: (entitlement) =>
      commitWithStamp((data, { timestamp }) => ({
        ...data,
        entitlement: { ...entitlement, verifiedAt: timestamp },
      })),
  };
}
