import type { ConversationType, SummarySection } from './conversation-types.js';

export interface TranscriptSegment {
  /** Display name, unique per speaker: "Dana", or "Speaker 2" when the name is unknown. */
  speaker: string;
  text: string;
}

export interface SummaryInput {
  /** Every `segmentIndex` of the result is an index into this non-empty array. */
  segments: TranscriptSegment[];
  /** The `speaker` value of the capturing user, or null when unidentified. */
  capturingSpeaker: string | null;
  startedAt: Date;
  timeZone: string;
  /** The owner's shared topics; each becomes a tag when the conversation is about it. */
  candidateTopics: string[];
  /** Skips classification; set when the owner changes the type. */
  type?: ConversationType;
}

export interface ExtractedItem {
  text: string;
  segmentIndex: number;
}

export interface SummaryPoint extends ExtractedItem {
  section: SummarySection;
}

export interface Commitment extends ExtractedItem {
  /** A `speaker` value, or null when no speaker owns the commitment. */
  owner: string | null;
  /** ISO date (YYYY-MM-DD) in the capture's time zone. */
  dueDate: string | null;
}

export interface Summary {
  type: ConversationType;
  /** False only when the classifier rules out every type in `PRIVATE_TYPES`. */
  mayBePrivate: boolean;
  /** 1 to 120 characters. */
  title: string;
  topicTags: string[];
  points: SummaryPoint[];
  decisions: ExtractedItem[];
  commitments: Commitment[];
}

export interface Summarizer {
  summarizeConversation(input: SummaryInput): Promise<Summary>;
}
