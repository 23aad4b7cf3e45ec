/** Regenerates `recordings/` from the seed conversations. It needs flite and ffmpeg. */
import { execFileSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import type { TranscriptSegment } from '../../src/summarization/summarization.types.js';
import { BYTES_PER_MS, SAMPLE_RATE_HZ } from '../../src/transcription/audio-format.js';
import { readSeedConversations } from './seed-conversations.js';
import { getRecordingPath, RECORDED_CONVERSATION_NAMES } from './seed-recordings.js';

const PAUSE_MS = 300;
const PCM_OPTIONS = ['-f', 's16le', '-ac', '1', '-ar', String(SAMPLE_RATE_HZ)];
const OPUS_OPTIONS = ['-c:a', 'libopus', '-b:a', '12k', '-application', 'voip', '-bitexact'];
const FLITE_OPTIONS_BY_SPEAKER: Record<string, string[]> = {
  'Maya Okafor': ['-voice', 'slt'],
  'Priya Nair': ['-voice', 'slt', '--setf', 'int_f0_target_mean=215'],
  'Theo Lind': ['-voice', 'awb'],
  Dana: ['-voice', 'rms'],
  Ruben: ['-voice', 'awb'],
};

function runFfmpeg(options: string[], input?: Buffer): Buffer {
  return execFileSync('ffmpeg', ['-loglevel', 'error', '-y', ...options], { input });
}

/** Returns PCM of a whole number of milliseconds, which ends with a pause. */
function synthesizeSegment({ speaker, text }: TranscriptSegment, wavPath: string): Buffer {
  const voiceOptions = FLITE_OPTIONS_BY_SPEAKER[speaker];
  if (!voiceOptions) {
    throw new Error(`speaker "${speaker}" is missing from FLITE_OPTIONS_BY_SPEAKER`);
  }
  execFileSync('flite', [...voiceOptions, '-t', text, '-o', wavPath]);
  const pcm = runFfmpeg(['-i', wavPath, ...PCM_OPTIONS, 'pipe:1']);
  return Buffer.concat([pcm], (Math.ceil(pcm.length / BYTES_PER_MS) + PAUSE_MS) * BYTES_PER_MS);
}

function writeRecording(name: string, segmentPcms: Buffer[]): void {
  let nextStartMs = 0;
  const times = segmentPcms.map(pcm => {
    const startMs = nextStartMs;
    nextStartMs += pcm.length / BYTES_PER_MS;
    return [startMs, nextStartMs - PAUSE_MS];
  });
  writeFileSync(getRecordingPath(name, 'json'), `${JSON.stringify(times)}\n`);
  runFfmpeg(
    [...PCM_OPTIONS, '-i', 'pipe:0', ...OPUS_OPTIONS, getRecordingPath(name, 'opus')],
    Buffer.concat(segmentPcms)
  );
}

const workDirectory = mkdtempSync(path.join(tmpdir(), 'saidso-synthesis-'));
try {
  const wavPath = path.join(workDirectory, 'segment.wav');
  for (const { name, segments } of await readSeedConversations()) {
    if (RECORDED_CONVERSATION_NAMES.includes(name)) {
      const segmentPcms = segments.map(segment => synthesizeSegment(segment, wavPath));
      writeRecording(name, segmentPcms);
    }
  }
} finally {
  rmSync(workDirectory, { recursive: true });
}
