import { RENDER_ORDERS } from '../core/scenePart';

/** The render orders of the layers that lie on the ground and write no depth. */
export const GROUND_LAYERS = {
  terrain: RENDER_ORDERS.ground,
  pavement: RENDER_ORDERS.ground + 1,
  markings: RENDER_ORDERS.ground + 2,
  shadows: RENDER_ORDERS.ground + 3,
};
