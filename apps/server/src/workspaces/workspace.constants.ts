export const INVITE_CODE_LENGTH = 8;
export const INVITE_LIFETIME_MS = 7 * 24 * 3_600_000;
export const MAX_FAILED_JOIN_COUNT = 10;
export const MAX_MOVED_CONTEXT_COUNT = 100;
