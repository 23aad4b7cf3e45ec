import { isUtf8 } from 'node:buffer';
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
  const lines = stripVTControlCharacters(decodeText(bytes))
    .normalize('NFC')
    .split(/\r\n|[\r\n]/)
    .map(line => line.replace(/\s+/g, ' ').trim());
  const utterances = completeTimes(
    hasCueTimings(lines) ? parseSubtitles(lines) : parsePlainText(lines)
  );
  const durationMs = utterances.reduce((maximum, { endMs }) => Math.max(maximum, endMs), 0);
  assertDurationWithinLimit(durationMs);

  const names = [...new Set(utterances.map(utterance => utterance.speakerName))];
  if (names.length === 0) {
    const message =
      'file holds no transcript: expected WebVTT or SRT cues, "Name: text" lines, or a name and time above each paragraph';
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
  // UTF-16 without a byte-order mark is valid UTF-8 with zero bytes.
  if (!isUtf8(bytes) || bytes.includes(0)) {
    throw new BadRequestError('invalid_encoding', 'file is not UTF-8 text; save it as UTF-8');
  }
  return new TextDecoder().decode(bytes);
}
