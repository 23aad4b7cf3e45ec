import { sumValues } from '../../transcription/sequences.js';
import { PRO_VERBS } from '../cues/commitment-cues.js';
import { QUESTION_WORDS } from '../cues/grammar-cues.js';
import { EVENT_NOUNS, WEAK_MODIFIERS, WEAK_TOPICS } from '../cues/topic-cues.js';
import { findSpeakerNamed } from '../text/addressees.js';
import {
  getFollowing,
  getPreceding,
  type Conversation,
  type Sentence,
} from '../text/conversation.js';
import { findNounPhrases } from '../text/noun-phrases.js';
import { hasPhrase, isListed, startsWithPhrase } from '../text/phrases.js';
import { countOccurrences, sortByScore } from '../text/statistics.js';
import { createToken, joinTokens, toMidSentenceCase, type Token } from '../text/tokens.js';
import { isAnaphor } from '../wording/antecedents.js';
import { isVague } from './trim-action.js';

const CONTEXT_SENTENCE_COUNT = 60;
const MAX_TOPIC_DISTANCE = 25;
const MIN_MENTION_COUNT = 2;
const MIN_HEAD_LENGTH = 3;
const SCORE_LOSS_PER_SENTENCE = 0.2;

/**
 * Appends the subject under discussion to a task that names none: "look into it (disk space)". The
 * pronoun stays, since its referent is uncertain. Returns null when `task` is malformed or no
 * subject recurs.
 */
export function appendTopic(
  conversation: Conversation,
  sentence: Sentence,
  task: Token[]
): Token[] | null {
  const topic = lacksOnlyTopic(task) ? findTopic(conversation, sentence) : undefined;
  const lastToken = task.at(-1);
  if (!topic || !lastToken) return null;
  const label = createToken(`(${joinTokens(toMidSentenceCase(topic))})`, 'NOUN');
  return [...task.with(-1, { ...lastToken, punctuation: '' }), label];
}

/** True for "look into it" and "find out how they work", but not for "do with that". */
function lacksOnlyTopic(task: Token[]): boolean {
  const hasOwnVerb = isVague(task) || !startsWithPhrase(task, PRO_VERBS);
  const hasComplement =
    task.some((_token, index) => isAnaphor(task, index)) ||
    hasPhrase(task.slice(1, -2), QUESTION_WORDS);
  return hasOwnVerb && hasComplement;
}

function findTopic(conversation: Conversation, sentence: Sentence): Token[] | undefined {
  const context = [
    ...getPreceding(conversation, sentence, CONTEXT_SENTENCE_COUNT),
    sentence,
    ...getFollowing(conversation, sentence, CONTEXT_SENTENCE_COUNT),
  ];
  const mentions = context
    .flatMap(({ tokens, index }) =>
      findNounPhrases(tokens).map(phrase => ({
        head: phrase.head,
        tokens: phrase.tokens.filter(
          token => token === phrase.head || !isListed(token, WEAK_MODIFIERS)
        ),
        distance: sentence.index - index,
      }))
    )
    .filter(
      ({ head }) =>
        head.word.length >= MIN_HEAD_LENGTH &&
        ![WEAK_TOPICS, EVENT_NOUNS].some(nouns => isListed(head, nouns)) &&
        !findSpeakerNamed(conversation, head)
    );
  const countByLemma = countOccurrences(
    mentions.flatMap(({ tokens }) => tokens.map(({ lemma }) => lemma))
  );
  const getCount = ({ lemma }: Token): number => countByLemma.get(lemma) ?? 0;
  const [topic] = sortByScore(
    mentions
      .filter(({ distance }) => distance >= 0 && distance <= MAX_TOPIC_DISTANCE)
      .filter(({ head }) => getCount(head) >= MIN_MENTION_COUNT)
      .map(({ tokens, distance }) => ({
        tokens,
        score:
          sumValues(tokens.map(token => Math.log1p(getCount(token)))) -
          distance * SCORE_LOSS_PER_SENTENCE,
      }))
  );
  return topic?.tokens;
}
