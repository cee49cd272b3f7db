import type { ContentRef } from '../content/contentRef';
import { formatCount, formatDuration } from '../units/formatNumber';

/** The outcome of one completed exercise, in any practice mode. */
export interface PracticeResult {
  id: string;
  /** What was practised. */
  contentRef: ContentRef;
  /** True when the app prompted each step. */
  isGuided: boolean;
  durationMs: number;
  stepCount: number;
  /** One entry for each error, pointing at the step on which it was made. */
  errorRefs: ContentRef[];
  finishedAt: string;
}

/** Returns the latest result for each practised content id. */
export function getLatestResults(results: PracticeResult[]): Map<string, PracticeResult> {
  const chronologicalResults = [...results].sort(
    (first, second) => Date.parse(first.finishedAt) - Date.parse(second.finishedAt),
  );
  return new Map(chronologicalResults.map((result) => [result.contentRef.id, result]));
}

/** Summarises a result for a list row: "Test · 1:05 · 2 errors". */
export function formatResult({ isGuided, durationMs, errorRefs }: PracticeResult): string {
  const duration = formatDuration(Math.round(durationMs / 1000));
  return `${isGuided ? 'Guided' : 'Test'} · ${duration} · ${formatCount(errorRefs.length, 'error')}`;
}
