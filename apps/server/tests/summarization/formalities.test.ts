import { describe, expect, it } from 'vitest';

import { getTexts, summarizeScript } from './summarize.js';

const SERVICE_CALL = [
  'Speaker 1: Hello, this is Eastgate Water Services.',
  'Speaker 1: My name is Joanne.',
  'Speaker 1: How can I help you today?',
  'Omar Reid: Hi, my name is Omar Reid.',
  'Omar Reid: I would like to report a broken water meter.',
  'Speaker 1: Can you confirm your account number?',
  'Omar Reid: Sure, my account number is four four one.',
  'Speaker 1: Okay, a new water meter has been ordered for your house.',
  'Speaker 1: Thank you for calling, have a great day.',
];

describe('a service call', () => {
  it('is a private conversation of type other', async () => {
    expect(await summarizeScript(SERVICE_CALL)).toMatchObject({
      type: 'other',
      mayBePrivate: true,
    });
  });

  it('has the request and its outcome as its only points', async () => {
    const { points } = await summarizeScript(SERVICE_CALL);

    expect(getTexts(points)).toEqual([
      'Omar would like to report a broken water meter',
      "A new water meter has been ordered for Omar's house",
    ]);
  });

  it('has no commitment for a request that is answered during the call', async () => {
    const { commitments } = await summarizeScript(SERVICE_CALL);

    expect(commitments).toEqual([]);
  });

  it('has its subject in the title', async () => {
    const { title } = await summarizeScript(SERVICE_CALL);

    expect(title).toBe('Service call: broken water meter');
  });
});

describe('formalities', () => {
  it.each([
    'Good afternoon, Oakfield Pharmacy, Denise speaking.',
    'Hi, my name is Robert Johnson.',
    'Thank you so much for your time this morning.',
    'Have a great day and see you next week.',
  ])('creates no point from "%s"', async text => {
    const { points } = await summarizeScript([`Ana: ${text}`, 'Ben: Okay.'], { type: 'other' });

    expect(points).toEqual([]);
  });

  it('keeps the statement that follows an introduction in one sentence', async () => {
    const script = [
      'Ana: Hi, my name is Ana, the boiler has been broken for three days.',
      'Ben: Okay.',
    ];

    const { points } = await summarizeScript(script, { type: 'other' });

    expect(getTexts(points)).toEqual(['The boiler has been broken for three days']);
  });
});
