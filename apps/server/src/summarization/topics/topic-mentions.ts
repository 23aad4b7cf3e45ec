import { PERSONAL_IDENTIFIERS } from '../cues/formality-cues.js';
import {
  AGENDA_LEADS,
  EVENT_NOUNS,
  JOB_NOUNS,
  MEASUREMENT_UNITS,
  WEAK_MODIFIERS,
  WEAK_TOPICS,
} from '../cues/topic-cues.js';
import { findSpeakerNamed, isVocativePosition } from '../text/addressees.js';
import type { Conversation, Sentence } from '../text/conversation.js';
import { isPersonName, isPlaceName } from '../text/lexicon.js';
import { findNounPhrases, type NounPhrase } from '../text/noun-phrases.js';
import { hasPhrase, isListed } from '../text/phrases.js';
import { splitAfter } from '../text/sentence-boundaries.js';
import { isCapitalized, joinTokens, type Token } from '../text/tokens.js';

export interface TopicMention {
  sentence: Sentence;
  tokens: Token[];
  /** True for the name of a company, product or project. */
  isProperName: boolean;
  /** True when the opening states it as the subject: "we are here to plan the launch". */
  isAnnounced: boolean;
}

export const OPENING_SENTENCE_COUNT = 10;
const MAX_PHRASE_TOKEN_COUNT = 3;
const AGENDA_SCOPE_TOKEN_COUNT = 8;

export function findTopicMentions(conversation: Conversation): TopicMention[] {
  const { properWords, personWords } = collectNames(conversation);
  return conversation.sentences.flatMap(sentence =>
    findNounPhrases(sentence.tokens).flatMap(phrase => {
      const words = getTopicWords(sentence, phrase, properWords);
      return splitAfter(
        words,
        (token, index) => isProperWord(token) && !isProperWord(words[index + 1])
      )
        .filter(tokens => !tokens.some(({ lemma }) => personWords.has(lemma)) && isTopic(tokens))
        .map(tokens => ({
          sentence,
          tokens,
          isProperName: tokens.every(isProperWord) && !isPlaceName(joinTokens(tokens)),
          isAnnounced: isAnnounced(sentence, phrase),
        }));
    })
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
  if (isListed(tokens.at(-1), MEASUREMENT_UNITS) || hasPhrase(tokens, PERSONAL_IDENTIFIERS)) {
    return false;
  }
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
    hasPhrase(tokens.slice(0, start).slice(-AGENDA_SCOPE_TOKEN_COUNT), AGENDA_LEADS)
  );
}
