import { once } from 'node:events';
import type { AddressInfo } from 'node:net';

import express, { type Request, type RequestHandler } from 'express';
import { onTestFinished } from 'vitest';

/** Serves `POST /v1/chat/completions` on a loopback port until the current test ends. */
export async function startFakeLanguageModelServer(handleRequest: RequestHandler) {
  const requests: Request[] = [];
  const app = express().post('/v1/chat/completions', express.json(), (request, response, next) => {
    requests.push(request);
    return handleRequest(request, response, next);
  });
  const server = app.listen(0, '127.0.0.1');
  await once(server, 'listening');
  onTestFinished(() => {
    server.close().closeAllConnections();
  });
  return { url: `http://127.0.0.1:${(server.address() as AddressInfo).port}/v1`, requests };
}

export function respondWithOutput(output: unknown): RequestHandler {
  return (_request, response) => {
    response.json({
      choices: [{ message: { role: 'assistant', content: JSON.stringify(output) } }],
    });
  };
}
