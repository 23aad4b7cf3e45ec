import type { RunningApi } from '../../../src/http/api.js';
import {
  readConversations,
  type LabelledConversation,
} from '../../summarization/labelled-conversations.js';
import { readCases, readTypedTrainSet } from '../case-questions.js';
import { collectRetrievals, type LabelledRetrieval } from './retrievals.js';

const POOLED_WORKSPACE_COUNT = 8;
const OFF_TOPIC_QUESTION_COUNT = 3;

/** Retrieves for each train conversation alone, then for the short ones in pooled workspaces. */
export async function collectTrainingSet(
  api: RunningApi,
  dataDirectory: string
): Promise<LabelledRetrieval[]> {
  const shortConversations = [...readTypedTrainSet(dataDirectory), ...readCases('train')];
  // Every second meeting is enough for so few weights.
  const meetings = ['ami', 'icsi']
    .flatMap(setName => readConversations(dataDirectory, setName, 'train'))
    .filter((_, index) => index % 2 === 0);
  const singleGroups = shortConversations.map(conversation => [conversation]);
  const pooledGroups = Array.from({ length: POOLED_WORKSPACE_COUNT }, (_, remainder) =>
    shortConversations.filter((_, index) => index % POOLED_WORKSPACE_COUNT === remainder)
  );

  const retrievals: LabelledRetrieval[] = [];
  for (const meeting of meetings) {
    retrievals.push(...(await collectRetrievals(api, [meeting], [])));
  }
  for (const groups of [singleGroups, pooledGroups]) {
    for (const [index, group] of groups.entries()) {
      const otherGroup = groups.at(index - Math.floor(groups.length / 2)) ?? [];
      retrievals.push(...(await collectRetrievals(api, group, listFirstQuestions(otherGroup))));
    }
  }
  return retrievals;
}

function listFirstQuestions(conversations: LabelledConversation[]): string[] {
  return conversations
    .flatMap(({ expected }) => expected.questions?.slice(0, OFF_TOPIC_QUESTION_COUNT) ?? [])
    .map(({ question }) => question);
}
