import { ChatParticipant } from '../../src/database/entities/index.js';
import { askAgent, createChat } from '../support/chats.js';
import { getTestServer } from '../support/test-server.js';
import { MEMBERS, type AccessCases, type Caller } from './access-case.js';
import { queryWorkspace } from './requests.js';
import type { Scenario } from './scenario.js';

const PARTICIPANTS: Caller[] = ['owner', 'recipient'];

/** `removed` still has a participant row, so only the membership check can refuse them. */
async function createScenarioChat({ workspace, owner, recipient, removed }: Scenario) {
  const chat = await createChat(workspace, owner, [recipient]);
  await getTestServer().manager.save(ChatParticipant, { chatId: chat.id, userId: removed.id });
  return chat;
}

async function targetChat(scenario: Scenario, body?: object) {
  const { id } = await createScenarioChat(scenario);
  return { params: { id }, body };
}

export const chatCases: AccessCases = {
  listChats: { allowed: MEMBERS, buildRequest: queryWorkspace },
  countUnreadMessages: { allowed: MEMBERS, buildRequest: queryWorkspace },
  createChat: {
    allowed: MEMBERS,
    buildRequest: ({ workspace, member, recipient }) => ({
      body: { workspaceId: workspace.id, participantIds: [member.id, recipient.id] },
    }),
    getForeignIds: ({ workspace, member }) => ({
      workspaceId: workspace.id,
      participantIds: [member.id],
    }),
  },
  getChat: { allowed: PARTICIPANTS, buildRequest: targetChat },
  renameChat: {
    allowed: PARTICIPANTS,
    buildRequest: scenario => targetChat(scenario, { title: 'Launch' }),
  },
  listMessages: { allowed: PARTICIPANTS, buildRequest: targetChat },
  rateMessage: {
    allowed: PARTICIPANTS,
    async buildRequest(scenario) {
      const chat = await createScenarioChat(scenario);
      const reply = await askAgent(scenario.owner, chat, scenario.owner, 'Where is the offsite?');
      return { params: { id: reply.id }, body: { rating: 'up' } };
    },
  },
};
