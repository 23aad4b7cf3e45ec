import { DELIVERABLES } from '../cues/commitment-cues.js';
import { findSpeakerNamed } from '../text/addressees.js';
import { getPreceding, type Conversation, type Sentence } from '../text/conversation.js';
import { isPersonName } from '../text/lexicon.js';
import { findNounPhrases, isPlural, isTimeWord, type NounPhrase } from '../text/noun-phrases.js';
import { definePhrases, isListed } from '../text/phrases.js';
import { sortByScore } from '../text/statistics.js';
import { createToken, isNoun, type Token } from '../text/tokens.js';

const SINGULAR_PRONOUNS = definePhrases(`it, that, this`);
const PLURAL_PRONOUNS = definePhrases(`them, they, those, these, both`);
const PERSONAL_PRONOUNS = definePhrases(`him, her, he, she`);
const MAX_ANTECEDENT_DISTANCE = 4;

/** True when `tokens[index]` refers back to something, and is not a determiner: "that report". */
export function isAnaphor(tokens: Token[], index: number): boolean {
  const [token, next] = [tokens[index], tokens[index + 1]];
  const pronounSets = [SINGULAR_PRONOUNS, PLURAL_PRONOUNS, PERSONAL_PRONOUNS];
  if (!token || !pronounSets.some(pronouns => isListed(token, pronouns))) return false;
  if (!next || token.punctuation !== '') return true;
  if (['it', 'them', 'they', 'him', 'he', 'she'].includes(token.word)) return true;
  if (isTimeWord(next)) return token.word !== 'this';
  const opensClause = token.word === 'that' && ['PRON', 'DET'].includes(next.tag);
  const precedesTime = ['this', 'next'].includes(next.word);
  return precedesTime || !(isNoun(next) || ['ADJ', 'NUM'].includes(next.tag) || opensClause);
}

/** Replaces `tokens[index]`, a pronoun of `sentence`, with its most likely referent, if any. */
export function resolvePronoun(
  conversation: Conversation,
  sentence: Sentence,
  tokens: Token[],
  index: number
): Token[] {
  const pronoun = tokens[index];
  const antecedent = pronoun && findAntecedent(conversation, sentence, pronoun);
  if (!antecedent) return tokens;
  const { determiner, head } = antecedent;
  const article = determiner || head.tag !== 'PROPN' ? [createToken('the', 'DET')] : [];
  const words = antecedent.tokens.map(token => ({
    ...token,
    text:
      token.tag === 'PROPN' || /\p{Lu}{2}/u.test(token.text)
        ? token.text
        : token.text.toLowerCase(),
    punctuation: token === head ? pronoun.punctuation : '',
  }));
  return tokens.toSpliced(index, 1, ...article, ...words);
}

function findAntecedent(
  conversation: Conversation,
  sentence: Sentence,
  pronoun: Token
): NounPhrase | undefined {
  const pronounIndex = sentence.tokens.findLastIndex(({ word }) => word === pronoun.word);
  const contexts = [
    sentence.tokens.slice(0, Math.max(0, pronounIndex)),
    ...getPreceding(conversation, sentence, MAX_ANTECEDENT_DISTANCE).map(({ tokens }) => tokens),
  ];
  const candidates = contexts.flatMap((tokens, distance) =>
    findNounPhrases(tokens)
      .filter(phrase => canReferTo(conversation, pronoun, phrase))
      .map(phrase => ({ phrase, score: scoreSalience(phrase, tokens) - distance }))
  );
  return sortByScore(candidates)[0]?.phrase;
}

function canReferTo(conversation: Conversation, pronoun: Token, { head }: NounPhrase): boolean {
  if (findSpeakerNamed(conversation, head)) return false;
  const isPerson = head.tag === 'PROPN' && isPersonName(head.text);
  if (isListed(pronoun, PERSONAL_PRONOUNS)) return isPerson;
  return !isPerson && isPlural(head) === isListed(pronoun, PLURAL_PRONOUNS);
}

/** Subjects and direct objects, and things that are usually handed over, are likelier referents. */
function scoreSalience({ start, determiner, head }: NounPhrase, tokens: Token[]): number {
  const followsPreposition = tokens[start - (determiner ? 2 : 1)]?.tag === 'ADP';
  return (
    (isListed(head, DELIVERABLES) ? 2.5 : 0) +
    (determiner ? 1.2 : 0) -
    (followsPreposition ? 0.8 : 0)
  );
}
