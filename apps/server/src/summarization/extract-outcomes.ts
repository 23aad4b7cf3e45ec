import { extractCommitments, type ExtractedCommitment } from './commitments/extract-commitments.js';
import { isRejected, type DecisionStatement } from './decisions/decision-status.js';
import { extractDecisions } from './decisions/extract-decisions.js';
import type { DescribedSentence } from './models/sentence-features.js';
import type { SummarizationModels } from './models/trained-models.js';
import type { Conversation } from './text/conversation.js';

interface Outcomes {
  decisions: DecisionStatement[];
  commitments: ExtractedCommitment[];
}

/** A sentence that qualifies as both is a commitment if somebody owns it, and else a decision. */
export function extractOutcomes(
  conversation: Conversation,
  describedSentences: DescribedSentence[],
  models: SummarizationModels
): Outcomes {
  const tasks = extractCommitments(conversation, models.commitment);
  const ownedSentences = new Set(
    tasks.flatMap(({ owner, evidence }) => (owner === null ? [] : evidence))
  );
  const decisions = extractDecisions(conversation, describedSentences, models.decision).filter(
    ({ sentence }) => !ownedSentences.has(sentence)
  );
  const commitments = tasks.filter(({ owner, sentence }) => {
    const isDecision = decisions.some(decision => decision.sentence === sentence);
    return owner !== null || !(isDecision || isRejected(conversation, sentence));
  });
  return { decisions, commitments };
}
