import { z } from 'zod';
import { problem } from '../errors/field-problems';

export const instant = z.iso.datetime({ offset: true, ...problem('instant_invalid') });

export function listOf<Item extends z.ZodType>(item: Item) {
  return z.object({ items: z.array(item), nextCursor: z.string().nullable() });
}

export interface ListPage<Item> {
  items: Item[];
  nextCursor: string | null;
}

export const errorBodySchema = z.object({
  code: z.string(),
  message: z.string(),
  /** With `invalid_input`: a message for each bad field, by its path, such as `signers.0.box`. */
  fields: z.record(z.string(), z.string()).optional(),
  lockedUntil: instant.optional(),
  resendAt: instant.optional(),
  attemptsLeft: z.int().optional()
});
export type ErrorBody = z.infer<typeof errorBodySchema>;
