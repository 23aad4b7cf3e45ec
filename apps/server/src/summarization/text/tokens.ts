import englishModel from 'wink-eng-lite-web-model';
import winkNLP, { type PartOfSpeech } from 'wink-nlp';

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
  const tokens = tagWords(normalizeSpeech(text))
    .map(mergeParts)
    .filter(token => token !== null);
  return removeDisfluencies(expandNounContractions(tokens));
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

/** Tells "IT" and "US" from the pronouns. */
export function isAcronym({ text }: Token): boolean {
  return /^\p{Lu}{2,}$/u.test(text);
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

/** Returns, for each space-separated word, the parts into which wink-nlp splits it. */
function tagWords(text: string): Token[][] {
  const items = nlp.readDoc(text).tokens();
  /* eslint-disable @typescript-eslint/unbound-method -- wink-nlp matches helpers by identity. */
  const tags = items.out(nlp.its.pos) as PartOfSpeech[];
  const lemmas = items.out(nlp.its.lemma as typeof nlp.its.normal);
  const stopWordFlags = items.out(nlp.its.stopWordFlag);
  const precedingSpaces = items.out(nlp.its.precedingSpaces);
  /* eslint-enable @typescript-eslint/unbound-method */
  const words: Token[][] = [];
  items.out().forEach((partText, index) => {
    const part = createToken(partText, tags[index] ?? 'X');
    part.lemma = lemmas[index]?.toLowerCase() ?? part.word;
    part.isStopWord = stopWordFlags[index] === true;
    if (index === 0 || precedingSpaces[index] !== '') words.push([]);
    words.at(-1)?.push(part);
  });
  return words;
}

/** Returns null for a word that consists of punctuation. */
function mergeParts(parts: Token[]): Token | null {
  const [firstPart] = parts;
  const spokenText = parts.map(part => part.text).join('');
  const { stem: text, punctuation } = ABBREVIATION.test(spokenText)
    ? { stem: spokenText, punctuation: '' }
    : splitPunctuation(spokenText);
  if (!firstPart || text === '') return null;
  if (firstPart.text.startsWith(text) || text.includes("'")) {
    const { tag, isStopWord } = firstPart;
    const lemma = splitPunctuation(firstPart.lemma).stem;
    return { text, word: text.toLowerCase(), lemma, tag, isStopWord, punctuation };
  }
  const isNumber = parts.every(part => ['NUM', 'SYM', 'PUNCT'].includes(part.tag));
  const compoundTag = firstPart.tag === 'NUM' ? 'ADJ' : 'NOUN';
  return createToken(text, isNumber ? 'NUM' : compoundTag, punctuation);
}
