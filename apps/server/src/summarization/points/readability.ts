import { HEDGES } from '../cues/commitment-cues.js';
import { ANAPHORS, DANGLING_WORDS, SUBORDINATORS } from '../cues/grammar-cues.js';
import { splitClauses } from '../text/clauses.js';
import type { Sentence } from '../text/conversation.js';
import { findNounPhrases } from '../text/noun-phrases.js';
import { hasPhrase, isListed, startsWithPhrase } from '../text/phrases.js';
import { getContentLemmas, type Token } from '../text/tokens.js';
import { isAnaphor } from '../wording/antecedents.js';

const DEFECT_FACTOR = 0.8;
const MIN_SPECIFIC_LEMMA_COUNT = 4;

/** Tag pairs that are rare in a grammatical sentence and common where a speaker restarted. */
const BROKEN_TAG_PAIRS = [
  'DET DET',
  'DET PRON',
  'DET ADP',
  'DET AUX',
  'CCONJ CCONJ',
  'PART DET',
  'ADP AUX',
  'PRON PRON',
];

/** Returns a factor from 0 to 1 that falls with each sign that `note` does not stand alone. */
export function rateReadability(sentence: Sentence, note: Token[]): number {
  const firstObjectIndex = findNounPhrases(note)[0]?.start ?? note.length;
  const defects = [
    sentence.isQuestion,
    isListed(sentence.tokens.at(-1), DANGLING_WORDS),
    ['AUX', 'DET', 'SCONJ', 'PART'].includes(note.at(-1)?.tag ?? ''),
    note.some((_token, index) => index <= firstObjectIndex && isAnaphor(note, index)),
    isAnaphor(note, 0),
    getContentLemmas(note).size < MIN_SPECIFIC_LEMMA_COUNT,
    note.filter(token => isListed(token, ANAPHORS)).length > 1,
    note.some(({ text }) => text.toLowerCase() === 'you'),
    startsWithPhrase(note, SUBORDINATORS) && splitClauses(note).length === 1,
    findNounPhrases(note).length === 0,
    hasPhrase(note, HEDGES),
    ...note.map((token, index) =>
      BROKEN_TAG_PAIRS.includes(`${token.tag} ${note[index + 1]?.tag ?? ''}`)
    ),
    note.length > 24,
    note.length > 32,
  ];
  return DEFECT_FACTOR ** defects.filter(Boolean).length;
}
