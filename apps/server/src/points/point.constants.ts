export const POINT_KINDS = ['summary', 'decision', 'commitment'] as const;
export type PointKind = (typeof POINT_KINDS)[number];
