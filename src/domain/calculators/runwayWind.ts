import type { CalculatorForm } from './form/calculatorForm';
import { createChoiceField } from './form/simpleFields';
import { RUNWAY_FIELD, WIND_FIELD, type ReportedWind, type Runway } from './form/windFields';
import type { LimitLookup } from '../content/limit';
import { getHeadwindKt } from '../performance/wind';

export const CROSSWIND_LIMIT_IDS = {
  'Dry or wet': 'max-crosswind',
  'Compacted snow': 'max-crosswind-compacted-snow',
  Snow: 'max-crosswind-snow',
  'Water, slush': 'max-crosswind-slush',
  Ice: 'max-crosswind-ice',
};

export interface RunwayWindInput {
  runway: Runway;
  wind: ReportedWind;
  isAutoland: boolean;
  crosswindLimitId: string;
}

export const RUNWAY_WIND_FORM: CalculatorForm<RunwayWindInput> = {
  fields: {
    runway: RUNWAY_FIELD,
    wind: WIND_FIELD,
    isAutoland: createChoiceField('Landing', { Manual: false, Autoland: true }, 'Manual'),
    crosswindLimitId: createChoiceField('Runway condition', CROSSWIND_LIMIT_IDS, 'Dry or wet'),
  },
};

/** One component in whole knots. It is zero where the wind blows the other way. */
export interface WindComponent {
  steadyKt: number;
  gustKt: number;
  /** Infinity where there is no limit. */
  limitKt: number;
  isExceeded: boolean;
}

export interface RunwayWind extends RunwayWindInput {
  /** The wind's direction clockwise from the runway heading, or null for a variable wind. */
  relativeDirectionDeg: number | null;
  /** Undefined where the wind is variable or along the runway. */
  crosswindSide?: 'left' | 'right';
  components: Record<'headwind' | 'tailwind' | 'crosswind', WindComponent>;
}

export function calculateRunwayWind(input: RunwayWindInput, getLimit: LimitLookup): RunwayWind {
  const { runway, wind, isAutoland } = input;
  const { directionDeg } = wind;

  /** A variable wind can blow at full strength from any side. */
  function getSpeedFromKt(speedKt: number, relativeBearingDeg: number): number {
    if (directionDeg === null) return speedKt;
    const componentKt = getHeadwindKt({ directionDeg, speedKt }, runway.headingDeg + relativeBearingDeg);
    // The tolerance rounds an exact half up on both sides of the runway, despite floating-point error.
    return Math.max(0, Math.round(componentKt + 1e-9));
  }

  function getComponent(relativeBearingDeg: number, limitKt: number): WindComponent {
    const gustKt = getSpeedFromKt(wind.gustKt, relativeBearingDeg);
    const steadyKt = getSpeedFromKt(wind.speedKt, relativeBearingDeg);
    return { steadyKt, gustKt, limitKt, isExceeded: gustKt > limitKt };
  }

  const crosswindLimitKt = Math.min(
    getLimit(input.crosswindLimitId).value,
    isAutoland ? getLimit('autoland-max-crosswind').value : Infinity,
  );
  const side = getSpeedFromKt(wind.gustKt, 90) > 0 ? 'right' : 'left';
  const crosswind = getComponent(side === 'right' ? 90 : -90, crosswindLimitKt);
  return {
    ...input,
    relativeDirectionDeg: directionDeg === null ? null : directionDeg - runway.headingDeg,
    crosswindSide: directionDeg !== null && crosswind.gustKt > 0 ? side : undefined,
    components: {
      headwind: getComponent(0, isAutoland ? getLimit('autoland-max-headwind').value : Infinity),
      tailwind: getComponent(180, getLimit(isAutoland ? 'autoland-max-tailwind' : 'max-tailwind').value),
      crosswind,
    },
  };
}
