import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { request, type IncomingMessage } from 'node:http';

import { io, type Socket } from 'socket.io-client';

import type { ContextView } from '../../src/contexts/context.schemas.js';

/** A signed-in client of an API process. It uses `node:http`, whose overhead is below `fetch`'s. */
export class ApiClient {
  constructor(
    readonly url: string,
    readonly sessionToken = ''
  ) {}

  /** Sends a Buffer as binary and any other body as JSON. Throws for an error status. */
  async fetchBytes(method: string, path: string, body?: object): Promise<Buffer> {
    const isBinary = Buffer.isBuffer(body);
    const headers = {
      Authorization: `Bearer ${this.sessionToken}`,
      'Content-Type': isBinary ? 'application/octet-stream' : 'application/json',
    };
    const response = await new Promise<IncomingMessage>((resolve, reject) => {
      request(this.url + path, { method, headers }, resolve)
        .on('error', reject)
        .end(isBinary ? body : JSON.stringify(body));
    });
    const parts: Buffer[] = [];
    await once(
      response.on('data', (part: Buffer) => parts.push(part)),
      'end'
    );
    const bytes = Buffer.concat(parts);
    if (Number(response.statusCode) >= 400) {
      throw new Error(`${method} ${path} responded ${response.statusCode}: ${bytes.toString()}`);
    }
    return bytes;
  }

  async fetchJson<Result>(method: string, path: string, body?: object): Promise<Result> {
    return JSON.parse((await this.fetchBytes(method, path, body)).toString()) as Result;
  }

  async connectSocket(): Promise<Socket> {
    const auth = { token: this.sessionToken };
    const socket = io(this.url, { auth, transports: ['websocket'], forceNew: true });
    await new Promise<void>((resolve, reject) => {
      socket.once('connect', resolve).once('connect_error', reject);
    });
    return socket;
  }

  /** Returns the context id. */
  async startCapture(workspaceId: string): Promise<string> {
    const body = { id: randomUUID(), workspaceId, startedAt: new Date(), timeZone: 'UTC' };
    await this.fetchBytes('POST', '/contexts', body);
    return body.id;
  }

  async uploadChunk(contextId: string, chunkIndex: number, pcm: Buffer): Promise<void> {
    await this.fetchBytes('PUT', `/contexts/${contextId}/chunks/${chunkIndex}`, pcm);
  }

  finishCapture(contextId: string, chunkCount: number): Promise<ContextView> {
    return this.fetchJson('POST', `/contexts/${contextId}/finish`, { chunkCount });
  }

  getContext(contextId: string): Promise<ContextView> {
    return this.fetchJson('GET', `/contexts/${contextId}`);
  }
}
