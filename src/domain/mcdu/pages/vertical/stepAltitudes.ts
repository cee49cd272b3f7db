import { getDestinationIndex, getLeg, type Route } from '../../../navigation/route';
import { updateLeg } from '../../../navigation/routeEdits';
import type { Prediction } from '../../../performance/prediction';
import { createAltitudeFormat } from '../../entries/altitudeFormats';
import { parsePair } from '../../entries/entryFormat';
import { parseNamedFix } from '../../entries/navigationFormats';
import { isPhaseAfter } from '../../flight';
import { getForecast } from '../../forecast';
import { rejectEntry } from '../../messages';
import { createReturnPrompt, createSubpagePrompt, createTitle, getTimeLabel } from '../../page/fields';
import { formatDistance, formatFlightLevel, formatTime } from '../../page/formatValue';
import {
  placeCells,
  placeFields,
  requireRoute,
  type Field,
  type PageContext,
  type PageView,
  type Update,
} from '../../page/pageView';
import { large, small, type Text } from '../../page/text';
import { amendRoute } from '../../page/updates';

const MAX_STEP_COUNT = 4;

/** Steps need a cruise level and a cruise that is not over. */
export function createStepPrompt(context: PageContext): Field | undefined {
  const isAvailable = context.plan.cruiseAltitudeFt !== undefined && !isPhaseAfter(context.phase, 'cruise');
  return isAvailable ? createSubpagePrompt(context, 'stepAltitudes', 'STEP ALTS>') : undefined;
}

function findStepLegIndex(context: PageContext, route: Route, text: string): number {
  const { ident } = parseNamedFix(context, text);
  const legIndex = route.legs.findIndex((leg, index) => index > route.fromIndex && leg.ident === ident);
  return legIndex >= 0 && legIndex < getDestinationIndex(route) ? legIndex : rejectEntry('NOT ALLOWED');
}

/** Enters "370/MDW". On the line of the step at `replacedIndex`, either half alone changes that step. */
function enterStep(context: PageContext, text: string, replacedIndex?: number): Update {
  const route = requireRoute(context);
  const replacedAltitudeFt =
    replacedIndex === undefined ? undefined : getLeg(route, replacedIndex).stepAltitudeFt;
  const [stepAltitudeFt = replacedAltitudeFt, legIndex = replacedIndex] = parsePair(
    text,
    createAltitudeFormat(context.model),
    {
      parse: (ident) => findStepLegIndex(context, route, ident),
    },
  );
  if (stepAltitudeFt === undefined || legIndex === undefined) return rejectEntry('FORMAT ERROR');
  const clearedRoute =
    replacedIndex === undefined ? route : updateLeg(route, replacedIndex, { stepAltitudeFt: undefined });
  return amendRoute(context, updateLeg(clearedRoute, legIndex, { stepAltitudeFt }));
}

function drawStepPrediction(prediction: Prediction | undefined, legIndex: number): Text {
  const status = prediction?.stepStatusesByLegIndex.get(legIndex);
  const point = prediction?.pointsByLegIndex.get(legIndex);
  if (!point) return '---- ----';
  if (status === 'accepted')
    return small('green', `${formatDistance(point.distanceNm)} ${formatTime(point.timeMin)}`);
  return small('white', status === 'aboveMaximum' ? 'ABOVE MAX' : 'IGNORED');
}

export function createStepAltitudesPage(context: PageContext): PageView {
  const route = requireRoute(context);
  const prediction = getForecast(context, route)?.prediction;
  const steps = route.legs
    .flatMap(({ ident, stepAltitudeFt }, legIndex) =>
      stepAltitudeFt && legIndex > route.fromIndex ? [{ ident, stepAltitudeFt, legIndex }] : [],
    )
    .slice(0, MAX_STEP_COUNT);
  const stepFields = steps.map(({ ident, stepAltitudeFt, legIndex }): Field => ({
    value: large('cyan', `${formatFlightLevel(stepAltitudeFt)}/${ident}`),
    onEnter: (text) => enterStep(context, text, legIndex),
    onClear: () => amendRoute(context, updateLeg(route, legIndex, { stepAltitudeFt: undefined })),
  }));
  const emptyField: Field = {
    value: large('cyan', '[   ]/[     ]'),
    onEnter: (text) => enterStep(context, text),
  };
  return {
    title: createTitle(context, 'STEP ALTS', 'FROM', formatFlightLevel(context.plan.cruiseAltitudeFt ?? 0)),
    fields: {
      ...placeFields('L', 1, [...stepFields, emptyField].slice(0, MAX_STEP_COUNT)),
      ...placeFields(
        'R',
        1,
        steps.map(({ legIndex }) => ({ value: drawStepPrediction(prediction, legIndex) })),
      ),
      L6: createReturnPrompt(context),
    },
    cells: placeCells(1, 0, ` ALT / WPT     DIST ${getTimeLabel(context)}`),
  };
}
