import type { Access } from '../../retrieval/retrieval-scope.js';
import type {
  Evidence,
  Excerpt,
  ExcerptPoint,
  ExcerptSegment,
} from '../../retrieval/retrieval.types.js';
import type { Query } from '../questions/query.types.js';

export interface SelectionInput extends Evidence {
  query: Query;
  access: Access;
  /** True when the asker limited the scope to one context. */
  isOneContext: boolean;
}

/** A segment that an answer cites. */
export interface Finding {
  excerpt: Excerpt;
  segment: ExcerptSegment;
  /** Set when the answer states this point instead of the segment's words. */
  point?: ExcerptPoint;
  /** True when the segment is quoted, but not stated in the answer's text. */
  isSupporting?: boolean;
  /** True when the best segment is related to the question, but has few of its words. */
  isApproximate?: boolean;
}
