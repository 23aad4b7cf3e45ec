import { DateTime } from 'luxon';

import type { AnswerDraft } from '../citations/answer-store.js';
import { NOT_FOUND_TEXT } from '../citations/answer.constants.js';
import type { Dependencies } from '../dependencies.js';
import { MAX_QUESTION_LENGTH } from '../retrieval/retrieval.constants.js';
import { findSources, type FindingRequest } from './finding.service.js';
import { generateAnswer } from './formatting/generate-answer.js';
import type { FormattingInput } from './formatting/references.js';
import type { RichText } from './formatting/rich-text.js';
import { formatPoints } from './formatting/format-points.js';
import { formatStatements } from './formatting/format-statements.js';
import { isQuestion } from './questions/utterances.js';
import type { Finding } from './selection/selection.types.js';
import { suggestQuestions } from './selection/suggestions.js';

export interface AnswerRequest extends FindingRequest {
  /** The asker's IANA time zone. */
  timeZone: string;
}

type FormattedAnswer = RichText & { findings: Finding[] };

const FOLLOW_UP_SUGGESTION_COUNT = 2;
const NOT_FOUND_ANSWER: FormattedAnswer = { text: NOT_FOUND_TEXT, emphasis: [], findings: [] };

/** May call the language model, so it must run outside a transaction. */
export async function answerQuestion(
  dependencies: Dependencies,
  request: AnswerRequest
): Promise<AnswerDraft> {
  const { workspaceId, access, timeZone } = request;
  // A chat message can be longer than a question.
  const question = request.question.slice(0, MAX_QUESTION_LENGTH);
  const now = DateTime.fromJSDate(dependencies.getNow(), { zone: timeZone });
  const found = await findSources(dependencies.dataSource.manager, { ...request, question }, now);
  const { query } = found;
  const { text, emphasis, findings } = await formatAnswer(
    dependencies,
    question,
    access.kind === 'agent' ? limitDisclosure(found.findings) : found.findings,
    { query, access, now }
  );

  const contextIdBySegmentId = new Map(
    findings.map(({ excerpt, segment }) => [segment.id, excerpt.contextId])
  );
  // Suggestions come from the cited contexts alone, so they are hidden and erased with the answer.
  const suggestions = suggestQuestions({
    excerpts: access.kind === 'asker' ? [...new Set(findings.map(({ excerpt }) => excerpt))] : [],
    access,
    now,
    citedSegmentIds: [...contextIdBySegmentId.keys()],
    maxCount: FOLLOW_UP_SUGGESTION_COUNT,
  });
  return {
    workspaceId,
    access,
    query,
    text,
    emphasis,
    suggestions,
    citations: [...contextIdBySegmentId].map(([segmentId, contextId]) => ({
      contextId,
      segmentId,
    })),
    sourceTexts: findings.flatMap(listSourceTexts),
    isQuestion: isQuestion(question),
  };
}

function listSourceTexts({ excerpt, segment }: Finding): string[] {
  const points = excerpt.points.filter(point => point.sourceSegmentId === segment.id);
  return [segment, ...points].map(source => source.text);
}

/**
 * An agent discloses each quote, so it offers no approximate match, and cites only what it states
 * and one segment per other source.
 */
function limitDisclosure(findings: Finding[]): Finding[] {
  if (findings[0]?.isApproximate) {
    return [];
  }
  return findings.filter(
    (finding, index) =>
      !finding.isSupporting ||
      findings.findIndex(({ excerpt }) => excerpt === finding.excerpt) === index
  );
}

async function formatAnswer(
  { languageModel, logger }: Dependencies,
  question: string,
  findings: Finding[],
  input: FormattingInput
): Promise<FormattedAnswer> {
  if (findings.length === 0) {
    return NOT_FOUND_ANSWER;
  }
  if (languageModel) {
    try {
      const answer = await generateAnswer(languageModel, question, findings, input);
      return answer.findings.length > 0 ? { ...answer, emphasis: [] } : NOT_FOUND_ANSWER;
    } catch (error) {
      logger.warn({ err: error }, 'language model answer rejected; using the built-in wording');
    }
  }
  const formatFindings = findings.some(finding => finding.point) ? formatPoints : formatStatements;
  return { ...formatFindings(findings, input), findings };
}
