import type { AskTurnView, NewQuestion } from '../../src/ask/ask.schemas.js';
import type { TestUser } from './users.js';

/** Asks across the user's personal workspace, unless `options` says otherwise. */
export async function askQuestion(
  user: TestUser,
  question: string,
  options: Partial<NewQuestion> = {}
): Promise<AskTurnView> {
  const defaults = { workspaceId: user.personalWorkspace.id, scope: 'all', timeZone: 'UTC' };
  const response = await user.api
    .post('/ask')
    .send({ ...defaults, question, ...options })
    .expect(200);
  return response.body;
}

export function listQuotes({ citations }: AskTurnView) {
  return citations.map(citation => citation.quote);
}

/** Turns "Dana: Hello." into a segment. */
export function parseSegments(...entries: string[]) {
  return entries.map(entry => {
    const [speaker = '', ...parts] = entry.split(': ');
    return { speaker, text: parts.join(': ') };
  });
}
