import { createPerfTitle } from './phasePrompts';
import { createDestinationFuelField, createStageFields, createTimeAndDistanceField } from './stageFields';
import { CABIN_DESCENT_RATE } from '../../entries/altitudeFormats';
import { getForecast } from '../../forecast';
import { createPlanField } from '../../page/fields';
import type { PageContext, PageView } from '../../page/pageView';
import { large, small } from '../../page/text';
import { createStepPrompt } from '../vertical/stepAltitudes';

const DEFAULT_CABIN_DESCENT_RATE_FT_PER_MIN = 350;

export function createPerfCruisePage(context: PageContext): PageView {
  const nextEvent = getForecast(context)?.prediction.pseudoWaypoints.find(({ ident }) =>
    ['S/C', 'S/D', 'T/D'].includes(ident),
  );
  return {
    title: createPerfTitle(context, 'cruise', 'CRZ'),
    fields: {
      ...createStageFields(context, 'cruise'),
      R1: createDestinationFuelField(context),
      R2: { value: nextEvent && [small('white', 'TO '), large('green', `(${nextEvent.ident})`)] },
      R3: createTimeAndDistanceField(context, nextEvent?.point),
      R4: createPlanField(context, 'cabinDescentRateFtPerMin', CABIN_DESCENT_RATE, {
        label: 'DES CABIN RATE',
        fallback: small('cyan', CABIN_DESCENT_RATE.format(DEFAULT_CABIN_DESCENT_RATE_FT_PER_MIN)),
      }),
      R5: createStepPrompt(context),
    },
  };
}
