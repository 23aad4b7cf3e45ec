import type { z } from 'zod';

export interface CompletionRequest<Output> {
  instructions: string;
  input: string;
  /** Constrains the model's output and validates the response. */
  outputSchema: z.ZodType<Output>;
}

export interface LanguageModel {
  generateObject<Output>(request: CompletionRequest<Output>): Promise<Output>;
}
