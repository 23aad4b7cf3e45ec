import type { PointKind } from '../points/point.constants.js';
import type { ConversationType, SummarySection } from '../summarization/conversation-types.js';

export interface ExcerptSpeaker {
  id: string;
  name: string;
  userId: string | null;
}

export interface ExcerptSegment {
  id: string;
  index: number;
  text: string;
  speakerId: string;
}

export interface ExcerptPoint {
  kind: PointKind;
  section: SummarySection | null;
  text: string;
  sourceSegmentId: string;
  ownerSpeakerId: string | null;
  dueDate: string | null;
  isDone: boolean;
}

/** A context with all of its points, their source segments, and the retrieved segments. */
export interface Excerpt {
  contextId: string;
  ownerId: string;
  title: string;
  type: ConversationType;
  topicTags: string[];
  spaceName: string | null;
  startedAt: Date;
  speakers: ExcerptSpeaker[];
  /** In transcript order, with gaps. */
  segments: ExcerptSegment[];
  points: ExcerptPoint[];
}

/** Consecutive segments of a context; both indexes are inclusive. */
export interface SegmentRange {
  contextId: string;
  firstIndex: number;
  lastIndex: number;
}

/** Matches a point of one of `kinds` or `sections`. */
export interface PointFilter {
  kinds: PointKind[];
  sections: SummarySection[];
}

export interface Evidence {
  /** Newest first. */
  excerpts: Excerpt[];
  /** The inverse document frequency of each query stem within the scope. */
  idfByStem: Map<string, number>;
}
