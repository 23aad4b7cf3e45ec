import { COORDINATORS, SUBJECT_PRONOUNS, SUBORDINATORS } from '../cues/grammar-cues.js';
import { isListed, matchPhraseAt } from './phrases.js';
import { splitAfter } from './sentence-boundaries.js';
import { isVerb, type Token } from './tokens.js';

const MAX_SUBJECT_TOKEN_COUNT = 4;

/** Splits before each coordinated, subordinate or comma-spliced clause. */
export function splitClauses(tokens: Token[]): Token[][] {
  return splitAfter(tokens, (token, index) => {
    if (isListed(token, COORDINATORS) || (token.tag === 'AUX' && token.punctuation === ''))
      return false;
    if (matchPhraseAt(tokens, index + 1, SUBORDINATORS) > 0) {
      return token.punctuation !== '' || tokens[index + 1]?.word === 'because';
    }
    if (isListed(tokens[index + 1], COORDINATORS)) {
      const subjectIndex = isListed(tokens[index + 2], COORDINATORS) ? index + 3 : index + 2;
      return token.punctuation === '' && tokens[index + 1]?.word === 'and'
        ? isListed(tokens[subjectIndex], SUBJECT_PRONOUNS) && index > 1
        : startsClause(tokens, subjectIndex);
    }
    return token.punctuation !== '' && startsClause(tokens, index + 1);
  });
}

/** True when a subject and its verb start at `index`. */
function startsClause(tokens: Token[], index: number): boolean {
  const opening = tokens.slice(index, index + MAX_SUBJECT_TOKEN_COUNT + 1);
  const verbOffset = opening.findIndex(token => isVerb(token) && !token.word.endsWith('ing'));
  const subject = opening.slice(0, Math.max(0, verbOffset));
  return (
    subject.some(token => ['PRON', 'NOUN', 'PROPN'].includes(token.tag)) &&
    subject.every(token => token.punctuation === '' && !['ADP', 'PART'].includes(token.tag))
  );
}
