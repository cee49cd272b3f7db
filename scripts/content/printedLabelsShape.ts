import { z } from 'zod';

export const printedTextSchema = z.string().regex(/^[^{}]+$/, 'Expected text without a limit reference');

/** The fields of `PrintedLabels`. */
export const printedLabelsShape = {
  label: printedTextSchema.optional(),
  labelBelow: printedTextSchema.optional(),
  sideLabel: printedTextSchema.optional(),
};
