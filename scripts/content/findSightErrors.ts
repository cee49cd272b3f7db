import { findTextErrors, type TextField } from './findTextErrors';
import type { LimitLookup } from '../../src/domain/content/limit';
import type { SightPosition } from '../../src/domain/content/sightPosition';

export function findSightErrors(position: SightPosition, getLimit: LimitLookup): string[] {
  return findTextErrors(
    position.frames.map((frame): TextField => [frame.correctionText, 300]),
    getLimit,
  );
}
