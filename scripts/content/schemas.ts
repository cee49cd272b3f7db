import { z } from 'zod';

import { idSchema, literalTextSchema, textSchema } from './fieldSchemas';
import type { Phase } from '../../src/domain/content/manifest';
import {
  AIRCRAFT_SYSTEMS,
  CREW_ROLES,
  SEVERITY_TAGS,
  type AbnormalProcedure,
  type NormalProcedure,
  type Step,
} from '../../src/domain/content/procedure';
import { FLIGHT_DATA_FIELDS } from '../../src/domain/flightData/flightData';

const positionsSchema = z.record(idSchema, idSchema).optional();
const timerSecondsSchema = z.int().positive().optional();

const stepSchema: z.ZodType<Step> = z.lazy(() =>
  z.discriminatedUnion('type', [
    z.strictObject({
      type: z.literal('item'),
      id: idSchema,
      challenge: textSchema,
      response: textSchema,
      explanation: textSchema,
      controls: z.array(
        z.strictObject({
          controlId: idSchema,
          positionId: idSchema.optional(),
          otherPositionIds: z.array(idSchema).optional(),
          isUnchanged: z.boolean().optional(),
        }),
      ),
      isChoice: z.boolean().optional(),
      resultingPositions: positionsSchema,
      role: z.enum(CREW_ROLES).optional(),
      isMemoryItem: z.boolean().optional(),
      timerSeconds: timerSecondsSchema,
      flightDataFields: z.array(z.enum(FLIGHT_DATA_FIELDS)).min(1).optional(),
    }),
    z.strictObject({
      type: z.literal('condition'),
      id: idSchema,
      question: textSchema,
      timerSeconds: timerSecondsSchema,
      branches: z
        .array(z.strictObject({ id: idSchema, label: textSchema, steps: z.array(stepSchema) }))
        .min(2)
        .max(4),
    }),
    z.strictObject({ type: z.enum(['heading', 'note', 'caution']), id: idSchema, text: textSchema }),
    z.strictObject({ type: z.literal('link'), id: idSchema, procedureId: idSchema, text: textSchema }),
  ]),
);

const procedureShape = {
  id: idSchema,
  title: literalTextSchema,
  sourceIds: z.array(idSchema).min(1),
  steps: z.array(stepSchema).min(1),
};

export const normalProcedureSchema: z.ZodType<NormalProcedure> = z.strictObject({
  ...procedureShape,
  type: z.enum(['checklist', 'flow', 'supplementary']),
  summary: textSchema,
  isAppOriginal: z.boolean().optional(),
});

export const abnormalProcedureSchema: z.ZodType<AbnormalProcedure> = z.strictObject({
  ...procedureShape,
  type: z.literal('abnormal'),
  tag: z.enum(SEVERITY_TAGS),
  system: z.enum(AIRCRAFT_SYSTEMS),
  ecamTitle: literalTextSchema.optional(),
  aliases: z.array(literalTextSchema),
  condition: textSchema,
  objective: textSchema,
  precedingFlowId: idSchema,
  initialPositions: positionsSchema,
  panelAssumption: literalTextSchema.max(80).optional(),
});

export const phasesSchema: z.ZodType<Phase[]> = z
  .array(
    z.strictObject({
      id: idSchema,
      title: literalTextSchema,
      summary: literalTextSchema,
      flowId: idSchema,
      checklistId: idSchema,
      supplementaryId: idSchema.optional(),
    }),
  )
  .length(12);

export const sourcesSchema = z.array(
  z.strictObject({ id: idSchema, title: textSchema, location: textSchema }),
);
export const pronunciationsSchema = z.record(textSchema, textSchema);
export const versionSchema = z.strictObject({ contentVersion: z.int().positive() });
