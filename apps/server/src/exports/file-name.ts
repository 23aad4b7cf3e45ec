export const ACCOUNT_JSON_FILE_NAME = 'saidso-data.json';

/** A UTF-16 code unit takes at most 3 bytes, and file systems allow 255 with a prefix and suffix. */
const MAX_BASE_NAME_LENGTH = 60;

/** Returns the letters and digits of `title` as hyphenated words. */
export function toBaseName(title: string): string {
  const words = title.slice(0, MAX_BASE_NAME_LENGTH).match(/[\p{L}\p{M}\p{N}]+/gu);
  return words?.join('-') ?? 'conversation';
}
