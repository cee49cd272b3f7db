import { createPerfTitle } from './phasePrompts';
import { createDestinationFuelField, createPredictionFields, createStageFields } from './stageFields';
import type { PageContext, PageView } from '../../page/pageView';

const DEFAULT_PREDICTION_ALTITUDE_FT = 10000;

export function createPerfDescentPage(context: PageContext): PageView {
  return {
    title: createPerfTitle(context, 'descent', 'DES'),
    fields: {
      ...createStageFields(context, 'descent'),
      R1: createDestinationFuelField(context),
      ...createPredictionFields(context, 'descent', DEFAULT_PREDICTION_ALTITUDE_FT),
    },
  };
}
