import { findStems } from '../../retrieval/text/stems.js';
import type { Word } from '../../retrieval/text/words.js';
import { MONTH, WEEKDAY } from './date-phrases.js';
import type { QueryTerm } from './query.types.js';
import { GENERIC_STEMS } from './question-cues.js';

const MAX_TERM_COUNT = 16;
const CALENDAR_NAME = new RegExp(`^(?:${WEEKDAY}s?|${MONTH})$`, 'i');
const TOPIC_OPENING = /\babout (?:the|our|my|their) $/i;
const FOCUS_OPENING = /\b(?:which|what|how many|how much)(?: other)? $/i;

/** `topicText` is `question` with its cue words blanked out, so the two share offsets. */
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

/** A capital marks a name only inside a sentence that is otherwise in lower case. */
function isName(question: string, { start, end }: Word): boolean {
  const text = question.slice(start, end);
  const startsSentence = /(?:^|[.?!])\W*$/.test(question.slice(0, start));
  return (
    /^\p{Lu}\p{Ll}/u.test(text) &&
    !startsSentence &&
    / \p{Ll}/u.test(question) &&
    !CALENDAR_NAME.test(text)
  );
}

/** Returns the head of the noun phrase after the interrogative: "provider" in "Which mail provider". */
function findFocusWord(question: string, words: Word[]): Word | undefined {
  const firstIndex = words.findIndex(word => FOCUS_OPENING.test(question.slice(0, word.start)));
  if (firstIndex < 0) {
    return undefined;
  }
  const [first, second] = words.slice(firstIndex);
  const isCompound = first && second?.start === first.end + 1 && question[first.end - 1] !== 's';
  return isCompound ? second : first;
}
