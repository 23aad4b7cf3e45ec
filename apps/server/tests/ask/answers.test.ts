import { beforeAll, describe, expect, it } from 'vitest';

import { askQuestion, listQuotes, parseSegments } from '../support/ask.js';
import { createReadyContext } from '../support/contexts.js';
import { useTestServer } from '../support/test-server.js';
import { createUser, type TestUser } from '../support/users.js';

const NOT_FOUND = "I couldn't find that in your contexts";
const THURSDAY_NOON = new Date('2027-01-14T12:00:00Z');

useTestServer({ overrides: { getNow: () => THURSDAY_NOON } });

let owner: TestUser;

beforeAll(async () => {
  owner = await createUser();
  await createReadyContext({
    owner,
    title: 'Acme renewal',
    type: 'sales_call',
    topicTags: ['Acme', 'pricing'],
    startedAt: new Date('2027-01-12T23:30:00Z'),
    segments: parseSegments(
      'Dana: The set-up fee is too high for this year.',
      "Maya Okafor: Let's waive the set-up fee.",
      'Dana: Where is the data hosted?',
      'Maya Okafor: In Frankfurt.',
      "Maya Okafor: I'll send the revised quote by Monday.",
      "Dana: I'll share the security checklist.",
      'Dana: The pilot starts on 1 March.'
    ),
    decisions: [{ text: 'Waive the set-up fee', segmentIndex: 1 }],
    commitments: [
      {
        text: 'Send the revised quote',
        segmentIndex: 4,
        owner: 'Maya Okafor',
        dueDate: '2027-01-18',
      },
      { text: 'Share the security checklist', segmentIndex: 5, owner: 'Dana', dueDate: null },
    ],
  });
  await createReadyContext({
    owner,
    title: 'Backend interview',
    type: 'interview',
    startedAt: new Date('2027-01-11T10:00:00Z'),
    segments: parseSegments(
      'Maya Okafor: We care a lot about testing here.',
      'Samir: I write integration tests against a real database.',
      "Maya Okafor: I'll email you the next dates."
    ),
    commitments: [
      { text: 'Email Samir the dates', segmentIndex: 2, owner: 'Maya Okafor', dueDate: null },
    ],
  });
  await createReadyContext({
    owner,
    title: 'Platform standup',
    type: 'standup',
    startedAt: new Date('2027-01-14T09:00:00Z'),
    segments: parseSegments(
      'Priya: Yesterday I finished testing the importer.',
      "Theo: I can't continue without production credentials.",
      'Priya: The pilot now starts on 15 March.'
    ),
    points: [
      { section: 'yesterday', text: 'Priya finished testing the importer', segmentIndex: 0 },
      { section: 'blockers', text: 'Theo lacks production credentials', segmentIndex: 1 },
    ],
  });
});

describe('questions about the summary', () => {
  it("lists only the asker's commitments to the named company", async () => {
    const turn = await askQuestion(owner, 'What did I promise Acme?');

    expect(turn.answer).toBe('You promised: Send the revised quote, due Monday 18 Jan.');
    expect(listQuotes(turn)).toEqual(["I'll send the revised quote by Monday."]);
  });

  it('recognizes a name in lower case', async () => {
    const turn = await askQuestion(owner, 'what did dana promise');

    expect(turn.answer).toBe('Dana promised: Share the security checklist.');
  });

  it('finds a decision by a topic tag', async () => {
    const turn = await askQuestion(owner, 'What did we decide about pricing?');

    expect(turn.answer).toBe('Decided on Tuesday 12 Jan: Waive the set-up fee.');
  });

  it('finds a blocker that shares no word with the question', async () => {
    const turn = await askQuestion(owner, 'Who is blocked?');

    expect(turn.answer).toContain('Theo lacks production credentials');
  });

  it('finds a spoken blocker that did not become a point', async () => {
    const user = await createUser();
    const segments = parseSegments(
      'Priya: No blockers here.',
      "Theo: I'm stuck on the tax export."
    );
    await createReadyContext({ owner: user, segments });

    const turn = await askQuestion(user, 'Who is blocked?');

    expect(listQuotes(turn)).toEqual(["I'm stuck on the tax export."]);
  });

  it('finds a decision by the words of its edited text', async () => {
    const user = await createUser();
    const { points } = await createReadyContext({
      owner: user,
      decisions: [{ text: 'Lower the fee', segmentIndex: 0 }],
    });
    await user.api.patch(`/points/${points[0]?.id}`).send({ text: 'Offer a voucher' }).expect(200);

    const turn = await askQuestion(user, 'What did we decide about vouchers?');

    expect(turn.answer).toContain('Offer a voucher');
  });

  it('summarizes the conversation that a day and a type identify', async () => {
    const turn = await askQuestion(owner, "Summarize today's standup");

    expect(turn.answer.split('\n')).toEqual([
      'Platform standup, today:',
      '• Priya finished testing the importer',
      '• Theo lacks production credentials',
    ]);
  });
});

