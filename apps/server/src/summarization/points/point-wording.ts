import { getDeadlineTokens } from '../commitments/deadlines.js';
import { SECTIONS_BY_TYPE, type SummarySection } from '../conversation-types.js';
import { CUES_BY_FRAME } from '../cues/commitment-cues.js';
import { IMPLIED_OPENINGS, SECTION_CUES } from '../cues/section-cues.js';
import type { Conversation, Sentence } from '../text/conversation.js';
import {
  definePhrases,
  findPhrases,
  hasPhrase,
  isListed,
  matchPhraseAt,
  removeSpans,
} from '../text/phrases.js';
import { toMidSentenceCase, tokenizeText, type Token } from '../text/tokens.js';
import { removeOpeners } from '../wording/clean-speech.js';
import {
  getDialogueParties,
  SPEAKER_GROUP,
  shiftPerspective,
  type Party,
} from '../wording/perspective.js';
import { condenseStatement, resolveSubject } from '../wording/statements.js';
import { findQuestionTopic, labelFrontedTopic } from './topic-labels.js';

const MAX_TRAILING_TOKEN_COUNT = 3;
const STATE_PARTICIPLES = definePhrases(`blocked, stuck, meant`);

/** Rewrites `sentence` as a note that stands alone under `section`. */
export function composePoint(
  conversation: Conversation,
  sentence: Sentence,
  section: SummarySection
): Token[] {
  const isUpdate = SECTIONS_BY_TYPE.standup.includes(section);
  const tokens = isUpdate
    ? removePledge(removeAllClear(sentence.tokens), section)
    : sentence.tokens;
  const spokenStatement = condenseStatement(conversation, tokens);
  const statement = resolveSubject(
    conversation,
    sentence,
    removeImpliedWords(spokenStatement, section)
  );
  const clause = isUpdate ? restoreSubject(statement) : statement;
  const note = shiftPerspective(clause, getParties(conversation, sentence, section));
  const label =
    statement.length === spokenStatement.length
      ? findQuestionTopic(conversation, sentence, statement)
      : [];
  return label.length > 0 ? [...label, ...toMidSentenceCase(note)] : labelFrontedTopic(note);
}

function getParties(
  conversation: Conversation,
  sentence: Sentence,
  section: SummarySection
): Party[] {
  const [speaker, addressee] = getDialogueParties(conversation, sentence);
  const isMonologue = conversation.nameBySpeaker.size === 1;
  const isDialogue = conversation.nameBySpeaker.size === 2;
  switch (section) {
    case 'key_points':
      if (isMonologue) return [];
      // "You" is often generic, whereas "your" in a dialogue means the other speaker.
      return isDialogue && sentence.tokens.some(({ word }) => word === 'your')
        ? [speaker, addressee]
        : [speaker];
    case 'needs':
    case 'objections':
      return sentence.isQuestion ? [] : [speaker, SPEAKER_GROUP];
    case 'signals':
    case 'concerns':
      // These sections are about the candidate, so only the interviewer needs a name.
      return sentence.speaker === conversation.mainQuestioner
        ? [speaker, { ...addressee, name: null }]
        : [{ ...speaker, name: null }, SPEAKER_GROUP];
    default:
      return isMonologue ? [{ ...speaker, name: null }] : [speaker, addressee];
  }
}

/** Removes "no blockers" and the like, which are not worth a point. */
function removeAllClear(tokens: Token[]): Token[] {
  const spans = findPhrases(tokens, SECTION_CUES.allClear).map(({ start, end }) => ({
    start,
    end: tokens.length - end <= MAX_TRAILING_TOKEN_COUNT ? tokens.length : end,
  }));
  return removeSpans(tokens, spans);
}

/** A pledge is listed under the commitments, and is a point only when it is the plan for today. */
function removePledge(tokens: Token[], section: SummarySection): Token[] {
  const [pledge] = findPhrases(tokens, CUES_BY_FRAME.pledge);
  const deadline = getDeadlineTokens(tokens);
  const isDueToday = deadline.length === 0 || hasPhrase(tokens, SECTION_CUES.present);
  return section === 'today' && isDueToday ? tokens : tokens.slice(0, pledge?.start);
}

function removeImpliedWords(statement: Token[], section: SummarySection): Token[] {
  const openings = IMPLIED_OPENINGS[section];
  if (!openings) return statement;
  const remainder = removeOpeners(statement.slice(matchPhraseAt(statement, 0, openings)));
  const needsItsVerb = remainder.slice(0, 2).some(({ tag }) => ['PART', 'PRON'].includes(tag));
  if (section === 'needs' && needsItsVerb) return statement;
  if (section !== 'yesterday' && section !== 'today') return remainder;
  const start = remainder.findIndex(
    ({ word }, index) =>
      word === section &&
      !['ADP', 'AUX'].includes(remainder[index - 1]?.tag ?? '') &&
      remainder[index - 1]?.lemma !== 'spend'
  );
  return start === -1 ? remainder : removeSpans(remainder, [{ start, end: start + 1 }]);
}

/** People drop "I" in an update ("Fixed the build"), but the note has to say who it was. */
function restoreSubject(statement: Token[]): Token[] {
  const [verb] = statement;
  if (verb?.tag !== 'VERB' || verb.word === verb.lemma || verb.word.endsWith('s')) return statement;
  const needsAuxiliary = verb.word.endsWith('ing') || isListed(verb, STATE_PARTICIPLES);
  return [...tokenizeText(needsAuxiliary ? 'I am' : 'I'), ...toMidSentenceCase(statement)];
}
