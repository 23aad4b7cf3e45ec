export const SCOPE_KINDS = ['all', 'space', 'context'] as const;
export type ScopeKind = (typeof SCOPE_KINDS)[number];

export const SEGMENTS_PER_PASSAGE = 10;

/** BM25's term frequency saturation and length normalization. */
export const BM25_K1 = 1.2;
export const BM25_B = 0.5;

/** The value of a synonym's match, relative to a match of the word itself. */
export const SYNONYM_WEIGHT = 0.6;

export const MAX_QUESTION_LENGTH = 1000;
