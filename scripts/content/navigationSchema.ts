import { z } from 'zod';

import {
  APPROACH_TYPES,
  CONSTRAINT_TYPES,
  NAVAID_TYPES,
  TURN_DIRECTIONS,
  type NavigationDatabase,
} from '../../src/domain/navigation/navigationDatabase';

function createIdentSchema(maxLength: number): z.ZodString {
  return z
    .string()
    .regex(/^[A-Z0-9]+$/, 'Expected upper-case letters and digits')
    .max(maxLength);
}

const fixIdentSchema = createIdentSchema(5);
const procedureIdentSchema = createIdentSchema(7);
const airportIdentSchema = z.string().regex(/^X[A-Z]{3}$/, 'Expected a code with the unassigned prefix X');
const runwayIdentSchema = z.string().regex(/^\d\d[LRC]?$/, 'Expected a runway designator');
const courseSchema = z.int().min(1).max(360);
const positionSchema = z.strictObject({
  latitudeDeg: z.number().min(-90).max(90),
  longitudeDeg: z.number().min(-180).max(180),
});
const stationShape = { ident: createIdentSchema(4), frequency: z.number().positive() };

const legsSchema = z
  .array(
    z.strictObject({
      fixIdent: fixIdentSchema,
      altitudeConstraint: z
        .strictObject({ type: z.enum(CONSTRAINT_TYPES), altitudeFt: z.int().positive() })
        .optional(),
      speedConstraintKt: z.int().positive().optional(),
    }),
  )
  .min(1);
const transitionSchema = z.strictObject({ ident: procedureIdentSchema, legs: legsSchema });
const terminalProcedureSchema = transitionSchema.extend({
  runwayIdents: z.array(runwayIdentSchema).min(1),
  transitions: z.array(transitionSchema).max(2),
});

const airportSchema = z.strictObject({
  ident: airportIdentSchema,
  name: z.string().min(1),
  position: positionSchema,
  elevationFt: z.int().nonnegative(),
  transitionAltitudeFt: z.int().positive(),
  runways: z
    .array(
      z.strictObject({
        ident: runwayIdentSchema,
        position: positionSchema,
        courseDeg: courseSchema,
        lengthM: z.int().positive(),
        localizer: z.strictObject(stationShape).optional(),
      }),
    )
    .min(1),
  sids: z.array(terminalProcedureSchema),
  stars: z.array(terminalProcedureSchema),
  approaches: z.array(
    transitionSchema.extend({
      type: z.enum(APPROACH_TYPES),
      runwayIdent: runwayIdentSchema,
      navaidIdent: stationShape.ident.optional(),
      vias: z.array(transitionSchema).max(3),
      missedApproachLegs: legsSchema,
    }),
  ),
});

export const navigationDatabaseSchema: z.ZodType<NavigationDatabase> = z.strictObject({
  ident: createIdentSchema(10),
  validity: z.string().regex(/^\d\d[A-Z]{3}-\d\d[A-Z]{3}$/, 'Expected dates like 28NOV-25DEC'),
  airports: z.array(airportSchema).min(1),
  navaids: z.array(z.strictObject({ ...stationShape, type: z.enum(NAVAID_TYPES), position: positionSchema })),
  waypoints: z.array(z.strictObject({ ident: fixIdentSchema, position: positionSchema })),
  airways: z.array(z.strictObject({ ident: fixIdentSchema, fixIdents: z.array(fixIdentSchema).min(2) })),
  holds: z.array(
    z.strictObject({
      fixIdent: fixIdentSchema,
      inboundCourseDeg: courseSchema,
      turnDirection: z.enum(TURN_DIRECTIONS),
    }),
  ),
  companyRoutes: z.array(
    z.strictObject({
      ident: createIdentSchema(10),
      originIdent: airportIdentSchema,
      destinationIdent: airportIdentSchema,
      firstFixIdent: fixIdentSchema,
      segments: z.array(z.strictObject({ airwayIdent: fixIdentSchema, toIdent: fixIdentSchema })).max(3),
    }),
  ),
});
