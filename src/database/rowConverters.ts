import type { ChecklistRunRow, ContentRefColumns, PracticeResultRow } from './schema';
import type { ChecklistRun } from '../domain/checklist/run';
import type { ContentRef } from '../domain/content/contentRef';
import type { PracticeResult } from '../domain/practice/practiceResult';

export function convertRunToRow(run: ChecklistRun): ChecklistRunRow {
  return {
    ...run,
    tickedItemIds: JSON.stringify(run.tickedItemIds),
    skippedStepIds: JSON.stringify(run.skippedStepIds),
    branchSelections: JSON.stringify(run.branchSelections),
  };
}

export function convertRowToRun(row: ChecklistRunRow): ChecklistRun {
  return {
    ...row,
    tickedItemIds: JSON.parse(row.tickedItemIds),
    skippedStepIds: JSON.parse(row.skippedStepIds),
    branchSelections: JSON.parse(row.branchSelections),
  };
}

/** Replaces the `contentRef` of a record by its three columns. */
export function flattenContentRef<Fields extends { contentRef: ContentRef }>({
  contentRef,
  ...fields
}: Fields): Omit<Fields, 'contentRef'> & ContentRefColumns {
  return { ...fields, contentKind: contentRef.kind, contentId: contentRef.id, itemId: contentRef.itemId };
}

export function nestContentRef<Row extends ContentRefColumns>({
  contentKind,
  contentId,
  itemId,
  ...fields
}: Row): Omit<Row, keyof ContentRefColumns> & { contentRef: ContentRef } {
  return { ...fields, contentRef: { kind: contentKind, id: contentId, itemId } };
}

export function convertResultToRow(result: PracticeResult): PracticeResultRow {
  return {
    ...flattenContentRef(result),
    isGuided: Number(result.isGuided),
    errorRefs: JSON.stringify(result.errorRefs),
  };
}

export function convertRowToResult(row: PracticeResultRow): PracticeResult {
  return { ...nestContentRef(row), isGuided: row.isGuided === 1, errorRefs: JSON.parse(row.errorRefs) };
}
