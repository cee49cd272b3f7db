import { z } from 'zod';

export const idSchema = z.string().regex(/^[a-z0-9]+(-[a-z0-9]+)*$/, 'Expected a lower-case slug');
export const textSchema = z.string().regex(/^\S(.*\S)?$/, 'Expected one line without outer whitespace');
export const literalTextSchema = textSchema.regex(/^[^{}]*$/, 'Expected no limit reference');
export const rectSchema = z.strictObject({
  x: z.number(),
  y: z.number(),
  width: z.number().positive(),
  height: z.number().positive(),
});
