import {
  createFeatures,
  predictProbability,
  type Features,
  type Weights,
} from '../models/linear-model.js';
import type { Token } from './tokens.js';

const BOUNDARY_THRESHOLD = 0.4;
const MIN_RUN_ON_TOKEN_COUNT = 7;
const MAX_CLAUSE_TOKEN_COUNT = 22;
/** Bounds the cost of every per-sentence step, which keeps the total time linear. */
const MAX_SENTENCE_TOKEN_COUNT = 80;

/** Splits at terminal punctuation, and at predicted boundaries where punctuation is missing. */
export function splitSentences(tokens: Token[], weights: Weights): Token[][] {
  return splitAfter(tokens, endsSentence)
    .flatMap(run => (isRunOn(run) ? splitRunOn(run, weights) : [run]))
    .flatMap(run => splitAfter(run, (_, index) => (index + 1) % MAX_SENTENCE_TOKEN_COUNT === 0));
}

export function endsSentence(token: Token): boolean {
  return /[.?!]/.test(token.punctuation);
}

/** Describes the gap after `tokens[index]`, without using punctuation or letter case. */
export function getBoundaryFeatures(tokens: Token[], index: number): Features {
  const getWord = (offset: number): string => tokens[index + offset]?.word ?? '|';
  const getTag = (offset: number): string =>
    tokens[index + offset]?.tag.replace('PROPN', 'NOUN') ?? '|';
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

function isRunOn(run: Token[]): boolean {
  const punctuationCount = run.filter(token => token.punctuation !== '').length;
  return punctuationCount === 0
    ? run.length >= MIN_RUN_ON_TOKEN_COUNT
    : run.length / punctuationCount > MAX_CLAUSE_TOKEN_COUNT;
}

function splitRunOn(run: Token[], weights: Weights): Token[][] {
  const probabilities = run.map((_token, index) =>
    index < run.length - 2 ? predictProbability(weights, getBoundaryFeatures(run, index)) : 0
  );
  return splitAfter(run, (_token, index) => {
    const localMaximum = Math.max(...probabilities.slice(Math.max(0, index - 1), index + 2));
    return index > 0 && localMaximum >= BOUNDARY_THRESHOLD && probabilities[index] === localMaximum;
  });
}
