import { describe, expect, it } from 'vitest';

import { getTexts, summarizeScript } from './summarize.js';

const ONE_REAL_COMMITMENT = [
  "I'll grab some water.",
  "I'll be honest.",
  "I won't send the deck.",
  'I sent the invoice.',
  "Maybe I'll call.",
  "I'll send the contract by Friday.",
];

describe('commitment detection', () => {
  it.each([
    ['one segment', [ONE_REAL_COMMITMENT.join(' ')]],
    ['one segment per sentence', ONE_REAL_COMMITMENT],
    ['unpunctuated text', [ONE_REAL_COMMITMENT.join(' ').replaceAll('.', '').toLowerCase()]],
  ])('finds the one commitment among five non-commitments in %s', async (_form, texts) => {
    const { commitments } = await summarizeScript(texts.map(text => `Speaker 1: ${text}`));

    expect(commitments).toMatchObject([
      { text: 'Send the contract', owner: 'Speaker 1', dueDate: '2026-03-06' },
    ]);
  });

  it.each([
    ['a condition', ["Ana: If we win the tender I'll book a bigger office."]],
    ['reported speech', ["Ana: The courier said I'll deliver the parcel tomorrow."]],
    ['a hedge', ["Ana: I'll probably send the report on Friday."]],
    ['a routine', ['Ana: I send the invoices by Friday every week.']],
    ['a refused request', ['Ana: Can you write the minutes?', "Ben: Sorry, I can't this week."]],
    ['a retraction', ["Ana: I'll email the landlord today.", 'Ana: Actually no, scratch that.']],
    ['an agenda item', ['Ana: We should go over the payments outage.', 'Ben: Sure.']],
    ['a step of a presentation', ["Ana: I'll write the formula on the board."]],
    [
      "a third party's delivery",
      ["Ana: You'll get a letter from the bank tomorrow.", 'Ben: Okay.'],
    ],
    ['a request to speak', ['Ana: Can you walk me through the plan?', 'Ben: Sure.']],
  ])('ignores %s', async (_kind, script) => {
    const { commitments } = await summarizeScript(script);

    expect(commitments).toEqual([]);
  });

  it('separates two commitments in one sentence', async () => {
    const { commitments } = await summarizeScript([
      "Ana: I'll book the venue today and I'll send the invitations on Thursday.",
    ]);

    expect(commitments).toMatchObject([
      { text: 'Book the venue', dueDate: '2026-03-03' },
      { text: 'Send the invitations', dueDate: '2026-03-05' },
    ]);
  });

  it('keeps commitments that differ only in their recipient', async () => {
    const { commitments } = await summarizeScript([
      "Ana: I'll send the signed sales contract to Dana.",
      "Ana: I'll send the signed sales contract to Ruben.",
    ]);

    expect(commitments).toHaveLength(2);
  });

  it('keeps commitments that differ only in their verb', async () => {
    const { commitments } = await summarizeScript([
      "Ana: I'll write the report by Wednesday.",
      "Ana: I'll present the report on Friday.",
    ]);

    expect(getTexts(commitments)).toEqual(['Write the report', 'Present the report']);
  });

  it('keeps a commitment that is followed by a different negated one', async () => {
    const { commitments } = await summarizeScript([
      "Ana: I'll send the contract by Friday.",
      "Ana: I won't send the deck.",
    ]);

    expect(getTexts(commitments)).toEqual(['Send the contract']);
  });

  it('lists a commitment once when a recap repeats it', async () => {
    const { commitments } = await summarizeScript([
      "Ben: I'll update the price list.",
      'Ana: The warehouse closes early on Thursday.',
      'Ana: The van is back from the garage.',
      'Ben: The tyres were worn.',
      'Ana: So, Ben will update the price list by Friday.',
    ]);

    expect(commitments).toMatchObject([{ owner: 'Ben', dueDate: '2026-03-06' }]);
  });

  it('joins a sentence that the recognizer cut at a pause', async () => {
    const { commitments } = await summarizeScript([
      'Ana: I will send the',
      'Ana: report by Friday.',
    ]);

    expect(getTexts(commitments)).toEqual(['Send the report']);
  });

  it('joins an object that the recognizer cut from its preposition', async () => {
    const { commitments } = await summarizeScript([
      'Ana: I will share the slides with.',
      'Ana: The design team.',
    ]);

    expect(getTexts(commitments)).toEqual(['Share the slides with the design team']);
  });

  it('finds a pledge whose "will" the recognizer missed', async () => {
    const { commitments } = await summarizeScript(['Ana: I update the price list by tomorrow.']);

    expect(commitments).toMatchObject([{ text: 'Update the price list', dueDate: '2026-03-04' }]);
  });

  it('finds a pledge with an adverb inside its cue', async () => {
    const { commitments } = await summarizeScript([
      "Ana: I'm definitely going to send the contract.",
    ]);

    expect(getTexts(commitments)).toEqual(['Send the contract']);
  });
});

