import { describe, expect, it } from 'vitest';
import { collapseRepetitionLoops } from '../../src/transcription/repetition-loops.js';

describe('collapseRepetitionLoops', () => {
  it.each([
    ['a word', 'So yeah Yeah yeah, yeah we agree', 'So yeah we agree'],
    ['a phrase that ends mid-repeat', `${'they will '.repeat(5)}they`, 'they will'],
    ['characters within a word', `Hmm${'-hmm'.repeat(30)}`, 'Hmm-hmm'],
    ['a digit word', `It is${' zero'.repeat(30)}`, 'It is zero'],
  ])('collapses a loop of %s', (_kind, text, expected) => {
    expect(collapseRepetitionLoops(text)).toBe(expected);
  });

  it.each(['No, no, no, not that.', 'Call five five five five one two.', 'It is 1000000000.', ''])(
    'keeps "%s"',
    text => {
      expect(collapseRepetitionLoops(text)).toBe(text);
    }
  );
});
