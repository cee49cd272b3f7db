import { createPerfTitle } from './phasePrompts';
import { createPredictionFields, createStageFields } from './stageFields';
import type { PageContext, PageView } from '../../page/pageView';

export function createPerfClimbPage(context: PageContext): PageView {
  return {
    title: createPerfTitle(context, 'climb', 'CLB'),
    fields: {
      ...createStageFields(context, 'climb'),
      ...createPredictionFields(context, 'climb', context.plan.cruiseAltitudeFt),
    },
  };
}
