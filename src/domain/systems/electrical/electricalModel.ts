import { assessElectrics } from './assessElectrics';
import { ELECTRICAL_TOGGLES, type ElectricalToggleId } from './electricalToggles';
import type { SystemModel } from '../systemModel';

export const ELECTRICAL_MODEL: SystemModel<ElectricalToggleId> = {
  toggles: ELECTRICAL_TOGGLES,
  scenarios: [
    { title: 'One generator', activeIds: ['generator1'] },
    { title: 'APU takes over', activeIds: ['generator1', 'apuOn'] },
    { title: 'AC BUS 1 fault', activeIds: ['ac1'] },
    { title: 'Both TRs', activeIds: ['tr1', 'tr2'] },
    { title: 'Emergency', activeIds: ['generator1', 'generator2'] },
    { title: 'On batteries', activeIds: ['generator1', 'generator2', 'emergencyGenerator'] },
  ],
  articleId: 'electrical',
  assumptions: [
    'The aircraft is in flight, and each failure has settled. Loads and currents are illustrative.',
    'A failed AC bus is isolated together with its generator.',
    'AC ESS FEED is manual. Some aircraft make that transfer by themselves.',
    'The lists name the main losses. The STATUS page of a real aircraft is longer.',
  ],
  assess: assessElectrics,
};
