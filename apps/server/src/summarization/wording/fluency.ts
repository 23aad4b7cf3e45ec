import { DANGLING_WORDS, SUBORDINATORS } from '../cues/grammar-cues.js';
import { splitClauses } from '../text/clauses.js';
import type { Sentence } from '../text/conversation.js';
import { isListed, startsWithPhrase } from '../text/phrases.js';
import type { Token } from '../text/tokens.js';

const DEFECT_FACTOR = 0.8;
const LONG_NOTE_TOKEN_COUNTS = [24, 32];

/** Tag pairs that are rare in a grammatical sentence and common where a speaker restarted. */
const BROKEN_TAG_PAIRS = new Set([
  'DET DET',
  'DET PRON',
  'DET ADP',
  'DET AUX',
  'CCONJ CCONJ',
  'ADP AUX',
  'PRON PRON',
]);

/** Returns a factor from 0 to 1 that falls with each sign that `note` is broken off or rambling. */
export function rateFluency(sentence: Sentence, note: Token[]): number {
  return rateDefects([
    isListed(sentence.tokens.at(-1), DANGLING_WORDS),
    ['DET', 'SCONJ', 'PART'].includes(note.at(-1)?.tag ?? ''),
    startsWithPhrase(note, SUBORDINATORS) && splitClauses(note).length === 1,
    ...LONG_NOTE_TOKEN_COUNTS.map(tokenCount => note.length > tokenCount),
    ...note.map(({ tag }, index) => BROKEN_TAG_PAIRS.has(`${tag} ${note[index + 1]?.tag ?? ''}`)),
  ]);
}

export function rateDefects(defects: boolean[]): number {
  return DEFECT_FACTOR ** defects.filter(Boolean).length;
}
