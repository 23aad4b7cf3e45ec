import type { SummarySection } from '../conversation-types.js';
import { HEDGES } from '../cues/commitment-cues.js';
import { ANAPHORS } from '../cues/grammar-cues.js';
import type { Sentence } from '../text/conversation.js';
import { findNounPhrases } from '../text/noun-phrases.js';
import { hasPhrase, isListed } from '../text/phrases.js';
import { getContentLemmas, type Token } from '../text/tokens.js';
import { isAnaphor } from '../wording/antecedents.js';
import { removeOpeners } from '../wording/clean-speech.js';
import { hasSubjectAndVerb, isDependentClause, isTruncated } from '../wording/completeness.js';

const DEFECT_FACTOR = 0.8;
const BARE_PHRASE_FACTOR = 0.55;
const MIN_CONTENT_LEMMA_COUNT = 2;
const MIN_SPECIFIC_LEMMA_COUNT = 4;

/** Returns a factor from 0 to 1 that falls with each sign that `note` does not stand alone. */
export function rateReadability(
  sentence: Sentence,
  note: Token[],
  section: SummarySection
): number {
  const contentLemmaCount = getContentLemmas(note).size;
  if (contentLemmaCount < MIN_CONTENT_LEMMA_COUNT || isTruncated(note) || isDependentClause(note)) {
    return 0;
  }
  const [firstNounPhrase] = findNounPhrases(note);
  const anaphorIndex = note.findIndex((_token, index) => isAnaphor(note, index));
  const defects = [
    sentence.isQuestion,
    isTruncated(sentence.tokens),
    firstNounPhrase === undefined,
    anaphorIndex === 0,
    anaphorIndex !== -1 && anaphorIndex <= (firstNounPhrase?.start ?? note.length),
    note.filter(token => isListed(token, ANAPHORS)).length > 1,
    note.some(({ text }) => text.toLowerCase() === 'you'),
    contentLemmaCount < MIN_SPECIFIC_LEMMA_COUNT,
    hasPhrase(note, HEDGES),
  ];
  // The heading of any other section completes a bare phrase: "Needs: an audit log".
  const isBarePhrase =
    section === 'key_points' && !hasSubjectAndVerb(removeOpeners(sentence.tokens));
  return DEFECT_FACTOR ** defects.filter(Boolean).length * (isBarePhrase ? BARE_PHRASE_FACTOR : 1);
}
