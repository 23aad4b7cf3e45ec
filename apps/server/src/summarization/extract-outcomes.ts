import type { ConversationAnalysis } from './analyze-conversation.js';
import { extractCommitments, type ExtractedCommitment } from './commitments/extract-commitments.js';
import type { ConversationType } from './conversation-types.js';
import { isRejected, type DecisionStatement } from './decisions/decision-status.js';
import { extractDecisions } from './decisions/extract-decisions.js';
import type { SummarizationModels } from './models/trained-models.js';

export interface Outcomes {
  decisions: DecisionStatement[];
  commitments: ExtractedCommitment[];
}

/** A sentence that qualifies as both is a commitment if somebody owns it, and else a decision. */
export function extractOutcomes(
  analysis: ConversationAnalysis,
  type: ConversationType,
  models: SummarizationModels
): Outcomes {
  const tasks = extractCommitments(analysis, models.commitment);
  const ownedSentences = new Set(
    tasks.flatMap(({ owner, evidence }) => (owner === null ? [] : evidence))
  );
  const decisions = extractDecisions(analysis, type, models.decision).filter(
    ({ sentence }) => !ownedSentences.has(sentence)
  );
  const commitments = tasks.filter(({ owner, sentence }) => {
    const isDecision = decisions.some(decision => decision.sentence === sentence);
    return owner !== null || !(isDecision || isRejected(analysis.conversation, sentence));
  });
  return { decisions, commitments };
}
