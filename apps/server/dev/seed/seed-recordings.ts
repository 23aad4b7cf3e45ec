import { hash } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import path from 'node:path';

import { OggOpusDecoder } from 'ogg-opus-decoder';
import { z } from 'zod';

import { AudioChunk, Context, Segment } from '../../src/database/entities/index.js';
import type { Dependencies } from '../../src/dependencies.js';
import { getChunkKey } from '../../src/storage/recorded-audio.js';
import {
  BYTES_PER_MS,
  MAX_CHUNK_BYTES,
  SAMPLE_RATE_HZ,
} from '../../src/transcription/audio-format.js';
import type { GetSeededContext } from './seed-conversations.js';

export const RECORDED_CONVERSATION_NAMES = ['acme-renewal-call', 'platform-standup-today'];
const DECODER_OPTIONS = { forceStereo: false, sampleRate: SAMPLE_RATE_HZ };
const MAX_SAMPLE_VALUE = 2 ** 15 - 1;

/** `startMs` and `endMs` of each segment. */
const timesSchema = z.array(z.tuple([z.int(), z.int()]));

export function getRecordingPath(name: string, extension: 'opus' | 'json'): string {
  return path.join(import.meta.dirname, 'recordings', `${name}.${extension}`);
}

/** Makes contexts playable with synthesized audio. Their transcripts stay as written. */
export async function seedRecordings(
  dependencies: Dependencies,
  getContext: GetSeededContext
): Promise<void> {
  const { manager } = dependencies.dataSource;
  for (const name of RECORDED_CONVERSATION_NAMES) {
    const context = await getContext(name);
    await storeAudio(dependencies, context, await decodeOpus(getRecordingPath(name, 'opus')));
    const timesJson = await readFile(getRecordingPath(name, 'json'), 'utf8');
    for (const [index, [startMs, endMs]] of timesSchema.parse(JSON.parse(timesJson)).entries()) {
      await manager.update(Segment, { contextId: context.id, index }, { startMs, endMs });
    }
  }
}

/** Uses WebAssembly, because a development machine may lack ffmpeg. */
async function decodeOpus(filePath: string): Promise<Buffer> {
  const decoder = new OggOpusDecoder(DECODER_OPTIONS);
  await decoder.ready;
  const { channelData } = await decoder.decodeFile(await readFile(filePath));
  decoder.free();
  const [samples = new Float32Array()] = channelData;
  const scaledSamples = samples.map(sample => Math.min(Math.max(sample, -1), 1) * MAX_SAMPLE_VALUE);
  return Buffer.from(new Int16Array(scaledSamples).buffer);
}

async function storeAudio(
  { dataSource: { manager }, storage }: Dependencies,
  context: Context,
  pcm: Buffer
): Promise<void> {
  const chunkCount = Math.ceil(pcm.length / MAX_CHUNK_BYTES);
  for (let index = 0; index < chunkCount; index += 1) {
    const bytes = pcm.subarray(index * MAX_CHUNK_BYTES, (index + 1) * MAX_CHUNK_BYTES);
    const checksum = hash('sha256', bytes);
    const chunk = { contextId: context.id, index, byteCount: bytes.length, checksum };
    await storage.put(getChunkKey(context, chunk), bytes);
    await manager.insert(AudioChunk, chunk);
  }
  await manager.update(Context, context.id, {
    source: 'capture',
    chunkCount,
    receivedChunkCount: chunkCount,
    nextChunkIndex: chunkCount,
    durationSec: Math.round(pcm.length / BYTES_PER_MS / 1000),
  });
}
