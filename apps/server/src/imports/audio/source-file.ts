import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

/** The storage key of an uploaded file, which is kept until it is decoded. */
export function getSourceKey(audioKey: string): string {
  return `${audioKey}/source`;
}

/**
 * Writes `content` to a temporary file, because ffmpeg must seek in an M4A file. The name has no
 * extension, so the content alone selects the format.
 */
export async function runWithLocalFile<Result>(
  content: AsyncIterable<Buffer>,
  useFile: (filePath: string) => Promise<Result>
): Promise<Result> {
  const directory = await mkdtemp(path.join(tmpdir(), 'saidso-import-'));
  try {
    const filePath = path.join(directory, 'source');
    await writeFile(filePath, content);
    return await useFile(filePath);
  } finally {
    await rm(directory, { recursive: true, force: true });
  }
}
