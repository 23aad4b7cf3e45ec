import { DateTime } from 'luxon';

import type { Context } from '../database/entities/index.js';

export const ACCOUNT_JSON_FILE_NAME = 'saidso-data.json';

/** A UTF-16 code unit takes at most 3 bytes, and file systems allow 255 with a prefix and suffix. */
const MAX_BASE_NAME_LENGTH = 60;

/** Returns the letters and digits of `title` as hyphenated words. */
export function toBaseName(title: string): string {
  const words = title.slice(0, MAX_BASE_NAME_LENGTH).match(/[\p{L}\p{M}\p{N}]+/gu);
  return words?.join('-') ?? 'conversation';
}

export function getRecordingFileName({ id, title, startedAt, timeZone }: Context): string {
  const startDate = DateTime.fromJSDate(startedAt, { zone: timeZone }).toISODate();
  return `${startDate}_${toBaseName(title)}_${id}.wav`;
}
