import { sumValues } from '../../transcription/sequences.js';
import {
  AGENDA_LEADS,
  EVENT_NOUNS,
  JOB_NOUNS,
  WEAK_MODIFIERS,
  WEAK_TOPICS,
} from '../cues/topic-cues.js';
import { findSpeakerNamed, isVocativePosition } from '../text/addressees.js';
import type { Conversation, Sentence } from '../text/conversation.js';
import { isPersonName, isPlaceName } from '../text/lexicon.js';
import { findNounPhrases, type NounPhrase } from '../text/noun-phrases.js';
import { hasPhrase, isListed } from '../text/phrases.js';
import { splitAfter } from '../text/sentence-boundaries.js';
import { countOccurrences, sortByScore } from '../text/statistics.js';
import { isCapitalized, joinTokens, type Token } from '../text/tokens.js';

export interface KeyPhrase {
  text: string;
  lemmas: string[];
  /** True for the name of a company, product or project. */
  isProperName: boolean;
  /** True when the first mention is among the introductions. */
  isInOpening: boolean;
  mentionCount: number;
  score: number;
}

export const OPENING_SENTENCE_COUNT = 10;
const MAX_PHRASE_TOKEN_COUNT = 3;
const MAX_KEY_PHRASE_COUNT = 40;
const AGENDA_REACH_TOKEN_COUNT = 8;
const UNCITED_WEIGHT = 0.6;
const CITED_WEIGHT = 2;
const ANNOUNCED_WEIGHT = 16;

/** Ranks what the conversation is about. Mentions in `citedSentences` count for more. */
export function rankKeyPhrases(
  conversation: Conversation,
  citedSentences: Set<Sentence>
): KeyPhrase[] {
  const { properWords, personWords } = collectNames(conversation);
  const mentions = conversation.sentences.flatMap(sentence =>
    findNounPhrases(sentence.tokens).flatMap(phrase => {
      const weight =
        (citedSentences.has(sentence) ? CITED_WEIGHT : UNCITED_WEIGHT) +
        (isAnnounced(sentence, phrase) ? ANNOUNCED_WEIGHT : 0);
      const words = getTopicWords(sentence, phrase, properWords);
      return splitAfter(
        words,
        (token, index) => isProperWord(token) && !isProperWord(words[index + 1])
      )
        .filter(tokens => !tokens.some(({ lemma }) => personWords.has(lemma)) && isTopic(tokens))
        .map(tokens => ({ sentence, tokens, weight, lemmas: tokens.map(({ lemma }) => lemma) }));
    })
  );
  const lemmaCounts = countOccurrences(mentions.flatMap(({ lemmas }) => lemmas));
  const phraseByKey = new Map<string, KeyPhrase>();
  for (const { sentence, tokens, weight, lemmas } of mentions) {
    const isProperName = tokens.every(isProperWord) && !isPlaceName(joinTokens(tokens));
    const recurrence = sumValues(lemmas.map(lemma => Math.log2(lemmaCounts.get(lemma) ?? 1)));
    const phrase = phraseByKey.get(lemmas.join(' ')) ?? {
      text: joinTokens(tokens),
      lemmas,
      isProperName,
      isInOpening: sentence.index < OPENING_SENTENCE_COUNT / 2,
      mentionCount: 0,
      score: recurrence,
    };
    phrase.mentionCount += 1;
    phrase.score += weight * (tokens.length > 1 || isProperName ? 1.5 : 0.6);
    phraseByKey.set(lemmas.join(' '), phrase);
  }
  const ranked = sortByScore([...phraseByKey.values()]).slice(0, MAX_KEY_PHRASE_COUNT);
  return ranked.filter(
    (phrase, rank) =>
      !ranked
        .slice(0, rank)
        .some(({ lemmas }) => lemmas.some(lemma => phrase.lemmas.includes(lemma)))
  );
}

/** Returns the words of `phrase` that identify a topic, in lower case unless they are names. */
function getTopicWords(
  sentence: Sentence,
  { tokens, head, determiner }: NounPhrase,
  properWords: Set<string>
): Token[] {
  const startsWithGerund = !determiner && tokens.length > 2 && tokens[0]?.word.endsWith('ing');
  const namesThisEvent = sentence.index < OPENING_SENTENCE_COUNT && isListed(head, EVENT_NOUNS);
  const start = tokens.findLastIndex(token => isListed(token, WEAK_MODIFIERS)) + 1;
  const hasEmptyHead = namesThisEvent || isListed(head, JOB_NOUNS);
  return tokens
    .slice(startsWithGerund ? Math.max(1, start) : start, hasEmptyHead ? -1 : undefined)
    .slice(-MAX_PHRASE_TOKEN_COUNT)
    .map(token =>
      properWords.has(token.lemma) ? token : { ...token, text: token.text.toLowerCase() }
    );
}

/** A capital letter shows a name only in the middle of a sentence. */
function collectNames(
  conversation: Conversation
): Record<'properWords' | 'personWords', Set<string>> {
  const properWords = new Set<string>();
  const personWords = new Set(
    [...conversation.nameBySpeaker].flatMap(([speaker, name]) =>
      name === null || name === speaker ? [] : speaker.toLowerCase().split(' ')
    )
  );
  for (const { tokens } of conversation.sentences) {
    tokens.forEach((token, index) => {
      if (findSpeakerNamed(conversation, token)) personWords.add(token.lemma);
      if (!isCapitalized(token)) return;
      if (index > 0 || /^.+[\p{Lu}\d]/u.test(token.text)) properWords.add(token.lemma);
      const isAddressed = tokens.length > 1 && isVocativePosition(tokens, index);
      if (token.tag === 'PROPN' && (isPersonName(token.lemma) || isAddressed))
        personWords.add(token.lemma);
    });
  }
  return { properWords, personWords };
}

function isProperWord(token: Token | undefined): boolean {
  return token !== undefined && /^\p{Lu}\p{Ll}/u.test(token.text);
}

function isTopic(tokens: Token[]): boolean {
  const [first] = tokens;
  if (tokens.length > 1) return true;
  return (
    first !== undefined &&
    first.text.length > 2 &&
    !isListed(first, WEAK_TOPICS) &&
    !isListed(first, EVENT_NOUNS)
  );
}

function isAnnounced({ index, tokens }: Sentence, { start }: NounPhrase): boolean {
  return (
    index < OPENING_SENTENCE_COUNT &&
    hasPhrase(tokens.slice(0, start).slice(-AGENDA_REACH_TOKEN_COUNT), AGENDA_LEADS)
  );
}
