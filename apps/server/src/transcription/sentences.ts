import {
  NON_FINAL_WORDS,
  normalizeWord,
  QUESTION_START_PATTERN,
  SENTENCE_OPENERS,
  TITLE_ABBREVIATIONS,
} from './english-words.js';
import { findMaxIndex, groupConsecutive, mapAdjacentPairs } from './sequences.js';
import { joinTimedTexts, type TimedText } from './time-span.js';
import { MAX_PAUSE_MS } from './utterances.js';

const MAX_SENTENCE_WORD_COUNT = 28;
/** A pause of this length is as much evidence for a boundary as a full stop. */
const SENTENCE_PAUSE_MS = 700;
export const BOUNDARY_SCORES = {
  fullStop: 1,
  capital: 0.8,
  comma: 0.5,
  opener: 0.4,
  nonFinal: -0.7,
};

const SENTENCE_END_PATTERN = /\p{Sentence_Terminal}["'”’)]*$/u;
const CLAUSE_END_PATTERN = /[,;:—-]+$/;
const INITIALS_PATTERN = /^(\p{L}\.)+$/u;
/** The pronoun "I" is capitalized anywhere, so it marks no sentence start. */
const CAPITALIZED_PATTERN = /^(?!I\b)\p{Lu}/u;

export function endsSentence(text: string): boolean {
  const lastWord = text.slice(text.lastIndexOf(' ') + 1);
  return (
    SENTENCE_END_PATTERN.test(lastWord) &&
    !INITIALS_PATTERN.test(lastWord) &&
    !TITLE_ABBREVIATIONS.has(normalizeWord(lastWord))
  );
}

export function isCapitalized(word: string): boolean {
  return CAPITALIZED_PATTERN.test(word);
}

/** Scores the textual evidence for a boundary between two words; a full stop scores 1. */
export function scoreWordBoundary(previousWord: string, nextWord: string): number {
  if (endsSentence(previousWord)) return BOUNDARY_SCORES.fullStop;
  if (CLAUSE_END_PATTERN.test(previousWord)) return BOUNDARY_SCORES.comma;
  if (NON_FINAL_WORDS.has(normalizeWord(previousWord))) return BOUNDARY_SCORES.nonFinal;
  if (!SENTENCE_OPENERS.has(normalizeWord(nextWord))) return 0;
  return isCapitalized(nextWord) ? BOUNDARY_SCORES.capital : BOUNDARY_SCORES.opener;
}

/**
 * Joins one speaker's words into capitalized, terminated sentences. Casual speech is often
 * recognized without punctuation; it is split at pauses and clause starts.
 */
export function buildSentences(words: TimedText[]): TimedText[] {
  return groupConsecutive(words, previous => !endsSentence(previous.text))
    .flatMap(splitClauses)
    .map(joinTimedTexts)
    .map(sentence => ({ ...sentence, text: formatSentence(sentence.text) }));
}

function splitClauses(words: TimedText[]): TimedText[][] {
  const isSentence = endsSentence(words.at(-1)!.text) && words.length <= MAX_SENTENCE_WORD_COUNT;
  const scores = mapAdjacentPairs(words, (previous, next, index) => {
    const pauseMs = next.startMs - previous.endMs;
    // An opening word such as "Maya," or "Yesterday," belongs to the sentence after its pause.
    if (isSentence && index === 0 && pauseMs < MAX_PAUSE_MS) return 0;
    // The longer both sides are, the less evidence a split needs.
    const shorterSideWordCount = Math.min(index + 1, words.length - index - 1);
    const lengthScore = isSentence ? 0 : (2 * shorterSideWordCount) / MAX_SENTENCE_WORD_COUNT;
    return scoreWordBoundary(previous.text, next.text) + pauseMs / SENTENCE_PAUSE_MS + lengthScore;
  });
  if (scores.every(score => score < BOUNDARY_SCORES.fullStop)) return [words];

  const splitIndex = findMaxIndex(scores) + 1;
  return [words.slice(0, splitIndex), words.slice(splitIndex)].flatMap(splitClauses);
}

function formatSentence(text: string): string {
  const capitalized = text.charAt(0).toUpperCase() + text.slice(1);
  if (SENTENCE_END_PATTERN.test(text)) return capitalized;
  const terminator = QUESTION_START_PATTERN.test(text) ? '?' : '.';
  return capitalized.replace(CLAUSE_END_PATTERN, '') + terminator;
}
