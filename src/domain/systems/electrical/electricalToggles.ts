import { ENGINE_TOGGLES } from '../engines';
import type { Toggle } from '../systemModel';

export const ELECTRICAL_TOGGLES = [
  { id: 'generator1', kind: 'failure', label: 'GEN 1' },
  { id: 'generator2', kind: 'failure', label: 'GEN 2' },
  { id: 'ac1', kind: 'failure', label: 'AC BUS 1' },
  { id: 'ac2', kind: 'failure', label: 'AC BUS 2' },
  { id: 'tr1', kind: 'failure', label: 'TR 1' },
  { id: 'tr2', kind: 'failure', label: 'TR 2' },
  { id: 'dcEssential', kind: 'failure', label: 'DC ESS BUS' },
  { id: 'emergencyGenerator', kind: 'failure', label: 'EMER GEN' },
  ...ENGINE_TOGGLES,
  { id: 'apuOn', kind: 'selection', label: 'APU ON' },
  { id: 'essentialFeedAlternate', kind: 'selection', label: 'AC ESS FEED ALTN' },
  { id: 'busTieOff', kind: 'selection', label: 'BUS TIE OFF' },
] as const satisfies Toggle<string>[];

export type ElectricalToggleId = (typeof ELECTRICAL_TOGGLES)[number]['id'];
export type ElectricalToggles = ReadonlySet<ElectricalToggleId>;
