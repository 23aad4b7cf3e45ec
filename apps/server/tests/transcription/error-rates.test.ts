import { describe, expect, it } from 'vitest';
import { countSpeakerErrors } from '../../evals/transcription/speaker-errors.js';
import { countWordErrors } from '../../evals/transcription/word-errors.js';

describe('countWordErrors', () => {
  it('counts a deletion, a substitution and an insertion', () => {
    const count = countWordErrors('please send me the report today', 'send me a report today too');

    expect(count).toEqual({ errorCount: 3, totalCount: 6 });
  });

  it('ignores case, punctuation, fillers and spelling variants', () => {
    const count = countWordErrors(
      "um ok it's gonna be 2 L_C_D_s",
      'Okay, its going to be two LCDs.'
    );

    expect(count.errorCount).toBe(0);
  });
});

describe('countSpeakerErrors', () => {
  it('scores single-speaker frames inside segments under the best label mapping', () => {
    const turns = [
      { speaker: 'ana', startMs: 0, endMs: 2000, text: '' },
      { speaker: 'ben', startMs: 1500, endMs: 4000, text: '' },
    ];
    const segments = [
      { speakerIndex: 1, startMs: 0, endMs: 2300, text: '' },
      { speakerIndex: 0, startMs: 2300, endMs: 3600, text: '' },
    ];

    const count = countSpeakerErrors(turns, segments);

    expect(count).toEqual({ errorCount: 3, totalCount: 31, missedCount: 4 });
  });
});
