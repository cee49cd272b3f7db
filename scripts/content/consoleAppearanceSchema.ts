import { z } from 'zod';

export const consoleAppearanceSchema = z.discriminatedUnion('type', [
  z.strictObject({ type: z.literal('screen') }),
]);
