import { ACCEPTANCES } from '../cues/commitment-cues.js';
import * as cues from '../cues/decision-cues.js';
import {
  getFollowing,
  getPreceding,
  type Conversation,
  type Sentence,
} from '../text/conversation.js';
import { findPhrases, hasPhrase, startsWithPhrase } from '../text/phrases.js';
import { retractsStatement } from '../text/retractions.js';
import { isNoun, measureOverlap, type Token } from '../text/tokens.js';
import { removeOpeners } from '../wording/clean-speech.js';

export interface DecisionStatement {
  sentence: Sentence;
  content: Token[];
}

/** How many sentences after a proposal a response still refers to it. */
export const MAX_RESPONSE_DISTANCE = 4;
const NEGATION_SCOPE_TOKEN_COUNT = 3;
const MIN_REPLACEMENT_OVERLAP = 0.5;

export function expressesAssent({ tokens }: Sentence): boolean {
  // "Fine" agrees, but "the cash is fine" does not.
  const isAgreement = findPhrases(tokens, cues.AGREEMENTS).some(
    ({ start }) => !tokens.slice(0, start).some(isNoun) || tokens[start - 1]?.punctuation !== ''
  );
  const isSettlement = findPhrases(tokens, cues.SETTLEMENTS).some(
    ({ start }) =>
      !tokens
        .slice(0, start)
        .slice(-NEGATION_SCOPE_TOKEN_COUNT)
        .some(({ word }) => word === 'not')
  );
  return isAgreement || isSettlement;
}

/** A proposal needs somebody's assent; a statement only needs to go unopposed. */
export function isAdopted(conversation: Conversation, sentence: Sentence): boolean {
  const { tokens, speaker, isQuestion } = sentence;
  const responses = getFollowing(conversation, sentence, MAX_RESPONSE_DISTANCE);
  if (isRejected(conversation, sentence)) return false;
  const isProposal = isQuestion || startsWithPhrase(removeOpeners(tokens), cues.PROPOSAL_LEADS);
  return (
    !isProposal ||
    responses.some(
      other =>
        expressesAssent(other) ||
        (other.speaker !== speaker &&
          [ACCEPTANCES, cues.ASSENT_SOUNDS].some(phrases =>
            startsWithPhrase(other.tokens, phrases)
          ))
    )
  );
}

/** A "no" after a negative statement agrees with it. */
export function isRejected(conversation: Conversation, sentence: Sentence): boolean {
  const reply = getFollowing(conversation, sentence, 2).find(
    ({ speaker }) => speaker !== sentence.speaker
  );
  const isNegative = sentence.tokens.some(({ word }) => word === 'not');
  if (!reply || (isNegative && reply.tokens[0]?.word === 'no')) return false;
  return startsWithPhrase(reply.tokens, cues.REJECTIONS) && !expressesAssent(reply);
}

/** True when `decision` is retracted at once, or replaced by a later one on the same subject. */
export function isReversed(
  conversation: Conversation,
  decision: DecisionStatement,
  candidates: DecisionStatement[]
): boolean {
  const laterDecisions = candidates.filter(
    ({ sentence }) => sentence.index > decision.sentence.index
  );
  const nextIndex = Math.min(...laterDecisions.map(({ sentence }) => sentence.index));
  const isRetracted = getFollowing(conversation, decision.sentence, MAX_RESPONSE_DISTANCE).some(
    ({ tokens, index }) => index <= nextIndex && retractsStatement(tokens, decision.content)
  );
  return (
    isRetracted ||
    laterDecisions.some(({ sentence, content }) => {
      const context = [sentence, ...getPreceding(conversation, sentence, 1)];
      const isReplacement = context.some(({ tokens }) => hasPhrase(tokens, cues.REVERSALS));
      return isReplacement && measureOverlap(decision.content, content) >= MIN_REPLACEMENT_OVERLAP;
    })
  );
}
