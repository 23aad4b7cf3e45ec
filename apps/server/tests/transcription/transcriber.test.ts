import { beforeAll, describe, expect, it } from 'vitest';
import { loadDefaultTranscriber } from '../../evals/transcription/load-default-transcriber.js';
import { transcribeRecording } from '../../evals/transcription/transcribe-recording.js';
import { BYTES_PER_MS, MAX_CHUNK_BYTES } from '../../src/transcription/audio-format.js';
import { diarizePieces } from '../../src/transcription/diarization.js';
import type { DiarizedSegment, Transcriber } from '../../src/transcription/transcription.types.js';
import { matchVoiceProfile } from '../../src/transcription/voice-profile.js';
import { createNoise, createSilence, readFixture } from './audio.js';

let transcriber: Transcriber;

beforeAll(async () => {
  transcriber = await loadDefaultTranscriber();
});

async function transcribeParts(...parts: Buffer[]) {
  return diarizePieces(await transcribeRecording(transcriber, Buffer.concat(parts)));
}

function getSpeakerText(segments: DiarizedSegment[], speakerIndex: number) {
  const speakerSegments = segments.filter(segment => segment.speakerIndex === speakerIndex);
  return speakerSegments.map(segment => segment.text).join(' ');
}

describe('audio without speech', () => {
  it('gives no text for 30 s of zeros', async () => {
    expect((await transcribeParts(createSilence(30_000))).segments).toEqual([]);
  });

  it('gives no text and no speaker for a minute of noise', async () => {
    const diarization = await transcribeParts(createNoise(60_000));

    expect(diarization).toEqual({ segments: [], speakerEmbeddings: [] });
  });

  it('gives no segment in 10 minutes of faint noise after speech', async () => {
    const speech = readFixture('standup-one-voice');

    const { segments } = await transcribeParts(speech, createNoise(600_000));

    expect(segments.at(-1)?.endMs).toBeLessThanOrEqual(speech.length / BYTES_PER_MS);
  });

  it('accepts an empty final call', async () => {
    const input = { pcm: Buffer.alloc(0), startMs: 60_000, isFinal: true };

    const result = await transcriber.transcribeAudio(input);

    expect(result).toEqual({ pieces: [], transcribedUntilMs: 60_000 });
  });
});

describe('chunk boundaries', () => {
  const priceSegment = {
    text: expect.stringMatching(/^The price is (fifteen thousand dollars|\$15,000)\.$/),
  };

  it.each([350, 1300, 2400])(
    'transcribes a sentence once and whole when the boundary is %i ms into its clip',
    async boundaryMs => {
      const silence = createSilence(60_000 - boundaryMs);

      const { segments } = await transcribeParts(silence, readFixture('price'));

      expect(segments).toMatchObject([priceSegment]);
    }
  );

  it('keeps start times increasing across a boundary', async () => {
    const { segments } = await transcribeParts(
      createSilence(53_000),
      readFixture('standup-one-voice')
    );

    const startTimesMs = segments.map(segment => segment.startMs);
    expect(new Set(startTimesMs).size).toBe(5);
    expect(startTimesMs).toEqual(startTimesMs.toSorted((left, right) => left - right));
  });

  it('transcribes a sentence that spans several short chunks', async () => {
    const pieces = await transcribeRecording(transcriber, readFixture('price'), 500 * BYTES_PER_MS);

    expect(diarizePieces(pieces).segments).toMatchObject([priceSegment]);
  });
});

describe('concurrent recognition', () => {
  it('gives the same pieces as one thread', async () => {
    const pcm = readFixture('standup-two-voices');
    const concurrentTranscriber = await loadDefaultTranscriber({ threadCount: 3 });

    const pieces = await transcribeRecording(concurrentTranscriber, pcm);

    expect(pieces).toEqual(await transcribeRecording(transcriber, pcm));
  });
});

describe('speakers', () => {
  it('finds one speaker in a voice memo', async () => {
    const { speakerEmbeddings } = await transcribeParts(readFixture('standup-one-voice'));

    expect(speakerEmbeddings).toHaveLength(1);
  });

  it('cuts between whole words at a turn without a gap', async () => {
    const { segments } = await transcribeParts(readFixture('turn-without-gap'));

    expect(getSpeakerText(segments, 0)).toMatch(/can you take it\?$/i);
    expect(getSpeakerText(segments, 1)).toMatch(/^absolutely\W+by monday/i);
  });

  it('keeps the label of a speaker who returns two chunks later', async () => {
    const chunks = ['standup-one-voice', 'code-word', 'standup-one-voice'].map(name =>
      Buffer.concat([readFixture(name)], MAX_CHUNK_BYTES)
    );

    const { segments } = await transcribeParts(...chunks);

    const labels = segments.map(
      ({ startMs, speakerIndex }) => `chunk ${Math.floor(startMs / 60_000)}: ${speakerIndex}`
    );
    expect([...new Set(labels)]).toEqual(['chunk 0: 0', 'chunk 1: 1', 'chunk 2: 0']);
  });
});

describe('voice profiles', () => {
  it('matches the enrolled voice in another recording', async () => {
    const [profile] = (await transcribeParts(readFixture('standup-one-voice'))).speakerEmbeddings;

    const { speakerEmbeddings } = await transcribeParts(readFixture('two-voices-no-names'));

    expect(matchVoiceProfile(profile!, speakerEmbeddings)).toBe(1);
  });

  it('matches neither of two similar voices when the enrolled one is absent', async () => {
    const [profile] = (await transcribeParts(readFixture('standup-two-voices'))).speakerEmbeddings;

    const { speakerEmbeddings } = await transcribeParts(readFixture('two-male-voices'));

    expect(speakerEmbeddings).toHaveLength(2);
    expect(matchVoiceProfile(profile!, speakerEmbeddings)).toBeNull();
  });
});
