import type { DateTime } from 'luxon';

import type { Access } from '../../retrieval/retrieval-scope.js';
import type { Excerpt } from '../../retrieval/retrieval.types.js';
import { parseQuestion } from '../questions/parse-question.js';
import { selectPoints } from '../selection/select-points.js';
import { matchExcerpts } from '../selection/term-matching.js';
import { describeSpeaker } from './references.js';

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
  const { excerpts, access, now, citedSegmentIds, maxCount } = input;
  const questionsByIntent = new Map<string, string>();
  for (const excerpt of excerpts) {
    const sourceIds = excerpt.points.map(point => point.sourceSegmentId);
    const pointExcerpt = {
      ...excerpt,
      segments: excerpt.segments.filter(({ id }) => sourceIds.includes(id)),
    };
    for (const question of listCandidateQuestions(excerpt, access)) {
      if (questionsByIntent.size === maxCount) break;
      const [query] = parseQuestion(question, now);
      // Only retrieval applies these filters, so the check below could not confirm the answer.
      const hasFilter =
        query.startedRange ?? (query.contextType && query.contextType !== excerpt.type);
      if (hasFilter || questionsByIntent.has(query.intent)) continue;
      const matches = matchExcerpts({
        query,
        access,
        excerpts: [pointExcerpt],
        idfByStem: new Map(),
        isOneContext: true,
      });
      const findings = selectPoints(matches, query);
      const newCount = findings.filter(
        ({ segment }) => !citedSegmentIds.includes(segment.id)
      ).length;
      if (newCount > findings.length / 2) questionsByIntent.set(query.intent, question);
    }
  }
  return [...questionsByIntent.values()];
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
