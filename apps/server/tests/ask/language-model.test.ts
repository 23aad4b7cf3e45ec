import { expect, it, vi } from 'vitest';

import { askQuestion, listQuotes, parseSegments } from '../support/ask.js';
import { createReadyContext } from '../support/contexts.js';
import { useTestServer } from '../support/test-server.js';
import { createUser } from '../support/users.js';

const BUILT_IN_ANSWER = 'Dana said today: “The code word is marzipan.”';
const generateObject = vi.fn();

useTestServer({ overrides: { languageModel: { generateObject } } });

async function askForCodeWord() {
  const owner = await createUser();
  await createReadyContext({ owner, segments: parseSegments('Dana: The code word is marzipan.') });
  return askQuestion(owner, 'What is the code word?');
}

it("uses the model's wording with the stored segment as its quote", async () => {
  const citations = [{ sourceNumber: 1, quote: 'is marzipan' }];
  generateObject.mockResolvedValue({ answer: 'It is marzipan.', citations });

  const turn = await askForCodeWord();

  expect(turn.answer).toBe('It is marzipan.');
  expect(listQuotes(turn)).toEqual(['The code word is marzipan.']);
});

it.each([
  ['misquotes its source', { sourceNumber: 1, quote: 'The code word is nougat.' }],
  ['cites an unknown source', { sourceNumber: 7, quote: 'marzipan' }],
])('uses the built-in wording when the model %s', async (_fault, citation) => {
  generateObject.mockResolvedValue({ answer: 'It is nougat.', citations: [citation] });

  expect((await askForCodeWord()).answer).toBe(BUILT_IN_ANSWER);
});

it('uses the built-in wording when the model fails', async () => {
  generateObject.mockRejectedValue(new Error('timeout'));

  expect((await askForCodeWord()).answer).toBe(BUILT_IN_ANSWER);
});

it('discards an answer without citations', async () => {
  generateObject.mockResolvedValue({ answer: 'Probably nougat.', citations: [] });

  expect((await askForCodeWord()).answerStatus).toBe('not_found');
});
