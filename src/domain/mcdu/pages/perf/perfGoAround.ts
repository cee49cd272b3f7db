import { createPerfTitle, createPhasePrompts } from './phasePrompts';
import { createClimbOutFields, createRetractionSpeedCells, getLandingWeightKg } from './terminalFields';
import type { PageContext, PageView } from '../../page/pageView';

export function createPerfGoAroundPage(context: PageContext): PageView {
  return {
    title: createPerfTitle(context, 'goAround', 'GO AROUND'),
    fields: {
      ...createClimbOutFields(context, 'goAroundAltitudes', context.plan.route?.destination),
      ...createPhasePrompts(context, 'goAround'),
    },
    cells: createRetractionSpeedCells(getLandingWeightKg(context), 7),
  };
}
