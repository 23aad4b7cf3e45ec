import englishModel from 'wink-eng-lite-web-model';
import winkNLP, { type ItemToken, type PartOfSpeech } from 'wink-nlp';

import { removeDisfluencies } from './disfluencies.js';
import { capitalizeText } from './lexicon.js';
import { expandNounContractions } from './noun-contractions.js';
import { normalizeSpeech, splitPunctuation } from './spoken-forms.js';

/** One space-separated word. Hyphenated compounds and possessives are single tokens. */
export interface Token {
  text: string;
  /** `text` in lower case. */
  word: string;
  lemma: string;
  tag: PartOfSpeech;
  isStopWord: boolean;
  /** The punctuation that follows the word, or an empty string. */
  punctuation: string;
}

const CONTENT_TAGS: readonly PartOfSpeech[] = ['NOUN', 'PROPN', 'VERB', 'ADJ'];
const ABBREVIATION = /^(mrs?|ms|dr|prof|st|vs|e\.g|i\.e)\.$/i;

const nlp = winkNLP(englishModel, ['pos']);

export function tokenizeText(text: string): Token[] {
  const groups: Token[][] = [];
  nlp
    .readDoc(normalizeSpeech(text))
    .tokens()
    .each((item: ItemToken) => {
      /* eslint-disable @typescript-eslint/unbound-method -- wink-nlp matches helpers by identity. */
      const part = {
        ...createToken(item.out(), item.out(nlp.its.pos) as PartOfSpeech),
        isStopWord: item.out(nlp.its.stopWordFlag) === true,
      };
      part.lemma = item.out(nlp.its.lemma as typeof nlp.its.normal)?.toLowerCase() ?? part.word;
      const group = item.out(nlp.its.precedingSpaces) === '' ? groups.at(-1) : undefined;
      /* eslint-enable @typescript-eslint/unbound-method */
      if (group) group.push(part);
      else groups.push([part]);
    });
  return removeDisfluencies(expandNounContractions(groups.flatMap(mergeParts)));
}

export function createToken(text: string, tag: PartOfSpeech, punctuation = ''): Token {
  const word = text.toLowerCase();
  return { text, word, lemma: word, tag, isStopWord: false, punctuation };
}

export function isNoun(token: Token | undefined): boolean {
  return token?.tag === 'NOUN' || token?.tag === 'PROPN';
}

export function isVerb(token: Token | undefined): boolean {
  return token?.tag === 'VERB' || token?.tag === 'AUX';
}

export function isCapitalized(token: Token): boolean {
  return token.text.charAt(0) !== token.word.charAt(0);
}

function isContentWord(token: Token): boolean {
  return token.tag === 'NUM' || (CONTENT_TAGS.includes(token.tag) && !token.isStopWord);
}

export function getContentLemmas(tokens: Token[]): Set<string> {
  return new Set(tokens.filter(isContentWord).map(token => token.lemma));
}

/** The share, from 0 to 1, of the shorter sequence's content lemmas that the other contains. */
export function measureOverlap(first: Token[], second: Token[]): number {
  const firstLemmas = getContentLemmas(first);
  const secondLemmas = getContentLemmas(second);
  const sharedCount = [...firstLemmas].filter(lemma => secondLemmas.has(lemma)).length;
  return sharedCount / Math.max(1, Math.min(firstLemmas.size, secondLemmas.size));
}

/** Joins `tokens` with their punctuation, except that of the last token. */
export function joinTokens(tokens: Token[]): string {
  return tokens
    .map((token, index) => token.text + (index < tokens.length - 1 ? token.punctuation : ''))
    .join(' ');
}

/** Undoes the capital letter that the first token has only because it started a sentence. */
export function toMidSentenceCase(tokens: Token[]): Token[] {
  const [first] = tokens;
  const isOrdinaryWord =
    first && first.tag !== 'PROPN' && first.text === capitalizeText(first.word);
  return isOrdinaryWord ? tokens.with(0, { ...first, text: first.word }) : tokens;
}

function mergeParts(parts: Token[]): Token[] {
  const [firstPart] = parts;
  const spokenText = parts.map(part => part.text).join('');
  const { stem: text, punctuation } = ABBREVIATION.test(spokenText)
    ? { stem: spokenText, punctuation: '' }
    : splitPunctuation(spokenText);
  if (!firstPart || text === '') return [];
  if (firstPart.text.startsWith(text) || text.includes("'")) {
    return [
      {
        ...firstPart,
        text,
        word: text.toLowerCase(),
        lemma: splitPunctuation(firstPart.lemma).stem,
        punctuation,
      },
    ];
  }
  const isNumber = parts.every(part => ['NUM', 'SYM', 'PUNCT'].includes(part.tag));
  const compoundTag = firstPart.tag === 'NUM' ? 'ADJ' : 'NOUN';
  return [createToken(text, isNumber ? 'NUM' : compoundTag, punctuation)];
}
