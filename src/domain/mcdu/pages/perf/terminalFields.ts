import type { Airport } from '../../../navigation/navigationDatabase';
import { getCharacteristicSpeeds } from '../../../performance/characteristicSpeeds';
import { createClimbOutAltitudeFormat, TRANSITION_ALTITUDE } from '../../entries/altitudeFormats';
import { parsePair } from '../../entries/entryFormat';
import { isPhaseAfter, type ClimbOutAltitudes } from '../../flight';
import { CLIMB_OUT_HEIGHT_FT, getForecast, getGrossWeightKg } from '../../forecast';
import { rejectEntry } from '../../messages';
import { createEntryField, createPlanField } from '../../page/fields';
import {
  placeCells,
  type Cell,
  type Field,
  type Fields,
  type PageContext,
  type Update,
} from '../../page/pageView';
import { drawBrackets, drawEditable, large, small, type Text } from '../../page/text';
import { updatePlan } from '../../page/updates';

const RETRACTION_SPEEDS = [
  { label: 'FLP RETR', symbol: 'F', key: 'flapRetractionKt' },
  { label: 'SLT RETR', symbol: 'S', key: 'slatRetractionKt' },
  { label: '   CLEAN', symbol: 'O', key: 'greenDotKt' },
] as const;

/** Returns the F, S and green dot speeds on lines 1 to 3. */
export function createRetractionSpeedCells(weightKg: number | undefined, column: number): Cell[] {
  const speeds = weightKg === undefined ? undefined : getCharacteristicSpeeds(weightKg);
  return RETRACTION_SPEEDS.flatMap(({ label, symbol, key }, index) =>
    placeCells(index + 1, column, label, [
      `  ${symbol}=`,
      speeds ? large('green', String(speeds[key])) : '---',
    ]),
  );
}

/** From the approach on, the aircraft lands at its present weight. */
export function getLandingWeightKg(context: PageContext): number | undefined {
  return isPhaseAfter(context.phase, 'descent')
    ? getGrossWeightKg(context)
    : getForecast(context)?.fuel.landingWeightKg;
}

export function createTransitionAltitudeField(
  context: PageContext,
  key: 'departureTransitionAltitudeFt' | 'arrivalTransitionAltitudeFt',
  airport: Airport | undefined,
): Field {
  const fallback = airport ? small('cyan', String(airport.transitionAltitudeFt)) : drawBrackets(5);
  return createPlanField(context, key, TRANSITION_ALTITUDE, { label: 'TRANS ALT', fallback });
}

/** Returns line 5: the thrust reduction, acceleration and engine-out acceleration altitudes. */
export function createClimbOutFields(
  context: PageContext,
  key: 'takeoffAltitudes' | 'goAroundAltitudes',
  airport: Airport | undefined,
): Fields {
  const label = 'THR RED/ACC';
  const engineOutLabel = 'ENG OUT ACC';
  if (!airport) return { L5: { label, value: '-----/-----' }, R5: { label: engineOutLabel, value: '-----' } };

  const altitudes = context.plan[key];
  const defaultFt = airport.elevationFt + CLIMB_OUT_HEIGHT_FT;
  const format = createClimbOutAltitudeFormat(context.model, airport.elevationFt);
  const update = (changes: ClimbOutAltitudes): Update =>
    updatePlan(context, { [key]: { ...altitudes, ...changes } });
  const drawAltitude = (altitudeFt: number | undefined, prefix: string): Text =>
    drawEditable(prefix + format.format(altitudeFt ?? defaultFt), altitudeFt !== undefined);

  function onEnter(text: string): Update {
    const [thrustReductionFt = altitudes.thrustReductionFt, enteredFt] = parsePair(text, format, format);
    const lowestFt = thrustReductionFt ?? defaultFt;
    if (enteredFt !== undefined && enteredFt < lowestFt) rejectEntry('ENTRY OUT OF RANGE');
    const accelerationFt = enteredFt ?? altitudes.accelerationFt;
    return update({
      thrustReductionFt,
      accelerationFt: (accelerationFt ?? defaultFt) < lowestFt ? lowestFt : accelerationFt,
    });
  }

  return {
    L5: {
      label,
      value: [drawAltitude(altitudes.thrustReductionFt, ''), drawAltitude(altitudes.accelerationFt, '/')],
      onEnter,
      onClear: () => update({ thrustReductionFt: undefined, accelerationFt: undefined }),
    },
    R5: createEntryField(
      format,
      altitudes.engineOutAccelerationFt,
      (engineOutAccelerationFt) => update({ engineOutAccelerationFt }),
      {
        label: engineOutLabel,
        fallback: drawAltitude(undefined, ''),
      },
    ),
  };
}
