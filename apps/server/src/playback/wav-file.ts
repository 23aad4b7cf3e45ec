import type { Disk } from 'flydrive';

import type { AudioChunk, Context } from '../database/entities/index.js';
import { getRecordingFileName } from '../exports/file-name.js';
import { countAudioBytes, readAudioRange, type ByteRange } from '../storage/recorded-audio.js';
import { BYTES_PER_SAMPLE, SAMPLE_RATE_HZ } from '../transcription/audio-format.js';

const HEADER_BYTES = 44;

/** A WAV view of a context's chunks; nothing is read until `readRange` is iterated. */
export interface WavFile {
  fileName: string;
  byteCount: number;
  readRange: (range: ByteRange) => AsyncGenerator<Uint8Array>;
}

export function createWavFile(storage: Disk, context: Context, chunks: AudioChunk[]): WavFile {
  const pcmByteCount = countAudioBytes(chunks);
  return {
    fileName: getRecordingFileName(context),
    byteCount: HEADER_BYTES + pcmByteCount,
    async *readRange({ startByte, endByte }) {
      if (startByte < HEADER_BYTES) {
        yield createWavHeader(pcmByteCount).subarray(startByte, endByte);
      }
      yield* readAudioRange(storage, context, chunks, {
        startByte: startByte - HEADER_BYTES,
        endByte: endByte - HEADER_BYTES,
      });
    },
  };
}

function createWavHeader(pcmByteCount: number): Buffer {
  const header = Buffer.alloc(HEADER_BYTES);
  header.write('RIFF', 0);
  header.writeUInt32LE(HEADER_BYTES - 8 + pcmByteCount, 4);
  header.write('WAVEfmt ', 8);
  header.writeUInt32LE(16, 16); // Format chunk size
  header.writeUInt16LE(1, 20); // PCM encoding
  header.writeUInt16LE(1, 22); // Channel count
  header.writeUInt32LE(SAMPLE_RATE_HZ, 24);
  header.writeUInt32LE(SAMPLE_RATE_HZ * BYTES_PER_SAMPLE, 28); // Byte rate
  header.writeUInt16LE(BYTES_PER_SAMPLE, 32); // Block alignment
  header.writeUInt16LE(BYTES_PER_SAMPLE * 8, 34);
  header.write('data', 36);
  header.writeUInt32LE(pcmByteCount, 40);
  return header;
}
