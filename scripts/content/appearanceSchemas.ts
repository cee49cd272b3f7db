import { z } from 'zod';

import { consoleAppearanceSchema } from './consoleAppearanceSchema';
import { idSchema, literalTextSchema } from './fieldSchemas';
import { printedLabelsShape, printedTextSchema } from './printedLabelsShape';
import {
  GUARD_TYPES,
  MARKING_COLORS,
  TOGGLE_CAPS,
  type ControlAppearance,
  type PanelMarking,
} from '../../src/domain/flightDeck/appearance';

const flagSchema = z.boolean().optional();
const lengthSchema = z.number().positive();
const positionLabelsSchema = z.array(z.string()).optional();
const legendsShape = {
  upperLegend: literalTextSchema.optional(),
  lowerLegend: literalTextSchema.optional(),
  isUnboxed: flagSchema,
};

export const controlAppearanceSchema: z.ZodType<ControlAppearance> = z.discriminatedUnion('type', [
  z.strictObject({
    type: z.literal('pushbutton'),
    ...printedLabelsShape,
    ...legendsShape,
    pressedPositionId: idSchema.optional(),
    guard: z.enum(GUARD_TYPES).optional(),
    isWireLocked: flagSchema,
  }),
  z.strictObject({ type: z.literal('annunciator'), ...printedLabelsShape, ...legendsShape }),
  z.strictObject({ type: z.literal('roundButton'), ...printedLabelsShape }),
  z.strictObject({ type: z.literal('fireButton'), ...printedLabelsShape, legend: literalTextSchema }),
  z.strictObject({
    type: z.literal('toggle'),
    ...printedLabelsShape,
    positionLabels: positionLabelsSchema,
    positionLabelSide: z.enum(['left', 'right']).optional(),
    isHorizontal: flagSchema,
    cap: z.enum(TOGGLE_CAPS).optional(),
  }),
  z.strictObject({
    type: z.literal('rotary'),
    ...printedLabelsShape,
    angles: z.array(z.number()).min(2),
    positionLabels: positionLabelsSchema,
  }),
  z.strictObject({
    type: z.literal('knob'),
    ...printedLabelsShape,
    sweep: z.tuple([z.number(), z.number()]),
    scale: z.array(z.string()),
    angles: z.array(z.number()).optional(),
  }),
  z.strictObject({
    type: z.literal('readout'),
    ...printedLabelsShape,
    value: z.string().regex(/^[\d.]+$/, 'Expected digits'),
    unit: literalTextSchema,
  }),
  z.strictObject({ type: z.literal('markedArea') }),
  consoleAppearanceSchema,
]);

const pointShape = { x: z.number(), y: z.number() };
const pointsSchema = z.array(z.tuple([z.number(), z.number()]));
const colorSchema = z.enum(MARKING_COLORS).optional();

export const panelMarkingSchema: z.ZodType<PanelMarking> = z.discriminatedUnion('type', [
  z.strictObject({
    type: z.literal('label'),
    ...pointShape,
    text: printedTextSchema,
    size: lengthSchema.optional(),
    anchor: z.enum(['start', 'end']).optional(),
    color: colorSchema,
    isVertical: flagSchema,
    boxWidth: lengthSchema.optional(),
  }),
  z.strictObject({
    type: z.literal('line'),
    points: pointsSchema.min(2),
    color: colorSchema,
    hasArrow: flagSchema,
  }),
  z.strictObject({
    type: z.literal('bracket'),
    ...pointShape,
    width: lengthSchema,
    text: literalTextSchema.optional(),
    color: colorSchema,
  }),
  z.strictObject({
    type: z.literal('box'),
    ...pointShape,
    width: lengthSchema,
    height: lengthSchema,
    color: colorSchema,
    isFilled: flagSchema,
    cornerRadius: lengthSchema.optional(),
  }),
  z.strictObject({ type: z.literal('outline'), points: pointsSchema.min(3) }),
  z.strictObject({ type: z.literal('screws'), points: pointsSchema.min(1), isRecessed: flagSchema }),
  z.strictObject({ type: z.literal('lamp'), ...pointShape, radius: lengthSchema }),
  z.strictObject({
    type: z.literal('breakers'),
    ...pointShape,
    pitch: lengthSchema,
    pattern: z.string().regex(/^[gb.]+$/, 'Expected only "g", "b" and "."'),
  }),
]);
