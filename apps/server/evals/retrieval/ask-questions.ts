import { signUpUser, type ApiUser } from '../../dev/api-user.js';
import { createScriptedContext } from '../../dev/scripted-context.js';
import { getStartTime, readSeedConversations } from '../../dev/seed/seed-conversations.js';
import type { AskTurnView } from '../../src/ask/ask.schemas.js';
import { APPROXIMATE_PREFIX } from '../../src/ask/formatting/format-statements.js';
import type { RunningApi } from '../../src/http/api.js';
import type { Page } from '../../src/http/pagination.js';
import type { SegmentView } from '../../src/segments/segment.schemas.js';
import { createBuiltInSummarizer } from '../../src/summarization/built-in-summarizer.js';
import type { TranscriptSegment } from '../../src/summarization/summarization.types.js';
import type { LabelledConversation } from '../summarization/labelled-conversations.js';
import workspaceQuestions from './workspace-questions.json' with { type: 'json' };

export interface Outcome {
  isAnswerable: boolean;
  isAnswered: boolean;
  /** True for an answer that is not marked as approximate. The agent gives only these. */
  isDefinite: boolean;
  hasEvidence: boolean;
  /** For each citation: whether the asker's own transcript request returns the same text. */
  verbatimChecks: boolean[];
}

const SCORED_CITATION_COUNT = 3;
const summarizer = createBuiltInSummarizer();

/** Asks each labelled question with the scope of its conversation. */
export async function askConversationQuestions(
  api: RunningApi,
  conversations: LabelledConversation[]
): Promise<Outcome[]> {
  const outcomes: Outcome[] = [];
  for (const { capturingSpeaker = 'Listener', segments, expected } of conversations) {
    const user = await signUpUser(api, capturingSpeaker);
    const stored = await storeConversation(api, user, segments, new Date());
    for (const { question, answer, segmentIndexes } of expected.questions ?? []) {
      if (answer !== null && segmentIndexes.length === 0) continue;
      const evidence = stored.filter(segment => segmentIndexes.includes(segment.index));
      const request = { question, scope: 'context', scopeId: stored[0]?.contextId };
      outcomes.push(await scoreQuestion(user, request, stored, evidence));
    }
  }
  return outcomes;
}

/** Asks the model-labelled questions across all seed conversations in one workspace. */
export async function askWorkspaceQuestions(api: RunningApi): Promise<Outcome[]> {
  const user = await signUpUser(api, 'Maya Okafor');
  const stored: SegmentView[] = [];
  for (const conversation of await readSeedConversations()) {
    const startedAt = getStartTime(conversation).toJSDate();
    stored.push(...(await storeConversation(api, user, conversation.segments, startedAt)));
  }
  const outcomes: Outcome[] = [];
  for (const { question, evidence: phrases } of workspaceQuestions) {
    const evidence = stored.filter(({ text }) => phrases.some(phrase => text.includes(phrase)));
    if (evidence.length < phrases.length) {
      throw new Error(`the evidence of question "${question}" is not in the seed conversations`);
    }
    outcomes.push(await scoreQuestion(user, { question, scope: 'all' }, stored, evidence));
  }
  return outcomes;
}

export async function storeConversation(
  api: RunningApi,
  user: ApiUser,
  segments: TranscriptSegment[],
  startedAt: Date
): Promise<SegmentView[]> {
  const contextId = await createScriptedContext(
    { ...api.dependencies, summarizer },
    { ownerId: user.userId, workspaceId: user.workspaceId, startedAt, timeZone: 'UTC' },
    segments
  );
  return (await user.sendRequest<Page<SegmentView>>(`/contexts/${contextId}/segments`)).items;
}

async function scoreQuestion(
  { workspaceId, sendRequest }: ApiUser,
  request: object,
  readable: SegmentView[],
  evidence: SegmentView[]
): Promise<Outcome> {
  const { answer, citations } = await sendRequest<AskTurnView>('/ask', {
    ...request,
    workspaceId,
    timeZone: 'UTC',
  });
  return {
    isAnswerable: evidence.length > 0,
    isAnswered: citations.length > 0,
    isDefinite: citations.length > 0 && !answer.startsWith(APPROXIMATE_PREFIX),
    hasEvidence: citations
      .slice(0, SCORED_CITATION_COUNT)
      .some(({ segmentId }) => evidence.some(({ id }) => id === segmentId)),
    verbatimChecks: citations.map(({ segmentId, quote }) =>
      readable.some(({ id, text }) => id === segmentId && text === quote)
    ),
  };
}
