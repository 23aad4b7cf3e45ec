import type { DateTime } from 'luxon';
import type { EntityManager } from 'typeorm';

import { resolveAnswersWithFollowUps } from '../citations/answer-view.js';
import type { RetrievalScope } from '../retrieval/retrieval-scope.js';
import { retrieveEvidence, retrieveNeighbours } from '../retrieval/retrieval.service.js';
import { listStems } from '../retrieval/text/stems.js';
import { parseFollowUp } from './questions/follow-ups.js';
import { parseQuestion } from './questions/parse-question.js';
import type { Query } from './questions/query.types.js';
import { isSmallTalk } from './questions/utterances.js';
import { CUE_WORDS, POINT_FILTERS } from './selection/intents.js';
import { selectDetails } from './selection/select-details.js';
import { selectFindings } from './selection/select-findings.js';
import type { Finding, SelectionInput } from './selection/selection.types.js';
import { getSubjectUserId } from './selection/speaker-matching.js';

export interface FindingRequest extends RetrievalScope {
  question: string;
  /** The answer that `question` may follow up on. */
  previousAnswerId?: string | null;
}

interface FindingResult {
  query: Query;
  findings: Finding[];
}

/** Finds the segments that answer the question, under the first interpretation that has an answer. */
export async function findSources(
  manager: EntityManager,
  request: FindingRequest,
  now: DateTime
): Promise<FindingResult> {
  const interpretations = parseQuestion(request.question, now);
  const notFound = { query: interpretations[0], findings: [] };
  if (request.access.kind === 'agent' && isSmallTalk(request.question)) {
    return notFound;
  }
  const followUpResult = await findFollowUpSources(manager, request, interpretations[0]);
  if (followUpResult) {
    return followUpResult;
  }
  for (const query of interpretations) {
    const findings = await findQuerySources(manager, request, query);
    if (findings.length > 0) return { query, findings };
  }
  return notFound;
}

/** Returns null when the question is independent of the previous answer. */
async function findFollowUpSources(
  manager: EntityManager,
  request: FindingRequest,
  ownQuery: Query
): Promise<FindingResult | null> {
  const { previousAnswerId, access, question } = request;
  if (!previousAnswerId) {
    return null;
  }
  const getAnswer = await resolveAnswersWithFollowUps(manager, access.askerId, [previousAnswerId]);
  const previous = getAnswer(previousAnswerId);
  const followUp = previous.query && parseFollowUp(question, ownQuery, previous.query);
  if (!followUp) {
    return null;
  }

  const { kind, query } = followUp;
  const { citations } = previous.view;
  if (kind === 'variation') {
    return { query, findings: await findQuerySources(manager, request, query) };
  }
  if (kind === 'detail') {
    const segmentIds = citations.map(citation => citation.segmentId);
    const excerpts = await retrieveNeighbours(manager, request, segmentIds);
    return { query, findings: selectDetails(excerpts, segmentIds, query) };
  }
  const contextIds = citations
    .map(citation => citation.contextId)
    .filter(contextId => request.contextIds?.includes(contextId) ?? true);
  const findings = await findQuerySources(
    manager,
    request,
    query,
    contextIds.length > 0 ? contextIds : undefined
  );
  return findings.length === 0 && followUp.mayBeIndependent ? null : { query, findings };
}

async function findQuerySources(
  manager: EntityManager,
  scope: RetrievalScope,
  query: Query,
  contextIds?: string[]
): Promise<Finding[]> {
  return selectFindings(await retrieveSelectionInput(manager, scope, query, contextIds));
}

export async function retrieveSelectionInput(
  manager: EntityManager,
  scope: RetrievalScope,
  query: Query,
  contextIds = scope.contextIds
): Promise<SelectionInput> {
  const { access } = scope;
  const { intent, startedRange, dueRange } = query;
  const isOneContext = scope.contextIds?.length === 1;
  // Within one context, "the standup" means that context, whatever its type.
  const contextType = isOneContext ? undefined : (query.contextType ?? undefined);
  const pointFilter = POINT_FILTERS[intent];
  const ownerId = intent === 'commitments' ? getSubjectUserId(query.subject, access) : null;
  const evidence = await retrieveEvidence(
    manager,
    { ...scope, contextIds, startedRange, contextType },
    query.terms.map(term => term.stem),
    pointFilter && {
      ...pointFilter,
      ownerId,
      dueRange,
      cueStems: listStems(CUE_WORDS[intent] ?? ''),
    }
  );
  return { ...evidence, query, access, isOneContext };
}
