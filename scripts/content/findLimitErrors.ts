import { findDuplicateErrors, findUnknownErrors } from './idErrors';
import type { LimitGroup, LimitTopic } from '../../src/domain/content/limit';
import { getLimitSourceIds } from '../../src/domain/limits/limitFigure';

function findGroupErrors(group: LimitGroup, topic: LimitTopic): string[] {
  const barLimitIds = (group.bars ?? []).map((bar) => bar.limitId);
  const barUnits = new Set(topic.limits.filter(({ id }) => barLimitIds.includes(id)).map(({ unit }) => unit));
  const hasLimits = topic.limits.some((limit) => limit.groupId === group.id);
  const groupName = `Group "${group.id}" of limit topic "${topic.id}"`;
  return [
    ...(hasLimits ? [] : [`${groupName} has no limits`]),
    ...(barUnits.size > 1 ? [`${groupName} has bars in different units`] : []),
  ];
}

function findTopicErrors(topic: LimitTopic): string[] {
  const groupIds = topic.groups.map((group) => group.id);
  const labelledLimits = [topic.headline, ...topic.groups.flatMap((group) => group.bars ?? [])];
  return [
    ...findDuplicateErrors(`${topic.id} groupId`, groupIds),
    ...findUnknownErrors(
      `${topic.id} groupId`,
      topic.limits.map((limit) => limit.groupId),
      groupIds,
    ),
    ...findUnknownErrors(
      `${topic.id} limitId`,
      labelledLimits.map(({ limitId }) => limitId),
      topic.limits.map((limit) => limit.id),
    ),
    ...topic.groups.flatMap((group) => findGroupErrors(group, topic)),
  ];
}

export function findLimitErrors(topics: LimitTopic[], sourceIds: string[]): string[] {
  const limits = topics.flatMap((topic) => topic.limits);
  return [
    ...findDuplicateErrors(
      'limitId',
      limits.map((limit) => limit.id),
    ),
    ...findDuplicateErrors(
      'limit label',
      limits.map((limit) => limit.label),
    ),
    ...findUnknownErrors('limit sourceId', limits.flatMap(getLimitSourceIds), sourceIds),
    ...topics.flatMap(findTopicErrors),
  ];
}
