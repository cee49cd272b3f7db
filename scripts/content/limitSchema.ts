import { z } from 'zod';

import { idSchema, literalTextSchema } from './fieldSchemas';
import { LIMIT_UNITS, type LimitTopic } from '../../src/domain/content/limit';

const limitSchema = z.strictObject({
  id: idSchema,
  label: literalTextSchema,
  value: z.number(),
  unit: z.enum(LIMIT_UNITS),
  variant: z.literal('a320ceo'),
  sourceId: idSchema,
});

export const limitTopicSchema: z.ZodType<LimitTopic> = z.strictObject({
  id: idSchema,
  title: literalTextSchema,
  order: z.int(),
  limits: z.array(limitSchema).min(1),
});
