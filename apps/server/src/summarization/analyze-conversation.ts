import { describeSentences, type DescribedSentence } from './models/sentence-features.js';
import type { SummarizationModels } from './models/trained-models.js';
import type { TranscriptSegment } from './summarization.types.js';
import { parseConversation, type Conversation } from './text/conversation.js';
import { createFluencyRater, type FluencyRater } from './wording/fluency.js';

/** The input that the extraction of commitments, decisions and points shares. */
export interface ConversationAnalysis {
  conversation: Conversation;
  describedSentences: DescribedSentence[];
  rateFluency: FluencyRater;
}

export function analyzeConversation(
  segments: TranscriptSegment[],
  models: SummarizationModels
): ConversationAnalysis {
  const conversation = parseConversation(segments, models.sentenceBoundary);
  return {
    conversation,
    describedSentences: describeSentences(conversation),
    rateFluency: createFluencyRater(conversation, models.discontinuity),
  };
}
