import { randomBytes, randomUUID } from 'node:crypto';

import { onTestFinished } from 'vitest';

import { ApiClient } from '../../dev/processes/api-client.js';
import type { SessionView } from '../../src/auth/auth.schemas.js';
import type { MessageView } from '../../src/chat/message.schemas.js';
import type { Deployment } from './deployment.js';

interface Resource {
  id: string;
}

export type SystemUser = Awaited<ReturnType<typeof signUp>>;

/** Signs up through the OpenID provider. The user has one session, and a client of each API. */
export async function signUp({ apis, getIdentityToken }: Deployment) {
  const identityToken = await getIdentityToken(`user${randomBytes(5).toString('hex')}`);
  const { sessionToken, user } = await new ApiClient(apis[0].url).fetchJson<SessionView>(
    'POST',
    '/auth/session',
    { identityToken }
  );
  const firstApi = new ApiClient(apis[0].url, sessionToken);
  const secondApi = new ApiClient(apis[1].url, sessionToken);
  const { items } = await firstApi.fetchJson<{ items: [Resource] }>('GET', '/workspaces');
  return { ...user, firstApi, secondApi, workspaceId: items[0].id };
}

/** A chat of Maya, connected to the first API, and Theo, connected to the second. */
export async function createChatAcrossApis(deployment: Deployment) {
  const [maya, theo] = [await signUp(deployment), await signUp(deployment)];
  const { id: workspaceId } = await maya.firstApi.fetchJson<Resource>('POST', '/workspaces', {
    name: 'Northwind',
  });
  await maya.firstApi.fetchBytes('POST', `/workspaces/${workspaceId}/invitees`, {
    handle: theo.handle,
  });
  await theo.secondApi.fetchBytes('POST', `/workspaces/${workspaceId}/invitation/accept`);
  const chat = await maya.firstApi.fetchJson<Resource>('POST', '/chats', {
    workspaceId,
    participantIds: [theo.id],
  });
  return {
    maya: { ...maya, workspaceId, ...(await joinChat(maya.firstApi, chat)) },
    theo: { ...theo, workspaceId, ...(await joinChat(theo.secondApi, chat)) },
  };
}

async function joinChat(api: ApiClient, chat: Resource) {
  const socket = await api.connectSocket();
  onTestFinished(() => void socket.disconnect());
  const messages: MessageView[] = [];
  const agentReplies: MessageView[] = [];
  socket.on('message:new', message => messages.push(message));
  socket.on('agent:reply', message => agentReplies.push(message));
  const sendMessage = (body: string) =>
    socket.emitWithAck('message:send', { chatId: chat.id, clientId: randomUUID(), body });
  return { socket, messages, agentReplies, sendMessage };
}
