import { REPORTING_VERBS } from '../cues/commitment-cues.js';
import { DISCOURSE_MARKERS, GREETINGS, INTERJECTIONS } from '../cues/discourse-cues.js';
import { CALLER_INTRODUCTIONS, CALLER_SUFFIXES } from '../cues/formality-cues.js';
import {
  ABSENCE_REPLIES,
  HANDOVERS,
  INTRODUCTIONS,
  THANKS,
  THIRD_PARTY_WORDS,
} from '../cues/name-cues.js';
import { isVocativePosition } from '../text/addressees.js';
import {
  getFollowing,
  getPreceding,
  type Conversation,
  type Sentence,
} from '../text/conversation.js';
import { capitalizeText, isPersonName, isPossibleName } from '../text/lexicon.js';
import { isTimeWord } from '../text/noun-phrases.js';
import { hasPhrase, isListed, matchPhraseBefore, type PhraseSet } from '../text/phrases.js';
import { isCapitalized, isNoun, type Token } from '../text/tokens.js';
import { normalizeWords } from '../text/whole-words.js';

/** Evidence that `speaker` is (positive `weight`) or is not (negative) called `name`. */
export interface NameEvidence {
  speaker: string;
  name: string;
  weight: number;
}

const INTRODUCTION_WEIGHT = 4;

export function findNameEvidence(
  conversation: Conversation,
  knownFirstNames: Set<string>
): NameEvidence[] {
  return conversation.sentences.flatMap(sentence =>
    sentence.tokens.flatMap((token, index) => {
      if (!isName(token, knownFirstNames)) return [];
      const { speaker, tokens } = sentence;
      if (isSelfIntroduction(conversation, sentence, index)) {
        return [
          { speaker, name: readFullName(token, tokens[index + 1]), weight: INTRODUCTION_WEIGHT },
        ];
      }
      const isKnown = knownFirstNames.has(normalizeWords(token.word));
      if (!isVocativePosition(tokens, index) || (!isKnown && mayBeOrdinaryWord(tokens, index)))
        return [];
      const name = capitalizeText(token.text);
      const respondent = findRespondent(conversation, sentence, index);
      return [
        { speaker, name, weight: -1 },
        ...(respondent ? [{ speaker: respondent, name, weight: 1 }] : []),
      ];
    })
  );
}

function isName(token: Token, knownFirstNames: Set<string>): boolean {
  if (token.isStopWord || isTimeWord(token)) return false;
  if (isListed(token, INTERJECTIONS) || isListed(token, DISCOURSE_MARKERS)) return false;
  if (knownFirstNames.has(normalizeWords(token.word))) return true;
  if (!isCapitalized(token)) return isNoun(token) && isPersonName(token.word);
  return isPersonName(token.word) || (token.tag === 'PROPN' && isPossibleName(token.word));
}

/** A capital letter proves nothing in "Wonderful." or "Pastry?", and "And Ruby?" may be a topic. */
function mayBeOrdinaryWord(tokens: Token[], index: number): boolean {
  if (index > 0) return tokens[index - 1]?.tag === 'CCONJ' && index === tokens.length - 1;
  return !isPersonName(tokens[0]?.word ?? '');
}

function isSelfIntroduction(
  conversation: Conversation,
  sentence: Sentence,
  index: number
): boolean {
  const { tokens, speaker } = sentence;
  const followsCue = (cues: PhraseSet): boolean =>
    tokens[index - 1]?.punctuation === '' && matchPhraseBefore(tokens, index, cues) > 0;
  if (hasPhrase(tokens.slice(0, index), REPORTING_VERBS)) return false;
  if (followsCue(INTRODUCTIONS)) return true;
  if (isListed(tokens[index + 1], CALLER_SUFFIXES) && tokens[index]?.punctuation === '') {
    const standsAlone = isVocativePosition(tokens.toSpliced(index, 1), index);
    return !sentence.isQuestion && (standsAlone || followsCue(CALLER_INTRODUCTIONS));
  }
  if (hasPhrase(tokens.slice(index + 1, index + 3), THIRD_PARTY_WORDS)) return false;
  if (startsOrganizationName(tokens, index)) return false;
  // "This is" also introduces other people, so it counts only after a greeting.
  const [previous] = getPreceding(conversation, sentence, 1);
  const turnOpening = [
    ...(previous?.speaker === speaker ? previous.tokens : []),
    ...tokens.slice(0, index),
  ];
  return (
    followsCue(CALLER_INTRODUCTIONS) && turnOpening.length <= 5 && hasPhrase(turnOpening, GREETINGS)
  );
}

/** Three nouns in a row are a business answering its phone: "this is Morgan Street Dental". */
function startsOrganizationName(tokens: Token[], index: number): boolean {
  return [1, 2].every(offset => {
    const token = tokens[index + offset];
    const isNamePart =
      token !== undefined && !token.isStopWord && (isNoun(token) || isCapitalized(token));
    return isNamePart && tokens[index + offset - 1]?.punctuation === '';
  });
}

function readFullName(firstName: Token, next: Token | undefined): string {
  const hasSurname =
    firstName.punctuation === '' &&
    next?.tag === 'PROPN' &&
    isCapitalized(next) &&
    !isTimeWord(next);
  return capitalizeText(firstName.text) + (hasSurname ? ` ${next.text}` : '');
}

/** Returns the speaker who answers a question, greeting or handover that names them. */
function findRespondent(
  conversation: Conversation,
  sentence: Sentence,
  nameIndex: number
): string | null {
  const { tokens, speaker } = sentence;
  const following = getFollowing(conversation, sentence, 3);
  const reply = following.find(other => other.speaker !== speaker);
  if (!reply || hasPhrase(reply.tokens.slice(0, 4), ABSENCE_REPLIES)) return null;
  const isDialogue = conversation.nameBySpeaker.size === 2;
  if (matchPhraseBefore(tokens, nameIndex, THANKS) > 0) return isDialogue ? reply.speaker : null;
  const isGreeting = matchPhraseBefore(tokens, nameIndex, GREETINGS) > 0;
  const answersQuestion = getPreceding(conversation, sentence, 1).some(
    other => other.isQuestion && other.speaker !== speaker
  );
  const isHandover = hasPhrase(tokens, HANDOVERS) || (tokens.length === 1 && !answersQuestion);
  // A late full stop leaves the name with the previous sentence: "on Monday, Maya. And you?"
  const [next, afterNext] = following;
  const precedesQuestion =
    nameIndex === tokens.length - 1 && next?.isQuestion === true && reply === afterNext;
  const hasOneAddressee = isDialogue || tokens.length === 1;
  if (precedesQuestion && hasOneAddressee && !answersQuestion) return reply.speaker;
  const isAnswered = isDialogue || reply === next;
  return isAnswered && (sentence.isQuestion || isGreeting || isHandover) ? reply.speaker : null;
}
