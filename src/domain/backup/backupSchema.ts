import { z } from 'zod';

import { BACKUP_FORMAT, BACKUP_VERSION, omitDeviceSettings, type Backup } from './backup';
import { CONTENT_KINDS } from '../content/contentRef';
import { QUIZ_CATEGORIES } from '../content/question';
import { MINIMUMS_REFERENCES, TRIM_REFERENCES } from '../flightData/fieldParsers';
import { FLIGHT_DATA_FIELDS } from '../flightData/flightData';
import { getNoteLength, MAX_NOTE_LENGTH, normalizeNoteText } from '../userData/note';
import { parseSettings } from '../userData/settings';

// The ranges are at least as strict as the tables' constraints, so that a valid backup always saves.
const id = z.string().min(1).max(300);
const title = z.string().max(2000);
const count = z.int32().nonnegative();
const day = z.int32();
const grade = z.enum(['again', 'hard', 'good']);
/** Normalised to UTC, in which times sort as text. */
const timestamp = z.iso.datetime({ offset: true }).transform((text) => new Date(text).toISOString());
const contentRef = z.object({ kind: z.enum(CONTENT_KINDS), id, itemId: id.nullable() });

function createReferencedValueSchema(references: readonly string[]): z.ZodOptional<z.ZodString> {
  return z
    .string()
    .regex(new RegExp(`^(${references.join('|')}) \\d+(\\.\\d+)?$`))
    .optional();
}

const flightData = z.object({
  ...Object.fromEntries(FLIGHT_DATA_FIELDS.map((field) => [field, z.string().min(1).max(16).optional()])),
  fuel: z
    .string()
    .regex(/^\d+(\.\d+)?$/)
    .optional(),
  trim: createReferencedValueSchema(TRIM_REFERENCES),
  minimums: createReferencedValueSchema(MINIMUMS_REFERENCES),
});

const run = z.object({
  checklistId: id,
  status: z.enum(['notStarted', 'inProgress', 'complete']),
  updatedAt: timestamp,
  tickedItemIds: z.array(id),
  skippedStepIds: z.array(id),
  branchSelections: z.record(id, id),
});

const note = z.object({
  contentRef,
  contentTitle: title,
  itemTitle: title.nullable(),
  text: z
    .string()
    .transform(normalizeNoteText)
    .refine((text) => text !== '' && getNoteLength(text) <= MAX_NOTE_LENGTH),
  updatedAt: timestamp,
});

const practiceResult = z.object({
  id,
  contentRef,
  isGuided: z.boolean(),
  // Negative if the clock was set back during the exercise.
  durationMs: z.int(),
  stepCount: count,
  errorRefs: z.array(contentRef),
  finishedAt: timestamp,
});

const quizAttempt = z
  .object({
    id,
    category: z.enum([...QUIZ_CATEGORIES, 'all']),
    title,
    isExam: z.boolean(),
    total: count.positive(),
    correct: count,
    misses: z.array(z.object({ questionId: id, option: z.string().nullable() })),
    finishedAt: timestamp,
  })
  .refine(({ correct, total }) => correct <= total);

const reviewCard = z.object({
  key: id,
  stability: z.number().min(0.001),
  difficulty: z.number().min(1).max(10),
  firstReviewDay: day,
  lastReviewDay: day,
  lastGrade: grade,
  reviewCount: count.positive(),
  dueDay: day,
  isRetired: z.boolean(),
});

/** Matches a backup of any version. */
export const backupHeaderSchema = z.object({ format: z.literal(BACKUP_FORMAT), version: z.int().positive() });

/** Drops unknown properties, such as an entitlement that was added by hand. */
export const backupSchema: z.ZodType<Backup> = backupHeaderSchema.extend({
  version: z.literal(BACKUP_VERSION),
  createdAt: timestamp,
  settings: z
    .record(z.string(), z.unknown())
    .transform((values) => omitDeviceSettings(parseSettings(values))),
  flightData,
  runs: z.array(run),
  bookmarks: z.array(z.object({ contentRef, contentTitle: title, createdAt: timestamp })),
  notes: z.array(note),
  practiceResults: z.array(practiceResult),
  quizAttempts: z.array(quizAttempt),
  reviewCards: z.array(reviewCard),
  reviewLogs: z.array(z.object({ cardKey: id, reviewNumber: count.positive(), day, grade })),
});
