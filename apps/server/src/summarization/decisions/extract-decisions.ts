import { isImperative } from '../commitments/action-cues.js';
import { DOUBTS } from '../cues/commitment-cues.js';
import * as cues from '../cues/decision-cues.js';
import { getTense } from '../models/form-features.js';
import { predictProbability, type Weights } from '../models/linear-model.js';
import type { DescribedSentence } from '../models/sentence-features.js';
import {
  getFollowing,
  getPreceding,
  type Conversation,
  type Sentence,
} from '../text/conversation.js';
import { hasPhrase, startsWithPhrase } from '../text/phrases.js';
import { sortByScore } from '../text/statistics.js';
import { measureOverlap, type Token } from '../text/tokens.js';
import { removeOpeners } from '../wording/clean-speech.js';
import { rateFluency } from '../wording/fluency.js';
import { extractDecisionContent } from './decision-wording.js';
import {
  expressesAssent,
  isAdopted,
  isReversed,
  MAX_RESPONSE_DISTANCE,
  type DecisionStatement,
} from './decision-status.js';

interface ScoredDecision extends DecisionStatement {
  score: number;
}

/** `contrary` marks a report of past or ongoing events. */
type CueStrength = 'strong' | 'weak' | 'none' | 'contrary';

const THRESHOLD_BY_CUE_STRENGTH = { strong: 0.26, weak: 0.4, none: 0.45, contrary: 0.65 };
const ADJACENT_DECISION_THRESHOLD = 0.55;
const DECLARATION_SCORE = 0.9;
const MAX_DECISION_COUNT = 10;
const MAX_CANDIDATE_COUNT = 30;
const MIN_CONTENT_TOKEN_COUNT = 2;
const LEADS = [cues.PROPOSAL_LEADS, cues.DECISION_LEADS, cues.STATEMENT_LEADS];

/** Returns the decisions that still stand at the end of the conversation, in spoken order. */
export function extractDecisions(
  conversation: Conversation,
  describedSentences: DescribedSentence[],
  weights: Weights
): DecisionStatement[] {
  const scored = describedSentences.map(({ sentence, features }) => ({
    sentence,
    score: isDeclaration(sentence) ? DECLARATION_SCORE : predictProbability(weights, features),
  }));
  const candidates = sortByScore(scored)
    .slice(0, MAX_CANDIDATE_COUNT)
    .flatMap(({ sentence, score }) => createCandidate(conversation, sentence, score));
  const standing = candidates.filter(decision => !isReversed(conversation, decision, candidates));
  return standing
    .filter((decision, rank) => !standing.slice(0, rank).some(other => isPartOf(decision, other)))
    .slice(0, MAX_DECISION_COUNT)
    .toSorted((first, second) => first.sentence.index - second.sentence.index);
}

function createCandidate(
  conversation: Conversation,
  sentence: Sentence,
  sentenceScore: number
): ScoredDecision[] {
  const statement = findStatement(conversation, sentence);
  if (!statement || (statement.sentence === sentence && !isAdopted(conversation, sentence)))
    return [];
  const score = sentenceScore * rateFluency(statement.sentence, statement.content);
  return score >= THRESHOLD_BY_CUE_STRENGTH[getCueStrength(conversation, sentence)]
    ? [{ ...statement, score }]
    : [];
}

function isDeclaration({ tokens, isQuestion }: Sentence): boolean {
  return !isQuestion && startsWithPhrase(removeOpeners(tokens), cues.DECLARATIONS);
}

/** A plain description has no cue, however much its vocabulary resembles that of decisions. */
function getCueStrength(conversation: Conversation, sentence: Sentence): CueStrength {
  const { tokens, speaker } = sentence;
  const statement = removeOpeners(tokens);
  const hasLead =
    hasPhrase(tokens, cues.DECISION_LEADS) ||
    LEADS.some(leads => startsWithPhrase(statement, leads));
  if (hasLead || expressesAssent(sentence)) return 'strong';
  const tense = getTense(tokens);
  if (tense === 'past') return 'contrary';
  const isAgreedTo = getFollowing(conversation, sentence, 2).some(expressesAssent);
  if (
    isAgreedTo ||
    hasPhrase(tokens, cues.CHOICES) ||
    startsWithPhrase(tokens, cues.CONCLUSION_OPENERS)
  )
    return 'strong';
  const followsOwnVerdict = getPreceding(conversation, sentence, 1).some(
    other =>
      other.speaker === speaker &&
      (expressesAssent(other) || startsWithPhrase(other.tokens, cues.CONCLUSION_OPENERS))
  );
  const isDirective = hasPhrase(tokens, cues.INTENTIONS) || isImperative(statement, 0);
  if (followsOwnVerdict || isDirective) return 'weak';
  return tense === 'progressive' ? 'contrary' : 'none';
}

/** Returns `sentence` with its content, or the proposal that it agrees to. */
function findStatement(
  conversation: Conversation,
  sentence: Sentence
): DecisionStatement | undefined {
  const proposals = getPreceding(conversation, sentence, MAX_RESPONSE_DISTANCE).filter(
    other => LEADS.some(leads => hasPhrase(other.tokens, leads)) && isAdopted(conversation, other)
  );
  const previous = expressesAssent(sentence) ? getPreceding(conversation, sentence, 1) : [];
  return [sentence, ...proposals, ...previous.filter(({ isQuestion }) => !isQuestion)]
    .map(source => ({ sentence: source, content: extractDecisionContent(conversation, source) }))
    .find(({ content }) => canBeDecided(content));
}

function canBeDecided(content: Token[]): boolean {
  const reportsQuantity = content[1]?.lemma === 'have' && content[2]?.tag === 'NUM';
  return (
    content.length >= MIN_CONTENT_TOKEN_COUNT &&
    !reportsQuantity &&
    !startsWithPhrase(content, cues.PROCEDURAL_ACTIONS) &&
    !startsWithPhrase(content, cues.COMMENT_OPENERS) &&
    !hasPhrase(content, DOUBTS)
  );
}

/** True when `decision` repeats `stronger`, or is only the reason given next to it. */
function isPartOf(decision: ScoredDecision, stronger: ScoredDecision): boolean {
  const distance = Math.abs(decision.sentence.index - stronger.sentence.index);
  const isAside = distance <= 1 && decision.score < ADJACENT_DECISION_THRESHOLD;
  return (
    isAside ||
    distance === 0 ||
    measureOverlap(decision.content, stronger.content) > (distance <= 2 ? 0.4 : 0.7)
  );
}
