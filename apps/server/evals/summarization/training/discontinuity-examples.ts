import { describeGap } from '../../../src/summarization/models/discontinuity-features.js';
import { endsSentence, splitAfter } from '../../../src/summarization/text/sentence-boundaries.js';
import { joinTokens, tokenizeText, type Token } from '../../../src/summarization/text/tokens.js';
import { removeOpeners } from '../../../src/summarization/wording/clean-speech.js';
import type { Example } from './logistic-regression.js';

const MIN_SENTENCE_TOKEN_COUNT = 4;
/** The prior odds of a discontinuity at a gap. */
const SPLICE_WEIGHT = 0.05;
/** A prime, so that successive splices resume at scattered indexes without a random generator. */
const SUFFIX_STRIDE = 31;
const SPLICE_CONTEXT_TOKEN_COUNT = 4;

/**
 * Each gap of the well-formed `texts` is a negative example. Its positive counterpart continues with
 * part of another sentence, as happens when a speaker restarts or the recognizer mishears.
 */
export function createDiscontinuityExamples(conversationId: string, texts: string[]): Example[] {
  const gaps = texts
    .flatMap(text => splitAfter(tokenizeText(text), endsSentence))
    .map(removeOpeners)
    .filter(
      tokens => tokens.length >= MIN_SENTENCE_TOKEN_COUNT && tokens.at(-1)?.punctuation === '.'
    )
    .flatMap(tokens => [...tokens.keys(), tokens.length].map(index => ({ tokens, index })));
  return gaps.flatMap(({ tokens, index }, gapIndex) => {
    const features = describeGap(tokens, index);
    const original = { conversationId, features, isPositive: false, weight: 1 };
    const other = gaps[((gapIndex + 1) * SUFFIX_STRIDE) % gaps.length];
    const prefix = tokens.slice(0, index).slice(-SPLICE_CONTEXT_TOKEN_COUNT);
    const suffix = other?.tokens.slice(other.index, other.index + SPLICE_CONTEXT_TOKEN_COUNT) ?? [];
    const spliced = retagTokens([...prefix, ...suffix]);
    if (!spliced) return [original];
    const spliceFeatures = describeGap(spliced, prefix.length);
    return [
      original,
      { conversationId, features: spliceFeatures, isPositive: true, weight: SPLICE_WEIGHT },
    ];
  });
}

/** Returns null when `tokens` is empty or the tokenizer changes their count. */
function retagTokens(tokens: Token[]): Token[] | null {
  const retagged = tokenizeText(joinTokens(tokens));
  return tokens.length > 0 && retagged.length === tokens.length ? retagged : null;
}
