import type { Settings } from './settings';
import type { Bookmark, LoadedUserData, Note, UserData, WriteStamp } from './userData';
import { EMPTY_PROGRESS, type ChecklistRun, type RunProgress } from '../checklist/run';
import { getRunState } from '../checklist/runState';
import { getContentRefKey, type ContentRef } from '../content/contentRef';
import type { Procedure } from '../content/procedure';
import type { PracticeResult } from '../practice/practiceResult';

export type BookmarkInput = Omit<Bookmark, 'id' | 'createdAt'>;
export type NoteInput = Omit<Note, 'id' | 'updatedAt'>;

export type PracticeResultInput = Omit<PracticeResult, 'id' | 'finishedAt'>;

function omitKeys<Value>(record: Record<string, Value>, omittedKeys: string[]): Record<string, Value> {
  return Object.fromEntries(Object.entries(record).filter(([key]) => !omittedKeys.includes(key)));
}

export function updateSettings(data: UserData, changes: Partial<Settings>): UserData {
  return { ...data, settings: { ...data.settings, ...changes } };
}

export function updateRun(
  data: UserData,
  procedure: Procedure,
  updateProgress: (progress: RunProgress) => RunProgress,
  { newId, timestamp }: WriteStamp,
): UserData {
  const previousRun = data.runs[procedure.id];
  const progress = updateProgress(previousRun ?? EMPTY_PROGRESS);
  const run: ChecklistRun = {
    ...progress,
    id: previousRun?.id ?? newId,
    checklistId: procedure.id,
    status: getRunState(procedure.steps, progress).status,
    updatedAt: timestamp,
  };
  return updateSettings({ ...data, runs: { ...data.runs, [procedure.id]: run } }, { lastRunId: run.id });
}

export function deleteRuns(data: UserData, procedureIds: string[]): UserData {
  return { ...data, runs: omitKeys(data.runs, procedureIds) };
}

export function addBookmark(
  data: UserData,
  input: BookmarkInput,
  { newId, timestamp }: WriteStamp,
): UserData {
  const key = getContentRefKey(input.contentRef);
  const bookmark = data.bookmarks[key] ?? { ...input, id: newId, createdAt: timestamp };
  return { ...data, bookmarks: { ...data.bookmarks, [key]: bookmark } };
}

export function deleteBookmark(data: UserData, contentRef: ContentRef): UserData {
  return { ...data, bookmarks: omitKeys(data.bookmarks, [getContentRefKey(contentRef)]) };
}

export function saveNote(data: UserData, input: NoteInput, { newId, timestamp }: WriteStamp): UserData {
  const key = getContentRefKey(input.contentRef);
  const note = { ...input, id: data.notes[key]?.id ?? newId, updatedAt: timestamp };
  return { ...data, notes: { ...data.notes, [key]: note } };
}

export function deleteNote(data: UserData, contentRef: ContentRef): UserData {
  return { ...data, notes: omitKeys(data.notes, [getContentRefKey(contentRef)]) };
}

export function saveNoteDraft(
  data: LoadedUserData<'noteDrafts'>,
  input: NoteInput,
  { timestamp }: WriteStamp,
): UserData {
  const draft = { ...input, updatedAt: timestamp };
  return { ...data, noteDrafts: { ...data.noteDrafts, [getContentRefKey(input.contentRef)]: draft } };
}

export function deleteNoteDraft(data: LoadedUserData<'noteDrafts'>, contentRef: ContentRef): UserData {
  return { ...data, noteDrafts: omitKeys(data.noteDrafts, [getContentRefKey(contentRef)]) };
}

export function addPracticeResult(
  data: UserData,
  input: PracticeResultInput,
  { newId, timestamp }: WriteStamp,
): UserData {
  const result = { ...input, id: newId, finishedAt: timestamp };
  return { ...data, practiceResults: { ...data.practiceResults, [newId]: result } };
}
