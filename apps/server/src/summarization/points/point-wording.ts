import type { SummarySection } from '../conversation-types.js';
import { SECTION_CUES } from '../cues/section-cues.js';
import { findAddressee, getName } from '../text/addressees.js';
import { getPreceding, type Conversation, type Sentence } from '../text/conversation.js';
import { findNounPhrases } from '../text/noun-phrases.js';
import { definePhrases, findPhrases, matchPhraseAt, removeSpans } from '../text/phrases.js';
import { isVerb, measureOverlap, type Token } from '../text/tokens.js';
import { removeOpeners } from '../wording/clean-speech.js';
import {
  FIRST_PERSON,
  FIRST_PERSON_PLURAL,
  SECOND_PERSON,
  shiftPerspective,
  type Party,
} from '../wording/perspective.js';
import { condenseStatement, resolveSubject } from '../wording/statements.js';

/** Openings that the section's heading already expresses. */
const IMPLIED_OPENINGS: Partial<Record<SummarySection, ReturnType<typeof definePhrases>>> = {
  yesterday: definePhrases(`yesterday, yesterday was`),
  today: definePhrases(`today, today is, today it is, today's, for today`),
  blockers: definePhrases(`
    my blocker is, my blocker is that, my only blocker is, my only blocker is that, one blocker,
    the blocker is, the only blocker is, blocker is, i have got a blocker, i have a blocker`),
  needs: definePhrases(`
    we need, we also need, we would need, we are looking for, what we need is, i need, we want`),
};

const SECTIONS_ABOUT_ONE_PARTY: SummarySection[] = ['signals', 'concerns'];
const SECTIONS_ABOUT_OTHER_GROUP: SummarySection[] = ['signals', 'concerns', 'needs', 'objections'];
const SECTIONS_WITH_GENERIC_YOU: SummarySection[] = ['key_points', 'needs', 'objections'];

/** Rewrites `tokens`, all or part of `sentence`, as a note that stands alone under `section`. */
export function composePoint(
  conversation: Conversation,
  sentence: Sentence,
  section: SummarySection
): Token[] {
  const tokens = removeSpans(sentence.tokens, findPhrases(sentence.tokens, SECTION_CUES.allClear));
  const statement = removeImpliedWords(condenseStatement(conversation, tokens), section);
  const resolvedStatement = resolveSubject(conversation, sentence, statement);
  const note = shiftPerspective(resolvedStatement, getParties(conversation, sentence, section));
  return [...findQuestionTopic(conversation, sentence, resolvedStatement), ...note];
}

export function getDialogueParties(conversation: Conversation, sentence: Sentence): [Party, Party] {
  return [
    { pronouns: FIRST_PERSON, name: getName(conversation, sentence.speaker) },
    { pronouns: SECOND_PERSON, name: getName(conversation, findAddressee(conversation, sentence)) },
  ];
}

function getParties(
  conversation: Conversation,
  sentence: Sentence,
  section: SummarySection
): Party[] {
  const [speaker, addressee] = getDialogueParties(conversation, sentence);
  const parties = SECTIONS_WITH_GENERIC_YOU.includes(section) ? [speaker] : [speaker, addressee];
  if (SECTIONS_ABOUT_OTHER_GROUP.includes(section))
    parties.push({ pronouns: FIRST_PERSON_PLURAL, name: null });
  const isSubjectObvious =
    SECTIONS_ABOUT_ONE_PARTY.includes(section) || conversation.nameBySpeaker.size === 1;
  return isSubjectObvious ? parties.map(party => ({ ...party, name: null })) : parties;
}

function removeImpliedWords(statement: Token[], section: SummarySection): Token[] {
  const openings = IMPLIED_OPENINGS[section];
  if (!openings) return statement;
  const remainder = removeOpeners(statement.slice(matchPhraseAt(statement, 0, openings)));
  if (section === 'needs' && remainder.some(token => token.tag === 'PART' || token.tag === 'PRON'))
    return statement;
  const endsWithHeading = remainder.at(-1)?.word === section && remainder.at(-2)?.word !== 'of';
  return endsWithHeading ? remainder.slice(0, -1) : remainder;
}

/** An elliptical answer gets the subject of its question as a label: "Fleet size: 45 vehicles". */
function findQuestionTopic(
  conversation: Conversation,
  sentence: Sentence,
  statement: Token[]
): Token[] {
  const [question] = getPreceding(conversation, sentence, 1);
  const isElliptical = !sentence.tokens.some(isVerb) || findNounPhrases(statement).length === 0;
  if (!question?.isQuestion || !isElliptical) return [];
  const topic = findNounPhrases(condenseStatement(conversation, question.tokens))[0];
  if (!topic || measureOverlap(topic.tokens, statement) > 0) return [];
  return [...topic.tokens.slice(0, -1), { ...topic.head, punctuation: ':' }];
}
