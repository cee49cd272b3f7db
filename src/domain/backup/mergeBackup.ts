import type { Backup } from './backup';
import { mergeRecords, type MergeCounts, type MergeResult } from './mergeRecords';
import { addReviewCounts, mergeReviewCards, mergeReviewLogs } from './mergeReview';
import { getContentRefKey, type ContentRef } from '../content/contentRef';
import type { FlightData } from '../flightData/flightData';
import type { StudyCatalog } from '../review/studyItem';
import { DEFAULT_SETTINGS, type Settings } from '../userData/settings';
import type { UserDataSnapshot } from '../userData/userData';

export type BackupPart = Exclude<keyof Backup, 'format' | 'version' | 'createdAt'>;
export type RestoreSummary = Record<BackupPart, MergeCounts>;

interface MergeContext {
  /** The prefix of the ids that added runs, bookmarks and notes receive. */
  newId: string;
  catalog: StudyCatalog;
}

/** Settings have no times, so only a setting that is still at its default takes the backup's value. */
function mergeSettings(stored: Settings, incoming: Partial<Settings>): MergeResult<Settings> {
  const chosenKeys = (Object.keys(incoming) as (keyof Settings)[]).filter(
    (key) => incoming[key] !== DEFAULT_SETTINGS[key],
  );
  const updatedKeys = chosenKeys.filter((key) => stored[key] === DEFAULT_SETTINGS[key]);
  return {
    value: { ...stored, ...Object.fromEntries(updatedKeys.map((key) => [key, incoming[key]])) },
    counts: { added: 0, updated: updatedKeys.length, kept: chosenKeys.length - updatedKeys.length },
  };
}

/** All or nothing, so that the speeds of two flights are never mixed. */
function mergeFlightData(stored: FlightData, incoming: FlightData): MergeResult<FlightData> {
  const fieldCount = Object.keys(incoming).length;
  return Object.keys(stored).length === 0
    ? { value: incoming, counts: { added: fieldCount, updated: 0, kept: 0 } }
    : { value: stored, counts: { added: 0, updated: 0, kept: fieldCount } };
}

function isUpdatedLater(incoming: { updatedAt: string }, stored: { updatedAt: string }): boolean {
  return Date.parse(incoming.updatedAt) > Date.parse(stored.updatedAt);
}

function getContentKey({ contentRef }: { contentRef: ContentRef }): string {
  return getContentRefKey(contentRef);
}

/** Deletes nothing. The result's `reviewLogs` are only those to append. */
export function mergeBackup(
  { data, reviewLogs }: UserDataSnapshot,
  backup: Backup,
  { newId, catalog }: MergeContext,
): UserDataSnapshot & { summary: RestoreSummary } {
  /** A record that replaces a stored one keeps that record's id. */
  function mergeWithIds<Fields>(
    storedRecords: Record<string, Fields & { id: string }>,
    incomingRecords: Fields[],
    getKey: (record: Fields) => string,
    isNewer?: (incoming: Fields, stored: Fields) => boolean,
  ): MergeResult<Record<string, Fields & { id: string }>> {
    const records = incomingRecords.map((record, index) => ({
      ...record,
      id: storedRecords[getKey(record)]?.id ?? `${newId}-${index}`,
    }));
    return mergeRecords(storedRecords, records, getKey, isNewer);
  }

  const parts = {
    settings: mergeSettings(data.settings, backup.settings),
    flightData: mergeFlightData(data.flightData, backup.flightData),
    runs: mergeWithIds(data.runs, backup.runs, (run) => run.checklistId, isUpdatedLater),
    bookmarks: mergeWithIds(data.bookmarks, backup.bookmarks, getContentKey),
    notes: mergeWithIds(data.notes, backup.notes, getContentKey, isUpdatedLater),
    practiceResults: mergeRecords(data.practiceResults, backup.practiceResults, (result) => result.id),
    quizAttempts: mergeRecords(data.quiz.attempts, backup.quizAttempts, (attempt) => attempt.id),
    reviewCards: mergeReviewCards(data.review.cards, backup, catalog),
    reviewLogs: mergeReviewLogs(reviewLogs, backup),
  };

  return {
    data: {
      ...data,
      settings: parts.settings.value,
      flightData: parts.flightData.value,
      runs: parts.runs.value,
      bookmarks: parts.bookmarks.value,
      notes: parts.notes.value,
      practiceResults: parts.practiceResults.value,
      quiz: { ...data.quiz, attempts: parts.quizAttempts.value },
      review: {
        cards: parts.reviewCards.value,
        reviewCountsByDay: addReviewCounts(data.review.reviewCountsByDay, parts.reviewLogs.value),
      },
    },
    reviewLogs: parts.reviewLogs.value,
    summary: Object.fromEntries(
      Object.entries(parts).map(([part, { counts }]) => [part, counts]),
    ) as RestoreSummary,
  };
}

export function getTotalCounts(summary: RestoreSummary): MergeCounts {
  const sumCounts = (outcome: keyof MergeCounts): number =>
    Object.values(summary).reduce((sum, counts) => sum + counts[outcome], 0);
  return { added: sumCounts('added'), updated: sumCounts('updated'), kept: sumCounts('kept') };
}
