import { COORDINATORS, INVARIANT_VERBS, MODALS } from '../cues/grammar-cues.js';
import { findAddressee, getName } from '../text/addressees.js';
import type { Conversation, Sentence } from '../text/conversation.js';
import { conjugateThirdPerson } from '../text/lexicon.js';
import { definePhrases, isListed, matchPhraseAt } from '../text/phrases.js';
import { isPastParticiple } from '../text/spoken-forms.js';
import { isAcronym, isVerb, type Token } from '../text/tokens.js';

/** The pronouns of one party, and the name that replaces them (null when anonymous). */
export interface Party {
  pronouns: Pronouns;
  name: string | null;
}

type Pronouns = Record<'subject' | 'object' | 'possessive' | 'reflexive', string>;

const FIRST_PERSON = { subject: 'i', object: 'me', possessive: 'my', reflexive: 'myself' };
const SECOND_PERSON = { subject: 'you', object: 'you', possessive: 'your', reflexive: 'yourself' };

/** The "we" of a customer or a candidate, which is "they" to the reader. */
export const SPEAKER_GROUP: Party = {
  pronouns: { subject: 'we', object: 'us', possessive: 'our', reflexive: 'ourselves' },
  name: null,
};

const SINGULAR_BY_VERB = new Map([
  ['am', 'is'],
  ['are', 'is'],
  ['were', 'was'],
  ['have', 'has'],
  ['do', 'does'],
]);
const PLURAL_BY_VERB = new Map([
  ['am', 'are'],
  ['was', 'were'],
]);

/** Omitted together with their subject: "Working on the tests". */
const OMITTED_AUXILIARIES = definePhrases(`am, are, am going to`);

/**
 * Rewrites each party's pronouns in the third person. The first party mentioned is named once and
 * is "they" afterwards. An anonymous subject is omitted, as in "Fixed the login bug".
 */
export function shiftPerspective(tokens: Token[], parties: Party[]): Token[] {
  const result = tokens.map(token => ({ ...token }));
  let firstParty: Party | null = null;
  let lastSubject: Party | null = null;
  for (const [index, token] of result.entries()) {
    const party = parties.find(({ pronouns }) => Object.values(pronouns).includes(token.word));
    if (!party || isAcronym(token)) continue;
    const previous = result[index - 1];
    const name = party === firstParty ? null : party.name;
    firstParty ??= party;
    if (token.word === party.pronouns.reflexive) {
      const isEmphatic = index === result.length - 1 || previous?.tag === 'NOUN';
      token.text = isEmphatic && previous?.tag !== 'ADP' ? '' : 'themselves';
    } else if (token.word === party.pronouns.possessive) {
      token.text = name ? `${name}'s` : 'their';
    } else if (isSubject(result, index, party.pronouns)) {
      const isRepeated =
        lastSubject === party && party !== SPEAKER_GROUP && isCoordinated(result, index);
      const pronoun = index === 0 && party !== SPEAKER_GROUP ? '' : 'they';
      rewriteSubject(result.slice(index), isRepeated ? '' : (name ?? pronoun));
      lastSubject = party;
    } else {
      token.text = name ?? 'them';
    }
  }
  const keptTokens = result.filter(token => token.text !== '');
  const isSubjectOmitted = result[0]?.text === '';
  return keptTokens.slice(isSubjectOmitted ? matchPhraseAt(keptTokens, 0, OMITTED_AUXILIARIES) : 0);
}

export function getDialogueParties(
  conversation: Conversation,
  sentence: Sentence
): [speaker: Party, addressee: Party] {
  return [
    { pronouns: FIRST_PERSON, name: getName(conversation, sentence.speaker) },
    { pronouns: SECOND_PERSON, name: getName(conversation, findAddressee(conversation, sentence)) },
  ];
}

/** True for the second "I" of "I joined and now I lead", which a note can omit. */
function isCoordinated(tokens: Token[], index: number): boolean {
  const previous = tokens[index - 1];
  const followsOmittedSubject = previous?.punctuation === ',' && tokens[0]?.text === '';
  const followsAdverb = previous?.tag === 'ADV' && isListed(tokens[index - 2], COORDINATORS);
  return isListed(previous, COORDINATORS) || followsAdverb || followsOmittedSubject;
}

function isSubject(tokens: Token[], index: number, { subject, object }: Pronouns): boolean {
  if (subject !== object) return tokens[index]?.word === subject;
  const nextToken = tokens.slice(index + 1).find(token => token.tag !== 'ADV');
  const isParticiple = nextToken?.word.endsWith('ing') === true;
  return tokens[index]?.punctuation === '' && isVerb(nextToken) && !isParticiple;
}

/** Replaces the first token of `clause` in place, and makes the clause's verbs agree with it. */
function rewriteSubject([pronoun, ...predicate]: Token[], subject: string): void {
  if (pronoun) pronoun.text = subject;
  const verb = predicate.find(token => token.tag !== 'ADV');
  if (!verb) return;
  if (subject === 'they') {
    verb.text = PLURAL_BY_VERB.get(verb.word) ?? verb.text;
    return;
  }
  verb.text = getSingularForm(verb);
  if (verb.text === verb.word) return;
  for (const [index, token] of predicate.entries()) {
    if (token.word === 'to' || token.tag === 'SCONJ' || isListed(token, MODALS)) return;
    if (isVerb(token) && predicate[index - 1]?.tag === 'CCONJ') token.text = getSingularForm(token);
  }
}

function getSingularForm(verb: Token): string {
  const isBaseForm =
    verb.word === verb.lemma &&
    (['VERB', 'NOUN', 'ADJ'].includes(verb.tag) || verb.word === 'like') &&
    !isListed(verb, MODALS) &&
    !isListed(verb, INVARIANT_VERBS) &&
    !isPastParticiple(verb.word);
  return (
    SINGULAR_BY_VERB.get(verb.word) ?? (isBaseForm ? conjugateThirdPerson(verb.word) : verb.text)
  );
}
