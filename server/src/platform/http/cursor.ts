import type { Page } from '@mendshift/contract/core';
import { z } from 'zod';
import { invalid } from './refusal';

/** An instant in a sort key. ISO 8601 has a year 0, which PostgreSQL refuses. */
export const instantKey = z.iso.datetime().startsWith('2');

/** The sort key that a page starts after. */
export function readCursor<Key>(
  cursor: string | undefined,
  key: z.ZodType<Key>,
): Key | undefined {
  if (!cursor) return undefined;
  try {
    return key.parse(JSON.parse(Buffer.from(cursor, 'base64url').toString()));
  } catch {
    throw invalid({ cursor: { code: 'cursor' } });
  }
}

/** Makes a page from `limit + 1` rows: the extra one only shows that there is more. */
export function toPage<Row>(
  rows: Row[],
  limit: number,
  keyOf: (row: Row) => unknown,
): Page<Row> {
  const last = rows.length > limit ? rows[limit - 1] : undefined;
  return {
    items: rows.slice(0, limit),
    nextCursor:
      last === undefined
        ? null
        : Buffer.from(JSON.stringify(keyOf(last))).toString('base64url'),
  };
}
