import { DELIVERABLES } from '../cues/commitment-cues.js';
import { findSpeakerNamed } from '../text/addressees.js';
import { getPreceding, type Conversation, type Sentence } from '../text/conversation.js';
import { isPersonName } from '../text/lexicon.js';
import { findNounPhrases, isPlural, isTimeWord, type NounPhrase } from '../text/noun-phrases.js';
import { definePhrases, isListed } from '../text/phrases.js';
import { sortByScore } from '../text/statistics.js';
import {
  createToken,
  isAcronym,
  isNoun,
  isVerb,
  toMidSentenceCase,
  type Token,
} from '../text/tokens.js';

const SINGULAR_PRONOUNS = definePhrases(`it, that, this`);
const PLURAL_PRONOUNS = definePhrases(`them, they, those, these, both`);
const PERSONAL_PRONOUNS = definePhrases(`him, her, he, she`);
/** Unlike "that" and "her", these are never determiners. */
const UNAMBIGUOUS_PRONOUNS = definePhrases(`it, them, they, him, he, she`);
const MAX_ANTECEDENT_DISTANCE = 5;

// A wrong referent makes a false note, so a pronoun stays unless one referent clearly leads.
const MIN_SALIENCE = 0.7;
const MIN_SALIENCE_MARGIN = 0.5;
const SALIENCE_LOSS_PER_SENTENCE = 0.6;

/** True when `tokens[index]` refers back to something, and is not a determiner: "that report". */
export function isAnaphor(tokens: Token[], index: number): boolean {
  const [token, next] = [tokens[index], tokens[index + 1]];
  const pronounSets = [SINGULAR_PRONOUNS, PLURAL_PRONOUNS, PERSONAL_PRONOUNS];
  if (!token || isAcronym(token) || !pronounSets.some(pronouns => isListed(token, pronouns)))
    return false;
  if (!next || token.punctuation !== '') return true;
  if (isListed(token, UNAMBIGUOUS_PRONOUNS)) return true;
  if (isTimeWord(next)) return token.word !== 'this';
  const opensClause = token.word === 'that' && ['PRON', 'DET'].includes(next.tag);
  const precedesTime = ['this', 'next'].includes(next.word);
  return precedesTime || !(isNoun(next) || ['ADJ', 'NUM'].includes(next.tag) || opensClause);
}

/** Replaces `tokens[index]`, a pronoun of `sentence`, with its referent when that is clear. */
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
  const words = antecedent.tokens.with(-1, { ...head, punctuation: pronoun.punctuation });
  return tokens.toSpliced(index, 1, ...article, ...toMidSentenceCase(words));
}

function findAntecedent(
  conversation: Conversation,
  sentence: Sentence,
  pronoun: Token
): NounPhrase | null {
  const pronounIndex = sentence.tokens.findLastIndex(({ word }) => word === pronoun.word);
  // "They" often means people whom nobody has named, so only the previous sentence can supply it.
  const maxDistance = pronoun.word === 'they' ? 1 : MAX_ANTECEDENT_DISTANCE;
  const contexts = [
    sentence.tokens.slice(0, Math.max(0, pronounIndex)),
    ...getPreceding(conversation, sentence, maxDistance).map(({ tokens }) => tokens),
  ].filter(tokens =>
    findNounPhrases(tokens).some(({ head }) => !findSpeakerNamed(conversation, head))
  );
  const [best, ...others] = sortByScore(
    contexts.flatMap((tokens, distance) =>
      findNounPhrases(tokens)
        .filter(phrase => canReferTo(conversation, pronoun, phrase))
        .map(phrase => ({
          phrase,
          score: scoreSalience(phrase, tokens) - distance * SALIENCE_LOSS_PER_SENTENCE,
        }))
    )
  );
  if (!best || best.score < MIN_SALIENCE) return null;
  const secondBest = others.find(({ phrase }) => phrase.head.lemma !== best.phrase.head.lemma);
  return secondBest && best.score - secondBest.score < MIN_SALIENCE_MARGIN ? null : best.phrase;
}

function canReferTo(conversation: Conversation, pronoun: Token, { head }: NounPhrase): boolean {
  if (findSpeakerNamed(conversation, head)) return false;
  if (isListed(pronoun, PERSONAL_PRONOUNS)) return isPerson(head);
  return !isPerson(head) && isPlural(head) === isListed(pronoun, PLURAL_PRONOUNS);
}

function isPerson(token: Token): boolean {
  return token.tag === 'PROPN' && isPersonName(token.text);
}

function scoreSalience({ start, end, determiner, head }: NounPhrase, tokens: Token[]): number {
  const followsPreposition = tokens[start - (determiner ? 2 : 1)]?.tag === 'ADP';
  const isSubject = !followsPreposition && isVerb(tokens[end]);
  return (
    2 * Number(isListed(head, DELIVERABLES)) +
    1.2 * Number(determiner !== null || isPerson(head)) +
    0.8 * Number(isSubject) +
    0.8 * Number(end - start > 1) -
    1.2 * Number(followsPreposition)
  );
}
