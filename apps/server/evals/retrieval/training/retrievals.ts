import { DateTime } from 'luxon';

import { signUpUser } from '../../../dev/api-user.js';
import { retrieveSelectionInput } from '../../../src/ask/finding.service.js';
import { parseQuestion } from '../../../src/ask/questions/parse-question.js';
import type { SelectionInput } from '../../../src/ask/selection/selection.types.js';
import type { RunningApi } from '../../../src/http/api.js';
import type { RetrievalScope } from '../../../src/retrieval/retrieval-scope.js';
import type { SegmentView } from '../../../src/segments/segment.schemas.js';
import type { LabelledConversation } from '../../summarization/labelled-conversations.js';
import { storeConversation } from '../ask-questions.js';

export interface LabelledRetrieval {
  input: SelectionInput;
  /** Empty for an unanswerable question. */
  evidenceSegmentIds: string[];
}

/** Fixed, so that "on Friday" in a question means the same in every run. */
const NOW = DateTime.utc(2027, 1, 14, 12);

/**
 * Stores `conversations` in one workspace, and runs the real retrieval for their questions and for
 * `offTopicQuestions`. A single conversation is asked with the scope of its context.
 */
export async function collectRetrievals(
  api: RunningApi,
  conversations: LabelledConversation[],
  offTopicQuestions: string[]
): Promise<LabelledRetrieval[]> {
  const user = await signUpUser(api, conversations[0]?.capturingSpeaker ?? 'Listener');
  const scope: RetrievalScope = {
    workspaceId: user.workspaceId,
    access: { kind: 'asker', askerId: user.userId },
  };
  const questions = offTopicQuestions.map((question): [string, SegmentView[]] => [question, []]);
  for (const [index, { segments, expected }] of conversations.entries()) {
    const startedAt = NOW.minus({ minutes: index }).toJSDate();
    const stored = await storeConversation(api, user, segments, startedAt);
    if (conversations.length === 1) {
      scope.contextIds = stored.slice(0, 1).map(({ contextId }) => contextId);
    }
    for (const { question, answer, segmentIndexes } of expected.questions ?? []) {
      if (answer !== null && segmentIndexes.length === 0) continue;
      const evidence = stored.filter(segment => segmentIndexes.includes(segment.index));
      questions.push([question, evidence]);
    }
  }

  const retrievals: LabelledRetrieval[] = [];
  for (const [question, evidence] of questions) {
    const [query] = parseQuestion(question, NOW);
    const input = await retrieveSelectionInput(api.dependencies.dataSource.manager, scope, query);
    retrievals.push({ input, evidenceSegmentIds: evidence.map(({ id }) => id) });
  }
  return retrievals;
}
