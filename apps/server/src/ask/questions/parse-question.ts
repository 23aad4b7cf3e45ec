import type { DateTime } from 'luxon';

import { blankOut } from '../../retrieval/text/stems.js';
import { DATE_PHRASE, resolveDatePhrase } from './date-phrases.js';
import { listQueryTerms } from './query-terms.js';
import type { AnswerType, Intent, Query } from './query.types.js';
import {
  ANSWER_TYPE_CUES,
  CONTEXT_TYPE_CUES,
  INTENT_CUES,
  LATEST_CONVERSATION,
  SPEECH_WORDS,
} from './question-cues.js';
import { extractSubject } from './subjects.js';

type DateFilter = Pick<Query, 'startedRange' | 'dueRange'>;

const NO_FILTERS = { startedRange: null, dueRange: null, contextType: null, isLatestOnly: false };
const TOPIC_PREPOSITION = /\b(?:about|for|by|until|before|after|to) (?:the )?$/i;
const DEADLINE_PREPOSITION = /\b(?:due|due on|by|for|to do) $/i;

/**
 * Returns the readings of a question, to be tried in order. A date or a kind of conversation is
 * first a filter. Unless the question is about what was said, it may also be part of the topic.
 */
export function parseQuestion(text: string, now: DateTime): [Query, ...Query[]] {
  const { subject, remainder: question } = extractSubject(
    text.replaceAll('’', "'").replace(/\s+/g, ' ').trim()
  );
  const answerType = findCue(ANSWER_TYPE_CUES, question)?.[0] ?? 'any';
  const [cuedIntent = 'lookup', intentPattern] = findCue(INTENT_CUES, question) ?? [];
  const intent = isListQuestion(cuedIntent, answerType) ? cuedIntent : 'lookup';
  const isAboutSpeech = intent !== 'lookup' || question.search(SPEECH_WORDS) >= 0;
  const topicText = blankOutAll(question, [intentPattern, SPEECH_WORDS]);
  const literalQuery: Query = {
    ...NO_FILTERS,
    intent,
    answerType,
    subject,
    terms: listQueryTerms(question, topicText),
    isOpenEnded: isAboutSpeech && answerType === 'any',
  };

  const filteredQuery = extractFilters(literalQuery, question, topicText, now);
  const hasFilter = filteredQuery.terms.length < literalQuery.terms.length;
  return hasFilter && !isAboutSpeech ? [filteredQuery, literalQuery] : [filteredQuery];
}

/** "How much did we agree on?" asks for one value, not for the list of decisions. */
function isListQuestion(intent: Intent, answerType: AnswerType): boolean {
  const isDeadlineQuestion = intent === 'commitments' && answerType === 'date';
  return isDeadlineQuestion || ['any', 'person', 'entity'].includes(answerType);
}

function extractFilters(query: Query, question: string, topicText: string, now: DateTime): Query {
  const dateFilter = findDateFilter(question, query.intent, now);
  const [contextType = null, typePattern] = findCue(CONTEXT_TYPE_CUES, question) ?? [];
  const patterns = [LATEST_CONVERSATION, typePattern, dateFilter ? DATE_PHRASE : undefined];
  const terms = listQueryTerms(question, blankOutAll(topicText, [...patterns, /\bsince\b/i]));
  const hasTopic = terms.some(term => term.role === 'topic' || term.role === 'focus');
  const asksForSummary =
    query.isOpenEnded &&
    !hasTopic &&
    !/\b(?:about|of|on) (?!with\b|in\b|at\b)\w/i.test(
      blankOutAll(question, [dateFilter ? DATE_PHRASE : undefined])
    );
  return {
    ...query,
    ...dateFilter,
    intent: query.intent === 'lookup' && asksForSummary ? 'summary' : query.intent,
    terms,
    contextType,
    isLatestOnly: LATEST_CONVERSATION.test(question),
  };
}

function findDateFilter(question: string, intent: Intent, now: DateTime): DateFilter | null {
  if (intent === 'commitments' && /\boverdue\b/i.test(question)) {
    const end = resolveDatePhrase('yesterday', now, 'past')?.end;
    return end ? { startedRange: null, dueRange: { start: '1970-01-01', end } } : null;
  }
  const match = DATE_PHRASE.exec(question);
  if (!match) {
    return null;
  }
  const textBefore = question.slice(0, match.index);
  if (intent === 'commitments' && DEADLINE_PREPOSITION.test(textBefore)) {
    return { startedRange: null, dueRange: resolveDatePhrase(match[0], now, 'future') };
  }
  const range = resolveDatePhrase(match[0], now, 'past');
  if (!range || TOPIC_PREPOSITION.test(textBefore) || Date.parse(range.start) > now.toMillis()) {
    return null;
  }
  // Work is reported at a later standup than the day on which it was done.
  const isOpenRange = intent === 'progress' || /\bsince $/i.test(textBefore);
  const end = isOpenRange ? now.endOf('day').toJSDate().toISOString() : range.end;
  return { startedRange: { ...range, end }, dueRange: null };
}

function findCue<Value>(cues: [Value, RegExp][], question: string): [Value, RegExp] | undefined {
  return cues.find(([, pattern]) => question.search(pattern) >= 0);
}

function blankOutAll(text: string, patterns: (RegExp | undefined)[]): string {
  return patterns.filter(pattern => pattern !== undefined).reduce(blankOut, text);
}
