import { ENGINE_TOGGLES } from '../engines';
import type { Toggle } from '../systemModel';

export const HYDRAULIC_TOGGLES = [
  ...ENGINE_TOGGLES,
  { id: 'greenPump', kind: 'failure', label: 'Green pump' },
  { id: 'bluePump', kind: 'failure', label: 'Blue pump' },
  { id: 'yellowPump', kind: 'failure', label: 'Yellow pump' },
  { id: 'greenReservoir', kind: 'failure', label: 'Green leak' },
  { id: 'blueReservoir', kind: 'failure', label: 'Blue leak' },
  { id: 'yellowReservoir', kind: 'failure', label: 'Yellow leak' },
  { id: 'ptuOff', kind: 'selection', label: 'PTU OFF' },
  { id: 'yellowElectricPumpOn', kind: 'selection', label: 'Y ELEC PUMP ON' },
  { id: 'ratOn', kind: 'selection', label: 'RAT MAN ON' },
] as const satisfies Toggle<string>[];

export type HydraulicToggleId = (typeof HYDRAULIC_TOGGLES)[number]['id'];
export type HydraulicToggles = ReadonlySet<HydraulicToggleId>;
