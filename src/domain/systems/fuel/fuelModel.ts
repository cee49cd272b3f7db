import { assessFuelFeed } from './assessFuelFeed';
import { FUEL_TOGGLES, type FuelToggleId } from './fuelToggles';
import type { SystemModel } from '../systemModel';

export const FUEL_MODEL: SystemModel<FuelToggleId> = {
  toggles: FUEL_TOGGLES,
  scenarios: [
    { title: 'One wing pump', activeIds: ['centerTankEmpty', 'leftPump1'] },
    { title: 'Gravity feed', activeIds: ['centerTankEmpty', 'leftPump1', 'leftPump2'] },
    { title: 'One centre pump', activeIds: ['leftCenterPump'] },
    { title: 'Both centre pumps', activeIds: ['leftCenterPump', 'rightCenterPump'] },
    { title: 'Engine 1 out', activeIds: ['centerTankEmpty', 'engine1'] },
    { title: 'Balancing', activeIds: ['centerTankEmpty', 'crossfeedOn', 'leftPumpsOff', 'centerPumpsOff'] },
  ],
  articleId: 'fuel',
  assumptions: [
    'The aircraft is in the cruise with the slats in. Time does not pass, so the quantities stay as shown.',
    'The centre tank has electric pumps that feed the engines. Later aircraft have jet pumps, which transfer its fuel to the wings instead.',
    'A failed engine has been shut down, which closes its low pressure valve.',
  ],
  assess: assessFuelFeed,
};
