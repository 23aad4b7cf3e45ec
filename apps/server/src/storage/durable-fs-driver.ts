import { randomUUID } from 'node:crypto';
import { open, rename } from 'node:fs/promises';
import path from 'node:path';
import type { Readable } from 'node:stream';

import { FSDriver } from 'flydrive/drivers/fs';

/**
 * Makes writes atomic and durable. An acknowledged chunk survives a power failure, and a repeated
 * upload never truncates the file that a worker is reading.
 */
export class DurableFsDriver extends FSDriver {
  constructor(private readonly rootDirectory: string) {
    super({ location: rootDirectory, visibility: 'private' });
  }

  override put(key: string, contents: string | Uint8Array): Promise<void> {
    return this.commitFile(key, temporaryKey => super.put(temporaryKey, contents));
  }

  override putStream(key: string, contents: Readable): Promise<void> {
    return this.commitFile(key, temporaryKey => super.putStream(temporaryKey, contents));
  }

  private async commitFile(key: string, writeFile: (key: string) => Promise<void>): Promise<void> {
    const temporaryKey = `${key}.${randomUUID()}.tmp`;
    const temporaryPath = path.join(this.rootDirectory, temporaryKey);
    try {
      await writeFile(temporaryKey);
      await syncPath(temporaryPath);
      await rename(temporaryPath, path.join(this.rootDirectory, key));
    } catch (error) {
      await this.delete(temporaryKey);
      throw error;
    }
    await Promise.all([syncPath(path.dirname(temporaryPath)), syncPath(this.rootDirectory)]);
  }
}

async function syncPath(fileOrDirectoryPath: string): Promise<void> {
  const handle = await open(fileOrDirectoryPath);
  try {
    await handle.sync();
  } finally {
    await handle.close();
  }
}
