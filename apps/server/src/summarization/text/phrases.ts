import type { Token } from './tokens.js';

export interface PhraseSet {
  matchesLemmas: boolean;
  /** Each list is ordered longest first. */
  phrasesByFirstWord: Map<string, string[][]>;
}

/** A range of token indexes; `end` is exclusive. */
export interface Span {
  start: number;
  end: number;
}

/** Parses comma-separated, lower-case phrases. Contractions are written expanded: "i will". */
export function definePhrases(list: string): PhraseSet {
  const phrases = list.split(',').map(phrase => phrase.trim().split(/\s+/));
  const phrasesByFirstWord = new Map<string, string[][]>();
  for (const phrase of phrases.toSorted((first, second) => second.length - first.length)) {
    const [firstWord = ''] = phrase;
    phrasesByFirstWord.set(firstWord, [...(phrasesByFirstWord.get(firstWord) ?? []), phrase]);
  }
  return { matchesLemmas: false, phrasesByFirstWord };
}

/** Like `definePhrases`, but each word also matches its inflections. */
export function defineLemmaPhrases(list: string): PhraseSet {
  return { ...definePhrases(list), matchesLemmas: true };
}

/** Returns the token count of the longest phrase that starts at `index`, or 0. */
export function matchPhraseAt(tokens: Token[], index: number, phrases: PhraseSet): number {
  const firstToken = tokens[index];
  if (!firstToken) return 0;
  const { matchesLemmas, phrasesByFirstWord } = phrases;
  const candidates =
    phrasesByFirstWord.get(firstToken.word) ??
    (matchesLemmas ? phrasesByFirstWord.get(firstToken.lemma) : undefined);
  if (!candidates) return 0;
  const match = candidates.find(phrase =>
    phrase.every((word, offset) => {
      const token = tokens[index + offset];
      return token?.word === word || (matchesLemmas && token?.lemma === word);
    })
  );
  return match?.length ?? 0;
}

/** Returns the token count of the longest phrase that ends just before `end`, or 0. */
export function matchPhraseBefore(tokens: Token[], end: number, phrases: PhraseSet): number {
  const lastSpan = findPhrases(tokens.slice(0, end), phrases).at(-1);
  return lastSpan?.end === end ? end - lastSpan.start : 0;
}

export function findPhrases(tokens: Token[], phrases: PhraseSet): Span[] {
  const spans: Span[] = [];
  for (let start = 0; start < tokens.length;) {
    const length = matchPhraseAt(tokens, start, phrases);
    if (length > 0) spans.push({ start, end: start + length });
    start += Math.max(1, length);
  }
  return spans;
}

export function hasPhrase(tokens: Token[], phrases: PhraseSet): boolean {
  return tokens.some((_token, index) => matchPhraseAt(tokens, index, phrases) > 0);
}

export function startsWithPhrase(tokens: Token[], phrases: PhraseSet): boolean {
  return matchPhraseAt(tokens, 0, phrases) > 0;
}

export function isListed(token: Token | undefined, phrases: PhraseSet): boolean {
  return token !== undefined && matchPhraseAt([token], 0, phrases) > 0;
}

/** Returns the first index from `start` on that is not covered by consecutive phrases. */
export function skipPhrases(tokens: Token[], start: number, phrases: PhraseSet): number {
  const length = matchPhraseAt(tokens, start, phrases);
  return length === 0 ? start : skipPhrases(tokens, start + length, phrases);
}

/** Removes `spans` from `tokens`, with the commas around a span inside a clause. */
export function removeSpans(tokens: Token[], spans: Span[]): Token[] {
  return tokens.flatMap((token, index) => {
    if (spans.some(({ start, end }) => index >= start && index < end)) return [];
    const nextSpan = spans.find(({ start }) => start === index + 1);
    const closingPunctuation = nextSpan ? (tokens[nextSpan.end - 1]?.punctuation ?? '') : '';
    if (closingPunctuation === '') return [token];
    const endsClause =
      token.punctuation === '' || ['NOUN', 'PROPN', 'ADJ', 'NUM'].includes(token.tag);
    return [{ ...token, punctuation: endsClause ? closingPunctuation : '' }];
  });
}
