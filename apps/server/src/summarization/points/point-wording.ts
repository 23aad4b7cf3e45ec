import { getDeadlineTokens } from '../commitments/deadlines.js';
import { SECTIONS_BY_TYPE, type SummarySection } from '../conversation-types.js';
import { CUES_BY_FRAME } from '../cues/commitment-cues.js';
import { SECTION_CUES } from '../cues/section-cues.js';
import { getPreceding, type Conversation, type Sentence } from '../text/conversation.js';
import { findNounPhrases } from '../text/noun-phrases.js';
import {
  definePhrases,
  findPhrases,
  hasPhrase,
  matchPhraseAt,
  removeSpans,
  type PhraseSet,
} from '../text/phrases.js';
import {
  isVerb,
  measureOverlap,
  toMidSentenceCase,
  tokenizeText,
  type Token,
} from '../text/tokens.js';
import { removeOpeners } from '../wording/clean-speech.js';
import {
  getDialogueParties,
  SPEAKER_GROUP,
  shiftPerspective,
  type Party,
} from '../wording/perspective.js';
import { condenseStatement, resolveSubject } from '../wording/statements.js';

/** Openings that the section's heading already expresses. */
const IMPLIED_OPENINGS: Partial<Record<SummarySection, PhraseSet>> = {
  yesterday: definePhrases(`yesterday, yesterday was, yesterday morning, yesterday afternoon`),
  today: definePhrases(`
    today, today is, today it is, today's, for today, plan for today is, this morning,
    this afternoon`),
  blockers: definePhrases(`
    my blocker is, my blocker is that, my only blocker is, my only blocker is that, one blocker,
    the blocker is, the only blocker is, blocker is, i have got a blocker, i have a blocker`),
  needs: definePhrases(`
    we need, we also need, we would need, we are looking for, what we need is, what we want is,
    i need, we want`),
  next_steps: definePhrases(`the next step is, the next step is to, as a next step`),
  objections: definePhrases(`
    my concern is, my concern is that, our concern is, our concern is that, my worry is,
    my worry is that, my main concern is, my main concern is that, my other worry is`),
};

const MAX_TRAILING_TOKEN_COUNT = 3;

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
  return label.length > 0 ? [...label, ...toMidSentenceCase(note)] : note;
}

function getParties(
  conversation: Conversation,
  sentence: Sentence,
  section: SummarySection
): Party[] {
  const [speaker, addressee] = getDialogueParties(conversation, sentence);
  const isMonologue = conversation.nameBySpeaker.size === 1;
  switch (section) {
    case 'key_points':
      return isMonologue ? [] : [speaker];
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
  const needsAuxiliary =
    verb.word.endsWith('ing') || ['blocked', 'stuck', 'meant'].includes(verb.word);
  return [...tokenizeText(needsAuxiliary ? 'I am' : 'I'), ...toMidSentenceCase(statement)];
}

/** An elliptical answer gets the subject of its question as a label: "Fleet size: 45 vehicles". */
function findQuestionTopic(
  conversation: Conversation,
  sentence: Sentence,
  statement: Token[]
): Token[] {
  const [question] = getPreceding(conversation, sentence, 1);
  if (!question?.isQuestion) return [];
  const questionTokens = condenseStatement(conversation, question.tokens);
  const isElliptical = !statement.some(isVerb) || findNounPhrases(statement).length === 0;
  const [topic] = findNounPhrases(questionTokens);
  if (!topic || measureOverlap(topic.tokens, statement) > 0) return [];
  const namesTopicOnly = questionTokens[1]?.word === 'about' && topic.head.tag === 'NOUN';
  return isElliptical || namesTopicOnly
    ? [...topic.tokens.slice(0, -1), { ...topic.head, punctuation: ':' }]
    : [];
}
