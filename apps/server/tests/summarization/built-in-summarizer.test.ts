import { describe, expect, it } from 'vitest';

import { getTexts, summarizeScript } from './summarize.js';

const ONE_VOICE_STANDUP = [
  'Yesterday I finished the search page.',
  'Today I am working on the payment tests.',
  'I am blocked by the broken test server.',
  'I will send the report by Friday.',
];

const SCRIPTS = {
  standup: ONE_VOICE_STANDUP.map(text => `Speaker 1: ${text}`),
  interview: [
    'Ana: Thanks for applying for the data engineer role. Tell me about your background.',
    'Ben: I led a team of six at a bank for four years.',
    'Ana: Have you used Spark?',
    "Ben: Um, no, I've never used Spark in production.",
  ],
  one_on_one: [
    'Ana: How are you feeling since our last one-to-one?',
    "Ben: Honestly, I'm exhausted by the support workload.",
    'Ana: Some feedback from me. You explain your designs really well.',
  ],
  sales_call: [
    'Ana: What is Globex looking for in our product?',
    'Dana: We need single sign-on for two hundred and forty seats.',
    'Ana: For Globex the price is twenty dollars per seat.',
    "Dana: Honestly, the set-up fee is too high for this year's budget.",
  ],
  meeting: [
    'Ana: Welcome to the warehouse safety review, everyone.',
    'Ben: Accidents fell by a third after the new lighting went in.',
    'Cleo: Should we light the yard too?',
    "Ana: Agreed, let's do that.",
  ],
  other: ['Speaker 1: Note to self.', "Speaker 1: Mum's birthday dinner is at the Italian place."],
};

describe('classification', () => {
  it.each([
    ['standup', false],
    ['interview', true],
    ['one_on_one', true],
    ['sales_call', false],
    ['meeting', false],
    ['other', true],
  ] as const)('returns type %s with mayBePrivate %s', async (type, mayBePrivate) => {
    expect(await summarizeScript(SCRIPTS[type])).toMatchObject({ type, mayBePrivate });
  });

  it('does not rule out a private type without evidence', async () => {
    const summary = await summarizeScript([
      'Ana: It was on the left.',
      'Ben: Near the top.',
      'Cleo: Not that one.',
      'Dan: The other shelf.',
    ]);

    expect(summary.mayBePrivate).toBe(true);
  });

  it('does not rule out a one-to-one in a meeting of two', async () => {
    const script = SCRIPTS.meeting.map(entry => entry.replace('Cleo:', 'Ben:'));

    expect(await summarizeScript(script)).toMatchObject({ type: 'meeting', mayBePrivate: true });
  });

  it('uses the sections of a given type', async () => {
    const { points } = await summarizeScript(SCRIPTS.standup, { type: 'meeting' });

    expect(new Set(points.map(point => point.section))).toEqual(new Set(['key_points']));
  });
});

