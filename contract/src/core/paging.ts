import { z } from 'zod';
import { wholeNumber } from './fields';

/** Extend it with a list's own filters. */
export const pageQuery = z.object({
  cursor: z.string().max(512).optional(),
  limit: wholeNumber(1, 100).default(20),
});

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

export function pageOf<Item extends z.ZodType>(
  item: Item,
): z.ZodObject<{
  items: z.ZodArray<Item>;
  nextCursor: z.ZodNullable<z.ZodString>;
}> {
  return z.object({ items: z.array(item), nextCursor: z.string().nullable() });
}
