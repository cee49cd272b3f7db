import { z } from 'zod';

import { idSchema, literalTextSchema, textSchema } from './fieldSchemas';
import { SIGHT_VARIANTS, type SightPosition } from '../../src/domain/content/sightPosition';
import { SIGHT_POSITION_IDS } from '../../src/domain/sightPicture/frameGeometry';

export const sightPositionSchema: z.ZodType<SightPosition> = z.strictObject({
  id: z.enum(SIGHT_POSITION_IDS),
  title: literalTextSchema,
  order: z.int(),
  configuration: literalTextSchema,
  papiNote: textSchema,
  frames: z
    .array(
      z.strictObject({
        id: z.enum(SIGHT_VARIANTS),
        title: literalTextSchema,
        cueText: textSchema,
        correctionText: textSchema,
      }),
    )
    .length(3),
  sourceIds: z.array(idSchema).min(1),
});
