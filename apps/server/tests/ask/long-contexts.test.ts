import { beforeAll, expect, it } from 'vitest';

import { askQuestion, listQuotes, parseSegments } from '../support/ask.js';
import { createReadyContext } from '../support/contexts.js';
import { useTestServer } from '../support/test-server.js';
import { createUser, type TestUser } from '../support/users.js';

useTestServer();

const FILLER = Array(120).fill('Priya: The lobby plants were watered on time again.');
const AGENDA = 'Later we will get to the battery.';
const LATE_REMARK = 'The supplier can ship a thinner battery.';

let owner: TestUser;
let contextId: string;

beforeAll(async () => {
  owner = await createUser();
  const segments = parseSegments(
    `Priya: ${AGENDA}`,
    ...FILLER,
    'Theo: The battery drains whenever the screen stays lit.',
    'Priya: A larger battery would make the case too heavy.',
    'Theo: Each battery costs four euros.',
    ...FILLER,
    `Jonas: ${LATE_REMARK}`,
    ...FILLER
  );
  contextId = (await createReadyContext({ owner, segments })).id;
});

function askContext(question: string) {
  return askQuestion(owner, question, { scope: 'context', scopeId: contextId });
}

it('quotes each passage in which a topic was discussed', async () => {
  const turn = await askContext('What was said about the battery?');

  expect(listQuotes(turn)).toContain(LATE_REMARK);
});

it('does not quote the agenda', async () => {
  const turn = await askContext('What was said about the battery?');

  expect(listQuotes(turn)).toHaveLength(3);
  expect(listQuotes(turn)).not.toContain(AGENDA);
});

it('quotes the named speaker first', async () => {
  const turn = await askContext('What did Jonas say about the battery?');

  expect(listQuotes(turn)[0]).toBe(LATE_REMARK);
});

it('answers a question for a value with the segment that holds it', async () => {
  const turn = await askContext('How much does the battery cost?');

  expect(listQuotes(turn)[0]).toBe('Each battery costs four euros.');
});

it('does not find a topic that was never mentioned', async () => {
  const turn = await askContext('What was said about the warranty?');

  expect(turn.answerStatus).toBe('not_found');
});
