import { describe, expect, it } from 'vitest';
import { z } from 'zod';

import { createOpenAiCompatibleModel } from '../../src/language-model/openai-compatible-model.js';
import {
  respondWithOutput,
  startFakeLanguageModelServer,
} from '../support/fake-language-model-server.js';

function generateColor(options: { url: string; apiKey?: string; timeoutMs?: number }) {
  const model = createOpenAiCompatibleModel({ modelName: 'tiny', timeoutMs: 60_000, ...options });
  return model.generateObject({
    instructions: 'Name the color.',
    input: 'Grass',
    outputSchema: z.object({ color: z.string() }),
  });
}

describe('createOpenAiCompatibleModel', () => {
  it('returns the parsed output', async () => {
    const { url } = await startFakeLanguageModelServer(respondWithOutput({ color: 'green' }));

    expect(await generateColor({ url: `${url}/` })).toEqual({ color: 'green' });
  });

  it('sends the model name, the messages and the JSON schema', async () => {
    const { url, requests } = await startFakeLanguageModelServer(respondWithOutput({ color: '' }));

    await generateColor({ url });

    expect(requests[0]?.body).toMatchObject({
      model: 'tiny',
      messages: [
        { role: 'system', content: 'Name the color.' },
        { role: 'user', content: 'Grass' },
      ],
      response_format: { type: 'json_schema', json_schema: { schema: { required: ['color'] } } },
    });
  });

  it('sends apiKey as a bearer token', async () => {
    const { url, requests } = await startFakeLanguageModelServer(respondWithOutput({ color: '' }));

    await generateColor({ url, apiKey: 'test-key' });

    expect(requests[0]?.headers.authorization).toBe('Bearer test-key');
  });

  it('rejects output that violates the schema', async () => {
    const { url } = await startFakeLanguageModelServer(respondWithOutput({ color: 7 }));

    await expect(generateColor({ url })).rejects.toThrow('does not match outputSchema');
  });

  it('rejects an error status', async () => {
    const { url } = await startFakeLanguageModelServer((_request, response) =>
      response.sendStatus(503)
    );

    await expect(generateColor({ url })).rejects.toThrow('HTTP 503');
  });

  it('times out when the response body never ends', async () => {
    const { url } = await startFakeLanguageModelServer((_request, response) => response.write('{'));

    await expect(generateColor({ url, timeoutMs: 50 })).rejects.toThrow('exceeded timeoutMs 50');
  });
});