describe('commitment owners', () => {
  it('assigns an accepted request to the speaker who accepts', async () => {
    const { commitments } = await summarizeScript([
      'Speaker 1: Can you take it?',
      'Speaker 2: Absolutely, by Monday.',
    ]);

    expect(commitments).toMatchObject([
      { owner: 'Speaker 2', dueDate: '2026-03-09', segmentIndex: 1 },
    ]);
  });

  it('assigns a request to its addressee when somebody else answers first', async () => {
    const { commitments } = await summarizeScript([
      'Ana: Cleo, could you order the badges by Friday?',
      'Ben: Yes, we keep forgetting those.',
      'Cleo: Will do.',
    ]);

    expect(commitments).toMatchObject([{ text: 'Order the badges', owner: 'Cleo' }]);
  });

  it('keeps each pledge with its own speaker', async () => {
    const { commitments } = await summarizeScript([
      "Speaker 1: I'll book the room.",
      "Speaker 2: I'll send the report.",
    ]);

    expect(commitments).toMatchObject([
      { text: 'Book the room', owner: 'Speaker 1' },
      { text: 'Send the report', owner: 'Speaker 2' },
    ]);
  });

  it('assigns an open task to the volunteer', async () => {
    const { commitments } = await summarizeScript([
      'Ana: Someone needs to renew the domain by Friday.',
      "Ben: I'll do it.",
    ]);

    expect(commitments).toMatchObject([
      { text: 'Renew the domain', owner: 'Ben', dueDate: '2026-03-06' },
    ]);
  });
});

describe('commitment wording', () => {
  it.each([
    [
      ['Ana: Is the revised quote ready?', "Ben: Nearly, I'll send it tomorrow."],
      'Send the revised quote',
    ],
    [
      ["Ana: Um, so I'm gonna, like, email you the agenda tonight.", 'Ben: Thanks.'],
      'Email Ben the agenda',
    ],
    [["Speaker 1: I'll email you the agenda tonight.", 'Speaker 2: Thanks.'], 'Email the agenda'],
    [["Ana: I'll have the contract signed by Friday."], 'Sign the contract'],
    [["Ana: I'll call the customer on Monday, Ben.", 'Ben: Thanks.'], 'Call the customer'],
    [
      ["Ana: I'll send the report by Friday, Ben, how about you?", 'Ben: No news.'],
      'Send the report',
    ],
    [["Ana: I'll book an engineer for Thursday morning."], 'Book an engineer for Thursday morning'],
    [["Ana: I'll move the review to Thursday."], 'Move the review to Thursday'],
  ])('words %j as a task', async (script, expected) => {
    const { commitments } = await summarizeScript(script);

    expect(getTexts(commitments)).toEqual([expected]);
  });

  it('appends the subject under discussion to a task that names none', async () => {
    const { commitments } = await summarizeScript([
      'Ana: The projector is broken again.',
      'Ben: A projector is not cheap.',
      "Ana: We'll have to contact them.",
    ]);

    expect(getTexts(commitments)).toEqual(['Contact them (projector)']);
  });
});
