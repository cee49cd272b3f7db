import { z } from 'zod';

import { idSchema, literalTextSchema } from './fieldSchemas';
import { BASELINE_VARIANT } from '../../src/domain/content/aircraftVariant';
import { LIMIT_DRAWINGS, LIMIT_UNITS, type LimitTopic } from '../../src/domain/content/limit';

const noteSchema = literalTextSchema
  .max(120)
  .refine(
    (note) => !/\d\s?kg\b/.test(note),
    'Expected no weight, since a note does not follow the kg/lb setting',
  )
  .optional();

const variantFigureSchema = z
  .strictObject({ value: z.number().nullable(), sourceId: idSchema.optional(), note: noteSchema })
  .refine(({ value, note }) => value !== null || note !== undefined, 'Expected a note with a null value')
  .optional();

const limitSchema = z.strictObject({
  id: idSchema,
  groupId: idSchema,
  label: literalTextSchema,
  value: z.number(),
  unit: z.enum(LIMIT_UNITS),
  variant: z.literal(BASELINE_VARIANT),
  sourceId: idSchema,
  note: noteSchema,
  isReferenceOnly: z.literal(true).optional(),
  variants: z
    .strictObject({ a319: variantFigureSchema, a321: variantFigureSchema, a320neo: variantFigureSchema })
    .optional(),
});

const labelledLimitSchema = z.strictObject({ limitId: idSchema, label: literalTextSchema.max(14) });

const groupSchema = z.strictObject({
  id: idSchema,
  title: literalTextSchema,
  note: noteSchema,
  bars: z.array(labelledLimitSchema).min(2).optional(),
  drawing: z.enum(LIMIT_DRAWINGS).optional(),
});

export const limitTopicSchema: z.ZodType<LimitTopic> = z.strictObject({
  id: idSchema,
  title: literalTextSchema,
  order: z.int(),
  headline: labelledLimitSchema,
  groups: z.array(groupSchema).min(1),
  limits: z.array(limitSchema).min(1),
});
