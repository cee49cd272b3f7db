import { z } from 'zod';

import { idSchema, literalTextSchema, textSchema } from './fieldSchemas';
import {
  APPROACH_CATEGORIES,
  CALLOUT_SPEAKERS,
  MINIMUM_TYPES,
  NAVAID_TYPES,
  PROFILE_FEATURES,
  type Approach,
} from '../../src/domain/content/approach';

const heightFtSchema = z.int().positive();
const sentenceSchema = textSchema.max(260);
const whenSchema = literalTextSchema.max(48);
const modeSchema = literalTextSchema.max(9);
const drawingLabelSchema = literalTextSchema.max(20);
const alternativeTextSchema = literalTextSchema.max(320);

const minimumSchema = z
  .strictObject({
    label: literalTextSchema.max(16),
    condition: literalTextSchema.max(48).optional(),
    type: z.enum(MINIMUM_TYPES),
    heightFt: heightFtSchema.optional(),
    visibility: literalTextSchema.max(14),
  })
  .refine(
    ({ type, heightFt }) => (type === 'none') === (heightFt === undefined),
    'Expected heightFt if and only if type is not "none"',
  );

const fmaColumnSchema = z.strictObject({ engaged: modeSchema.optional(), armed: modeSchema.optional() });

const fmaStateSchema = z
  .strictObject({
    when: whenSchema,
    thrust: fmaColumnSchema.optional(),
    vertical: fmaColumnSchema.optional(),
    lateral: fmaColumnSchema.optional(),
    commonMode: modeSchema.optional(),
    capability: z.array(modeSchema).min(1).max(2).optional(),
  })
  .refine(
    ({ commonMode, vertical, lateral }) => !(commonMode && (vertical || lateral)),
    'Expected no vertical or lateral column with commonMode',
  );

const pointShape = { label: drawingLabelSchema, text: sentenceSchema };
const labelledDistanceSchema = z.strictObject({ label: drawingLabelSchema, distanceNm: z.number() });

const profileSchema = z.strictObject({
  view: z.literal('profile'),
  alternativeText: alternativeTextSchema,
  startDistanceNm: z.number().positive(),
  platformHeightFt: heightFtSchema.optional(),
  minimumLine: z.strictObject({ label: drawingLabelSchema, heightFt: heightFtSchema }),
  goAroundHeightFt: heightFtSchema,
  navaid: z.strictObject({ type: z.enum(NAVAID_TYPES), distanceNm: z.number() }),
  outboundHeightFt: heightFtSchema.optional(),
  stepDowns: z
    .array(
      z.strictObject({ startDistanceNm: z.number(), endDistanceNm: z.number(), heightFt: heightFtSchema }),
    )
    .optional(),
  isAutoland: z.boolean().optional(),
  features: z.array(z.enum(PROFILE_FEATURES)).optional(),
  fixes: z.array(labelledDistanceSchema),
  modes: z.array(labelledDistanceSchema.partial({ label: true })).min(1),
  points: z
    .array(z.strictObject({ ...pointShape, distanceNm: z.number(), isOverhead: z.boolean().optional() }))
    .min(4)
    .max(7),
});

const positionSchema = z.tuple([z.number(), z.number()]);

const planSchema = z.strictObject({
  view: z.literal('plan'),
  alternativeText: alternativeTextSchema,
  track: z.array(positionSchema).min(2),
  goAroundTrack: z.array(positionSchema).min(2),
  turnRadiusNm: z.number().positive(),
  instrumentFinal: z.tuple([positionSchema, positionSchema]).optional(),
  dimensions: z.array(
    z.strictObject({ label: drawingLabelSchema, start: positionSchema, end: positionSchema }),
  ),
  points: z
    .array(z.strictObject({ ...pointShape, position: positionSchema }))
    .min(4)
    .max(7),
});

export const approachSchema: z.ZodType<Approach> = z
  .strictObject({
    id: idSchema,
    title: literalTextSchema.max(24),
    order: z.int(),
    category: z.enum(APPROACH_CATEGORIES),
    summary: literalTextSchema.max(80),
    description: z.array(textSchema.max(480)).min(1).max(3),
    setupWalkthroughId: idSchema.optional(),
    minimums: z.array(minimumSchema).min(2).max(6),
    minimumsNote: textSchema.max(360),
    equipment: z.array(sentenceSchema).min(2),
    visualReferences: z.array(sentenceSchema).min(2),
    fmaSequence: z.array(fmaStateSchema).min(2),
    callouts: z
      .array(
        z.strictObject({ when: whenSchema, who: z.enum(CALLOUT_SPEAKERS), words: literalTextSchema.max(60) }),
      )
      .min(4),
    goAroundCriteria: z.array(sentenceSchema).min(3),
    commonErrors: z.array(z.strictObject({ error: textSchema.max(80), correction: sentenceSchema })).min(3),
    drawing: z.discriminatedUnion('view', [profileSchema, planSchema]),
    sourceIds: z.array(idSchema).min(1),
  })
  .refine(
    ({ id, category, setupWalkthroughId }) =>
      setupWalkthroughId === (category === 'visual' ? undefined : `setup-${id}`),
    'Expected setupWalkthroughId "setup-<id>" if and only if category is not "visual"',
  );
