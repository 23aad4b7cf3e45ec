import { createDirectChat, listMessages, setAutoReply } from '../support/chats.js';
import { createReadyContext } from '../support/contexts.js';
import type { TestUser } from '../support/users.js';

export const QUESTION = 'When is the billing migration?';
export const QUOTE = "We'll run the billing migration on Thursday night.";

/** The chat of `createDirectChat`, and a context of Theo's that answers `QUESTION` with `QUOTE`. */
export async function createAgentChat({ agentAutoReply = true } = {}) {
  const directChat = await createDirectChat();
  const { theo, workspace } = directChat;
  await setAutoReply(workspace, theo, agentAutoReply);
  const context = await createReadyContext({
    owner: theo,
    workspace,
    title: 'Billing standup',
    segments: [{ speaker: theo.displayName, text: QUOTE }],
  });
  return { ...directChat, context };
}

export async function listAgentReplies(viewer: TestUser, chat: { id: string }) {
  return (await listMessages(viewer, chat)).filter(message => message.isAgent);
}
