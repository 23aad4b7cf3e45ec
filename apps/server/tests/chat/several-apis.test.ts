import { expect, it, onTestFinished } from 'vitest';

import { ApiClient } from '../../dev/processes/api-client.js';
import { startApi } from '../../src/http/api.js';
import { createDirectChat, postMessage } from '../support/chats.js';
import { useTestServer } from '../support/test-server.js';

const server = useTestServer();

it('delivers a burst of messages to a socket on another API, in order and once each', async () => {
  const { maya, theo, chat } = await createDirectChat();
  const otherApi = await startApi(server.dependencies);
  onTestFinished(() => otherApi.close());
  const socket = await new ApiClient(otherApi.url, theo.sessionToken).connectSocket();
  onTestFinished(() => void socket.disconnect());
  const receivedBodies: string[] = [];
  socket.on('message:new', message => receivedBodies.push(message.body));
  const bodies = Array.from({ length: 40 }, (_, index) => `Message ${index}`);

  for (const body of bodies) {
    await postMessage(maya, chat, body);
  }

  await expect.poll(() => receivedBodies).toEqual(bodies);
});
