import { DateTime } from 'luxon';
import { expect, it } from 'vitest';

import { parseQuestion } from '../../src/ask/questions/parse-question.js';
import { isQuestion, isSmallTalk } from '../../src/ask/questions/utterances.js';

const THURSDAY = DateTime.fromISO('2027-01-14T00:30', { zone: 'Asia/Tokyo' });

it.each([
  ['today', '2027-01-14', '2027-01-14'],
  ['yesterday', '2027-01-13', '2027-01-13'],
  ['on Friday', '2027-01-08', '2027-01-08'],
  ['last Thursday', '2027-01-07', '2027-01-07'],
  ['last week', '2027-01-04', '2027-01-10'],
  ['in the last three days', '2027-01-11', '2027-01-14'],
  ['two days ago', '2027-01-12', '2027-01-12'],
  ['in March', '2026-03-01', '2026-03-31'],
  ['on 5 January', '2027-01-05', '2027-01-05'],
  ['since Monday', '2027-01-11', '2027-01-14'],
])('reads "%s" as %s to %s', (phrase, firstDate, lastDate) => {
  const [{ startedRange }] = parseQuestion(`What did we decide ${phrase}?`, THURSDAY);

  expect(startedRange).toEqual({
    start: `${firstDate}T00:00:00.000+09:00`,
    end: `${lastDate}T23:59:59.999+09:00`,
  });
});

it('reads a deadline as a date in the future', () => {
  const [query] = parseQuestion("What's due on Monday?", THURSDAY);

  expect(query).toMatchObject({
    startedRange: null,
    dueRange: { start: '2027-01-18T00:00:00.000+09:00' },
  });
});

it('reads a date after "about" as part of the topic', () => {
  const [query] = parseQuestion("What did we say about Friday's release?", THURSDAY);

  expect(query).toMatchObject({
    startedRange: null,
    terms: [{ stem: 'friday' }, { stem: 'releas' }],
  });
});

it.each([
  ["What's due tomorrow?", 'commitments'],
  ["What's on my plate?", 'commitments'],
  ['Was the delay due to the audit?', 'lookup'],
  ['What is Theo waiting for?', 'blockers'],
  ['Why is Theo blocked?', 'blockers'],
  ['Who was there?', 'participants'],
  ['When did I last talk to Dana?', 'participants'],
  ['When did we talk about pricing?', 'lookup'],
  ['How did the interview with Samir go?', 'summary'],
  ['Tell me about Brightwell', 'summary'],
])('parses %j with the intent %s', (question, intent) => {
  expect(parseQuestion(question, THURSDAY)[0].intent).toBe(intent);
});

it.each([
  ['What day rate did she ask for?', 'price'],
  ['How much are we charging Acme?', 'price'],
  ['How much did traffic grow?', 'quantity'],
  ['Who is Ruben?', 'any'],
  ['What is wrong with the budget?', 'any'],
])('parses %j with the answer type %s', (question, answerType) => {
  expect(parseQuestion(question, THURSDAY)[0].answerType).toBe(answerType);
});

it.each(['Thanks!', 'Good morning Theo', 'How are you?', 'Sounds good, see you tomorrow', '👍'])(
  'treats %j as small talk',
  text => {
    expect(isSmallTalk(text)).toBe(true);
  }
);

it.each(['When is lunch?', 'what did we decide', 'By when?', 'Tell me about the pilot'])(
  'treats %j as a question',
  text => {
    expect(isQuestion(text)).toBe(true);
  }
);
