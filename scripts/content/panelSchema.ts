import { z } from 'zod';

import { controlAppearanceSchema, panelMarkingSchema } from './appearanceSchemas';
import { idSchema, literalTextSchema, rectSchema, textSchema } from './fieldSchemas';
import { DECK_AREAS, LIGHT_COLORS, type Panel } from '../../src/domain/flightDeck/panel';

const positionSchema = z.strictObject({
  id: idSchema,
  label: literalTextSchema,
  meaning: textSchema,
  litLegends: z.array(literalTextSchema).min(1).optional(),
  isMomentary: z.boolean().optional(),
});

const controlSchema = z.strictObject({
  id: idSchema,
  name: literalTextSchema,
  frame: rectSchema,
  appearance: controlAppearanceSchema,
  description: textSchema,
  usage: textSchema,
  positions: z.array(positionSchema),
  defaultPositionId: idSchema.optional(),
  lights: z.array(
    z.strictObject({ legend: literalTextSchema, color: z.enum(LIGHT_COLORS), meaning: textSchema }),
  ),
  displayId: idSchema.optional(),
});

const placementSchema = z.strictObject({ x: z.number(), y: z.number(), isMirrored: z.boolean().optional() });

export const panelSchema: z.ZodType<Panel> = z.strictObject({
  id: idSchema,
  title: literalTextSchema,
  area: z.enum(DECK_AREAS),
  summary: textSchema,
  width: z.number().positive(),
  height: z.number().positive(),
  placements: z.tuple([placementSchema], placementSchema),
  controls: z.array(controlSchema),
  markings: z.array(panelMarkingSchema),
  sourceIds: z.array(idSchema).min(1),
});
