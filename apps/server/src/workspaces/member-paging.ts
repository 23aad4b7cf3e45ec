import { z } from 'zod';

import type { Person } from '../auth/auth.schemas.js';
import { idSchema } from '../http/common.schemas.js';
import { createKeyedPage, limitSchema, type Page } from '../http/pagination.js';

/** A list of members is ordered by `rank`, which is 0 or 1, and then by name. */
export interface MemberSortKey extends Pick<Person, 'id' | 'displayName'> {
  rank: number;
}

const cursorSchema = z
  .string()
  .regex(/^[01]\.[\da-f-]{36}\.[\w-]{1,400}$/)
  .meta({ description: 'The `nextCursor` of the previous page' })
  .transform(cursor => {
    const [rank, id = '', encodedName = ''] = cursor.split('.');
    return {
      rank: Number(rank),
      id,
      displayName: Buffer.from(encodedName, 'base64url').toString(),
    };
  })
  .pipe(
    z.object({
      rank: z.number(),
      id: idSchema,
      displayName: z.string().refine(name => !name.includes('\u0000'), 'must not contain U+0000'),
    })
  );

export const memberPageQuerySchema = z.object({
  before: cursorSchema.optional(),
  limit: limitSchema,
});

export type MemberPageQuery = z.output<typeof memberPageQuerySchema>;

export function createMemberPage<Row extends MemberSortKey>(rows: Row[], limit: number): Page<Row> {
  return createKeyedPage(rows, limit, ({ rank, id, displayName }) =>
    [rank, id, Buffer.from(displayName).toString('base64url')].join('.')
  );
}
