import { Group } from 'three';

import type { CockpitPart, PartContext } from '../core/scenePart';

export function createCockpit(_context: PartContext): CockpitPart {
  return { object: new Group(), findControlId: () => undefined };
}
