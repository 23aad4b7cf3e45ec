import { DISCOURSE_MARKERS, PROMPTS, QUESTION_OPENERS } from '../cues/discourse-cues.js';
import { DANGLING_WORDS } from '../cues/grammar-cues.js';
import type { Weights } from '../models/linear-model.js';
import type { TranscriptSegment } from '../summarization.types.js';
import { isHonorific, isPossibleName } from './lexicon.js';
import { isListed, matchPhraseAt, skipPhrases } from './phrases.js';
import { splitSentences } from './sentence-boundaries.js';
import { findMostFrequent } from './statistics.js';
import { isNoun, tokenize, type Token } from './tokens.js';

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
const MAX_JOINED_TOKEN_COUNT = 30;

export function parseConversation(
  segments: TranscriptSegment[],
  boundaryWeights: Weights
): Conversation {
  const sentences: Sentence[] = [];
  segments.forEach(({ speaker, text }, segmentIndex) => {
    for (const tokens of splitSentences(tokenize(text), boundaryWeights)) {
      const previous = sentences.at(-1);
      if (previous?.speaker === speaker && isContinuation(previous.tokens, tokens)) {
        previous.tokens = [...removeFinalPunctuation(previous.tokens), ...tokens];
        previous.isQuestion = isQuestion(previous.tokens);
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

/** The recognizer cuts at pauses, which also fall inside a sentence: "I will send the. Report". */
function isContinuation(previousTokens: Token[], tokens: Token[]): boolean {
  const lastToken = previousTokens.at(-1);
  return (
    isListed(lastToken, DANGLING_WORDS) &&
    (lastToken?.tag === 'DET' || lastToken?.punctuation === '') &&
    previousTokens.length > 2 &&
    previousTokens.length + tokens.length <= MAX_JOINED_TOKEN_COUNT
  );
}

function removeFinalPunctuation(tokens: Token[]): Token[] {
  return tokens.map(token => (token === tokens.at(-1) ? { ...token, punctuation: '' } : token));
}

function isQuestion(tokens: Token[]): boolean {
  if (tokens.at(-1)?.punctuation.includes('?')) return true;
  const markerEnd = skipPhrases(tokens, 0, DISCOURSE_MARKERS);
  const starts = isNoun(tokens[markerEnd]) ? [markerEnd, markerEnd + 1] : [markerEnd];
  return starts.some(
    start =>
      matchPhraseAt(tokens, start, QUESTION_OPENERS) + matchPhraseAt(tokens, start, PROMPTS) > 0
  );
}

function getShortName(speaker: string, speakers: string[]): string | null {
  if (ANONYMOUS_LABEL.test(speaker)) return null;
  const [firstName = speaker, ...otherNames] = speaker.split(' ');
  const isShared = speakers.some(other => other !== speaker && other.split(' ')[0] === firstName);
  const isFullName = isPossibleName(otherNames.at(-1) ?? '') && !isHonorific(firstName);
  return isFullName && !isShared ? firstName : speaker;
}
