import { describeGap } from '../models/discontinuity-features.js';
import { predictProbability, type Weights } from '../models/linear-model.js';
import type { Conversation, Sentence } from '../text/conversation.js';
import { capitalizeText } from '../text/lexicon.js';
import type { Token } from '../text/tokens.js';
import { isTruncated } from './completeness.js';

/** Returns a factor from 0 to 1 that falls as `tokens` become likelier to be garbled. */
export type FluencyRater = (tokens: Token[]) => number;

const MIN_STATEMENT_TOKEN_COUNT = 4;
/** A clean transcript has a few apparent errors too, where a speaker trails off. */
const TOLERATED_ERROR_COUNT = 1;
const TOLERATED_ERROR_RATE = 0.02;
/** The rate in recordings from a table microphone, where half of the words are misheard. */
const NOISY_ERROR_RATE = 0.12;
const CLEAN_EXPONENT = 0.2;
const NOISY_PENALTY = 0.45;
const ORDINARY_GAP_PROBABILITY = 0.9;

/**
 * An unusual word sequence is probably intended in a clean transcript, and probably misheard in a
 * noisy one. Misheard words can also be grammatical, so noise lowers every rating.
 */
export function createFluencyRater({ sentences }: Conversation, weights: Weights): FluencyRater {
  const noiseLevel = measureNoiseLevel(sentences);
  const confidence = 1 - NOISY_PENALTY * noiseLevel;
  return tokens => confidence * rateContinuity(tokens, weights) ** (CLEAN_EXPONENT + noiseLevel);
}

/** Returns a value from 0 (clean) to 1 (noisy), by the rate of visible recognition errors. */
function measureNoiseLevel(sentences: Sentence[]): number {
  const statements = sentences.filter(
    ({ tokens, isQuestion }) => !isQuestion && tokens.length >= MIN_STATEMENT_TOKEN_COUNT
  );
  const errorCount = statements.filter(hasRecognitionError).length - TOLERATED_ERROR_COUNT;
  const excessRate = errorCount / Math.max(1, statements.length) - TOLERATED_ERROR_RATE;
  return Math.max(0, Math.min(1, excessRate / (NOISY_ERROR_RATE - TOLERATED_ERROR_RATE)));
}

/** The recognizer writes "the cost of the." or "we left And then" where it has lost words. */
function hasRecognitionError({ tokens }: Sentence): boolean {
  const hasMisplacedCapital = tokens
    .slice(1)
    .some(
      token =>
        token.isStopWord && token.word.length > 1 && token.text === capitalizeText(token.word)
    );
  return hasMisplacedCapital || (tokens.at(-1)?.punctuation === '.' && isTruncated(tokens));
}

/** Multiplies over the gaps of `tokens`. An ordinary gap counts as 1, so length has no cost. */
function rateContinuity(tokens: Token[], weights: Weights): number {
  let continuity = 1;
  for (let index = 0; index <= tokens.length; index++) {
    const probability = 1 - predictProbability(weights, describeGap(tokens, index));
    continuity *= Math.min(1, probability / ORDINARY_GAP_PROBABILITY);
  }
  return continuity;
}
