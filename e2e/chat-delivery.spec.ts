import { probePort } from '../scripts/network';
import { expect, SERVER_URL, test } from './support';
import { createBodies, createDirectChat } from './support/chats';
import { startHeadlessChat } from './support/headless-chat';
import { startServer } from './support/server';

test('delivers 1,000 messages once and in order through disconnections and a restart', async () => {
  // The test starts a server twice.
  test.setTimeout(600_000);
  const { maya, theo, chatId } = await createDirectChat();
  const bodies = createBodies(1000);
  const port = await probePort(0);
  let stopServer = await startServer(port);
  const serverUrl = `http://127.0.0.1:${port}`;
  const sender = await startHeadlessChat({ user: maya, chatId, serverUrl, seed: 'sender' });
  const receiver = await startHeadlessChat({
    user: theo,
    chatId,
    serverUrl: SERVER_URL,
    seed: 'receiver',
  });

  try {
    bodies.forEach(body => sender.enqueueMessage(body));
    await expect
      .poll(() => sender.getBodies().length, { intervals: [10], timeout: 0 })
      .toBeGreaterThan(200);
    await stopServer();
    const sentCountAtRestart = sender.getBodies().length;
    stopServer = await startServer(port);

    await expect
      .poll(() => receiver.getBodies().length, { timeout: 0 })
      .toBeGreaterThanOrEqual(1000);
    expect(receiver.getBodies()).toEqual(bodies);
    await expect.poll(sender.getBodies).toEqual(bodies);
    expect(sentCountAtRestart).toBeLessThan(1000);
    expect(sender.getDisconnectionCount()).toBeGreaterThan(10);
    expect(receiver.getDisconnectionCount()).toBeGreaterThan(5);
  } finally {
    sender.stop();
    receiver.stop();
    await stopServer();
  }
});
