import type { RunningApi } from '../../../src/http/api.js';
import {
  readConversations,
  type LabelledConversation,
} from '../../summarization/labelled-conversations.js';
import { readCases } from '../case-questions.js';
import { collectRetrievals, type LabelledRetrieval } from './retrievals.js';

/** The conversations of one workspace. */
type Group = LabelledConversation[];

const POOLED_WORKSPACE_COUNT = 8;
const OFF_TOPIC_QUESTION_COUNT = 3;

/** Yields the retrievals of each train conversation alone, then of the short ones in pooled workspaces. */
export async function* collectTrainingSets(
  api: RunningApi,
  dataDirectory: string
): AsyncGenerator<LabelledRetrieval[]> {
  const readSet = (setName: string): Group =>
    readConversations(dataDirectory, setName, 'train').filter(
      ({ expected }) => expected.questions?.length
    );
  const short = [...readSet('typed'), ...readCases('train')];
  // A third of the meetings is enough for so few weights.
  const meetings = [...readSet('ami'), ...readSet('icsi')].filter((_, index) => index % 3 === 0);
  const workspaces = Array.from({ length: POOLED_WORKSPACE_COUNT }, (_, remainder) =>
    short.filter((_, index) => index % POOLED_WORKSPACE_COUNT === remainder)
  );
  const shortGroups = short.map(conversation => [conversation]);

  for (const [index, meeting] of meetings.entries()) {
    yield await collectRetrievals(api, [meeting], listFirstQuestions(shortGroups[index * 2]));
  }
  for (const groups of [shortGroups, workspaces]) {
    for (const [index, group] of groups.entries()) {
      const otherGroup = groups.at(index - Math.floor(groups.length / 2));
      yield await collectRetrievals(api, group, listFirstQuestions(otherGroup));
    }
  }
}

function listFirstQuestions(group: Group = []): string[] {
  return group
    .flatMap(({ expected }) => expected.questions?.slice(0, OFF_TOPIC_QUESTION_COUNT) ?? [])
    .map(({ question }) => question);
}
