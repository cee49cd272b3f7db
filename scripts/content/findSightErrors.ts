import { findTextErrors, type TextField } from './findTextErrors';
import type { LimitLookup } from '../../src/domain/content/limit';
import { SIGHT_VARIANTS, type SightPosition } from '../../src/domain/content/sightPosition';

export function findSightErrors({ frames, papiNote }: SightPosition, getLimit: LimitLookup): string[] {
  const missingVariants = SIGHT_VARIANTS.filter((variant) => !frames.some(({ id }) => id === variant));
  const frameFields = frames.flatMap((frame): TextField[] => [
    [frame.title, 32],
    [frame.cueText, 200],
    [frame.correctionText, 300],
  ]);
  return [
    ...missingVariants.map((variant) => `No frame for variant "${variant}"`),
    ...findTextErrors([[papiNote, 160], ...frameFields], getLimit),
  ];
}
