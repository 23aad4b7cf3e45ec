import { io } from 'socket.io-client';
import { onTestFinished } from 'vitest';

import { getTestServer } from './test-server.js';

/** Connects a socket until the test ends, and records the events that it receives. */
export async function connectSocket({ sessionToken }: { sessionToken: string }) {
  const socket = io(getTestServer().url, {
    auth: { token: sessionToken },
    transports: ['websocket'],
    reconnection: false,
    forceNew: true,
  });
  onTestFinished(() => void socket.disconnect());
  const events: { name: string; payload: unknown }[] = [];
  socket.onAny((name, payload) => events.push({ name, payload }));
  await new Promise<void>((resolve, reject) => {
    socket.once('connect', resolve).once('connect_error', reject);
  });

  const listPayloads = (eventName: string) =>
    events.filter(event => event.name === eventName).map(event => event.payload);
  return { socket, events, listPayloads };
}
