import { ENGINE_TOGGLES } from '../engines';
import type { Toggle } from '../systemModel';

export const FUEL_TOGGLES = [
  { id: 'leftPump1', kind: 'failure', label: 'L pump 1' },
  { id: 'leftPump2', kind: 'failure', label: 'L pump 2' },
  { id: 'leftCenterPump', kind: 'failure', label: 'CTR pump 1' },
  { id: 'rightCenterPump', kind: 'failure', label: 'CTR pump 2' },
  { id: 'rightPump1', kind: 'failure', label: 'R pump 1' },
  { id: 'rightPump2', kind: 'failure', label: 'R pump 2' },
  ...ENGINE_TOGGLES,
  { id: 'crossfeedOn', kind: 'selection', label: 'X FEED ON' },
  { id: 'centerTankEmpty', kind: 'selection', label: 'Centre tank empty' },
  { id: 'leftPumpsOff', kind: 'selection', label: 'L PUMPS OFF' },
  { id: 'centerPumpsOff', kind: 'selection', label: 'CTR PUMPS OFF' },
  { id: 'rightPumpsOff', kind: 'selection', label: 'R PUMPS OFF' },
  { id: 'apuOn', kind: 'selection', label: 'APU ON' },
] as const satisfies Toggle<string>[];

export type FuelToggleId = (typeof FUEL_TOGGLES)[number]['id'];
export type FuelToggles = ReadonlySet<FuelToggleId>;
