import { DOUBTS } from '../cues/commitment-cues.js';
import * as cues from '../cues/decision-cues.js';
import { hasPhrase, isListed, startsWithPhrase } from '../text/phrases.js';
import { isPastParticiple } from '../text/spoken-forms.js';
import { isNoun, isVerb, type Token } from '../text/tokens.js';
import { isDependentClause, isTruncated } from '../wording/completeness.js';

const MIN_CONTENT_TOKEN_COUNT = 2;

/** True when `content` is a complete statement of something that people can decide. */
export function canBeDecided(content: Token[]): boolean {
  return (
    content.length >= MIN_CONTENT_TOKEN_COUNT &&
    !isTruncated(content) &&
    !isDependentClause(content) &&
    !isObservation(content) &&
    !startsWithPhrase(content, cues.PROCEDURAL_ACTIONS) &&
    !hasPhrase(content, DOUBTS)
  );
}

/** Matches "we have two vans", "a third would cost more" and "the drivers like them". */
function isObservation(content: Token[]): boolean {
  const [subject, auxiliary, complement] = content;
  if (subject?.word === 'we') {
    const isPossession = auxiliary?.word === 'have' && !isPastParticiple(complement?.word ?? '');
    return isPossession && !hasPhrase(content, cues.INTENTIONS);
  }
  const verb = content.find(isVerb);
  const isOpinion =
    isNoun(subject) &&
    isListed(
      content.find(({ tag }) => tag === 'VERB'),
      cues.OPINION_VERBS
    );
  return verb?.word === 'would' || isOpinion || startsWithPhrase(content, cues.COMMENT_OPENERS);
}
