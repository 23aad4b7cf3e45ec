import { describe, expect, it, onTestFinished, vi } from 'vitest';

import { Session } from '../../src/database/entities/index.js';
import { connectSocket } from '../support/sockets.js';
import { useTestServer } from '../support/test-server.js';
import { createUser } from '../support/users.js';

const server = useTestServer();
const DAY_MS = 24 * 3_600_000;

describe('a session', () => {
  it('is stored without its token', async () => {
    const user = await createUser();

    const session = await server.manager.findOneByOrFail(Session, { userId: user.id });

    expect(JSON.stringify(session)).not.toContain(user.sessionToken);
  });

  it('expires after 30 idle days', async () => {
    const user = await createUser();

    server.setClockOffset(30 * DAY_MS + 1);

    expect((await user.api.get('/me')).status).toBe(401);
  });

  it('is extended by use', async () => {
    const user = await createUser();
    server.setClockOffset(29 * DAY_MS);
    await user.api.get('/me');

    server.setClockOffset(58 * DAY_MS);

    expect((await user.api.get('/me')).status).toBe(200);
  });

  it('is deleted by a worker once it has expired', async () => {
    const user = await createUser();
    await server.stopWorker();
    server.setClockOffset(30 * DAY_MS + 1);
    await createUser({ handle: user.handle });

    await server.startWorker();

    await expect.poll(() => server.manager.countBy(Session, { userId: user.id })).toBe(1);
  });

  it('is required in the socket handshake', async () => {
    await expect(connectSocket({ sessionToken: 'unknown' })).rejects.toThrow('unauthorized');
  });

  it('is refused in the socket handshake once it has expired', async () => {
    const user = await createUser();
    server.setClockOffset(30 * DAY_MS + 1);
    await server.restartApi();

    await expect(connectSocket(user)).rejects.toThrow('unauthorized');
  });

  it('connects a socket when it replaces an expired session', async () => {
    const { handle } = await createUser();
    server.setClockOffset(30 * DAY_MS + 1);
    await server.restartApi();

    const { socket } = await connectSocket(await createUser({ handle }));

    expect(socket.connected).toBe(true);
  });
});

describe('DELETE /auth/session', () => {
  it('revokes the token', async () => {
    const user = await createUser();

    await user.api.delete('/auth/session');

    expect((await user.api.get('/me')).status).toBe(401);
  });

  it("keeps the user's other sessions", async () => {
    const user = await createUser();
    const otherSession = await createUser({ handle: user.handle });

    await user.api.delete('/auth/session');

    expect((await otherSession.api.get('/me')).body.id).toBe(user.id);
  });

  it("disconnects the session's sockets", async () => {
    const user = await createUser();
    const { socket } = await connectSocket(user);

    await user.api.delete('/auth/session');

    await expect.poll(() => socket.connected).toBe(false);
  });

  it('disconnects a socket whose handshake had already read the session', async () => {
    const user = await createUser();
    const { socket: earlierSocket } = await connectSocket(user);
    const { dataSource } = server.dependencies;
    const runQuery = dataSource.query.bind(dataSource);
    const query = vi.spyOn(dataSource, 'query').mockImplementationOnce(async (sql, parameters) => {
      const sessionRows = await runQuery(sql, parameters);
      await user.api.delete('/auth/session').expect(204);
      await expect.poll(() => earlierSocket.connected).toBe(false);
      return sessionRows;
    });
    onTestFinished(() => query.mockRestore());

    const { socket } = await connectSocket(user);

    await expect.poll(() => socket.connected).toBe(false);
  });
});
