import { DISCOURSE_MARKERS, PROMPTS, QUESTION_OPENERS } from '../cues/discourse-cues.js';
import { matchPhraseAt, skipPhrases } from './phrases.js';
import { isNoun, type Token } from './tokens.js';

export function isQuestion(tokens: Token[]): boolean {
  return tokens.at(-1)?.punctuation.includes('?') === true || opensQuestion(tokens, 0);
}

/** True when a question or a prompt starts at `index`, after any discourse markers and a name. */
export function opensQuestion(tokens: Token[], index: number): boolean {
  const markerEnd = skipPhrases(tokens, index, DISCOURSE_MARKERS);
  const starts = isNoun(tokens[markerEnd]) ? [markerEnd, markerEnd + 1] : [markerEnd];
  return starts.some(
    start =>
      matchPhraseAt(tokens, start, QUESTION_OPENERS) + matchPhraseAt(tokens, start, PROMPTS) > 0
  );
}
