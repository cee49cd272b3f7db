import type { BalancePoint } from './stations';
import { clampValue } from '../../geometry/clampValue';
import { findInterval, interpolateValue } from '../../performance/interpolation';

export const LOADING_PHASES = ['zeroFuel', 'takeoff', 'landing'] as const;
export type LoadingPhase = (typeof LOADING_PHASES)[number];

export interface CgLimits {
  forwardPercentMac: number;
  aftPercentMac: number;
}

/** The corners of one limit, in ascending order of weight. */
type LimitLine = [weightKg: number, cgPercentMac: number][];

// The envelopes of an A320neo simulator.
// prettier-ignore
const ENVELOPES: Record<LoadingPhase, { forward: LimitLine; aft: LimitLine }> = {
  zeroFuel: {
    forward: [[42500, 15], [64300, 17]],
    aft: [[42500, 35], [46000, 35], [50000, 37], [64300, 39.5]],
  },
  takeoff: {
    forward: [[42500, 15], [53000, 15], [63000, 17], [72000, 17], [79000, 27]],
    aft: [[42500, 33], [50000, 37], [67400, 40], [73500, 40], [79000, 36]],
  },
  landing: {
    forward: [[42500, 15], [53000, 15], [63000, 17], [67400, 17]],
    aft: [[42500, 35], [46000, 35], [50000, 37], [67400, 40]],
  },
};

/** Beyond the ends of `line`, its end value applies. */
function getLimitPercentMac(line: LimitLine, weightKg: number): number {
  const { lower, upper, fraction } = findInterval(line, ([cornerKg]) => cornerKg, weightKg);
  return interpolateValue(lower[1], upper[1], clampValue(fraction, 0, 1));
}

export function getCgLimits(phase: LoadingPhase, weightKg: number): CgLimits {
  const { forward, aft } = ENVELOPES[phase];
  return {
    forwardPercentMac: getLimitPercentMac(forward, weightKg),
    aftPercentMac: getLimitPercentMac(aft, weightKg),
  };
}

/** Returns the corners of the envelope, cut off at `maxWeightKg`: up the forward limit and down the aft one. */
export function getEnvelopeOutline(phase: LoadingPhase, maxWeightKg: number): BalancePoint[] {
  const listCorners = (line: LimitLine): BalancePoint[] =>
    [...line.map(([weightKg]) => weightKg).filter((weightKg) => weightKg < maxWeightKg), maxWeightKg].map(
      (weightKg) => ({ weightKg, cgPercentMac: getLimitPercentMac(line, weightKg) }),
    );
  return [...listCorners(ENVELOPES[phase].forward), ...listCorners(ENVELOPES[phase].aft).reverse()];
}
