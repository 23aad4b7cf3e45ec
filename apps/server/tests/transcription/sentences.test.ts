import { describe, expect, it } from 'vitest';
import { buildSentences } from '../../src/transcription/sentences.js';
import { spreadWords } from '../../src/transcription/word-alignment.js';

/** Each phrase lasts 9 s and is followed by a pause of 1 s. */
function buildSentenceTexts(...phrases: string[]) {
  const words = phrases.flatMap((phrase, index) =>
    spreadWords(phrase.split(' '), { startMs: index * 10_000, endMs: index * 10_000 + 9000 })
  );
  return buildSentences(words).map(sentence => sentence.text);
}

describe('buildSentences', () => {
  it("splits at the recognizer's punctuation", () => {
    expect(buildSentenceTexts('Is it done? Yes, it is.')).toEqual(['Is it done?', 'Yes, it is.']);
  });

  it('does not split at abbreviations', () => {
    const sentence = 'Dr. Lee arrives at 9 a.m. with the D. V. D. player.';

    expect(buildSentenceTexts(sentence)).toEqual([sentence]);
  });

  it('splits unpunctuated text at a pause and punctuates it', () => {
    const texts = buildSentenceTexts('the build is green', 'can you review it');

    expect(texts).toEqual(['The build is green.', 'Can you review it?']);
  });

  it('does not split at a hesitation after a preposition', () => {
    expect(buildSentenceTexts('I will send it to', 'Maya')).toEqual(['I will send it to Maya.']);
  });

  it('keeps an opening name with the question after its pause', () => {
    expect(buildSentenceTexts('Maya,', 'what about you?')).toEqual(['Maya, what about you?']);
  });

  it('splits long unpunctuated text at a clause start', () => {
    const texts = buildSentenceTexts(
      'the remote control has to cost less than twelve euros each ' +
        'but the customer still expects a screen on the front panel'
    );

    expect(texts).toEqual([
      'The remote control has to cost less than twelve euros each.',
      'But the customer still expects a screen on the front panel.',
    ]);
  });

  it('limits the length of a sentence without any boundary', () => {
    const texts = buildSentenceTexts(new Array(100).fill('word').join(' '));

    expect(texts.map(text => text.split(' ').length)).toEqual([25, 25, 25, 25]);
  });
});
