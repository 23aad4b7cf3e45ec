import { beforeAll, describe, expect, it } from 'vitest';

import { askQuestion, listQuotes, parseSegments } from '../support/ask.js';
import { createReadyContext } from '../support/contexts.js';
import { useTestServer } from '../support/test-server.js';
import { createUser, type TestUser } from '../support/users.js';

useTestServer();

let owner: TestUser;
let contextId: string;

beforeAll(async () => {
  owner = await createUser();
  const context = await createReadyContext({
    owner,
    segments: parseSegments(
      'Priya: The invoices went out this morning.',
      'Theo: The printer on the second floor is jammed again.',
      'Priya: Where is the data hosted?',
      'Theo: In Frankfurt.',
      'Priya: I practise violin and piano every evening.',
      'Theo: The landlord repainted the lobby.',
      'Priya: The first year comes to forty-eight thousand.'
    ),
  });
  contextId = context.id;
});

function askContext(question: string) {
  return askQuestion(owner, question, { scope: 'context', scopeId: contextId });
}

describe('a question that shares no word with its source', () => {
  const question = 'Is anyone musical?';

  it('quotes the segment that is nearest in meaning first', async () => {
    const turn = await askContext(question);

    expect(listQuotes(turn)[0]).toBe('I practise violin and piano every evening.');
  });

  it('is worded as an approximate match', async () => {
    const turn = await askContext(question);

    expect(turn.answer).toMatch(/^This is the closest I found\. Priya said/);
  });

  it('is not found across the workspace', async () => {
    const turn = await askQuestion(owner, question);

    expect(turn.answerStatus).toBe('not_found');
  });
});

describe('a question about one context', () => {
  it('is worded as a definite answer when its words match', async () => {
    const turn = await askContext('Where is the data hosted?');

    expect(turn.answer).toMatch(/^Asked “Where is the data hosted\?”, Theo said/);
  });

  it('is worded as an approximate match when it asks for a reason that was not given', async () => {
    const turn = await askContext('Why is the printer jammed?');

    expect(turn.answer).toMatch(/^This is the closest I found\./);
  });

  it('finds a price that is not called one', async () => {
    const turn = await askContext("What's the price?");

    expect(listQuotes(turn)[0]).toBe('The first year comes to forty-eight thousand.');
  });

  it.each([
    'What did Theo say about Kubernetes?',
    'How much was the printer?',
    'Is the merger approved?',
  ])('answers %j with not found', async question => {
    const turn = await askContext(question);

    expect(turn.answerStatus).toBe('not_found');
  });
});

describe('a question for a reason', () => {
  it('states the quote that gives one, before a closer match that does not', async () => {
    const asker = await createUser();
    await createReadyContext({
      owner: asker,
      segments: parseSegments(
        'Priya: Next on the list is the shipment delay.',
        'Theo: The shipment sat in the port because the customs form was missing.'
      ),
    });

    const turn = await askQuestion(asker, 'What caused the shipment delay?');

    expect(turn.answer).toContain('because the customs form was missing');
  });
});
