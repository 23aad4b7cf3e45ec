import type { Weights } from '../models/linear-model.js';
import type { TranscriptSegment } from '../summarization.types.js';
import { joinFragments } from './fragments.js';
import { isHonorific, isPossibleName } from './lexicon.js';
import { isQuestion } from './questions.js';
import { splitSentences } from './sentence-boundaries.js';
import { findMostFrequent } from './statistics.js';
import { tokenizeText, type Token } from './tokens.js';

export interface Sentence {
  /** Index into `Conversation.sentences`. */
  index: number;
  segmentIndex: number;
  speaker: string;
  tokens: Token[];
  isQuestion: boolean;
}

export interface Conversation {
  sentences: Sentence[];
  /** The name that notes use for each speaker; null for an anonymous label. */
  nameBySpeaker: Map<string, string | null>;
  /** Asks the most questions: usually the interviewer, seller, manager or chair. */
  mainQuestioner: string | null;
}

const ANONYMOUS_LABEL = /^speaker[ _]?\w{1,3}$/i;

export function parseConversation(
  segments: TranscriptSegment[],
  boundaryWeights: Weights
): Conversation {
  const sentences: Sentence[] = [];
  segments.forEach(({ speaker, text }, segmentIndex) => {
    for (const tokens of splitSentences(tokenizeText(text), boundaryWeights)) {
      const previous = sentences.at(-1);
      const joined = previous?.speaker === speaker ? joinFragments(previous.tokens, tokens) : null;
      if (previous && joined) {
        previous.tokens = joined;
        previous.isQuestion = isQuestion(joined);
      } else {
        const index = sentences.length;
        sentences.push({ index, segmentIndex, speaker, tokens, isQuestion: isQuestion(tokens) });
      }
    }
  });
  const speakers = [...new Set(segments.map(segment => segment.speaker))];
  const names = speakers.map(speaker => [speaker, getShortName(speaker, speakers)] as const);
  const questioners = sentences
    .filter(sentence => sentence.isQuestion)
    .map(({ speaker }) => speaker);
  return {
    sentences,
    nameBySpeaker: new Map(names),
    mainQuestioner: findMostFrequent(questioners),
  };
}

/** Returns up to `count` sentences before `sentence`, nearest first. */
export function getPreceding(
  { sentences }: Conversation,
  { index }: Sentence,
  count: number
): Sentence[] {
  return sentences.slice(Math.max(0, index - count), index).reverse();
}

export function getFollowing(
  { sentences }: Conversation,
  { index }: Sentence,
  count: number
): Sentence[] {
  return sentences.slice(index + 1, index + 1 + count);
}

function getShortName(speaker: string, speakers: string[]): string | null {
  if (ANONYMOUS_LABEL.test(speaker)) return null;
  const [firstName = speaker, ...otherNames] = speaker.split(' ');
  const isShared = speakers.some(other => other !== speaker && other.split(' ')[0] === firstName);
  const isFullName = isPossibleName(otherNames.at(-1) ?? '') && !isHonorific(firstName);
  return isFullName && !isShared ? firstName : speaker;
}
