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
  const [previous, next] = [tokens[index - 1], tokens[index + 1]];
  if (previous?.tag === 'PROPN' && (next?.tag === 'CCONJ' || next?.tag === 'PROPN')) return false;
  const isOpened =
    index === skipPhrases(tokens, 0, DISCOURSE_MARKERS) || previous?.punctuation === ',';
  const isClosed = index === tokens.length - 1 || tokens[index]?.punctuation !== '';
  const precedesQuestion = matchPhraseAt(tokens, index + 1, QUESTION_OPENERS) > 0;
  return (
    (isOpened && (isClosed || precedesQuestion)) ||
    (previous?.punctuation === '' && matchPhraseBefore(tokens, index, GREETINGS) > 0)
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

/** Returns the speaker whom "you" means, or null when the turns around `sentence` disagree. */
export function findAddressee(conversation: Conversation, sentence: Sentence): string | null {
  const neighbours = [getPreceding, getFollowing].flatMap(
    getNeighbours =>
      getNeighbours(conversation, sentence, MAX_ADDRESSEE_DISTANCE).find(
        ({ speaker }) => speaker !== sentence.speaker
      )?.speaker ?? []
  );
  const onlyNeighbour = new Set(neighbours).size === 1 ? neighbours[0] : null;
  return findNamedAddressee(conversation, sentence) ?? onlyNeighbour ?? null;
}

export function getName({ nameBySpeaker }: Conversation, speaker: string | null): string | null {
  return speaker === null ? null : (nameBySpeaker.get(speaker) ?? null);
}
