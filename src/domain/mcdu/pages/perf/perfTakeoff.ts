import { createPerfTitle, createPhasePrompts } from './phasePrompts';
import {
  createClimbOutFields,
  createRetractionSpeedCells,
  createTransitionAltitudeField,
} from './terminalFields';
import { findDepartureRunway } from '../../../navigation/route';
import { parsePair } from '../../entries/entryFormat';
import {
  createSpeedFormat,
  createTakeoffShiftFormat,
  FLEX_TEMPERATURE,
  STABILIZER_TRIM,
  TAKEOFF_FLAPS,
} from '../../entries/performanceFormats';
import { getGrossWeightKg } from '../../forecast';
import { createPlanField } from '../../page/fields';
import type { Field, Fields, PageContext, PageView } from '../../page/pageView';
import { drawBoxes, large, recolorText, small } from '../../page/text';
import { updatePlan } from '../../page/updates';

function createFlapsField(context: PageContext): Field {
  const { takeoffFlaps, stabilizerTrim } = context.plan;
  const trim = stabilizerTrim === undefined ? '[   ]' : STABILIZER_TRIM.format(stabilizerTrim);
  return {
    label: 'FLAPS/THS',
    value: large('cyan', `${takeoffFlaps ?? '[]'}/${trim}`),
    onEnter(text) {
      const [flaps = takeoffFlaps, enteredTrim = stabilizerTrim] = parsePair(
        text,
        TAKEOFF_FLAPS,
        STABILIZER_TRIM,
      );
      return updatePlan(context, { takeoffFlaps: flaps, stabilizerTrim: enteredTrim });
    },
    onClear: () => updatePlan(context, { takeoffFlaps: undefined, stabilizerTrim: undefined }),
  };
}

/** Once the takeoff has begun, the entries are green and can no longer change. */
function lockFields(fields: Fields): Fields {
  return Object.fromEntries(
    Object.entries(fields).map(([key, { label, value }]) => [
      key,
      { label, value: recolorText(value, 'green') },
    ]),
  );
}

export function createPerfTakeoffPage(context: PageContext): PageView {
  const { route } = context.plan;
  const runway = route && findDepartureRunway(route);
  const createSpeedField = (key: 'v1Kt' | 'vrKt' | 'v2Kt', label: string): Field =>
    createPlanField(context, key, createSpeedFormat(context.model), {
      label,
      fallback: drawBoxes('###'),
      isMandatory: true,
    });
  const shiftLabel = 'TO SHIFT';
  const fields: Fields = {
    L1: createSpeedField('v1Kt', ' V1'),
    L2: createSpeedField('vrKt', ' VR'),
    L3: createSpeedField('v2Kt', ' V2'),
    L4: createTransitionAltitudeField(context, 'departureTransitionAltitudeFt', route?.origin),
    R1: { label: 'RWY ', value: runway ? large('green', `${runway.ident} `) : '--- ' },
    R2: runway
      ? createPlanField(context, 'takeoffShiftM', createTakeoffShiftFormat(runway.lengthM), {
          label: shiftLabel,
          fallback: [small('white', '[M]'), large('cyan', '[  ]*')],
        })
      : { label: shiftLabel, value: '----' },
    R3: createFlapsField(context),
    R4: createPlanField(context, 'flexTemperatureC', FLEX_TEMPERATURE, {
      label: 'FLEX TO TEMP',
      fallback: large('cyan', '[ ]°'),
    }),
    ...createClimbOutFields(context, 'takeoffAltitudes', route?.origin),
  };
  return {
    title: createPerfTitle(context, 'takeoff', 'TAKE OFF'),
    fields: {
      ...(context.phase === 'preflight' ? fields : lockFields(fields)),
      ...createPhasePrompts(context, 'takeoff'),
    },
    cells: createRetractionSpeedCells(getGrossWeightKg(context), 5),
  };
}
