import type { ConversationType } from '../../summarization/conversation-types.js';

export type Intent =
  | 'lookup'
  | 'commitments'
  | 'decisions'
  | 'blockers'
  | 'concerns'
  | 'needs'
  | 'strengths'
  | 'feedback'
  | 'progress'
  | 'plans'
  | 'participants'
  | 'summary';

/** The kind of value that a question asks for. */
export type AnswerType =
  | 'quantity'
  | 'price'
  | 'duration'
  | 'date'
  | 'time'
  | 'person'
  | 'name'
  | 'entity'
  | 'reason'
  | 'any';

/** Whose words or commitments a question asks about. */
export type Subject =
  | { kind: 'asker' }
  /** "You": the agent's member. */
  | { kind: 'addressee' }
  /** "They" or "the customer": anyone but the capturing user. */
  | { kind: 'counterpart' }
  | { kind: 'candidate' }
  | { kind: 'name'; stems: string[] };

/** ISO timestamps with the asker's offset; `end` is inclusive. */
export interface DateRange {
  start: string;
  end: string;
}

export interface QueryTerm {
  stem: string;
  /** `name` is a proper noun; `focus` is what "which", "how many" or "who is the" asks for. */
  role: 'name' | 'focus' | 'topic' | 'generic';
}

/** A parsed question. It holds nothing but what the asker typed. */
export interface Query {
  intent: Intent;
  answerType: AnswerType;
  /** What a requested quantity counts: "seat" in "How many seats?". */
  unitStem: string | null;
  terms: QueryTerm[];
  subject: Subject | null;
  /** When the conversation took place. */
  startedRange: DateRange | null;
  /** When a commitment is due. */
  dueRange: DateRange | null;
  /** The kind of conversation that the question names, as in "at the standup". */
  contextType: ConversationType | null;
  /** True for "the last call" and the like. */
  isLatestOnly: boolean;
  /** True for "What was said about…", which any statement on the topic answers. */
  isOpenEnded: boolean;
  isAboutFuture: boolean;
}
