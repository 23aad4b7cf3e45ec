import { describe, expect, it } from 'vitest';

import { analyzeConversation } from '../../src/summarization/analyze-conversation.js';
import { TRAINED_MODELS } from '../../src/summarization/models/trained-models.js';
import { tokenizeText } from '../../src/summarization/text/tokens.js';
import { getTexts, parseSegments, summarizeScript } from './summarize.js';

const NOISY_SCRIPT = [
  'Speaker 1: So do they let the.',
  'Speaker 2: It was to do with rugby but.',
  'Speaker 3: She that lots of flavour and.',
  'Speaker 1: I would not work than to.',
  'Speaker 2: Okay.',
  'Speaker 3: Yeah.',
  'Speaker 1: That is how.',
];

async function getMemoPoints(...texts: string[]) {
  const script = texts.map(text => `Speaker 1: ${text}`);
  return getTexts((await summarizeScript(script, { type: 'other' })).points);
}

function rateText(text: string, script: string[]) {
  const { rateFluency } = analyzeConversation(parseSegments(script), TRAINED_MODELS);
  return rateFluency(tokenizeText(text));
}

describe('points from recognizer output', () => {
  it.each([
    ['a truncated sentence', 'The biggest cost of the new warehouse is.'],
    ['a condition without its main clause', 'If we reserve the two large rooms.'],
  ])('creates no point from %s', async (_kind, text) => {
    expect(await getMemoPoints(text)).toEqual([]);
  });

  it('joins the letters of a spelled acronym', async () => {
    expect(await getMemoPoints('The L. C. D. display costs forty dollars.')).toEqual([
      'The LCD display costs 40 dollars',
    ]);
  });

  it('joins a phrase that was cut off at a pause', async () => {
    expect(await getMemoPoints('The branch is open from nine.', 'To five.')).toEqual([
      'The branch is open from nine to five',
    ]);
  });
});

describe('a noisy transcript', () => {
  it('has the fallback title', async () => {
    const { title } = await summarizeScript(NOISY_SCRIPT, { type: 'meeting' });

    expect(title).toBe('Meeting');
  });

  it('keeps a clear commitment', async () => {
    const script = [...NOISY_SCRIPT, "Speaker 2: I'll send the contract by Friday."];

    const { commitments } = await summarizeScript(script);

    expect(getTexts(commitments)).toEqual(['Send the contract']);
  });
});

describe('rateFluency', () => {
  const SENTENCE = 'We will discuss the budget with the board.';

  it('rates a garbled sentence below a grammatical one', () => {
    expect(rateText('We will discuss the for the with board.', NOISY_SCRIPT)).toBeLessThan(
      rateText(SENTENCE, NOISY_SCRIPT) / 2
    );
  });

  it('rates the same sentence lower in a noisy transcript', () => {
    expect(rateText(SENTENCE, NOISY_SCRIPT)).toBeLessThan(rateText(SENTENCE, [`Ana: ${SENTENCE}`]));
  });
});
