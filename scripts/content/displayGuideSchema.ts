import { z } from 'zod';

import { idSchema, literalTextSchema, rectSchema, textSchema } from './fieldSchemas';
import { mcduSetupSchema } from './walkthroughSchema';
import { DISPLAY_GROUPS, type DisplayGuide } from '../../src/domain/content/displayGuide';

const situationSchema = z.strictObject({
  id: idSchema,
  label: literalTextSchema,
  description: textSchema,
  mcduSetup: mcduSetupSchema.optional(),
});

export const displayGuideSchema: z.ZodType<DisplayGuide> = z.strictObject({
  id: idSchema,
  title: literalTextSchema,
  group: z.enum(DISPLAY_GROUPS),
  order: z.int(),
  summary: literalTextSchema,
  situations: z.tuple([situationSchema], situationSchema),
  callouts: z.array(
    z.strictObject({
      id: idSchema,
      title: literalTextSchema,
      text: textSchema,
      targets: z.record(idSchema, rectSchema),
    }),
  ),
  sourceIds: z.array(idSchema).min(1),
});
