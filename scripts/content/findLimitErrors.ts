import { findDuplicateErrors, findUnknownErrors } from './idErrors';
import type { LimitTopic } from '../../src/domain/content/limit';

export function findLimitErrors(topics: LimitTopic[], sourceIds: string[]): string[] {
  const limits = topics.flatMap((topic) => topic.limits);
  return [
    ...findDuplicateErrors(
      'limitId',
      limits.map((limit) => limit.id),
    ),
    ...findUnknownErrors(
      'limit sourceId',
      limits.map((limit) => limit.sourceId),
      sourceIds,
    ),
  ];
}
