export const SCOPE_KINDS = ['all', 'space', 'context'] as const;
export type ScopeKind = (typeof SCOPE_KINDS)[number];

export const SEGMENTS_PER_PASSAGE = 10;

/** BM25's term frequency saturation and length normalization. */
export const BM25_K1 = 1.2;
export const BM25_B = 0.5;