describe('questions about the transcript', () => {
  it('quotes the candidate, not the interviewer or a teammate', async () => {
    const turn = await askQuestion(owner, 'What did the candidate say about testing?');

    expect(listQuotes(turn)).toEqual(['I write integration tests against a real database.']);
  });

  it('quotes the reply when the matching segment is a question', async () => {
    const turn = await askQuestion(owner, 'Where is the data hosted?');

    expect(listQuotes(turn)[0]).toBe('In Frankfurt.');
  });

  it('states the newer of two conflicting statements first, with both dates', async () => {
    const turn = await askQuestion(owner, 'When does the pilot start?');

    expect(turn.answer).toMatch(/^15 March.*today.*Tuesday 12 Jan.* 1 March/s);
  });

  it('emphasizes the value that was asked for', async () => {
    const { answer, emphasis } = await askQuestion(owner, 'When does the pilot start?');

    expect(emphasis.map(({ start, end }) => answer.slice(start, end))).toEqual(['15 March']);
  });

  it.each([
    'What is the wifi password?',
    'What did we decide about parking?',
    'What did we decide about the name?',
    'What did I promise Globex?',
    'What did Samir promise?',
    'How much is the set-up fee?',
    'What did we decide 99999999999 days ago?',
    "'; & | ! (:*) \\ <0>",
  ])('answers %j with the not-found sentence', async question => {
    const turn = await askQuestion(owner, question);

    expect(turn).toMatchObject({ answer: NOT_FOUND, answerStatus: 'not_found', citations: [] });
  });
});

describe('dates', () => {
  it.each([
    ['UTC', 'answered'],
    ['Asia/Tokyo', 'not_found'],
  ])('reads "last Tuesday" in %s, where the decision is %s', async (timeZone, answerStatus) => {
    const turn = await askQuestion(owner, 'What did we decide last Tuesday?', { timeZone });

    expect(turn.answerStatus).toBe(answerStatus);
  });
});

describe('follow-ups', () => {
  async function askFollowUp(firstQuestion: string, question: string) {
    const { id: previousTurnId } = await askQuestion(owner, firstQuestion);
    return askQuestion(owner, question, { previousTurnId });
  }

  it('answers "By when?" with the due date of the previous commitment', async () => {
    const turn = await askFollowUp('What did I promise Acme?', 'By when?');

    expect(turn.answer).toContain('due Monday 18 Jan');
  });

  it("does not take a neighbouring segment's date for a commitment without one", async () => {
    const turn = await askFollowUp('What did Dana promise?', 'By when?');

    expect(turn.answer).toBe(NOT_FOUND);
  });

  it('repeats the previous question with another name', async () => {
    const turn = await askFollowUp('What did I promise Acme?', 'What about Samir?');

    expect(turn.answer).toBe('You promised: Email Samir the dates.');
  });

  it('reads a question with its own topic independently', async () => {
    const turn = await askFollowUp('What did I promise Acme?', 'Who is blocked?');

    expect(turn.citations).toMatchObject([{ contextTitle: 'Platform standup' }]);
  });

  it('suggests follow-up questions that have answers', async () => {
    const { id: previousTurnId, suggestions } = await askQuestion(
      owner,
      'Where is the data hosted?'
    );

    const turns = await Promise.all(
      suggestions.map(question => askQuestion(owner, question, { previousTurnId }))
    );

    expect(turns.map(turn => turn.answerStatus)).toEqual(['answered', 'answered']);
  });

  it('suggests first questions that have answers', async () => {
    const query = { workspaceId: owner.personalWorkspace.id, scope: 'all' };
    const { body } = await owner.api.get('/ask/suggestions').query(query);

    const turns = await Promise.all(
      body.suggestions.map((question: string) => askQuestion(owner, question))
    );

    expect(turns.map(turn => turn.answerStatus)).toEqual(['answered', 'answered', 'answered']);
  });
});
