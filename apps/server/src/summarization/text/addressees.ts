import { DISCOURSE_MARKERS, GREETINGS, QUESTION_OPENERS } from '../cues/discourse-cues.js';
import { getFollowing, getPreceding, type Conversation, type Sentence } from './conversation.js';
import { matchPhraseAt, matchPhraseBefore, skipPhrases } from './phrases.js';
import type { Token } from './tokens.js';

const MAX_ADDRESSEE_DISTANCE = 8;

/** Returns the `speaker` value of the participant whose name is `token`. */
export function findSpeakerNamed(
  { nameBySpeaker }: Conversation,
  token: Token | undefined
): string | null {
  const word = token?.word.replace(/'s$/, '');
  for (const [speaker, name] of nameBySpeaker) {
    if (name !== null && name.toLowerCase() === word) return speaker;
  }
  return null;
}

/** True when `tokens[index]` stands where a form of address would: "Theo, can you", "Hi Dana". */
export function isVocativePosition(tokens: Token[], index: number): boolean {
  const isOpened =
    index === skipPhrases(tokens, 0, DISCOURSE_MARKERS) || tokens[index - 1]?.punctuation === ',';
  const isClosed = index === tokens.length - 1 || tokens[index]?.punctuation !== '';
  const precedesQuestion = matchPhraseAt(tokens, index + 1, QUESTION_OPENERS) > 0;
  return (
    (isOpened && (isClosed || precedesQuestion)) ||
    (tokens[index - 1]?.punctuation === '' && matchPhraseBefore(tokens, index, GREETINGS) > 0)
  );
}

export function findNamedAddressee(conversation: Conversation, sentence: Sentence): string | null {
  for (const [index, token] of sentence.tokens.entries()) {
    const speaker = findSpeakerNamed(conversation, token);
    const isOther = speaker !== null && speaker !== sentence.speaker;
    if (isOther && isVocativePosition(sentence.tokens, index)) return speaker;
  }
  return null;
}

/** Returns the speaker whom "you" most likely means: the one named, or else the nearest one. */
export function findAddressee(conversation: Conversation, sentence: Sentence): string | null {
  const neighbour = [
    ...getPreceding(conversation, sentence, MAX_ADDRESSEE_DISTANCE),
    ...getFollowing(conversation, sentence, MAX_ADDRESSEE_DISTANCE),
  ].find(({ speaker }) => speaker !== sentence.speaker);
  return findNamedAddressee(conversation, sentence) ?? neighbour?.speaker ?? null;
}

export function getName({ nameBySpeaker }: Conversation, speaker: string | null): string | null {
  return speaker === null ? null : (nameBySpeaker.get(speaker) ?? null);
}
