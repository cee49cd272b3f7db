import type { CalculatorContext } from './calculatorContext';
import { createAltitudeField } from './form/altitudeField';
import type { CalculatorForm } from './form/calculatorForm';
import { allowEmpty, createChoiceField, createWholeNumberField } from './form/simpleFields';
import { createGrossWeightField } from './form/weightField';
import { convertToDegrees } from '../geometry/polar';
import { getTrueAirspeedKt } from '../performance/atmosphere';
import type { PerformanceModel } from '../performance/performanceModel';
import { getScheduledMach } from '../performance/predictSpeeds';
import { getDescentWindFactor } from '../performance/wind';
import { formatQuantity } from '../units/formatNumber';

const DESCENT_MACH = 0.78;
const SPEED_LIMIT = { speedKt: 250, belowAltitudeFt: 10000 };
const FT_PER_NM = 6076.12;
const RULE_NM_PER_FT = 3 / 1000;
const CHECKPOINT_INTERVAL_FT = 5000;
const INTEGRATION_STEP_FT = 500;
const MIN_DESCENT_FT = 1000;

export interface DescentInput {
  cruiseAltitudeFt: number;
  targetAltitudeFt: number;
  airspeedKt: number;
  weightKg: number;
  windKt: number;
  /** 1 for a headwind and -1 for a tailwind. */
  windSign: number;
}

interface DescentCheckpoint {
  altitudeFt: number;
  distanceToGoNm: number;
  groundSpeedKt: number;
  rateFtPerMin: number;
}

export interface Descent extends DescentInput {
  distanceNm: number;
  /** Three miles for each 1,000 ft. */
  ruleOfThumbNm: number;
  timeMin: number;
  meanRateFtPerMin: number;
  pathAngleDeg: number;
  /** From the top of descent down to the target. */
  checkpoints: DescentCheckpoint[];
}

export function createDescentForm(context: CalculatorContext): CalculatorForm<DescentInput> {
  const maxAltitudeFt = context.getLimit('max-altitude').value;
  return {
    fields: {
      cruiseAltitudeFt: createAltitudeField('Cruise altitude', [MIN_DESCENT_FT, maxAltitudeFt], 35000),
      targetAltitudeFt: createAltitudeField('Target altitude', [0, maxAltitudeFt - MIN_DESCENT_FT], 3000),
      airspeedKt: createWholeNumberField('Descent speed', { min: 250, max: 340, unit: 'kt' }, 290),
      weightKg: createGrossWeightField('Weight', 62000, context),
      windKt: allowEmpty(createWholeNumberField('Mean wind', { min: 0, max: 90, unit: 'kt' }, 30)),
      windSign: createChoiceField('Wind direction', { Head: 1, Tail: -1 }, 'Tail'),
    },
    findConflicts({ cruiseAltitudeFt, targetAltitudeFt }) {
      const highestTargetFt = cruiseAltitudeFt - MIN_DESCENT_FT;
      if (targetAltitudeFt <= highestTargetFt) return {};
      return { targetAltitudeFt: `Enter 0 to ${formatQuantity(highestTargetFt, 'ft')}, below the cruise.` };
    },
  };
}

/** Returns `topFt`, the multiples of `intervalFt` below it, and `bottomFt`. */
function listAltitudesFt(topFt: number, bottomFt: number, intervalFt: number): number[] {
  const altitudesFt = [topFt];
  for (let index = Math.ceil(topFt / intervalFt) - 1; index * intervalFt > bottomFt; index--) {
    altitudesFt.push(index * intervalFt);
  }
  return [...altitudesFt, bottomFt];
}

export function calculateDescent(input: DescentInput, model: PerformanceModel): Descent {
  const { cruiseAltitudeFt, targetAltitudeFt, airspeedKt, weightKg } = input;
  const headwindKt = input.windSign * input.windKt;
  const gradientFtPerNm =
    model.getDescentGradientFtPerNm(weightKg, airspeedKt) / getDescentWindFactor(headwindKt);

  function getCheckpoint(altitudeFt: number): DescentCheckpoint {
    const limitedAirspeedKt = altitudeFt <= SPEED_LIMIT.belowAltitudeFt ? SPEED_LIMIT.speedKt : airspeedKt;
    const mach = getScheduledMach({ airspeedKt: limitedAirspeedKt, mach: DESCENT_MACH }, altitudeFt);
    const groundSpeedKt = getTrueAirspeedKt(mach, altitudeFt, 0) - headwindKt;
    return {
      altitudeFt,
      distanceToGoNm: (altitudeFt - targetAltitudeFt) / gradientFtPerNm,
      groundSpeedKt,
      rateFtPerMin: (groundSpeedKt * gradientFtPerNm) / 60,
    };
  }

  let timeMin = 0;
  let upperFt = cruiseAltitudeFt;
  for (const lowerFt of listAltitudesFt(cruiseAltitudeFt, targetAltitudeFt, INTEGRATION_STEP_FT)) {
    timeMin += (upperFt - lowerFt) / getCheckpoint((upperFt + lowerFt) / 2).rateFtPerMin;
    upperFt = lowerFt;
  }

  const heightFt = cruiseAltitudeFt - targetAltitudeFt;
  return {
    ...input,
    distanceNm: heightFt / gradientFtPerNm,
    ruleOfThumbNm: heightFt * RULE_NM_PER_FT,
    timeMin,
    meanRateFtPerMin: heightFt / timeMin,
    pathAngleDeg: convertToDegrees(Math.atan(gradientFtPerNm / FT_PER_NM)),
    checkpoints: listAltitudesFt(cruiseAltitudeFt, targetAltitudeFt, CHECKPOINT_INTERVAL_FT).map(
      getCheckpoint,
    ),
  };
}
