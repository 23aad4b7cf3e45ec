import { sumValues } from '../../transcription/sequences.js';
import type { Conversation, Sentence } from '../text/conversation.js';
import { countOccurrences, sortByScore } from '../text/statistics.js';
import { joinTokens } from '../text/tokens.js';
import { findTopicMentions, OPENING_SENTENCE_COUNT, type TopicMention } from './topic-mentions.js';

export interface KeyPhrase {
  text: string;
  lemmas: string[];
  isProperName: boolean;
  /** True when the first mention is among the introductions. */
  isInOpening: boolean;
  mentionCount: number;
  score: number;
}

type Mentions = [TopicMention, ...TopicMention[]];

const MAX_KEY_PHRASE_COUNT = 40;
const UNCITED_WEIGHT = 0.6;
const CITED_WEIGHT = 2;
const ANNOUNCED_WEIGHT = 16;
const SPECIFIC_PHRASE_FACTOR = 1.5;
const SINGLE_NOUN_FACTOR = 0.6;
/** In so few sentences nothing recurs, so every phrase is a candidate. */
const MAX_BRIEF_SENTENCE_COUNT = 6;
/** A misheard phrase rarely recurs, so one that no note contains needs this many spoken words. */
const MIN_UNCITED_WORD_COUNT = 3;

/** Ranks what the conversation is about. Mentions in `citedSentences` count for more. */
export function rankKeyPhrases(
  conversation: Conversation,
  citedSentences: Set<Sentence>
): KeyPhrase[] {
  const mentions = findTopicMentions(conversation);
  const countByLemma = countOccurrences(mentions.flatMap(getLemmas));
  const isBrief = conversation.sentences.length <= MAX_BRIEF_SENTENCE_COUNT;
  const phrases = groupMentions(mentions)
    .filter(group => isBrief || isCorroborated(group, citedSentences, countByLemma))
    .map(group => createKeyPhrase(group, citedSentences, countByLemma));
  const ranked = sortByScore(phrases).slice(0, MAX_KEY_PHRASE_COUNT);
  return ranked.filter(
    (phrase, rank) =>
      !ranked
        .slice(0, rank)
        .some(({ lemmas }) => lemmas.some(lemma => phrase.lemmas.includes(lemma)))
  );
}

function groupMentions(mentions: TopicMention[]): Mentions[] {
  const groupByKey = new Map<string, Mentions>();
  for (const mention of mentions) {
    const key = getLemmas(mention).join(' ');
    const group = groupByKey.get(key);
    if (group) group.push(mention);
    else groupByKey.set(key, [mention]);
  }
  return [...groupByKey.values()];
}

/** False for a word spoken in passing, which is as likely to be misheard as to be the subject. */
function isCorroborated(
  mentions: Mentions,
  citedSentences: Set<Sentence>,
  countByLemma: Map<string, number>
): boolean {
  const [{ tokens, isProperName }] = mentions;
  if (mentions.some(({ isAnnounced }) => isAnnounced)) return true;
  if (mentions.some(({ sentence }) => citedSentences.has(sentence))) {
    const isCompoundNoun = tokens.length > 1 && tokens.at(-2)?.tag !== 'ADJ';
    return (
      isProperName || isCompoundNoun || tokens.some(({ lemma }) => countByLemma.get(lemma) !== 1)
    );
  }
  const wordCount = mentions.length * tokens.length;
  return mentions.length > 1 && (isProperName || wordCount >= MIN_UNCITED_WORD_COUNT);
}

function createKeyPhrase(
  mentions: Mentions,
  citedSentences: Set<Sentence>,
  countByLemma: Map<string, number>
): KeyPhrase {
  const [firstMention] = mentions;
  const { tokens, isProperName } = firstMention;
  const lemmas = getLemmas(firstMention);
  const recurrence = sumValues(lemmas.map(lemma => Math.log2(countByLemma.get(lemma) ?? 1)));
  const weights = mentions.map(
    ({ sentence, isAnnounced }) =>
      (citedSentences.has(sentence) ? CITED_WEIGHT : UNCITED_WEIGHT) +
      (isAnnounced ? ANNOUNCED_WEIGHT : 0)
  );
  const factor = tokens.length > 1 || isProperName ? SPECIFIC_PHRASE_FACTOR : SINGLE_NOUN_FACTOR;
  return {
    text: joinTokens(tokens),
    lemmas,
    isProperName,
    isInOpening: firstMention.sentence.index < OPENING_SENTENCE_COUNT / 2,
    mentionCount: mentions.length,
    score: recurrence + factor * sumValues(weights),
  };
}

function getLemmas({ tokens }: TopicMention): string[] {
  return tokens.map(({ lemma }) => lemma);
}
