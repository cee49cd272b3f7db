import type { HydraulicToggles } from './hydraulicToggles';
import { haveBothEnginesFailed } from '../engines';

export const HYDRAULIC_SYSTEMS = ['green', 'blue', 'yellow'] as const;
export type HydraulicSystem = (typeof HYDRAULIC_SYSTEMS)[number];
export type PtuState = 'standby' | 'off' | 'greenToYellow' | 'yellowToGreen';

export interface HydraulicState {
  /** What pressurises each system. Null is a system without pressure. */
  sources: {
    green: 'enginePump' | 'ptu' | null;
    blue: 'electricPump' | 'rat' | null;
    yellow: 'enginePump' | 'electricPump' | 'ptu' | null;
  };
  ptu: PtuState;
  /** The PTU runs against an empty system, and so heats the one that drives it. */
  isPtuRacing: boolean;
  /** The yellow electric pump is running, but loses its pressure through the PTU. */
  isElectricPumpOverloaded: boolean;
  isRatExtended: boolean;
  hasAcPower: boolean;
}

function getPtuState(isOff: boolean, hasGreenPump: boolean, hasYellowSupply: boolean): PtuState {
  if (isOff) return 'off';
  if (hasGreenPump === hasYellowSupply) return 'standby';
  return hasGreenPump ? 'greenToYellow' : 'yellowToGreen';
}

export function solveHydraulics(activeIds: HydraulicToggles): HydraulicState {
  const hasAcPower = !haveBothEnginesFailed(activeIds);
  const isRatExtended = activeIds.has('ratOn') || !hasAcPower;
  const hasFluid = (system: HydraulicSystem): boolean => !activeIds.has(`${system}Reservoir`);
  const canPump = (system: HydraulicSystem): boolean => hasFluid(system) && !activeIds.has(`${system}Pump`);

  const hasGreenPump = canPump('green') && !activeIds.has('engine1');
  const hasYellowPump = canPump('yellow') && !activeIds.has('engine2');
  const isElectricPumpRunning = activeIds.has('yellowElectricPumpOn') && hasAcPower && hasFluid('yellow');
  const isElectricPumpOverloaded =
    isElectricPumpRunning && !hasYellowPump && !hasGreenPump && !activeIds.has('ptuOff');
  const hasElectricPump = isElectricPumpRunning && !isElectricPumpOverloaded;
  const ptu = getPtuState(activeIds.has('ptuOff'), hasGreenPump, hasYellowPump || hasElectricPump);

  const sources: HydraulicState['sources'] = { green: null, blue: null, yellow: null };
  if (hasGreenPump) sources.green = 'enginePump';
  else if (ptu === 'yellowToGreen' && hasFluid('green')) sources.green = 'ptu';

  if (canPump('blue') && hasAcPower) sources.blue = 'electricPump';
  else if (isRatExtended && hasFluid('blue')) sources.blue = 'rat';

  if (hasYellowPump) sources.yellow = 'enginePump';
  else if (hasElectricPump) sources.yellow = 'electricPump';
  else if (ptu === 'greenToYellow' && hasFluid('yellow')) sources.yellow = 'ptu';

  const isPtuRacing =
    (ptu === 'yellowToGreen' && !hasFluid('green')) || (ptu === 'greenToYellow' && !hasFluid('yellow'));
  return { sources, ptu, isPtuRacing, isElectricPumpOverloaded, isRatExtended, hasAcPower };
}
