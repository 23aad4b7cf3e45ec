export const POINT_KINDS = ['summary', 'decision', 'commitment'] as const;
export type PointKind = (typeof POINT_KINDS)[number];

/** Limits generated summary points; the owner can add more. */
export const MAX_SUMMARY_POINT_COUNT = 10;
