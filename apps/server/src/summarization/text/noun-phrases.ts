import { GENERIC_NOUNS, MONTHS, TIME_NOUNS, WEEKDAYS } from '../cues/grammar-cues.js';
import { defineLemmaPhrases, definePhrases, isListed, type Span } from './phrases.js';
import { isNoun, type Token } from './tokens.js';

export interface NounPhrase extends Span {
  /** Modifiers and nouns, without the determiner. */
  tokens: Token[];
  head: Token;
  determiner: Token | null;
}

const DETERMINERS = definePhrases(`
  the, a, an, my, our, your, their, his, her, its, this, that, these, those, some`);

/** Too general alone, but specific after another noun: "disk problem". */
const COMPOUND_HEADS = defineLemmaPhrases(
  `course, problem, issue, case, deal, question, time, weekend`
);

/** Returns the noun phrases that name something specific, in order. */
export function findNounPhrases(tokens: Token[]): NounPhrase[] {
  const phrases: NounPhrase[] = [];
  tokens.forEach((head, index) => {
    if (!isHead(tokens, index)) return;
    const continues = head.punctuation === '' && !isPossessive(head) && isHead(tokens, index + 1);
    if (!continues) phrases.push(createNounPhrase(tokens, head, index));
  });
  return phrases;
}

export function isTimeWord(token: Token | undefined): boolean {
  return [TIME_NOUNS, WEEKDAYS, MONTHS].some(phrases => isListed(token, phrases));
}

export function isPlural(token: Token): boolean {
  return token.word.endsWith('s') && token.word !== token.lemma && !isPossessive(token);
}

function createNounPhrase(tokens: Token[], spokenHead: Token, headIndex: number): NounPhrase {
  let start = headIndex;
  while (isModifier(tokens, start - 1)) start--;
  const previous = tokens[start - 1];
  const determiner = previous && isListed(previous, DETERMINERS) ? previous : null;
  const head = { ...spokenHead, text: spokenHead.text.replace(/'s?$/, ''), punctuation: '' };
  const phraseTokens = [...tokens.slice(start, headIndex), head];
  return { start, end: headIndex + 1, tokens: phraseTokens, head, determiner };
}

function isPossessive(token: Token): boolean {
  return token.word.includes("'");
}

function isHead(tokens: Token[], index: number): boolean {
  const [previous, token] = [tokens[index - 1], tokens[index]];
  // The tagger reads the verb of "let us move" as a noun.
  if (previous?.word === 'us' && tokens[index - 2]?.word === 'let') return false;
  return (
    isSpecificNoun(token) ||
    (isListed(token, COMPOUND_HEADS) && previous?.punctuation === '' && isSpecificNoun(previous))
  );
}

function isSpecificNoun(token: Token | undefined): boolean {
  return isNoun(token) && !isListed(token, GENERIC_NOUNS) && !isTimeWord(token);
}

function isModifier(tokens: Token[], index: number): boolean {
  const token = tokens[index];
  if (token?.punctuation !== '' || isPossessive(token)) return false;
  if (token.tag === 'VERB') return tokens[index - 1]?.tag === 'DET';
  return isSpecificNoun(token) || (token.tag === 'ADJ' && !token.isStopWord);
}
