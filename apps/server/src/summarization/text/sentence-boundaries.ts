import { DISCOURSE_MARKERS } from '../cues/discourse-cues.js';
import { DANGLING_WORDS, SUBORDINATORS } from '../cues/grammar-cues.js';
import { STATUS_OPENERS } from '../cues/section-cues.js';
import {
  createFeatures,
  predictProbability,
  type Features,
  type Weights,
} from '../models/linear-model.js';
import { definePhrases, isListed, matchPhraseAt, skipPhrases } from './phrases.js';
import { opensQuestion } from './questions.js';
import { isNoun, isVerb, type Token } from './tokens.js';

const UNPUNCTUATED_THRESHOLD = 0.45;
const PUNCTUATED_THRESHOLD = 0.8;
const MIN_RUN_ON_TOKEN_COUNT = 7;
const MIN_CLAUSE_TOKEN_COUNT = 3;
/** Bounds the cost of every per-sentence step, which keeps the total time linear. */
const MAX_SENTENCE_TOKEN_COUNT = 80;
/** A boundary after one of these would turn "maybe I will call" into a pledge. */
const LEADING_HEDGES = definePhrases(`maybe, perhaps, hopefully`);

/** Splits at terminal punctuation, and at predicted boundaries where punctuation is missing. */
export function splitSentences(tokens: Token[], weights: Weights): Token[][] {
  const runs = splitAfter(tokens, endsSentence);
  if (tokens.length <= MIN_CLAUSE_TOKEN_COUNT) return runs;
  return runs
    .flatMap(run => splitAfter(run, (_token, index) => precedesStatusUpdate(run, index)))
    .flatMap(splitTrailingQuestion)
    .flatMap(run => splitRunOn(run, weights))
    .flatMap(run =>
      splitAfter(run, (_token, index) => (index + 1) % MAX_SENTENCE_TOKEN_COUNT === 0)
    );
}

export function endsSentence(token: Token): boolean {
  return /[.?!]/.test(token.punctuation);
}

/** Describes the gap after `tokens[index]`, without using punctuation or letter case. */
export function getBoundaryFeatures(tokens: Token[], index: number): Features {
  const getWord = (offset: number): string => tokens[index + offset]?.word ?? '|';
  const getTag = (offset: number): string =>
    isNoun(tokens[index + offset]) ? 'NOUN' : (tokens[index + offset]?.tag ?? '|');
  return createFeatures([
    ...[-1, 0, 1, 2].map(offset => `word${offset}:${getWord(offset)}`),
    `before:${getWord(-1)} ${getWord(0)}`,
    `across:${getWord(0)} ${getWord(1)}`,
    `after:${getWord(1)} ${getWord(2)}`,
    `tagsBefore:${getTag(-2)} ${getTag(-1)} ${getTag(0)}`,
    `tagsAcross:${getTag(0)} ${getTag(1)} ${getTag(2)}`,
    `tagsAfter:${getTag(1)} ${getTag(2)} ${getTag(3)}`,
    `tagThenWord:${getTag(0)} ${getWord(1)} ${getTag(2)}`,
    `wordThenTag:${getWord(0)} ${getTag(1)}`,
  ]);
}

export function splitAfter(
  tokens: Token[],
  isLast: (token: Token, index: number) => boolean
): Token[][] {
  const runs: Token[][] = [[]];
  tokens.forEach((token, index) => {
    runs.at(-1)?.push(token);
    if (isLast(token, index)) runs.push([]);
  });
  return runs.filter(run => run.length > 0);
}

/** Separates "yesterday I fixed it, today I test it", whose parts belong to different sections. */
function precedesStatusUpdate(run: Token[], index: number): boolean {
  const isCoordinated = ['and', 'but'].includes(run[index + 1]?.word ?? '');
  const isBreak =
    index >= MIN_CLAUSE_TOKEN_COUNT && (isCoordinated || run[index]?.punctuation !== '');
  return isBreak && matchPhraseAt(run, index + (isCoordinated ? 2 : 1), STATUS_OPENERS) > 0;
}

/** Separates "I will send it, Maya, how about you?", where a comma stands for a full stop. */
function splitTrailingQuestion(run: Token[]): Token[][] {
  const isConditional =
    matchPhraseAt(run, skipPhrases(run, 0, DISCOURSE_MARKERS), SUBORDINATORS) > 0;
  if (run.at(-1)?.punctuation !== '?' || isConditional || opensQuestion(run, 0)) return [run];
  const verbIndex = run.findIndex(isVerb);
  const start = run.findIndex(
    (_token, index) =>
      index > Math.max(verbIndex, MIN_CLAUSE_TOKEN_COUNT) &&
      run.length - index >= MIN_CLAUSE_TOKEN_COUNT &&
      run[index - 1]?.punctuation === ',' &&
      opensQuestion(run, index)
  );
  return start === -1 ? [run] : [run.slice(0, start), run.slice(start)];
}

function splitRunOn(run: Token[], weights: Weights): Token[][] {
  const punctuationCount = run.filter(token => token.punctuation !== '').length;
  if (run.length < MIN_RUN_ON_TOKEN_COUNT * (1 + punctuationCount)) return [run];
  const threshold = punctuationCount === 0 ? UNPUNCTUATED_THRESHOLD : PUNCTUATED_THRESHOLD;
  const probabilities = run.map((token, index) =>
    token.punctuation === '' && index < run.length - 2 && canEndSentence(token)
      ? predictProbability(weights, getBoundaryFeatures(run, index))
      : 0
  );
  return splitAfter(run, (_token, index) => {
    const probability = probabilities[index] ?? 0;
    if (index === 0 || probability < threshold) return false;
    return probability === Math.max(...probabilities.slice(index - 1, index + 2));
  });
}

function canEndSentence(token: Token): boolean {
  return !isListed(token, DANGLING_WORDS) && !isListed(token, LEADING_HEDGES);
}
