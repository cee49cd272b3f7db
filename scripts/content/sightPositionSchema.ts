import { z } from 'zod';

import { idSchema, literalTextSchema, textSchema } from './fieldSchemas';
import { SIGHT_VARIANTS, type SightPosition } from '../../src/domain/content/sightPosition';

export const sightPositionSchema: z.ZodType<SightPosition> = z.strictObject({
  id: idSchema,
  title: literalTextSchema,
  order: z.int(),
  frames: z.array(z.strictObject({ id: z.enum(SIGHT_VARIANTS), correctionText: textSchema })).length(3),
  sourceIds: z.array(idSchema).min(1),
});
