import { findStems } from '../../retrieval/text/stems.js';
import type { Word } from '../../retrieval/text/words.js';
import { isCapitalized, startsSentence } from '../values/names.js';
import type { QueryTerm } from './query.types.js';
import { GENERIC_STEMS } from './question-cues.js';

const MAX_TERM_COUNT = 16;
const TOPIC_OPENING = /\babout (?:the|our|my|their) $/i;
const FOCUS_OPENING =
  /\b(?:which|what|how many|how much)(?: other)? $|^who(?:'s| is| are| was) (?:the|our|my|their|his|her|\S+'s) $/i;
const PLURAL_ENDING = /(?:s|people|staff|children)$/i;

/** `topicText` is `question` with its cue words masked, so the two share offsets. */
export function listQueryTerms(question: string, topicText: string): QueryTerm[] {
  const words = findStems(topicText);
  const focusWord = findFocusWord(question, words);
  const terms = words.map((word): QueryTerm => {
    if (isName(question, word)) return { stem: word.value, role: 'name' };
    // In "What did we decide about the plan?", a generic word is the whole topic.
    const isWholeTopic = word === words.at(-1) && TOPIC_OPENING.test(question.slice(0, word.start));
    if (GENERIC_STEMS.has(word.value) && !isWholeTopic)
      return { stem: word.value, role: 'generic' };
    return { stem: word.value, role: word === focusWord ? 'focus' : 'topic' };
  });
  return mergeTerms(terms);
}

/** Keeps the first term of each stem. */
export function mergeTerms(terms: QueryTerm[]): QueryTerm[] {
  return terms
    .filter((term, index) => terms.findIndex(other => other.stem === term.stem) === index)
    .slice(0, MAX_TERM_COUNT);
}

/** Returns the stem of what a question for a quantity counts. */
export function findUnitStem(question: string): string | null {
  if (/\bhow many\b/i.test(question)) {
    return findFocusWord(question, findStems(question))?.value ?? null;
  }
  if (/\bhow old\b/i.test(question)) {
    return 'year';
  }
  return /\bhow far\b/i.test(question) ? 'mile' : null;
}

/** A capital marks a name only inside a sentence that is otherwise in lower case. */
function isName(question: string, word: Word): boolean {
  const isAcronym = !/\p{Ll}/u.test(question.charAt(word.start + 1));
  return (
    isCapitalized(question, word) &&
    !isAcronym &&
    !startsSentence(question, word) &&
    / \p{Ll}/u.test(question)
  );
}

/** Returns the head of the noun phrase after the interrogative: "provider" in "Which mail provider". */
function findFocusWord(question: string, words: Word[]): Word | undefined {
  const firstIndex = words.findIndex(word => FOCUS_OPENING.test(question.slice(0, word.start)));
  if (firstIndex < 0) {
    return undefined;
  }
  const [first, second] = words.slice(firstIndex);
  const isCompound =
    first && second?.start === first.end + 1 && !PLURAL_ENDING.test(question.slice(0, first.end));
  return isCompound ? second : first;
}
