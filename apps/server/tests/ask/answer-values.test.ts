import { DateTime } from 'luxon';
import { expect, it } from 'vitest';

import { parseQuestion } from '../../src/ask/questions/parse-question.js';
import { findAnswerValues } from '../../src/ask/values/answer-values.js';

function listValues(question: string, text: string) {
  const [query] = parseQuestion(question, DateTime.utc(2027, 1, 14));
  return findAnswerValues(text, query, ['dana']).map(({ start, end }) => text.slice(start, end));
}

it.each([
  ['How many seats?', 'Ten percent off for 240 seats in three offices.', '240'],
  ['How many trucks do they run?', 'Forty-five vehicles, from two depots.', 'Forty-five'],
  ['How many are broken?', "Five won't start.", 'Five'],
  ['What does it cost?', 'Twelve weeks, and forty thousand.', 'forty thousand'],
  ['What is the fee?', 'It is $1,500 for 20 users.', '$1,500'],
  ['By how much did calls fall?', 'They dropped by a third.', 'a third'],
  ['How long is the pilot?', 'Ten people, for two weeks.', 'two weeks'],
  ['What time is the demo?', 'On Friday at half past three.', 'at half past three'],
  ['When will it ship?', 'It failed last week, so in March.', 'March'],
  ['Who owns the runbook?', "I'll publish the runbook.", "I'll"],
  ['Which vendor does Acme use?', 'On Monday, Dana said Acme uses Stripe.', 'Stripe'],
])('answers %j from %j with %j', (question, text, value) => {
  expect(listValues(question, text)).toEqual([value]);
});

it.each([
  ['How many seats?', 'They quoted fifteen percent less per seat.'],
  ['How much is the rent?', 'We take the unit for three months.'],
  ['What does on-call pay?', "One week in six, and it's paid."],
  ['What time is the demo?', 'The demo is tomorrow.'],
  ['Who is our lawyer?', "I'll ask the lawyer."],
  ['When is the audit?', "Today I'm preparing the audit."],
  ["What is the reseller's name?", 'Dana will introduce the reseller.'],
])('finds no value for %j in %j', (question, text) => {
  expect(listValues(question, text)).toEqual([]);
});
