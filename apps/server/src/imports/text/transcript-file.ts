import { stripVTControlCharacters } from 'node:util';

import { BadRequestError } from '../../http/errors.js';
import type { Transcript } from '../../processing/transcript-store.js';
import { assertDurationWithinLimit } from '../duration-limit.js';
import { parsePlainText } from './plain-text.js';
import { hasCueTimings, parseSubtitles } from './subtitles.js';
import { completeTimes } from './timing.js';

const MAX_SPEAKER_COUNT = 200;

/** Reads WebVTT, SRT or plain text. The content selects the format. */
export function parseTranscriptFile(bytes: Buffer): Transcript & { durationMs: number } {
  const lines = splitLines(decodeText(bytes));
  const utterances = completeTimes(
    hasCueTimings(lines) ? parseSubtitles(lines) : parsePlainText(lines)
  );
  const durationMs = utterances.reduce((maximum, { endMs }) => Math.max(maximum, endMs), 0);
  assertDurationWithinLimit(durationMs);

  const names = [...new Set(utterances.map(utterance => utterance.speakerName))];
  if (names.length === 0) {
    const message =
      'file holds no transcript: expected WebVTT or SRT cues, "Name: text" lines, or a name above each paragraph';
    throw new BadRequestError('invalid_transcript', message);
  }
  if (names.length > MAX_SPEAKER_COUNT) {
    const message = `speaker count ${names.length} exceeds the maximum of ${MAX_SPEAKER_COUNT}`;
    throw new BadRequestError('invalid_transcript', message);
  }
  return {
    durationMs,
    speakers: names.map(name => ({ name, embedding: null })),
    segments: utterances.map(({ speakerName, ...segment }) => ({
      ...segment,
      speakerIndex: names.indexOf(speakerName),
    })),
  };
}

function decodeText(bytes: Buffer): string {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch {
    throw createEncodingError();
  }
}

function splitLines(text: string): string[] {
  // PostgreSQL cannot store U+0000, which binary files and UTF-16 contain.
  if (text.includes('\u0000')) {
    throw createEncodingError();
  }
  return stripVTControlCharacters(text)
    .normalize('NFC')
    .split(/\r\n|[\r\n\v\f\u0085\u2028\u2029]/)
    .map(line => line.replace(/\s+/g, ' ').trim());
}

function createEncodingError(): BadRequestError {
  return new BadRequestError('invalid_encoding', 'file is not UTF-8 text; save it as UTF-8');
}
