import { once } from 'node:events';
import type { AddressInfo, Server } from 'node:net';

/** Starts listening and returns the server's URL. A `port` of 0 selects a free one. */
export async function listenOnPort(server: Server, host: string, port: number): Promise<string> {
  await once(server.listen(port, host), 'listening');
  return `http://${host}:${(server.address() as AddressInfo).port}`;
}
