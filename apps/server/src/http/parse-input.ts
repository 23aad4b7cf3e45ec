import type { z } from 'zod';

import { BadRequestError } from './errors.js';

/** Validates client input. `source` names its origin in the error message, such as "body". */
export function parseInput<Output>(
  schema: z.ZodType<Output>,
  input: unknown,
  source: string
): Output {
  const result = schema.safeParse(input);
  if (!result.success) {
    const messages = result.error.issues.map(
      issue => `${[source, ...issue.path].join('.')}: ${issue.message}`
    );
    throw new BadRequestError('invalid_request', messages.join('; '));
  }
  return result.data;
}
