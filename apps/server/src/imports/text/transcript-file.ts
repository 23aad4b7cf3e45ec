import { stripVTControlCharacters } from 'node:util';

import { BadRequestError } from '../../http/errors.js';
import type { Transcript } from '../../processing/transcript-store.js';
import { assertDurationWithinLimit } from '../duration-limit.js';
import { parsePlainText } from './plain-text.js';
import { hasCueTimings, parseSubtitles } from './subtitles.js';
import { completeTimes } from './timing.js';

const MAX_SPEAKER_COUNT = 200;
/** Bounds the parsing time. A 4 h SRT file with one cue a second has 57,600 lines. */
const MAX_LINE_COUNT = 100_000;
const LINE_BREAK = /\r\n|[\r\n\v\f\u0085\u2028\u2029]/;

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
    throw new BadRequestError('invalid_encoding', 'file is not UTF-8 text; save it as UTF-8');
  }
}

function splitLines(text: string): string[] {
  // PostgreSQL cannot store U+0000.
  if (text.includes('\u0000')) {
    const message = 'file contains U+0000, as UTF-16 and binary files do; save it as UTF-8';
    throw new BadRequestError('invalid_encoding', message);
  }
  const lines = stripVTControlCharacters(text)
    .normalize('NFC')
    .split(LINE_BREAK, MAX_LINE_COUNT + 1);
  if (lines.length > MAX_LINE_COUNT) {
    const message = `file is too long: its line count exceeds the limit of ${MAX_LINE_COUNT}`;
    throw new BadRequestError('file_too_long', message);
  }
  return lines.map(line => line.replace(/\s+/g, ' ').trim());
}
