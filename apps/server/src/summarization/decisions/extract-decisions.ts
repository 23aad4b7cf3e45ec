import { isImperative } from '../commitments/action-cues.js';
import { HEDGES } from '../cues/commitment-cues.js';
import * as cues from '../cues/decision-cues.js';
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
import { measureOverlap } from '../text/tokens.js';
import { removeOpeners } from '../wording/clean-speech.js';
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

const DECISION_THRESHOLD = 0.3;
/** From this score on, a sentence needs no supporting cue. */
const CONFIDENT_SCORE = 0.55;
const DECLARATION_SCORE = 0.9;
const MAX_DECISION_COUNT = 10;
const MIN_CONTENT_TOKEN_COUNT = 2;
const LEADS = [cues.PROPOSAL_LEADS, cues.DECISION_LEADS, cues.STATEMENT_LEADS];

/** Returns the decisions that still stand at the end of the conversation, in spoken order. */
export function extractDecisions(
  conversation: Conversation,
  describedSentences: DescribedSentence[],
  weights: Weights
): DecisionStatement[] {
  const scored = describedSentences
    .map(({ sentence, features }) => ({
      sentence,
      score: isDeclaration(sentence) ? DECLARATION_SCORE : predictProbability(weights, features),
    }))
    .filter(({ score }) => score >= DECISION_THRESHOLD)
    .filter(
      ({ sentence, score }) => score >= CONFIDENT_SCORE || hasDecisionCue(conversation, sentence)
    );
  const candidates = sortByScore(scored)
    .slice(0, 3 * MAX_DECISION_COUNT)
    .flatMap(({ sentence, score }) => {
      const statement = findStatement(conversation, sentence);
      const isValid =
        statement && (statement.sentence !== sentence || isAdopted(conversation, sentence));
      return isValid ? [{ ...statement, score }] : [];
    });
  const standing = candidates.filter(decision => !isReversed(conversation, decision, candidates));
  return standing
    .filter((decision, rank) => !standing.slice(0, rank).some(other => isPartOf(decision, other)))
    .slice(0, MAX_DECISION_COUNT)
    .toSorted((first, second) => first.sentence.index - second.sentence.index);
}

function isDeclaration({ tokens, isQuestion }: Sentence): boolean {
  return !isQuestion && startsWithPhrase(removeOpeners(tokens), cues.DECLARATIONS);
}

/** False for a plain description, however much its vocabulary resembles that of decisions. */
function hasDecisionCue(conversation: Conversation, sentence: Sentence): boolean {
  const { tokens, speaker } = sentence;
  const turn = [
    sentence,
    ...getPreceding(conversation, sentence, 1).filter(other => other.speaker === speaker),
  ];
  return (
    [...LEADS, cues.CHOICES, cues.INTENTIONS].some(phrases => hasPhrase(tokens, phrases)) ||
    turn.some(other => startsWithPhrase(other.tokens, cues.CONCLUSION_OPENERS)) ||
    isImperative(removeOpeners(tokens), 0) ||
    [...turn, ...getFollowing(conversation, sentence, 2)].some(expressesAssent)
  );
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
    .find(
      ({ content }) =>
        content.length >= MIN_CONTENT_TOKEN_COUNT &&
        !startsWithPhrase(content, cues.PROCEDURAL_ACTIONS) &&
        !startsWithPhrase(content, cues.COMMENT_OPENERS) &&
        !hasPhrase(content, HEDGES)
    );
}

/** True when `decision` repeats `stronger`, or is only the reason given next to it. */
function isPartOf(decision: ScoredDecision, stronger: ScoredDecision): boolean {
  const distance = Math.abs(decision.sentence.index - stronger.sentence.index);
  const isAside = distance <= 1 && decision.score < CONFIDENT_SCORE;
  return (
    isAside ||
    distance === 0 ||
    measureOverlap(decision.content, stronger.content) > (distance <= 2 ? 0.4 : 0.7)
  );
}
