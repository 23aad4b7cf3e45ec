import { randomUUID } from 'node:crypto';
import { createReadStream } from 'node:fs';
import { stat } from 'node:fs/promises';

import { runTransaction } from '../../database/transaction.js';
import type { Dependencies } from '../../dependencies.js';
import { decodeAudioQueue } from '../../processing/processing.queues.js';
import { assertDurationWithinLimit } from '../duration-limit.js';
import { insertImportedContext, type ImportedFields } from '../imported-context.js';
import { probeDurationMs } from './ffmpeg.js';
import { getSourceKey, runWithLocalFile } from './source-file.js';

/** Validates and stores the file, enqueues its decoding, and returns the context id. */
export function importAudio(
  dependencies: Dependencies,
  fields: ImportedFields,
  file: AsyncIterable<Buffer>
): Promise<string> {
  const { storage } = dependencies;
  return runWithLocalFile(file, async filePath => {
    const durationMs = await probeDurationMs(filePath);
    assertDurationWithinLimit(durationMs);

    const audioKey = randomUUID();
    const contentLength = (await stat(filePath)).size;
    try {
      await storage.putStream(getSourceKey(audioKey), createReadStream(filePath), {
        contentLength,
      });
      return await runTransaction(dependencies, async transaction => {
        const context = await insertImportedContext(transaction, {
          ...fields,
          audioKey,
          source: 'audio_import',
          durationSec: Math.round(durationMs / 1000),
        });
        await transaction.enqueueJob(decodeAudioQueue, { contextId: context.id });
        return context.id;
      });
    } catch (error) {
      await storage.deleteAll(audioKey);
      throw error;
    }
  });
}
