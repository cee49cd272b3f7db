import { assessHydraulics } from './assessHydraulics';
import { HYDRAULIC_TOGGLES, type HydraulicToggleId } from './hydraulicToggles';
import type { SystemModel } from '../systemModel';

export const HYDRAULIC_MODEL: SystemModel<HydraulicToggleId> = {
  toggles: HYDRAULIC_TOGGLES,
  scenarios: [
    { title: 'Engine 1 out', activeIds: ['engine1'] },
    { title: 'Green fluid lost', activeIds: ['greenReservoir'] },
    { title: 'Green + yellow', activeIds: ['greenReservoir', 'yellowPump'] },
    { title: 'Green + blue', activeIds: ['greenReservoir', 'bluePump', 'ptuOff'] },
    { title: 'Blue + yellow', activeIds: ['blueReservoir', 'yellowReservoir', 'ptuOff'] },
    { title: 'Both engines out', activeIds: ['engine1', 'engine2'] },
  ],
  articleId: 'hydraulics',
  assumptions: [
    'The aircraft is in flight with the APU off, and each failure has settled.',
    'A leak has emptied its reservoir. A failed engine gives no pressure, although a real one gives some while it windmills.',
    'Nosewheel steering is on yellow. Early aircraft steer on green.',
  ],
  assess: assessHydraulics,
};
