import { describe, expect, it } from 'vitest';
import { transcribeChunk } from '../../src/transcription/chunk-transcription.js';
import { getDurationMs, type TimeSpan } from '../../src/transcription/time-span.js';
import { EMBEDDING_SIZE } from '../../src/transcription/voice.js';
import { createSilence } from './audio.js';

const TWO_REGIONS = [
  { startMs: 1000, endMs: 3000 },
  { startMs: 3500, endMs: 5500 },
];

/** Transcribes a 60 s chunk with fake models. The recognizer returns `texts` in order. */
function transcribeWithFakes(
  texts: string[],
  { regions = TWO_REGIONS, language = 'English' } = {}
) {
  const embedding = new Float32Array(EMBEDDING_SIZE);
  const embedWindows = (_samples: Float32Array, region: TimeSpan) =>
    Promise.resolve([{ ...region, embedding, speechMs: getDurationMs(region) }]);
  return transcribeChunk(
    {
      detector: { detectSpeech: () => regions },
      encoder: { embedWindows },
      recognizer: { language, recognizeSpeech: () => Promise.resolve(texts.shift() ?? '') },
    },
    { pcm: createSilence(60_000), startMs: 0, isFinal: false }
  );
}

describe('transcribeChunk', () => {
  it('aligns a full stop with the nearest pause', async () => {
    const { pieces } = await transcribeWithFakes([
      'The build is green. We can release it after lunch.',
    ]);

    expect(pieces).toMatchObject([
      { ...TWO_REGIONS[0], text: 'The build is green.' },
      { ...TWO_REGIONS[1], text: 'We can release it after lunch.' },
    ]);
  });

  it.each([
    ['loops', 'Yeah '.repeat(20).trim()],
    ['ends early', 'Okay'],
  ])('recognizes both halves again when decoding %s', async (_failure, text) => {
    const { pieces } = await transcribeWithFakes([text, 'First half.', 'Second half.']);

    expect(pieces.map(piece => piece.text)).toEqual(['First half.', 'Second half.']);
  });

  it.each([
    ['a time', 'I fixed the old printer today. I am testing it.', 'Today I am testing it.'],
    ['a name', 'I fixed the old printer, Maya. What about you?', 'Maya, what about you?'],
  ])('splits at the pause when a full stop follows %s near it', async (_kind, text, second) => {
    const { pieces } = await transcribeWithFakes([text, 'I fixed the old printer.', second]);

    expect(pieces.map(piece => piece.text)).toEqual(['I fixed the old printer.', second]);
  });

  it('keeps a full stop after a time when no pause is near it', async () => {
    const text = 'On Monday. We can release the new version of the app after lunch.';

    const { pieces } = await transcribeWithFakes([text]);

    expect(pieces.map(piece => piece.text).join(' ')).toBe(text);
  });

  it('drops the word that the recognizer returns for noise', async () => {
    const { pieces } = await transcribeWithFakes(['You'], { regions: TWO_REGIONS.slice(1) });

    expect(pieces).toEqual([]);
  });

  it.each([
    ['English', 'We meet um at nine today', 'We meet at nine today'],
    ['German', 'Wir treffen uns um neun', 'Wir treffen uns um neun'],
  ])('removes "um" only as an English filler (%s)', async (language, text, expected) => {
    const { pieces } = await transcribeWithFakes([text], { language });

    expect(pieces.map(piece => piece.text).join(' ')).toBe(expected);
  });

  it('carries over at most 15 s of uninterrupted speech', async () => {
    const regions = Array.from({ length: 30 }, (_, index) => ({
      startMs: index * 2000 + 200,
      endMs: (index + 1) * 2000,
    }));

    const { transcribedUntilMs } = await transcribeWithFakes([], { regions });

    expect(transcribedUntilMs).toBeGreaterThanOrEqual(45_000);
    expect(transcribedUntilMs).toBeLessThan(regions.at(-1)!.startMs);
  });
});
