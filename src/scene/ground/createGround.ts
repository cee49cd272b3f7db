import { Group } from 'three';

import type { PartContext, ScenePart } from '../core/scenePart';

export function createGround(_context: PartContext): ScenePart {
  return { object: new Group() };
}
