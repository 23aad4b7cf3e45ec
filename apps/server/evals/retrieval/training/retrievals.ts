import { DateTime } from 'luxon';

import { signUpUser } from '../../../dev/api-user.js';
import { retrieveForQuery } from '../../../src/ask/finding.service.js';
import { parseQuestion } from '../../../src/ask/questions/parse-question.js';
import type { SelectionInput } from '../../../src/ask/selection/selection.types.js';
import type { RunningApi } from '../../../src/http/api.js';
import type { RetrievalScope } from '../../../src/retrieval/retrieval-scope.js';
import type { LabelledConversation } from '../../summarization/labelled-conversations.js';
import { storeConversation } from '../ask-questions.js';

interface LabelledQuestion {
  question: string;
  /** Empty for an unanswerable question. */
  evidenceSegmentIds: string[];
  /** True for a question that was written for another conversation. */
  isOffTopic: boolean;
}

export interface LabelledRetrieval extends LabelledQuestion {
  input: SelectionInput;
}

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
  const questions = offTopicQuestions.map((question): LabelledQuestion => ({
    question,
    evidenceSegmentIds: [],
    isOffTopic: true,
  }));
  for (const { segments, expected } of conversations) {
    const stored = await storeConversation(api, user, segments, new Date());
    if (conversations.length === 1)
      scope.contextIds = stored.slice(0, 1).map(({ contextId }) => contextId);
    for (const { question, answer, segmentIndexes } of expected.questions ?? []) {
      if (answer !== null && segmentIndexes.length === 0) continue;
      const evidence = stored.filter(({ index }) => segmentIndexes.includes(index));
      questions.push({
        question,
        evidenceSegmentIds: evidence.map(({ id }) => id),
        isOffTopic: false,
      });
    }
  }

  const retrievals: LabelledRetrieval[] = [];
  for (const labelled of questions) {
    const [query] = parseQuestion(labelled.question, DateTime.utc());
    const input = await retrieveForQuery(api.dependencies.dataSource.manager, scope, query);
    retrievals.push({ ...labelled, input });
  }
  return retrievals;
}
