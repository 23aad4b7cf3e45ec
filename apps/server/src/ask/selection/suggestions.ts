import type { DateTime } from 'luxon';

import type { Access } from '../../retrieval/retrieval-scope.js';
import type { Excerpt } from '../../retrieval/retrieval.types.js';
import { describeSpeaker } from '../formatting/references.js';
import { parseQuestion } from '../questions/parse-question.js';
import type { Query } from '../questions/query.types.js';
import { selectPoints } from './select-points.js';
import { matchExcerpts } from './term-matching.js';

interface SuggestionInput {
  excerpts: Excerpt[];
  access: Access;
  now: DateTime;
  /** A suggestion must lead to a segment beyond these. */
  citedSegmentIds: string[];
  maxCount: number;
}

/** Suggests questions of different intents, each checked to have an answer within `excerpts`. */
export function suggestQuestions(input: SuggestionInput): string[] {
  const questionsByIntent = new Map<string, string>();
  for (const excerpt of input.excerpts) {
    for (const question of listCandidateQuestions(excerpt, input.access)) {
      if (questionsByIntent.size === input.maxCount) break;
      const [query] = parseQuestion(question, input.now);
      if (!questionsByIntent.has(query.intent) && hasNewAnswer(excerpt, query, input)) {
        questionsByIntent.set(query.intent, question);
      }
    }
  }
  return [...questionsByIntent.values()];
}

/** True when the excerpt's points answer the query, mostly with segments that are not cited yet. */
function hasNewAnswer(
  excerpt: Excerpt,
  query: Query,
  { access, citedSegmentIds }: SuggestionInput
): boolean {
  // Only retrieval applies these filters, so the points alone cannot confirm the answer.
  if (query.startedRange || (query.contextType && query.contextType !== excerpt.type)) {
    return false;
  }
  const sourceIds = excerpt.points.map(point => point.sourceSegmentId);
  const segments = excerpt.segments.filter(({ id }) => sourceIds.includes(id));
  const matches = matchExcerpts({
    query,
    access,
    excerpts: [{ ...excerpt, segments }],
    idfByStem: new Map(),
    isOneContext: true,
  });
  const findings = selectPoints(matches, query);
  const newFindings = findings.filter(({ segment }) => !citedSegmentIds.includes(segment.id));
  return newFindings.length > findings.length / 2;
}

function listCandidateQuestions(excerpt: Excerpt, access: Access): string[] {
  const names = excerpt.speakers
    .filter(speaker => speaker.userId !== access.askerId && !/\d/.test(speaker.name))
    .map(speaker => describeSpeaker(excerpt, speaker.id, access));
  const companies =
    excerpt.type === 'sales_call' ? excerpt.topicTags.filter(tag => /^\p{Lu}\S+$/u.test(tag)) : [];
  const decidedTags = excerpt.topicTags.filter(tag =>
    excerpt.points.some(point => point.kind === 'decision' && point.text.includes(tag))
  );
  const counterparts = [...companies, ...(names.length === 1 ? names : [])];
  return [
    ...counterparts.map(name => `What did I promise ${name}?`),
    ...[...decidedTags, ...companies].map(
      tag => `What did we decide about ${addArticle(tag, excerpt)}?`
    ),
    'Who is blocked?',
    ...companies.map(name => `What concerns did ${name} raise?`),
    ...(excerpt.type === 'interview' ? names.map(name => `What are ${name}’s strengths?`) : []),
    ...names.map(name => `What did ${name} promise?`),
    'What did we decide?',
    'What did I promise?',
    `Summarize “${excerpt.title}”`,
  ];
}

/** Uses "the" where a decision does. */
function addArticle(tag: string, { points }: Excerpt): string {
  const phrase = `the ${tag}`;
  return points.some(({ kind, text }) => kind === 'decision' && text.includes(phrase))
    ? phrase
    : tag;
}
