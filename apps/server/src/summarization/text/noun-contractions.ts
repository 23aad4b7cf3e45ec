import { TIME_NOUNS } from '../cues/grammar-cues.js';
import { definePhrases, isListed } from './phrases.js';
import { isPastParticiple } from './spoken-forms.js';
import type { Token } from './tokens.js';

const NOMINAL_TAGS = ['NOUN', 'PROPN', 'ADJ'];
const PREDICATE_OPENERS = definePhrases(`the, a, not, been`);

/** Expands "the reader's dead" and "the bill's doubled", but not "the reader's cable". */
export function expandNounContractions(tokens: Token[]): Token[] {
  if (!tokens.some(({ word }) => word.endsWith("'s"))) return tokens;
  return tokens.flatMap((token, index) => {
    if (!token.word.endsWith("'s") || token.punctuation !== '' || isListed(token, TIME_NOUNS))
      return [token];
    const predicateIndex = tokens[index + 1]?.tag === 'ADV' ? index + 2 : index + 1;
    const [predicate, next] = [tokens[predicateIndex], tokens[predicateIndex + 1]];
    if (!predicate || !startsPredicate(predicate, next)) return [token];
    const verb = isPastParticiple(predicate.word) && predicate.tag !== 'ADJ' ? 'has' : 'is';
    return [
      { ...token, text: token.text.slice(0, -2), word: token.word.slice(0, -2) },
      {
        text: verb,
        word: verb,
        lemma: verb === 'is' ? 'be' : 'have',
        tag: 'AUX',
        isStopWord: true,
        punctuation: '',
      },
    ];
  });
}

function startsPredicate(token: Token, next: Token | undefined): boolean {
  const { word, tag, punctuation } = token;
  if (isListed(token, PREDICATE_OPENERS) || tag === 'ADP') return true;
  const modifiesNoun = punctuation === '' && NOMINAL_TAGS.includes(next?.tag ?? '');
  const isParticiple = tag === 'VERB' && (word.endsWith('ing') || isPastParticiple(word));
  return !modifiesNoun && word !== 'own' && (tag === 'ADJ' || isParticiple);
}
