import type { ContentFiles } from './readContent';
import type { AbnormalSummary, ContentManifest, NormalSummary } from '../../src/domain/content/manifest';
import { isTaskStep, flattenSteps } from '../../src/domain/content/procedure';

export function getProcedureSummaries(
  content: ContentFiles,
): Pick<ContentManifest, 'normalSummaries' | 'abnormalSummaries'> {
  const normalSummaries = content.normalFiles.map(
    ({ data: { id, type, title, isAppOriginal, steps } }): NormalSummary => ({
      id,
      type,
      title,
      isAppOriginal,
      taskCount: steps.filter(isTaskStep).length,
    }),
  );
  const abnormalSummaries = content.abnormalFiles
    .map(({ data: { id, type, title, tag, system, ecamTitle, aliases, steps } }): AbnormalSummary => {
      const hasMemoryItems = flattenSteps(steps).some((step) => step.type === 'item' && step.isMemoryItem);
      const taskCount = steps.filter(isTaskStep).length;
      return { id, type, title, tag, system, ecamTitle, aliases, taskCount, hasMemoryItems };
    })
    .sort((first, second) => first.title.localeCompare(second.title, 'en'));
  return { normalSummaries, abnormalSummaries };
}