describe('points', () => {
  it.each([
    ['one sentence per segment', ONE_VOICE_STANDUP],
    ['comma splices', [ONE_VOICE_STANDUP.join(' ').replaceAll('. ', ', ')]],
    ['no punctuation', [ONE_VOICE_STANDUP.join(' ').replaceAll('.', '').toLowerCase()]],
  ])('fills the sections of a one-voice standup with %s', async (_form, texts) => {
    const { points } = await summarizeScript(texts.map(text => `Speaker 1: ${text}`));

    expect(points).toMatchObject([
      { section: 'yesterday', text: 'Finished the search page' },
      { section: 'today', text: 'Working on the payment tests' },
      { section: 'blockers', text: 'Blocked by the broken test server' },
    ]);
  });

  it('names the speaker of each update in a team standup', async () => {
    const script = [
      'Theo Lind: So, um, yesterday I basically fixed the login bug.',
      "Priya Nair: Today I'm writing the launch plan.",
    ];

    const { points } = await summarizeScript(script, { type: 'standup' });

    expect(getTexts(points)).toEqual([
      'Theo fixed the login bug',
      'Priya is writing the launch plan',
    ]);
  });

  it.each([
    ['This morning I am testing the new design.', 'Testing the new design'],
    ['I spent yesterday on the customer report.', 'Spent yesterday on the customer report'],
  ])('words the update "%s"', async (text, expected) => {
    const { points } = await summarizeScript([`Speaker 1: ${text}`], { type: 'standup' });

    expect(getTexts(points)).toEqual([expected]);
  });

  it.each([
    [
      'The problem is that the lift has been broken for like six weeks, okay.',
      'The lift has been broken for about six weeks',
    ],
    [
      'Tickets, we have sold sixty of the front seats.',
      'Tickets: we have sold 60 of the front seats',
    ],
    [
      'The case needs rubber buttons, so if we want plastic buttons, we cannot have it.',
      'The case needs rubber buttons, so if we want plastic buttons, we cannot have it',
    ],
  ])('words the remark "%s"', async (text, expected) => {
    const { points } = await summarizeScript([`Speaker 1: ${text}`], { type: 'other' });

    expect(getTexts(points)).toEqual([expected]);
  });

  it('separates needs from objections', async () => {
    const { points } = await summarizeScript(SCRIPTS.sales_call);

    expect(points).toEqual([
      { section: 'needs', text: 'Single sign-on for 240 seats', segmentIndex: 1 },
      {
        section: 'objections',
        text: "The set-up fee is too high for this year's budget",
        segmentIndex: 3,
      },
    ]);
  });

  it('does not read an acronym as a pronoun', async () => {
    const script = ['Ana: What are you looking for?', 'Dana: We need support for the US office.'];

    const { points } = await summarizeScript(script, { type: 'sales_call' });

    expect(getTexts(points)).toEqual(['Support for the US office']);
  });

  it('separates signals from concerns', async () => {
    const { points } = await summarizeScript(SCRIPTS.interview);

    expect(points).toMatchObject([
      { section: 'signals', text: 'Led a team of six at a bank for four years' },
      { section: 'concerns', text: 'Has never used Spark in production' },
    ]);
  });

  it('names the recipient of feedback', async () => {
    const { points } = await summarizeScript(SCRIPTS.one_on_one);

    expect(getTexts(points)).toContain('Ben explains their designs well');
  });

  it('selects at most 10 points from a 4-hour transcript', async () => {
    const script = Array.from(
      { length: 4000 },
      (_value, index) =>
        `Speaker ${index % 6}: Depot ${index} shipped ${index + 5000} of ${index + 9000} by ${index + 20000}.`
    );

    const { points } = await summarizeScript(script);

    expect(points.length).toBeGreaterThan(0);
    expect(points.length).toBeLessThanOrEqual(10);
  });
});

describe('titles and topic tags', () => {
  it.each([
    ['interview', 'Data engineer interview with Ben'],
    ['meeting', 'Warehouse safety review'],
    ['sales_call', 'Globex'],
  ] as const)('names the subject of a %s in its title', async (type, expected) => {
    expect((await summarizeScript(SCRIPTS[type])).title).toContain(expected);
  });

  it.each([
    ['Acme', 'The ACME Corp contract is late.'],
    ['Acme', "Acme's contract is late."],
    ['Café Zoë', 'The cafe zoe contract is late.'],
    ['C++', 'The C++ port is late.'],
  ])('tags the candidate topic %s in "%s"', async (topic, text) => {
    const { topicTags } = await summarizeScript([`Ana: ${text}`], { candidateTopics: [topic] });

    expect(topicTags).toContain(topic);
  });

  it.each(['Acme', '.*'])('does not match the candidate topic %s inside a word', async topic => {
    const { topicTags } = await summarizeScript(['Ana: The Acmeology contract is late.'], {
      candidateTopics: [topic],
    });

    expect(topicTags).not.toContain(topic);
  });

  it.each([
    ['a hesitation', 'Um.'],
    ['punctuation', '...?!'],
    ['another script', '明日までに報告書を送ります'],
    ['object property names', 'The constructor and the __proto__ need a toString.'],
    ['one very long word', 'a'.repeat(100_000)],
    ['one very long sentence', 'so and then the big report '.repeat(2000)],
  ])('returns a valid title for a transcript of %s', async (_kind, text) => {
    const { title } = await summarizeScript([`Speaker 1: ${text}`]);

    expect(title).toMatch(/^.{1,120}$/);
  });
});
