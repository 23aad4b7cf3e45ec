import { isImperative } from '../commitments/clause-forms.js';
import type { Sentence } from '../text/conversation.js';
import { findNounPhrases } from '../text/noun-phrases.js';
import { isPastParticiple } from '../text/spoken-forms.js';
import { getContentLemmas, isVerb, type Token } from '../text/tokens.js';
import { removeOpeners } from '../wording/clean-speech.js';
import { addFeatureGroup, describeMagnitude, type Features } from './linear-model.js';

type Tense = 'none' | 'past' | 'progressive' | 'future' | 'present';

/** Returns the feature names for the grammar and length of `sentence`. */
export function describeForm({ tokens, isQuestion }: Sentence): string[] {
  const statement = removeOpeners(tokens);
  const [first] = statement;
  const tense = getTense(statement);
  return [
    `isQuestion:${isQuestion}`,
    `tense:${tense}`,
    `isImperative:${isImperative(statement, 0)}`,
    `startsWithWe:${first?.word === 'we'}:${tense}`,
    `opening:${first?.isStopWord ? first.word : (first?.tag ?? 'none')}`,
    ...tokens.slice(0, tokens.length - statement.length).map(({ word }) => `opener:${word}`),
    ...describeMagnitude('tokens', statement.length, [4, 7, 11, 16, 24, 34]),
    ...describeMagnitude('content', getContentLemmas(statement).size, [1, 2, 3, 5, 8, 12]),
    ...describeMagnitude('nounPhrases', findNounPhrases(statement).length, [1, 2, 3, 5]),
    ...describeMagnitude('numbers', statement.filter(({ tag }) => tag === 'NUM').length, [1, 2]),
  ];
}

export function addWordFeatures(features: Features, tokens: Token[]): void {
  const lemmas = tokens.map(({ lemma }) => lemma);
  addFeatureGroup(features, 'word', lemmas, 1.5);
  addFeatureGroup(features, 'pair', getWordPairs(tokens), 1.2);
}

export function getWordPairs(tokens: Token[]): string[] {
  return tokens.map(({ word }, index) => `${tokens[index - 1]?.word ?? '|'} ${word}`);
}

export function getTense(tokens: Token[]): Tense {
  const [verb, nextVerb] = tokens.filter(isVerb);
  if (!verb) return 'none';
  if (verb.word === 'will') return 'future';
  const isPerfect =
    verb.lemma === 'have' && nextVerb?.word !== 'got' && isPastParticiple(nextVerb?.word ?? '');
  if (isPerfect) return 'past';
  if ([verb, nextVerb].some(token => token?.word.endsWith('ing'))) return 'progressive';
  const isThirdPerson = verb.word.endsWith('s') && verb.word !== 'was';
  return isThirdPerson || [verb.lemma, 'am', 'are'].includes(verb.word) ? 'present' : 'past';
}
