import type { DoorsPageProps } from '../doors/DoorsPage';

export const DOORS_CLOSED: DoorsPageProps = {
  openDoorIds: [],
  areCabinSlidesArmed: true,
  oxygenPressurePsi: 1700,
};

export const DOORS_BOARDING: DoorsPageProps = {
  ...DOORS_CLOSED,
  openDoorIds: ['forwardLeftCabin', 'forwardCargo', 'aftCargo'],
  areCabinSlidesArmed: false,
};
