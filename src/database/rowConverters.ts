import type { ChecklistRunRow, ContentRefColumns, PracticeResultRow, QuizAttemptRow } from './schema';
import type { ChecklistRun } from '../domain/checklist/run';
import type { ContentRef } from '../domain/content/contentRef';
import type { PracticeResult } from '../domain/practice/practiceResult';
import type { QuizAttempt } from '../domain/quiz/quiz';

export function convertRunToRow(run: ChecklistRun): ChecklistRunRow {
  return {
    ...run,
    tickedItemIds: JSON.stringify(run.tickedItemIds),
    skippedStepIds: JSON.stringify(run.skippedStepIds),
    branchSelections: JSON.stringify(run.branchSelections),
  };
}

/** Replaces the `contentRef` of a record by its three columns. */
export function flattenContentRef<Fields extends { contentRef: ContentRef }>({
  contentRef,
  ...fields
}: Fields): Omit<Fields, 'contentRef'> & ContentRefColumns {
  return { ...fields, contentKind: contentRef.kind, contentId: contentRef.id, itemId: contentRef.itemId };
}

export function convertResultToRow(result: PracticeResult): PracticeResultRow {
  return {
    ...flattenContentRef(result),
    isGuided: Number(result.isGuided),
    errorRefs: JSON.stringify(result.errorRefs),
  };
}

export function convertAttemptToRow(attempt: QuizAttempt): QuizAttemptRow {
  return { ...attempt, isExam: Number(attempt.isExam), misses: JSON.stringify(attempt.misses) };
}
