import { getErrorCode, getErrorStatus, isConnectionError } from './errors';

const MESSAGES_BY_CODE: Record<string, string> = {
  already_member: 'Already a member of this workspace.',
  chat_not_found: 'This chat is no longer available.',
  context_deleted: 'This conversation was deleted.',
  context_not_found: 'This conversation is no longer available.',
  empty_file: 'That file is empty.',
  ffmpeg_missing: 'Your server needs ffmpeg to import audio. Tell whoever runs it.',
  file_too_large: 'That file is too large. The limit is 500 MB for audio and 5 MB for text.',
  file_too_long: 'That conversation is longer than 4 hours. Split it and import the parts.',
  handle_not_found: 'Nobody has that handle. Check it, or give them an invite code.',
  handle_taken: 'That handle is taken. Try another.',
  invalid_audio: 'That file is damaged, or isn’t audio that Saidso can read.',
  invalid_cue: 'Some of that file’s subtitle times are damaged. Export it again.',
  invalid_encoding: 'Saidso can’t read that file’s text. Save it as UTF-8 and try again.',
  invalid_transcript: 'We found no conversation in that file. Each line should read “Name: text”.',
  invitation_not_found: 'This invitation is no longer open.',
  invite_not_found: 'That code is wrong, used or expired. Ask for a new one.',
  member_not_found: 'That person is no longer in this workspace.',
  rate_limited: 'Too many tries. Try again in 15 minutes.',
  sign_up_not_allowed: 'This account can’t join. Sign in with your verified work email.',
  space_not_found: 'This Space no longer exists.',
  unsupported_file_type: 'Saidso can’t import that kind of file.',
  voice_unavailable: 'There isn’t enough of your voice here. Try from a longer conversation.',
  workspace_has_members: 'You still own a workspace with members. Hand it over or delete it first.',
  workspace_not_found: 'You’re no longer in this workspace.',
};

const MESSAGES_BY_STATUS: Record<number, string> = {
  400: 'That doesn’t look right. Check it and try again.',
  401: 'We couldn’t confirm it’s you. Sign in again.',
  403: 'You don’t have permission to do that.',
  404: 'This is no longer available.',
  409: 'This has changed in the meantime. Refresh and try again.',
  413: 'That’s too large to send.',
  429: 'Too many tries. Wait a moment and try again.',
  500: 'Something went wrong on our side. Try again in a moment.',
};

/** An error that the app raises itself, whose `message` is displayed as is. */
export class UserFacingError extends Error {}

/** Maps any error to display text. The server's own `error.message` is technical and never shown. */
export function describeError(error: unknown): string {
  if (error instanceof UserFacingError) return error.message;
  if (isConnectionError(error)) return 'Can’t reach Saidso. Check your connection and try again.';
  return (
    describeErrorCode(getErrorCode(error) ?? '') ??
    MESSAGES_BY_STATUS[getErrorStatus(error) ?? 0] ??
    'Something went wrong. Try again in a moment.'
  );
}

export function describeErrorCode(code: string): string | undefined {
  return MESSAGES_BY_CODE[code];
}
