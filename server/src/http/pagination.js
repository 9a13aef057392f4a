import { DEFAULT_PAGE_SIZE, MAX_PAGE_SIZE } from '@gatebook/domain/limits';
import { z } from 'zod';

import { idSchema, textFields } from './schemas.js';

const LIMIT_MESSAGE = `Ask for 1 to ${MAX_PAGE_SIZE} records`;

export const cursorTimestampSchema = z.iso.datetime().transform((text) => new Date(text));

export function encodeCursor(cursor) {
  return Buffer.from(JSON.stringify(cursor)).toString('base64url');
}

/** `limit` and `cursor` for a list whose decoded cursor has the fields of `cursorShape`. */
export function createPageShape(cursorShape, defaultLimit = DEFAULT_PAGE_SIZE) {
  const cursorSchema = z.object(cursorShape);

  function decodeCursor(text, context) {
    try {
      return cursorSchema.parse(JSON.parse(Buffer.from(text, 'base64url').toString()));
    } catch {
      context.addIssue('This page is no longer available, reload the list');
      return z.NEVER;
    }
  }

  return {
    limit: z.coerce
      .number(LIMIT_MESSAGE)
      .int(LIMIT_MESSAGE)
      .min(1, LIMIT_MESSAGE)
      .max(MAX_PAGE_SIZE, LIMIT_MESSAGE)
      .default(defaultLimit),
    cursor: z.string().transform(decodeCursor).optional(),
  };
}

export const timestampPageShape = createPageShape({
  timestamp: cursorTimestampSchema,
  id: idSchema,
});

export const namePageShape = createPageShape({ name: textFields.line, id: idSchema });

export function createPageSchema(itemSchema) {
  return z
    .object({ items: z.array(itemSchema), nextCursor: z.string().nullable() })
    .meta({ id: `${itemSchema.meta().id}Page` });
}

/** @param rows Up to `limit + 1` rows: the extra row shows that a next page exists. */
export function buildPage(rows, limit, getCursor) {
  const items = rows.slice(0, limit);
  return { items, nextCursor: rows.length > limit ? encodeCursor(getCursor(items.at(-1))) : null };
}
