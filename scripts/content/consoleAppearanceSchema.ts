import { z } from 'zod';

import { literalTextSchema } from './fieldSchemas';
import { printedLabelsShape, printedTextSchema } from './printedLabelsShape';
import {
  FIXED_APPEARANCE_TYPES,
  KEY_INDICATORS,
  PUSH_PULL_CAPS,
  SCREEN_PICTURES,
  SLOT_LEVER_HANDLES,
} from '../../src/domain/flightDeck/consoleAppearance';

const indicatorSchema = z.enum(KEY_INDICATORS).optional();
const sideSchema = z.enum(['left', 'right']);

export const consoleAppearanceSchema = z.discriminatedUnion('type', [
  z.strictObject({ type: z.literal('screen'), picture: z.enum(SCREEN_PICTURES) }),
  z.strictObject({
    type: z.literal('key'),
    ...printedLabelsShape,
    legend: z.string(),
    indicator: indicatorSchema,
    isRed: z.boolean().optional(),
    hasClearGuard: z.boolean().optional(),
  }),
  z.strictObject({
    type: z.literal('keypad'),
    rows: z.array(z.array(z.string().nullable()).min(1)).min(1),
    keyWidth: z.number().positive(),
    keyHeight: z.number().positive(),
    isRound: z.boolean().optional(),
    indicator: indicatorSchema,
    keyIndexes: z.array(z.int().nonnegative()).optional(),
  }),
  z.strictObject({
    type: z.literal('segmentWindow'),
    ...printedLabelsShape,
    value: z.string().regex(/^[\dL\-.:* ]*$/, 'Expected only digits, "L", "-", ".", ":", "*" and spaces'),
    caption: printedTextSchema.optional(),
  }),
  z.strictObject({
    type: z.literal('pushPullKnob'),
    ...printedLabelsShape,
    cap: z.enum(PUSH_PULL_CAPS),
    legend: printedTextSchema.optional(),
    ringLabels: z.tuple([literalTextSchema, literalTextSchema]).optional(),
  }),
  z.strictObject({ type: z.literal('dimmer'), ...printedLabelsShape, endLabel: literalTextSchema }),
  z.strictObject({ type: z.literal('audioKnobs'), labels: z.array(literalTextSchema).min(1) }),
  z.strictObject({
    type: z.literal('slotLever'),
    handle: z.enum(SLOT_LEVER_HANDLES),
    stops: z.array(z.number().positive()),
    positionLabels: z.array(z.string()),
  }),
  z.strictObject({ type: z.literal('thrustLever'), side: sideSchema }),
  z.strictObject({
    type: z.literal('trimWheel'),
    trimAngles: z.array(z.number()),
    secondWheelOffset: z.number().positive(),
  }),
  z.strictObject({
    type: z.literal('engineMaster'),
    ...printedLabelsShape,
    legend: printedTextSchema,
    positionLabelSide: sideSchema,
  }),
  z.strictObject({ type: z.literal('pedals'), part: z.enum(['brake', 'rudder']) }),
  z.strictObject({ type: z.enum(FIXED_APPEARANCE_TYPES) }),
]);
