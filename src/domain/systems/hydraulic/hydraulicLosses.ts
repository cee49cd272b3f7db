import type { HydraulicToggles } from './hydraulicToggles';
import type { HydraulicSystem } from './solveHydraulics';
import { removeEmptyGroups, selectApplicable, type LossGroup } from '../systemModel';

/** A consumer works while any of its systems has pressure. */
type Consumers = [name: string, ...systems: HydraulicSystem[]][];

const FLIGHT_CONTROLS: Consumers = [
  ['ailerons', 'green', 'blue'],
  ['left elevator', 'green', 'blue'],
  ['right elevator', 'blue', 'yellow'],
  ['stabiliser trim', 'green', 'yellow'],
  ['rudder', 'green', 'blue', 'yellow'],
  ['spoilers 1 and 5', 'green'],
  ['spoilers 2 and 4', 'yellow'],
  ['spoiler 3', 'blue'],
  ['yaw damper 1', 'green'],
  ['yaw damper 2', 'yellow'],
];

/** Each has two motors, and moves at half speed on one. */
const HIGH_LIFT_SURFACES: Consumers = [
  ['slats', 'green', 'blue'],
  ['flaps', 'green', 'yellow'],
];

const LANDING_EQUIPMENT: Consumers = [
  ['normal gear operation', 'green'],
  ['normal brakes', 'green'],
  ['autobrake', 'green'],
  ['alternate brakes (accumulator only)', 'yellow'],
  ['anti-skid', 'green', 'yellow'],
  ['nosewheel steering', 'yellow'],
];

export function getHydraulicLosses(lostSystems: HydraulicSystem[], activeIds: HydraulicToggles): LossGroup[] {
  const isLost = (system: HydraulicSystem): boolean => lostSystems.includes(system);
  const listLost = (consumers: Consumers): string[] =>
    consumers.filter(([, ...systems]) => systems.every(isLost)).map(([name]) => name);

  return removeEmptyGroups([
    {
      title: 'Flight controls',
      items: [
        ...selectApplicable([[lostSystems.length > 1, 'autopilot']]),
        ...listLost([...FLIGHT_CONTROLS, ...HIGH_LIFT_SURFACES]),
      ],
    },
    {
      title: 'Landing',
      items: [
        ...listLost(LANDING_EQUIPMENT),
        ...selectApplicable([
          [isLost('green') || activeIds.has('engine1'), 'reverser 1'],
          [isLost('yellow') || activeIds.has('engine2'), 'reverser 2'],
        ]),
      ],
    },
    {
      title: 'At half speed',
      items: HIGH_LIFT_SURFACES.filter(([, ...systems]) => systems.filter(isLost).length === 1).map(
        ([name]) => name,
      ),
    },
    {
      title: 'Electrical backup',
      items: selectApplicable([[activeIds.has('blueReservoir'), 'emergency generator']]),
    },
  ]);
}
