import { createPhasePrompts } from './phasePrompts';
import { getPathLegAt } from '../../../navigation/path';
import { convertAirspeedToMach } from '../../../performance/atmosphere';
import type { FlightStage, SpeedSchedule } from '../../../performance/performanceModel';
import { findAltitudeCrossing, findPseudoWaypoint, type FlightPoint } from '../../../performance/prediction';
import { getWeightKg } from '../../../performance/predictSpeeds';
import { getHeadwindKt } from '../../../performance/wind';
import { isDestinationFuelBelowMinimum } from '../../alerts';
import { createAltitudeFormat } from '../../entries/altitudeFormats';
import { createSpeedScheduleFormat } from '../../entries/performanceFormats';
import { getForecast } from '../../forecast';
import { createEntryField, getTimeLabel } from '../../page/fields';
import { formatDistance, formatTime, formatTonnes } from '../../page/formatValue';
import type { Field, Fields, PageContext } from '../../page/pageView';
import { drawBrackets, large, small, type Text } from '../../page/text';
import { updatePage, updatePlan } from '../../page/updates';
import type { McduColor } from '../../screen';
import { createCostIndexField } from '../cruiseEntries';

/** Returns the economy speed: a Mach number where the flight is limited by one, and both for the descent. */
function getManagedSpeed(context: PageContext, stage: FlightStage): Partial<SpeedSchedule> | undefined {
  const forecast = getForecast(context);
  if (!forecast) return undefined;
  const { input, prediction } = forecast;
  const stageStart = {
    climb: undefined,
    cruise: findPseudoWaypoint(prediction, 'T/C'),
    descent: findPseudoWaypoint(prediction, 'T/D'),
  }[stage];
  const { fuelKg, speeds, distanceNm } = (context.phase !== stage && stageStart) || prediction.start;
  const headwindKt = getHeadwindKt(speeds.wind, getPathLegAt(prediction.path, distanceNm).trackDeg);
  const speed = context.model.getEconomySpeed(stage, {
    weightKg: getWeightKg(input, fuelKg),
    costIndex: input.costIndex,
    headwindKt,
  });
  if (stage === 'descent') return speed;
  const isMachLimited =
    stage === 'cruise' && speed.mach < convertAirspeedToMach(speed.airspeedKt, input.cruiseAltitudeFt);
  return isMachLimited ? { mach: speed.mach } : { airspeedKt: speed.airspeedKt };
}

/** Returns the left side of the CLB, CRZ and DES pages. The descent takes its speed in the MANAGED field. */
export function createStageFields(context: PageContext, stage: FlightStage): Fields {
  const { plan, phase, model } = context;
  const format = createSpeedScheduleFormat(model);
  const selectedSpeed = plan.selectedSpeeds[stage];
  const managedSpeed = getManagedSpeed(context, stage);
  const drawManagedSpeed = (color: McduColor): Text =>
    managedSpeed ? small(color, ` ${format.format(managedSpeed)}`) : ' ---';
  const createSpeedField = (label: string, fallback: Text): Field =>
    createEntryField(
      format,
      selectedSpeed,
      (speed) => updatePlan(context, { selectedSpeeds: { ...plan.selectedSpeeds, [stage]: speed } }),
      { label, fallback },
    );

  const isSelected = selectedSpeed !== undefined && stage !== 'descent';
  const fields: Fields = {
    L1: { label: 'ACT MODE', value: large('green', isSelected ? 'SELECTED' : 'MANAGED') },
    L2: createCostIndexField(context, ' CI'),
    ...createPhasePrompts(context, stage),
  };
  if (stage === 'descent') return { ...fields, L3: createSpeedField(' MANAGED', drawManagedSpeed('cyan')) };
  return {
    ...fields,
    L3: { label: ' MANAGED', value: drawManagedSpeed('green') },
    L4:
      phase === stage && !isSelected
        ? undefined
        : createSpeedField(phase === stage ? ' SELECTED' : ' PRESEL', large('cyan', '*[ ]')),
  };
}

export function createDestinationFuelField(context: PageContext): Field {
  const destination = getForecast(context)?.prediction.destination;
  return {
    label: `${getTimeLabel(context)} DEST EFOB`,
    value: destination
      ? large(
          isDestinationFuelBelowMinimum(context) ? 'amber' : 'green',
          formatTime(destination.timeMin) + formatTonnes(destination.fuelKg).padStart(10),
        )
      : '----      --.-',
  };
}

export function createTimeAndDistanceField(context: PageContext, point: FlightPoint | undefined): Field {
  return {
    label: `${getTimeLabel(context)}   DIST`,
    value: point
      ? small('green', formatTime(point.timeMin) + formatDistance(point.distanceNm).padStart(7))
      : '----    ---',
  };
}

/** Returns PRED TO, and the time and distance at which the flight reaches that altitude. */
export function createPredictionFields(
  context: PageContext,
  stage: 'climb' | 'descent',
  defaultAltitudeFt: number | undefined,
): Fields {
  const { page, model } = context;
  const format = createAltitudeFormat(model);
  const altitudeFt = page.predictionAltitudeFt ?? defaultAltitudeFt;
  const points = getForecast(context)?.prediction.points ?? [];
  const field = createEntryField(
    format,
    page.predictionAltitudeFt,
    (predictionAltitudeFt) => updatePage(context, { predictionAltitudeFt }),
    {
      fallback:
        defaultAltitudeFt === undefined ? drawBrackets(5) : small('cyan', format.format(defaultAltitudeFt)),
    },
  );
  return {
    R2: { ...field, value: [small('white', 'PRED TO '), field.value] },
    R3: createTimeAndDistanceField(
      context,
      altitudeFt === undefined ? undefined : findAltitudeCrossing(points, altitudeFt, stage),
    ),
  };
}
