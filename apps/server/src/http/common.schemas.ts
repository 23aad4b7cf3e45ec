import { z } from 'zod';

import { isValidTimeZone } from './time-zone.js';

/** OpenAPI tags. The app uses them as cache tags, and `cache:invalidate` names the stale ones. */
export const cacheTagSchema = z
  .enum([
    'Account',
    'Ask',
    'Chats',
    'Contexts',
    'Members',
    'Messages',
    'Search',
    'Segments',
    'Server',
    'Sharing',
    'Spaces',
    'Todos',
    'Workspaces',
  ])
  .meta({ id: 'CacheTag' });

export type CacheTag = z.infer<typeof cacheTagSchema>;

/** Lowercased, so that an id from a request equals the same id from PostgreSQL. */
export const idSchema = z.uuid().toLowerCase();

export const idParamsSchema = z.object({ id: idSchema });

export const workspaceQuerySchema = z.object({ workspaceId: idSchema });

/** A timestamp in a response; it serializes as ISO 8601. */
export const timestampSchema = z.date().meta({ format: 'date-time' });

const SUPPORTED_YEAR_PATTERN = /^[12]/;
const SUPPORTED_YEAR_MESSAGE = 'year must be between 1000 and 2999';

export const timestampInputSchema = z.iso
  .datetime({ offset: true })
  .refine(value => SUPPORTED_YEAR_PATTERN.test(value), SUPPORTED_YEAR_MESSAGE)
  .meta({ pattern: SUPPORTED_YEAR_PATTERN.source })
  .transform(value => new Date(value));

export const dateSchema = z.iso
  .date()
  .refine(value => SUPPORTED_YEAR_PATTERN.test(value), SUPPORTED_YEAR_MESSAGE)
  .meta({ pattern: SUPPORTED_YEAR_PATTERN.source });

export const timeZoneSchema = z
  .string()
  .max(64)
  .refine(isValidTimeZone, 'must be an IANA time zone')
  .meta({ example: 'Europe/Berlin' });

export const booleanQuerySchema = z.enum(['true', 'false']).transform(value => value === 'true');

const TEXT_PATTERN = String.raw`^[^\x00]*$`;
const NON_BLANK_TEXT_PATTERN = String.raw`^\s*[^\s\x00][^\x00]*$`;

/** Trimmed user text. PostgreSQL cannot store U+0000, or a lone surrogate in `jsonb`. */
export function createTextSchema(minLength: number, maxLength: number): z.ZodString {
  return z
    .string()
    .trim()
    .overwrite(text => text.replace(/\p{Surrogate}/gu, '\uFFFD'))
    .min(minLength)
    .max(maxLength)
    .refine(text => !text.includes('\u0000'), 'must not contain U+0000')
    .meta({ pattern: minLength > 0 ? NON_BLANK_TEXT_PATTERN : TEXT_PATTERN });
}

export const errorResponseSchema = z
  .object({ error: z.object({ code: z.string(), message: z.string() }) })
  .meta({ id: 'ErrorResponse' });
