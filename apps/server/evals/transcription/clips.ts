import { execFile } from 'node:child_process';
import { readdir, readFile } from 'node:fs/promises';
import path from 'node:path';
import { promisify } from 'node:util';
import { z } from 'zod';
import { SAMPLE_RATE_HZ } from '../../src/transcription/audio-format.js';

const turnSchema = z.object({
  speaker: z.string(),
  startMs: z.number(),
  endMs: z.number(),
  text: z.string(),
});
const labelsSchema = z.object({ speakerCount: z.number(), turns: z.array(turnSchema) });

export type ReferenceTurn = z.infer<typeof turnSchema>;

export interface Clip extends z.infer<typeof labelsSchema> {
  audioPath: string;
}

/** Lists the clips of a set: pairs of `<id>.flac` and `<id>.json`. */
export async function listClips(setDirectory: string): Promise<Clip[]> {
  const audioNames = (await readdir(setDirectory)).filter(name => name.endsWith('.flac'));
  return Promise.all(
    audioNames.sort().map(async audioName => {
      const audioPath = path.join(setDirectory, audioName);
      const labels = await readFile(audioPath.replace(/flac$/, 'json'), 'utf8');
      return { audioPath, ...labelsSchema.parse(JSON.parse(labels)) };
    })
  );
}

/** Decodes a whole audio file to PCM in memory, with ffmpeg. */
export async function readPcm(audioPath: string): Promise<Buffer> {
  const { stdout } = await promisify(execFile)(
    'ffmpeg',
    ['-v', 'error', '-i', audioPath, '-f', 's16le', '-ac', '1', '-ar', `${SAMPLE_RATE_HZ}`, '-'],
    { encoding: 'buffer', maxBuffer: Infinity }
  );
  return stdout;
}
