import { findInterval, interpolateValue } from './interpolation';
import { clampValue } from '../geometry/clampValue';

export type LandingConfiguration = 'FULL' | 'CONF3';

export interface CharacteristicSpeeds {
  vlsFullKt: number;
  vlsConf3Kt: number;
  flapRetractionKt: number;
  slatRetractionKt: number;
  greenDotKt: number;
}

// A320ceo at sea level, derived from a simulator's 1 g stall speeds: illustrative.
const SPEED_TABLE = [
  { weightKg: 50000, vlsFullKt: 119, vlsConf3Kt: 122, flapRetractionKt: 132, slatRetractionKt: 172 },
  { weightKg: 55000, vlsFullKt: 125, vlsConf3Kt: 128, flapRetractionKt: 139, slatRetractionKt: 181 },
  { weightKg: 60000, vlsFullKt: 130, vlsConf3Kt: 134, flapRetractionKt: 145, slatRetractionKt: 189 },
  { weightKg: 65000, vlsFullKt: 136, vlsConf3Kt: 140, flapRetractionKt: 151, slatRetractionKt: 196 },
  { weightKg: 70000, vlsFullKt: 141, vlsConf3Kt: 145, flapRetractionKt: 157, slatRetractionKt: 203 },
  { weightKg: 75000, vlsFullKt: 146, vlsConf3Kt: 150, flapRetractionKt: 163, slatRetractionKt: 211 },
];

const VMCG_KT = 111;
const VMCA_KT = 110;
const APPROACH_CORRECTION_KT = { minimum: 5, maximum: 15 };

export function getGreenDotKt(weightKg: number, altitudeFt = 0): number {
  return Math.round((2 * weightKg) / 1000 + 85 + Math.max(0, altitudeFt - 20000) / 1000);
}

/** Interpolates the table, and extrapolates outside 50 to 75 tonnes. */
export function getCharacteristicSpeeds(weightKg: number): CharacteristicSpeeds {
  const { lower, upper, fraction } = findInterval(SPEED_TABLE, (row) => row.weightKg, weightKg);
  const getSpeedKt = (column: keyof typeof lower): number =>
    Math.round(interpolateValue(lower[column], upper[column], fraction));
  return {
    vlsFullKt: getSpeedKt('vlsFullKt'),
    vlsConf3Kt: getSpeedKt('vlsConf3Kt'),
    flapRetractionKt: getSpeedKt('flapRetractionKt'),
    slatRetractionKt: getSpeedKt('slatRetractionKt'),
    greenDotKt: getGreenDotKt(weightKg),
  };
}

export function getVlsKt(weightKg: number, configuration: LandingConfiguration): number {
  const { vlsFullKt, vlsConf3Kt } = getCharacteristicSpeeds(weightKg);
  return configuration === 'FULL' ? vlsFullKt : vlsConf3Kt;
}

/** Returns VLS plus one third of the headwind, the addition kept within 5 to 15 kt. */
export function getVappKt(vlsKt: number, headwindKt: number): number {
  const { minimum, maximum } = APPROACH_CORRECTION_KT;
  return vlsKt + Math.round(clampValue(headwindKt / 3, minimum, maximum));
}

/** Returns the lowest speeds that control and stall margins allow with `flaps` 1, 2 or 3. */
export function getMinimumTakeoffSpeeds(
  weightKg: number,
  flaps: number,
): { v1Kt: number; vrKt: number; v2Kt: number } {
  // F and VLS CONF 3 are 1.23 times the stall speed in CONF 1+F and CONF 3. CONF 2 is taken as their mean.
  const { flapRetractionKt, vlsConf3Kt } = getCharacteristicSpeeds(weightKg);
  const stallSpeedKt = interpolateValue(flapRetractionKt, vlsConf3Kt, (flaps - 1) / 2) / 1.23;
  return {
    v1Kt: VMCG_KT,
    vrKt: Math.round(1.05 * VMCA_KT),
    v2Kt: Math.round(Math.max(1.1 * VMCA_KT, 1.13 * stallSpeedKt)),
  };
}
