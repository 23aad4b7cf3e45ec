import { ANAPHORS, DANGLING_WORDS, SUBORDINATORS } from '../cues/grammar-cues.js';
import { splitClauses } from '../text/clauses.js';
import type { Sentence } from '../text/conversation.js';
import { findNounPhrases } from '../text/noun-phrases.js';
import { isListed, startsWithPhrase } from '../text/phrases.js';
import type { Token } from '../text/tokens.js';
import { isAnaphor } from '../wording/antecedents.js';

const DEFECT_FACTOR = 0.8;

/** Returns a factor from 0 to 1 that falls with each sign that `note` does not stand alone. */
export function rateReadability(sentence: Sentence, note: Token[]): number {
  const defects = [
    sentence.isQuestion,
    isListed(sentence.tokens.at(-1), DANGLING_WORDS),
    ['AUX', 'DET', 'SCONJ', 'PART'].includes(note.at(-1)?.tag ?? ''),
    isAnaphor(note, 0),
    note.filter(token => isListed(token, ANAPHORS)).length > 1,
    note.some(({ text }) => text.toLowerCase() === 'you'),
    startsWithPhrase(note, SUBORDINATORS) && splitClauses(note).length === 1,
    findNounPhrases(note).length === 0,
    note.length > 24,
    note.length > 32,
  ];
  return DEFECT_FACTOR ** defects.filter(Boolean).length;
}
