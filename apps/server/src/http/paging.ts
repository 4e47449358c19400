import { t } from '@liftbar/i18n';
import { PAGE_SIZE, Refusal } from '@liftbar/types';
import type { z } from 'zod';

/** One row more than a page tells whether another page follows. */
export const PAGE_FETCH = PAGE_SIZE + 1;

export function readCursor<Position>(
  schema: z.ZodType<Position>,
  cursor?: string
) {
  if (!cursor) return undefined;
  try {
    return schema.parse(
      JSON.parse(Buffer.from(cursor, 'base64url').toString())
    );
  } catch {
    throw new Refusal('invalid', t('invalid.cursor'), 'cursor');
  }
}

export function toPage<Row>(rows: Row[], positionOf: (row: Row) => unknown) {
  const last = rows.length > PAGE_SIZE && rows[PAGE_SIZE - 1];
  return {
    page: rows.slice(0, PAGE_SIZE),
    nextCursor: last
      ? Buffer.from(JSON.stringify(positionOf(last))).toString('base64url')
      : null,
  };
}
