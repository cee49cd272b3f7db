import type { FuelToggles } from './fuelToggles';
import { haveBothEnginesFailed } from '../engines';
import type { PumpState } from '../pumpState';

export type Wing = 'left' | 'right';
/** `gravity` is suction from the side's own inner tank. */
export type FeedSource = 'center' | Wing | 'bothWings' | 'gravity';

interface SidePumps {
  wingPumps: [PumpState, PumpState];
  centerPump: PumpState;
}

export interface FuelSide extends SidePumps {
  isEngineRunning: boolean;
  /** What supplies the feed line of this side, whether or not its engine runs. */
  source: FeedSource;
}

export type FuelState = Record<Wing, FuelSide>;

function getPumps(activeIds: FuelToggles, wing: Wing): SidePumps {
  const hasAcPower = !haveBothEnginesFailed(activeIds) || activeIds.has('apuOn');

  function getWingPump(pumpNumber: 1 | 2): PumpState {
    if (activeIds.has(`${wing}PumpsOff`)) return 'off';
    return hasAcPower && !activeIds.has(`${wing}Pump${pumpNumber}`) ? 'running' : 'lowPressure';
  }

  function getCenterPump(): PumpState {
    if (activeIds.has('centerPumpsOff')) return 'off';
    if (activeIds.has('centerTankEmpty')) return 'standby';
    return hasAcPower && !activeIds.has(`${wing}CenterPump`) ? 'running' : 'lowPressure';
  }

  return { wingPumps: [getWingPump(1), getWingPump(2)], centerPump: getCenterPump() };
}

/** A centre pump overrides the wing pumps, whose sequence valves lower their pressure. */
function getSource(pumps: Record<Wing, SidePumps>, connectedWings: Wing[]): FeedSource {
  if (connectedWings.some((wing) => pumps[wing].centerPump === 'running')) return 'center';
  const pumpingWings = connectedWings.filter((wing) => pumps[wing].wingPumps.includes('running'));
  return pumpingWings.length > 1 ? 'bothWings' : (pumpingWings[0] ?? 'gravity');
}

export function solveFuelFeed(activeIds: FuelToggles): FuelState {
  const pumps = { left: getPumps(activeIds, 'left'), right: getPumps(activeIds, 'right') };
  const getSide = (wing: Wing, engineId: 'engine1' | 'engine2'): FuelSide => ({
    ...pumps[wing],
    isEngineRunning: !activeIds.has(engineId),
    source: getSource(pumps, activeIds.has('crossfeedOn') ? ['left', 'right'] : [wing]),
  });
  return { left: getSide('left', 'engine1'), right: getSide('right', 'engine2') };
}

/** Returns the wing that the engines draw more fuel from, or undefined if they draw evenly. */
export function findDrainingWing(state: FuelState): Wing | undefined {
  const drawnTanks = (['left', 'right'] as const)
    .filter((wing) => state[wing].isEngineRunning)
    .map((wing) => (state[wing].source === 'gravity' ? wing : state[wing].source));
  if (drawnTanks.includes('left') === drawnTanks.includes('right')) return undefined;
  return drawnTanks.includes('left') ? 'left' : 'right';
}
