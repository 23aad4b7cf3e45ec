import { UserFacingError } from '../api/errorMessages';

const HANDLE_PATTERN = /^[a-z0-9._-]{1,40}$/i;

export const handleField = {
  label: 'Handle',
  placeholder: '@name',
  autoCapitalize: 'none',
  autoCorrect: false,
} as const;

/** Accepts a handle with or without the "@" that the app displays before it. */
export function parseHandle(text: string): string {
  const handle = text.replace(/^@/, '');
  if (!HANDLE_PATTERN.test(handle)) {
    throw new UserFacingError(
      'A handle has up to 40 letters, digits, dots, dashes and underscores.'
    );
  }
  return handle;
}
