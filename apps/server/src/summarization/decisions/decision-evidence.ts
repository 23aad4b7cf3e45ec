import { isImperative } from '../commitments/clause-forms.js';
import * as cues from '../cues/decision-cues.js';
import { getTense } from '../models/form-features.js';
import {
  getFollowing,
  getPreceding,
  type Conversation,
  type Sentence,
} from '../text/conversation.js';
import { findPhrases, hasPhrase, startsWithPhrase } from '../text/phrases.js';
import { removeOpeners } from '../wording/clean-speech.js';
import { expressesAssent } from './decision-status.js';

/** Whether a sentence marks a decision by its own words, by its context, or not at all. */
export type DecisionEvidence = 'explicit' | 'implicit' | 'none';

const LEADS = [cues.PROPOSAL_LEADS, cues.DECISION_LEADS, cues.STATEMENT_LEADS];

export function findDecisionEvidence(
  conversation: Conversation,
  sentence: Sentence
): DecisionEvidence {
  const { tokens, speaker } = sentence;
  const statement = removeOpeners(tokens);
  if (hasLead(sentence) || expressesAssent(sentence)) return 'explicit';
  if (getTense(tokens) === 'past') return 'none';
  // "Only" marks a choice as often as a plain fact: "only two people came".
  if (findPhrases(tokens, cues.CHOICES).some(({ start }) => tokens[start]?.word !== 'only')) {
    return 'explicit';
  }
  const isAgreedTo = getFollowing(conversation, sentence, 2).some(expressesAssent);
  const isDirective = hasPhrase(tokens, cues.INTENTIONS) || isImperative(statement, 0);
  const isConclusion = [sentence, ...getPreceding(conversation, sentence, 1)].some(
    other =>
      other.speaker === speaker &&
      (expressesAssent(other) || startsWithPhrase(other.tokens, cues.CONCLUSION_OPENERS))
  );
  return isAgreedTo || isDirective || isConclusion ? 'implicit' : 'none';
}

/** True when `sentence` proposes or announces an action: "we could", "let us". */
export function hasLead({ tokens }: Sentence): boolean {
  const statement = removeOpeners(tokens);
  return (
    hasPhrase(tokens, cues.DECISION_LEADS) ||
    LEADS.some(leads => startsWithPhrase(statement, leads))
  );
}
