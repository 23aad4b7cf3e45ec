import { afterEach, describe, expect, it, vi } from 'vitest';

import { getDeadlineTokens } from '../../src/summarization/commitments/deadlines.js';
import { resolveDueDate } from '../../src/summarization/commitments/due-dates.js';
import { tokenizeText } from '../../src/summarization/text/tokens.js';

function getDueDate(text: string, startedAt = '2026-03-03T10:00:00Z', timeZone = 'UTC') {
  const deadline = getDeadlineTokens(tokenizeText(`send the report ${text}`));
  return resolveDueDate(deadline, { startedAt: new Date(startedAt), timeZone });
}

afterEach(() => {
  vi.unstubAllEnvs();
});

describe('due dates spoken on Tuesday 3 March 2026', () => {
  it.each([
    ['this afternoon', '2026-03-03'],
    ['by five', '2026-03-03'],
    ['by end of day', '2026-03-03'],
    ['by noon tomorrow', '2026-03-04'],
    ['by 3 p.m. tomorrow', '2026-03-04'],
    ['the day after tomorrow', '2026-03-05'],
    ['by end of day Thursday', '2026-03-05'],
    ['by Friday', '2026-03-06'],
    ['by the end of the week', '2026-03-06'],
    ['this weekend', '2026-03-07'],
    ['first thing Monday morning', '2026-03-09'],
    ['on Tuesday', '2026-03-10'],
    ['next Wednesday', '2026-03-11'],
    ['next week', '2026-03-13'],
    ['in two weeks', '2026-03-17'],
    ['by the twenty-fifth', '2026-03-25'],
    ['by the twenty fifth', '2026-03-25'],
    ['by the end of the month', '2026-03-31'],
    ['by the end of March', '2026-03-31'],
    ['by the 2nd', '2026-04-02'],
    ['by April 15', '2026-04-15'],
    ['on the first of May', '2026-05-01'],
    ['by January 10th', '2027-01-10'],
  ])('resolves "%s" to %s', (text, expected) => {
    expect(getDueDate(text)).toBe(expected);
  });

  it.each([
    'from last Friday',
    "about Monday's outage",
    'on the second floor',
    'for the next two weeks',
    'with prices cut by ten percent',
  ])('finds no due date in "%s"', text => {
    expect(getDueDate(text)).toBeNull();
  });
});

describe.each(['UTC', 'Pacific/Kiritimati', 'Pacific/Pago_Pago'])(
  'on a server in %s',
  serverZone => {
    it.each([
      ['Asia/Tokyo', '2026-03-03T22:00:00Z', '2026-03-05'],
      ['America/Los_Angeles', '2026-03-04T07:30:00Z', '2026-03-04'],
      ['America/Los_Angeles', '2026-03-08T07:30:00Z', '2026-03-08'],
    ])('resolves "tomorrow" in %s at %s to %s', (timeZone, startedAt, expected) => {
      vi.stubEnv('TZ', serverZone);

      expect(getDueDate('tomorrow', startedAt, timeZone)).toBe(expected);
    });
  }
);
