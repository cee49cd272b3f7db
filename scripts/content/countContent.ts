import type { ContentFiles } from './readContent';
import { flattenSteps, type Procedure } from '../../src/domain/content/procedure';

export function countContent(content: ContentFiles): Record<string, number> {
  const procedures = [...content.normalFiles, ...content.abnormalFiles].map(({ data }) => data);
  const countItems = (type: Procedure['type']): number =>
    procedures
      .filter((procedure) => procedure.type === type)
      .flatMap((procedure) => flattenSteps(procedure.steps))
      .filter((step) => step.type === 'item').length;

  return {
    checklistItemCount: countItems('checklist'),
    flowStepCount: countItems('flow'),
    abnormalProcedureCount: content.abnormalFiles.length,
    abnormalItemCount: countItems('abnormal'),
    limitCount: content.limitFiles.flatMap(({ data }) => data).length,
  };
}
