import { createReadStream } from 'node:fs';

import { IsNull } from 'typeorm';

import { lockContext } from '../../contexts/context-lock.js';
import { Context } from '../../database/entities/index.js';
import { runTransaction } from '../../database/transaction.js';
import type { Dependencies } from '../../dependencies.js';
import type { ContextPayload } from '../../processing/processing.queues.js';
import { MAX_CHUNK_BYTES } from '../../transcription/audio-format.js';
import { storeChunk } from '../../uploads/chunk.service.js';
import { setChunkCount } from '../../uploads/finish.service.js';
import { decodeToPcm } from './ffmpeg.js';
import { getSourceKey, runWithLocalFile } from './source-file.js';

/** Turns an imported file into the chunks of a capture. A repeated run skips the stored chunks. */
export async function decodeImportedAudio(
  dependencies: Dependencies,
  { contextId }: ContextPayload
): Promise<void> {
  const { dataSource, storage } = dependencies;
  const expectedState = { id: contextId, chunkCount: IsNull() };
  const context = await dataSource.manager.findOneBy(Context, expectedState);
  if (!context) {
    return;
  }

  const sourceKey = getSourceKey(context.audioKey);
  const chunkCount = await runWithLocalFile(await storage.getStream(sourceKey), filePath =>
    storeDecodedChunks(dependencies, context, filePath)
  );
  await runTransaction(dependencies, async transaction => {
    const lockedContext = await lockContext(transaction.manager, expectedState);
    if (lockedContext) {
      await setChunkCount(transaction, lockedContext, chunkCount);
    }
  });
  await storage.delete(sourceKey);
}

async function storeDecodedChunks(
  dependencies: Dependencies,
  context: Context,
  filePath: string
): Promise<number> {
  const pcmPath = `${filePath}.pcm`;
  await decodeToPcm(filePath, pcmPath);
  let chunkCount = 0;
  for await (const pcm of createReadStream(pcmPath, { highWaterMark: MAX_CHUNK_BYTES })) {
    await storeChunk(dependencies, context, chunkCount, pcm as Buffer);
    chunkCount += 1;
  }
  return chunkCount;
}
