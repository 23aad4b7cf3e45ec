import { z } from 'zod';

import { idSchema, timestampInputSchema } from './common.schemas.js';

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

/** The sort key of the last row of the previous page. */
export interface Cursor {
  timestamp: Date;
  id: string;
}

export const limitSchema = z.coerce.number().int().min(1).max(100).default(30);

const DATE_PATTERN = '[12][0-9]{3}-(0[1-9]|1[0-2])-(0[1-9]|[12][0-9]|3[01])';
const TIME_PATTERN = '([01][0-9]|2[0-3])(:[0-5][0-9]){2}[.][0-9]{3}Z';
const ID_PATTERN = z.regexes.uuid().source.slice('^'.length);
const CURSOR_PATTERN = `^${DATE_PATTERN}T${TIME_PATTERN}_${ID_PATTERN}`;

const cursorSchema = z
  .string()
  .meta({ description: 'The `nextCursor` of the previous page', pattern: CURSOR_PATTERN })
  .transform(cursor => {
    const [timestamp = '', id = ''] = cursor.split('_');
    return { timestamp, id };
  })
  .pipe(z.object({ timestamp: timestampInputSchema, id: idSchema }));

const pageQuerySchema = z.object({ before: cursorSchema.optional(), limit: limitSchema });

export const workspacePageQuerySchema = pageQuerySchema.extend({ workspaceId: idSchema });

export type WorkspacePageQuery = z.output<typeof workspacePageQuerySchema>;

export function createPageSchema<Item>(itemSchema: z.ZodType<Item>): z.ZodType<Page<Item>> {
  return z.object({ items: z.array(itemSchema), nextCursor: z.string().nullable() });
}

/** Builds a page from a query for `limit + 1` rows; the extra row signals a next page. */
export function createKeyedPage<Row>(
  rows: Row[],
  limit: number,
  encodeCursor: (row: Row) => string
): Page<Row> {
  const items = rows.slice(0, limit);
  const lastItem = items.at(-1);
  return { items, nextCursor: lastItem && rows.length > limit ? encodeCursor(lastItem) : null };
}

/** `createKeyedPage` for a list that is ordered by a timestamp and the id. */
export function createPage<Row>(
  rows: Row[],
  limit: number,
  getCursor: (row: Row) => Cursor
): Page<Row> {
  return createKeyedPage(rows, limit, row => {
    const { timestamp, id } = getCursor(row);
    return `${timestamp.toISOString()}_${id}`;
  });
}
