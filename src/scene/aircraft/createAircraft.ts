import { Group } from 'three';

import { createOwnAircraft } from './createOwnAircraft';
import { createParkedAircraft, getParkedMatrices } from './createParkedAircraft';
import { createShadows } from './createShadows';
import type { PartContext, ScenePart } from '../core/scenePart';

export function createAircraft(context: PartContext): ScenePart {
  const ownAircraft = createOwnAircraft(context);
  const parkedMatrices = getParkedMatrices();
  const shadows = createShadows(context, parkedMatrices);
  return {
    object: new Group().add(
      ownAircraft.object,
      createParkedAircraft(context, parkedMatrices),
      shadows.object,
    ),
    update: (frame) => {
      ownAircraft.update(frame);
      shadows.update(frame);
    },
  };
}
