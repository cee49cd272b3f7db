import {
  getCgLimits,
  getEnvelopeOutline,
  LOADING_PHASES,
  type CgLimits,
  type LoadingPhase,
} from './envelopes';
import { getRefuelledLoads, getRemainingLoads } from './fuelLoads';
import type { LoadingInput } from './loadingForm';
import {
  CABIN_ZONES,
  EMPTY_AIRCRAFT,
  getBalancePoint,
  HOLDS,
  PASSENGER_WEIGHT_KG,
  type BalancePoint,
  type CabinZoneId,
  type HoldId,
  type Load,
} from './stations';
import { formatWeight, type WeightUnit } from '../../units/weight';
import type { CalculatorContext } from '../calculatorContext';

const PHASES: Record<LoadingPhase, { name: string; limitId: string }> = {
  zeroFuel: { name: 'Zero fuel', limitId: 'max-zero-fuel-weight' },
  takeoff: { name: 'Takeoff', limitId: 'max-takeoff-weight' },
  landing: { name: 'Landing', limitId: 'max-landing-weight' },
};

interface Exceedance {
  title: string;
  detail: string;
}

interface PhaseLoading extends BalancePoint, CgLimits {
  name: string;
  maxWeightKg: number;
  envelope: BalancePoint[];
  isTooHeavy: boolean;
  exceededCgLimit: 'forward' | 'aft' | undefined;
}

export interface Loadsheet {
  passengerCount: number;
  payloadKg: number;
  phases: Record<LoadingPhase, PhaseLoading>;
  exceedances: Exceedance[];
}

export function formatCg(cgPercentMac: number): string {
  return `${cgPercentMac.toFixed(1)}%`;
}

/** Compares the figures as they are shown, so that two equal ones are never called an exceedance. */
function findExceededCgLimit(
  cgPercentMac: number,
  { forwardPercentMac, aftPercentMac }: CgLimits,
): PhaseLoading['exceededCgLimit'] {
  const roundCg = (percentMac: number): number => Number(percentMac.toFixed(1));
  if (roundCg(cgPercentMac) < roundCg(forwardPercentMac)) return 'forward';
  return roundCg(cgPercentMac) > roundCg(aftPercentMac) ? 'aft' : undefined;
}

function describeExceedances(loading: PhaseLoading, weightUnit: WeightUnit): Exceedance[] {
  const { name, weightKg, maxWeightKg, exceededCgLimit } = loading;
  const exceedances: Exceedance[] = [];
  if (loading.isTooHeavy) {
    exceedances.push({
      title: `${name} weight too high`,
      detail: `${formatWeight(weightKg - maxWeightKg, weightUnit)} above the maximum of ${formatWeight(maxWeightKg, weightUnit)}.`,
    });
  }
  if (exceededCgLimit) {
    const limitText = formatCg(loading[`${exceededCgLimit}PercentMac`]);
    exceedances.push({
      title: `${name} CG too far ${exceededCgLimit}`,
      detail: `${formatCg(loading.cgPercentMac)} against a limit of ${limitText}. Move load ${exceededCgLimit === 'aft' ? 'forward' : 'aft'}.`,
    });
  }
  return exceedances;
}

export function calculateLoadsheet(
  input: LoadingInput,
  { getLimit, weightUnit }: CalculatorContext,
): Loadsheet {
  const zoneIds = Object.keys(CABIN_ZONES) as CabinZoneId[];
  const holdIds = Object.keys(HOLDS) as HoldId[];
  const zeroFuelLoads: Load[] = [
    EMPTY_AIRCRAFT,
    ...zoneIds.map((id) => ({ weightKg: input[id] * PASSENGER_WEIGHT_KG, armFt: CABIN_ZONES[id].armFt })),
    ...holdIds.map((id) => ({ weightKg: input[id], armFt: HOLDS[id].armFt })),
  ];

  function getPhaseLoading(phase: LoadingPhase, fuelLoads: Load[]): PhaseLoading {
    const { name, limitId } = PHASES[phase];
    const maxWeightKg = getLimit(limitId).value;
    const point = getBalancePoint([...zeroFuelLoads, ...fuelLoads]);
    const cgLimits = getCgLimits(phase, point.weightKg);
    return {
      ...point,
      ...cgLimits,
      name,
      maxWeightKg,
      envelope: getEnvelopeOutline(phase, maxWeightKg),
      isTooHeavy: Math.round(point.weightKg) > maxWeightKg,
      exceededCgLimit: findExceededCgLimit(point.cgPercentMac, cgLimits),
    };
  }

  const phases = {
    zeroFuel: getPhaseLoading('zeroFuel', []),
    takeoff: getPhaseLoading('takeoff', getRefuelledLoads(input.takeoffFuelKg, getLimit)),
    landing: getPhaseLoading('landing', getRemainingLoads(input.takeoffFuelKg - input.tripFuelKg, getLimit)),
  };
  return {
    passengerCount: zoneIds.reduce((count, id) => count + input[id], 0),
    payloadKg: phases.zeroFuel.weightKg - EMPTY_AIRCRAFT.weightKg,
    phases,
    exceedances: LOADING_PHASES.flatMap((phase) => describeExceedances(phases[phase], weightUnit)),
  };
}
