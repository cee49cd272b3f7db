import { z } from 'zod';

import { idSchema, literalTextSchema, textSchema } from './fieldSchemas';
import type { GlossaryTerm } from '../../src/domain/content/glossaryTerm';

export const glossarySchema: z.ZodType<GlossaryTerm[]> = z.array(
  z.strictObject({
    id: idSchema,
    term: literalTextSchema,
    expansion: literalTextSchema.optional(),
    aliases: z.array(literalTextSchema).min(1).optional(),
    definition: textSchema,
    link: literalTextSchema.optional(),
  }),
);
