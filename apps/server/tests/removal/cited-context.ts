import { existsSync } from 'node:fs';
import path from 'node:path';

import { expect } from 'vitest';

import { Context } from '../../src/database/entities/index.js';
import { askQuestion } from '../support/ask.js';
import {
  askAgent,
  createDirectChat,
  listMessages,
  postMessage,
  setAutoReply,
} from '../support/chats.js';
import { listSegments, uploadCapture, waitForStatus } from '../support/contexts.js';
import { encodeSpeech } from '../support/fake-speech.js';
import { listItems } from '../support/lists.js';
import { createTopicShare } from '../support/sharing.js';
import { getTestServer } from '../support/test-server.js';
import type { TestUser } from '../support/users.js';

export const QUESTION = 'What is the code word?';
export const TYPED_MESSAGE = 'Lunch is at noon.';
export const REMOVED_ANSWER = { answerStatus: 'source_removed', citations: [] };

let scenarioCount = 0;

/**
 * Theo's recorded context, with audio and a to-do, in Maya's workspace. Priya received it and cites
 * it in Ask. It awaits approval for Maya, to whom Theo's agent has quoted it in their chat.
 */
export async function createCitedContext() {
  const { maya, theo, priya, workspace, chat } = await createDirectChat();
  const codeWord = `marzipan${++scenarioCount}x`;
  const chunks = [encodeSpeech(`The code word is ${codeWord}.`)];
  const id = await uploadCapture({ owner: theo, workspace, chunks });
  await waitForStatus(theo, id, 'ready');
  const [segment] = await listSegments(theo, id);
  const commitment = { kind: 'commitment', text: 'Send the report', sourceSegmentId: segment?.id };
  await theo.api.post(`/contexts/${id}/points`).send(commitment).expect(200);

  await createTopicShare({ owner: theo, recipient: maya, workspace });
  await theo.api
    .patch(`/contexts/${id}`)
    .send({ isPrivate: false, topicTags: ['Acme'] })
    .expect(200);
  await theo.api.post(`/contexts/${id}/shares`).send({ recipientId: priya.id }).expect(204);
  await setAutoReply(workspace, theo, true);
  await postMessage(theo, chat, TYPED_MESSAGE);
  const answers = [
    await askForCodeWord(priya, workspace),
    await askAgent(maya, chat, theo, QUESTION),
  ];
  expect(answers).toMatchObject([{ answerStatus: 'answered' }, { answerStatus: 'answered' }]);

  const context = await getTestServer().manager.findOneByOrFail(Context, { id });
  return {
    maya,
    theo,
    priya,
    workspace,
    chat,
    context,
    codeWord,
    hasAudio: () => existsSync(path.join(getTestServer().config.audioDirectory, context.audioKey)),
    /** Priya's Ask turn and the agent's message, as they read now. */
    listAnswers: async () => [
      ...(await listItems(priya, '/ask-turns', workspace)),
      ...(await listMessages(maya, chat)).filter(message => message.isAgent),
    ],
    listTeamTodos: () => listItems(maya, `/team-todos?memberId=${theo.id}`, workspace),
  };
}

export function askForCodeWord(user: TestUser, workspace: { id: string }) {
  return askQuestion(user, QUESTION, { workspaceId: workspace.id });
}
