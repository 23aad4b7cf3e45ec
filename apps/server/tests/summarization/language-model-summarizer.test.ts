import { describe, expect, it } from 'vitest';

import { createOpenAiCompatibleModel } from '../../src/language-model/openai-compatible-model.js';
import { createLanguageModelSummarizer } from '../../src/summarization/language-model-summarizer.js';
import {
  respondWithOutput,
  startFakeLanguageModelServer,
} from '../support/fake-language-model-server.js';
import { createSummaryInput } from './summarize.js';

const SCRIPT = ['Dana: The set-up fee is too high.', "Maya: I'll send the quote by Friday."];
const LONG_SCRIPT = [...SCRIPT, ...Array.from({ length: 1000 }, () => 'Dana: Another remark.')];

const POINT = {
  section: 'objections',
  text: 'Fee too high',
  segmentIndex: 0,
  quote: 'fee is too high',
};
const COMMITMENT = {
  text: 'Send the quote',
  segmentIndex: 1,
  quote: 'send the quote',
  owner: 'Maya',
  dueText: 'by Friday',
};

/** One object answers all three requests, because each schema ignores the others' keys. */
const OUTPUT = {
  type: 'sales_call',
  mayBePrivate: false,
  points: [POINT],
  decisions: [],
  commitments: [COMMITMENT],
  title: 'Acme pricing',
  topicTags: ['pricing'],
  bestPointIds: [0],
  reversedDecisionIds: [],
};

async function summarizeWithOutput(overrides: object, script = SCRIPT) {
  const { url, requests } = await startFakeLanguageModelServer(
    respondWithOutput({ ...OUTPUT, ...overrides })
  );
  const model = createOpenAiCompatibleModel({ url, modelName: 'tiny', timeoutMs: 60_000 });
  const summary = await createLanguageModelSummarizer(model).summarizeConversation(
    createSummaryInput(script)
  );
  return { summary, inputs: requests.map(({ body }): string => body.messages[1].content) };
}

describe('createLanguageModelSummarizer', () => {
  it('builds a summary from the output of the model', async () => {
    const { summary } = await summarizeWithOutput({});

    expect(summary).toEqual({
      type: 'sales_call',
      mayBePrivate: false,
      title: 'Acme pricing',
      topicTags: ['pricing'],
      points: [{ section: 'objections', text: 'Fee too high', segmentIndex: 0 }],
      decisions: [],
      commitments: [
        { text: 'Send the quote', segmentIndex: 1, owner: 'Maya', dueDate: '2026-03-06' },
      ],
    });
  });

  it.each([
    ['a segment that does not exist', { segmentIndex: 99 }],
    ['a quote from another segment', { segmentIndex: 0 }],
    ['an invented quote', { quote: 'wire the money' }],
    ['an empty quote', { quote: '' }],
  ])('drops an item that cites %s', async (_kind, citation) => {
    const { summary } = await summarizeWithOutput({
      commitments: [{ ...COMMITMENT, ...citation }],
    });

    expect(summary.commitments).toEqual([]);
  });

  it('clears an owner who is not a speaker', async () => {
    const { summary } = await summarizeWithOutput({
      commitments: [{ ...COMMITMENT, owner: 'Zed' }],
    });

    expect(summary.commitments[0]?.owner).toBeNull();
  });

  it('drops a decision that the model reports as reversed', async () => {
    const { summary } = await summarizeWithOutput({ decisions: [POINT], reversedDecisionIds: [0] });

    expect(summary.decisions).toEqual([]);
  });

  it('keeps at most 10 points', async () => {
    const points = Array.from({ length: 14 }, (_value, index) => ({
      ...POINT,
      text: `Point ${index}`,
    }));

    const { summary } = await summarizeWithOutput({ points });

    expect(summary.points).toHaveLength(10);
  });

  it('keeps an interview private whatever the model says', async () => {
    const { summary } = await summarizeWithOutput({ type: 'interview', points: [] });

    expect(summary.mayBePrivate).toBe(true);
  });

  it('sends every segment of a long transcript in bounded windows', async () => {
    const { inputs } = await summarizeWithOutput({}, LONG_SCRIPT);

    expect(new Set(inputs.join('\n').match(/^\[\d+\]/gm)).size).toBe(LONG_SCRIPT.length);
    expect(Math.max(...inputs.map(input => input.length))).toBeLessThanOrEqual(8000);
  });

  it('drops citations of segments outside the current window', async () => {
    const { summary } = await summarizeWithOutput({}, LONG_SCRIPT);

    expect(summary.commitments).toHaveLength(1);
  });

  it('fails when a point has a section of another type', async () => {
    const result = summarizeWithOutput({ points: [{ ...POINT, section: 'blockers' }] });

    await expect(result).rejects.toThrow('does not match outputSchema');
  });
});
