import type { DateTime } from 'luxon';

import { maskMatches } from '../../retrieval/text/text-ranges.js';
import { detectAnswerType } from './answer-types.js';
import { DATE_PHRASE, resolveDatePhrase } from './date-phrases.js';
import { findUnitStem, listQueryTerms } from './query-terms.js';
import type { AnswerType, Intent, Query } from './query.types.js';
import {
  CONTEXT_TYPE_CUES,
  INTENT_CUES,
  LATEST_CONVERSATION,
  SPEECH_WORDS,
} from './question-cues.js';
import { extractSubject } from './subjects.js';

type DateFilter = Pick<Query, 'startedRange' | 'dueRange'>;

const NO_FILTERS = { startedRange: null, dueRange: null, contextType: null, isLatestOnly: false };
const TOPIC_PREPOSITION =
  /\b(?:(?<!\btalk |\btalked )about|for|by|until|before|after|to) (?:the )?$/i;
const LOCATION_PREPOSITION = /\b(?:in|at|on|during|from|of) (?:\S+ ){0,3}$/i;
const GENERAL_QUESTION =
  /^what .*\b(?:talk(?:ed)? about|discuss(?:ed)?|say|said)(?:\W*$| (?:with|in|at|on \w+day|during|last|this|today|yesterday)\b)|^tell me about\b/i;
/** A fragment such as "And yesterday?" takes its tense from the previous question. */
const PAST_TENSE = /\b(?:did|was|were|had|has|have|said)\b|^\W*(?:and|what about|how about)\b/i;
const FUTURE_TENSE = /\b(?:will|would|could|can|due|(?:am|is|are) (?:\w+ )?\w+ing)\b/i;
const DEADLINE_PREPOSITION = /\b(?:due|due on|by|for|to do) $/i;

/**
 * Returns the interpretations of a question, to be tried in order. A date or a kind of conversation is
 * first a filter. Unless the question is about what was said, it may also be part of the topic.
 */
export function parseQuestion(text: string, now: DateTime): [Query, ...Query[]] {
  const { subject, remainder: question } = extractSubject(
    text.replaceAll('’', "'").replace(/\s+/g, ' ').trim()
  );
  const answerType = detectAnswerType(question);
  const [cuedIntent = 'lookup', intentPattern] = findCue(INTENT_CUES, question) ?? [];
  const intent = isListQuestion(cuedIntent, answerType) ? cuedIntent : 'lookup';
  const isAboutSpeech = intent !== 'lookup' || question.search(SPEECH_WORDS) >= 0;
  const topicText = maskPatterns(question, [intentPattern, SPEECH_WORDS]);
  const literalQuery: Query = {
    ...NO_FILTERS,
    intent,
    answerType,
    unitStem: findUnitStem(question),
    subject,
    terms: listQueryTerms(question, topicText),
    isOpenEnded: isAboutSpeech && answerType === 'any',
    isAboutFuture: FUTURE_TENSE.test(question),
  };

  const filteredQuery = extractFilters(literalQuery, question, topicText, now);
  if (subject?.kind === 'candidate') {
    return [{ ...filteredQuery, contextType: 'interview' }, filteredQuery];
  }
  const hasFilter = filteredQuery.terms.length < literalQuery.terms.length;
  return hasFilter && !isAboutSpeech ? [filteredQuery, literalQuery] : [filteredQuery];
}

/** "How much did we agree on?" asks for one value, not for the list of decisions. */
function isListQuestion(intent: Intent, answerType: AnswerType): boolean {
  const isDeadlineQuestion = intent === 'commitments' && answerType === 'date';
  const isCauseQuestion = ['blockers', 'concerns'].includes(intent) && answerType === 'reason';
  return isDeadlineQuestion || isCauseQuestion || ['any', 'person', 'entity'].includes(answerType);
}

function extractFilters(query: Query, question: string, topicText: string, now: DateTime): Query {
  const isAboutPast = query.isOpenEnded || query.intent !== 'lookup' || PAST_TENSE.test(question);
  const dateFilter = isAboutPast ? findDateFilter(question, query.intent, now) : null;
  const [contextType = null, typePattern] = findContextTypeCue(question, query) ?? [];
  const patterns = [LATEST_CONVERSATION, typePattern, dateFilter ? DATE_PHRASE : undefined];
  const terms = listQueryTerms(question, maskPatterns(topicText, [...patterns, /\bsince\b/i]));
  const hasTopic = terms.some(term => term.role === 'topic' || term.role === 'focus');
  const asksForSummary = query.isOpenEnded && !hasTopic && GENERAL_QUESTION.test(question);
  return {
    ...query,
    ...dateFilter,
    intent: query.intent === 'lookup' && asksForSummary ? 'summary' : query.intent,
    terms,
    contextType,
    isLatestOnly: LATEST_CONVERSATION.test(question),
  };
}

/** In "When is the board meeting?", the meeting is the topic and no filter. */
function findContextTypeCue(
  question: string,
  query: Query
): (typeof CONTEXT_TYPE_CUES)[number] | undefined {
  const cue = findCue(CONTEXT_TYPE_CUES, question);
  const textBefore = cue ? question.slice(0, question.search(cue[1])) : '';
  return query.intent === 'summary' || LOCATION_PREPOSITION.test(textBefore) ? cue : undefined;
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
  const end = (isOpenRange && now.endOf('day').toISO()) || range.end;
  return { startedRange: { ...range, end }, dueRange: null };
}

function findCue<Value>(cues: [Value, RegExp][], question: string): [Value, RegExp] | undefined {
  return cues.find(([, pattern]) => question.search(pattern) >= 0);
}

function maskPatterns(text: string, patterns: (RegExp | undefined)[]): string {
  return patterns.filter(pattern => pattern !== undefined).reduce(maskMatches, text);
}
