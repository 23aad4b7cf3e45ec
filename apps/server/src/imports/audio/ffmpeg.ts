import { execFile, type ExecFileException } from 'node:child_process';
import { promisify } from 'node:util';

import { ApiError, BadRequestError } from '../../http/errors.js';
import { SAMPLE_RATE_HZ } from '../../transcription/audio-format.js';
import { MAX_DURATION_MS } from '../import.constants.js';

const TIMEOUT_MS = 10 * 60_000;

/** Excludes playlists and other formats that could name a second file or a URL. */
const INPUT_OPTIONS = '-protocol_whitelist file -format_whitelist mov,mp3,wav,flac,ogg,matroska';

/** Returns the duration of the first audio stream, and throws unless its start can be decoded. */
export async function probeDurationMs(filePath: string): Promise<number> {
  const firstSecond = await runFfmpeg(filePath, '-t 1 -ac 1 -ar 8000 -f s16le', 'pipe:1');
  if (firstSecond.length === 0) {
    throw createInvalidAudioError();
  }
  // Reading the packets also measures files whose header has no duration or a wrong one.
  const progress = await runFfmpeg(filePath, '-c copy -progress pipe:1 -f null', '-');
  const endTimeUs = [...progress.matchAll(/^out_time_us=(\d+)/gm)].at(-1)?.[1];
  return Number(endTimeUs ?? 0) / 1000;
}

export async function decodeToPcm(filePath: string, outputPath: string): Promise<void> {
  const outputOptions = `-t ${MAX_DURATION_MS}ms -ac 1 -ar ${SAMPLE_RATE_HZ} -f s16le`;
  await runFfmpeg(filePath, outputOptions, outputPath);
}

/** Runs without a shell, and returns the standard output. */
async function runFfmpeg(
  inputPath: string,
  outputOptions: string,
  output: string
): Promise<string> {
  const commandArguments = [
    ...`-nostdin -loglevel quiet ${INPUT_OPTIONS} -i`.split(' '),
    inputPath,
    ...`-map 0:a:0 ${outputOptions}`.split(' '),
    output,
  ];
  try {
    return (await promisify(execFile)('ffmpeg', commandArguments, { timeout: TIMEOUT_MS })).stdout;
  } catch (error) {
    const { code } = error as ExecFileException;
    if (code === 'ENOENT') {
      const message = 'audio import requires ffmpeg, which is not on the PATH of the server';
      throw new ApiError(501, 'ffmpeg_missing', message);
    }
    throw typeof code === 'number' ? createInvalidAudioError() : error;
  }
}

function createInvalidAudioError(): ApiError {
  const message =
    'file cannot be decoded: it is corrupt, or not M4A, MP3, WAV, FLAC, Ogg or WebM audio';
  return new BadRequestError('invalid_audio', message);
}
