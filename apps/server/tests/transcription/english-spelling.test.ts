import { describe, expect, it } from 'vitest';
import { modernizeSpelling } from '../../src/transcription/english-spelling.js';

describe('modernizeSpelling', () => {
  it.each([
    ['To-day I am testing', 'Today I am testing'],
    ['Send it to morrow.', 'Send it tomorrow.'],
    ['Every one wants to see it', 'Everyone wants to see it'],
  ])('joins the compound in "%s"', (text, expected) => {
    expect(modernizeSpelling(text)).toBe(expected);
  });

  it.each([
    'Every one of them',
    'The day-to-day work',
    'Move to night shifts',
    'In every one to one',
  ])('leaves "%s" unchanged', text => {
    expect(modernizeSpelling(text)).toBe(text);
  });
});
