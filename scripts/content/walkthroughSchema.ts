import { z } from 'zod';

import { idSchema, literalTextSchema, textSchema } from './fieldSchemas';
import { WALKTHROUGH_GROUPS, type Walkthrough } from '../../src/domain/content/walkthrough';
import { MCDU_SCENARIOS } from '../../src/domain/mcdu/createMcdu';
import { MCDU_KEYS } from '../../src/domain/mcdu/keys';
import { MESSAGE_COLORS, type McduMessage } from '../../src/domain/mcdu/messages';

const keyTokensSchema = z.array(
  z.union([z.enum(MCDU_KEYS), z.strictObject({ type: z.string().regex(/^[A-Z0-9./+ -]+$/) })]),
);

export const mcduSetupSchema = z.strictObject({ scenario: z.enum(MCDU_SCENARIOS), keys: keyTokensSchema });

const stepSchema = z.strictObject({
  id: idSchema,
  title: literalTextSchema.max(36),
  task: literalTextSchema.max(110),
  keys: keyTokensSchema.min(1).max(6),
  explanation: textSchema,
  expectedMessage: z.enum(Object.keys(MESSAGE_COLORS) as McduMessage[]).optional(),
});

export const walkthroughSchema: z.ZodType<Walkthrough> = z.strictObject({
  id: idSchema,
  title: literalTextSchema.max(32),
  group: z.enum(WALKTHROUGH_GROUPS),
  order: z.int(),
  summary: literalTextSchema.max(90),
  setup: mcduSetupSchema,
  steps: z.tuple([stepSchema], stepSchema),
  sourceIds: z.array(idSchema).min(1),
});
