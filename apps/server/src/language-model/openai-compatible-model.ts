import { z } from 'zod';

import type { CompletionRequest, LanguageModel } from './language-model.types.js';

export interface OpenAiCompatibleModelOptions {
  /** The API's base URL, for example `http://localhost:11434/v1`. */
  url: string;
  modelName: string;
  apiKey?: string;
  /** Limit for one request, including its response body. */
  timeoutMs: number;
}

const choiceSchema = z.object({ message: z.object({ content: z.string() }) });
const completionSchema = z.object({ choices: z.tuple([choiceSchema], choiceSchema) });

export function createOpenAiCompatibleModel(options: OpenAiCompatibleModelOptions): LanguageModel {
  return {
    async generateObject<Output>(request: CompletionRequest<Output>): Promise<Output> {
      const responseBody = await requestCompletion(options, request);
      try {
        const [choice] = completionSchema.parse(JSON.parse(responseBody)).choices;
        return request.outputSchema.parse(JSON.parse(choice.message.content));
      } catch (error) {
        throw new Error(`The response of model ${options.modelName} does not match outputSchema`, {
          cause: error,
        });
      }
    },
  };
}

async function requestCompletion(
  { url, modelName, apiKey, timeoutMs }: OpenAiCompatibleModelOptions,
  { instructions, input, outputSchema }: CompletionRequest<unknown>
): Promise<string> {
  const signal = AbortSignal.timeout(timeoutMs);
  try {
    const response = await fetch(`${url.replace(/\/$/, '')}/chat/completions`, {
      method: 'POST',
      signal,
      headers: {
        'content-type': 'application/json',
        ...(apiKey ? { authorization: `Bearer ${apiKey}` } : {}),
      },
      body: JSON.stringify({
        model: modelName,
        temperature: 0,
        messages: [
          { role: 'system', content: instructions },
          { role: 'user', content: input },
        ],
        response_format: {
          type: 'json_schema',
          json_schema: { name: 'output', strict: true, schema: z.toJSONSchema(outputSchema) },
        },
      }),
    });
    const responseBody = await response.text();
    if (!response.ok) throw new Error(`Model ${modelName} answered with HTTP ${response.status}`);
    return responseBody;
  } catch (error) {
    if (!signal.aborted) throw error;
    throw new Error(`Model ${modelName} exceeded timeoutMs ${timeoutMs}`, { cause: error });
  }
}
