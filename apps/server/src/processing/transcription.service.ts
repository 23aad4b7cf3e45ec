import { buffer } from 'node:stream/consumers';

import { IsNull } from 'typeorm';

import { lockContext } from '../contexts/context-lock.js';
import { Context, StoredSpeechPiece } from '../database/entities/index.js';
import { insertRows } from '../database/insert-rows.js';
import { runTransaction, type Transaction } from '../database/transaction.js';
import type { WorkerDependencies } from '../jobs/job.js';
import { countAudioBytes, listAudioChunks, readAudioRange } from '../storage/recorded-audio.js';
import { BYTES_PER_MS } from '../transcription/audio-format.js';
import { diarizePieces } from '../transcription/diarization.js';
import { SpeechModelsMissingError } from '../transcription/model-files.js';
import type { SpeechPiece, TranscriptionResult } from '../transcription/transcription.types.js';
import type { TranscriptionPayload } from './processing.queues.js';
import { enqueueNextStep, failContext, saveProgress } from './progress.js';
import { storeTranscript, type Transcript } from './transcript-store.js';

/**
 * Transcribes one chunk or, after the last one, the carried-over audio, and labels the speakers.
 * It computes outside the transaction, and commits only if the context is still at this step.
 */
export async function transcribeChunk(
  dependencies: WorkerDependencies,
  { contextId, chunkIndex }: TranscriptionPayload
): Promise<void> {
  const expectedState = {
    id: contextId,
    nextChunkIndex: chunkIndex,
    hasTranscript: false,
    failureReason: IsNull(),
  };
  const context = await dependencies.dataSource.manager.findOneBy(Context, expectedState);
  if (!context) {
    return;
  }

  const isFinal = chunkIndex === context.chunkCount;
  let result: TranscriptionResult;
  try {
    result = await dependencies.transcriber.transcribeAudio({
      pcm: await readPendingAudio(dependencies, context),
      startMs: context.transcribedUntilMs,
      isFinal,
    });
  } catch (error) {
    if (error instanceof SpeechModelsMissingError) {
      return failContext(dependencies, expectedState, 'speech_models_missing');
    }
    throw error;
  }
  const transcript = isFinal ? await labelSpeakers(dependencies, contextId, result.pieces) : null;

  await runTransaction(dependencies, async transaction => {
    const lockedContext = await lockContext(transaction.manager, expectedState);
    if (!lockedContext) {
      return;
    }
    if (transcript) {
      await transaction.manager.delete(StoredSpeechPiece, { contextId });
      await storeTranscript(transaction, lockedContext, transcript);
    } else {
      await storePieces(transaction, lockedContext, result);
    }
    await enqueueNextStep(transaction, lockedContext);
  });
}

/** Reads from the carry-over offset to the end of the next chunk. */
async function readPendingAudio(
  { dataSource, storage }: WorkerDependencies,
  context: Context
): Promise<Buffer> {
  const receivedChunks = await listAudioChunks(dataSource.manager, context.id);
  const chunks = receivedChunks.filter(chunk => chunk.index <= context.nextChunkIndex);
  const range = {
    startByte: context.transcribedUntilMs * BYTES_PER_MS,
    endByte: countAudioBytes(chunks),
  };
  return buffer(readAudioRange(storage, context, chunks, range));
}

async function labelSpeakers(
  { dataSource }: WorkerDependencies,
  contextId: string,
  finalPieces: SpeechPiece[]
): Promise<Transcript> {
  const storedPieces = await dataSource.manager.find(StoredSpeechPiece, {
    where: { contextId },
    order: { startMs: 'ASC' },
  });
  const { speakerEmbeddings, segments } = diarizePieces([...storedPieces, ...finalPieces]);
  return { speakers: speakerEmbeddings.map(embedding => ({ name: null, embedding })), segments };
}

async function storePieces(
  transaction: Transaction,
  context: Context,
  { pieces, transcribedUntilMs }: TranscriptionResult
): Promise<void> {
  const rows = pieces.map(piece => ({ ...piece, contextId: context.id }));
  await insertRows(transaction.manager, StoredSpeechPiece, rows);
  context.transcribedUntilMs = transcribedUntilMs;
  context.nextChunkIndex += 1;
  await saveProgress(transaction, context);
}
