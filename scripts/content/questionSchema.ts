import { z } from 'zod';

import { idSchema, literalTextSchema, textSchema } from './fieldSchemas';
import { QUIZ_CATEGORIES, type QuestionTopic } from '../../src/domain/content/question';
import { SIGHT_VARIANTS } from '../../src/domain/content/sightPosition';

const pictureSchema = z.discriminatedUnion('type', [
  z.strictObject({
    type: z.literal('display'),
    displayId: idSchema,
    situationId: idSchema,
    calloutId: idSchema.optional(),
  }),
  z.strictObject({ type: z.literal('panel'), panelId: idSchema, controlId: idSchema.optional() }),
  z.strictObject({ type: z.literal('mcdu'), walkthroughId: idSchema, stepId: idSchema }),
  z.strictObject({ type: z.literal('sight'), positionId: idSchema, variant: z.enum(SIGHT_VARIANTS) }),
]);

const questionSchema = z.strictObject({
  id: idSchema,
  prompt: textSchema,
  answer: textSchema,
  distractors: z.array(textSchema).min(2).max(4),
  explanation: textSchema,
  link: literalTextSchema,
  picture: pictureSchema.optional(),
});

export const questionTopicSchema: z.ZodType<QuestionTopic> = z.strictObject({
  id: idSchema,
  title: literalTextSchema.max(32),
  category: z.enum(QUIZ_CATEGORIES),
  link: literalTextSchema,
  sourceIds: z.array(idSchema).min(1),
  questions: z.array(questionSchema).min(1),
});
