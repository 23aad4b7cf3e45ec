import type { AppDependencies } from '../../dependencies';
import { getDurationMs, MAX_CAPTURE_BYTES } from '../audioFormat';
import type { CaptureProgress, StopReason } from '../captureSlice';
import { createChunkWriter } from './chunkWriter';
import { openMicrophone } from './microphone';
import { createProgressTracker } from './progressTracker';

interface RecordingSessionOptions {
  contextId: string;
  onFrameRecorded: (frame: Uint8Array) => void;
  onProgress: (progress: CaptureProgress) => void;
  onChunkComplete: (byteCount: number) => void;
  onStall: () => void;
  onStopRequired: (reason: StopReason) => void;
}

export interface RecordingSession {
  contextId: string;
  getElapsedMs(): number;
  pause(): void;
  resume(): void;
  /** Releases the microphone and resolves when its last frame is on disk. */
  close(): Promise<void>;
}

/**
 * Writes the microphone's frames to chunk files. A pause drops frames and keeps the microphone
 * open, because neither platform lets a background app reopen it for Resume on the lock screen.
 */
export async function openRecordingSession(
  dependencies: AppDependencies,
  options: RecordingSessionOptions
): Promise<RecordingSession> {
  const { fileStore, reportError } = dependencies;
  const { contextId, onChunkComplete, onStall } = options;
  const progress = createProgressTracker(options.onProgress);
  const writer = createChunkWriter({ fileStore, contextId, onChunkComplete, onError: handleError });
  let isPaused = false;

  function handleError(error: unknown): void {
    reportError(error);
    options.onStopRequired('storage_full');
  }

  function handleFrame(input: Uint8Array): void {
    if (isPaused) return;
    const frame = input.subarray(0, MAX_CAPTURE_BYTES - progress.getByteCount());
    writer.write(frame);
    progress.addFrame(frame);
    options.onFrameRecorded(frame);
    if (progress.getByteCount() === MAX_CAPTURE_BYTES) options.onStopRequired('limit');
  }

  const microphone = await openMicrophone(dependencies, { onFrame: handleFrame, onStall });

  return {
    contextId,
    getElapsedMs: () => getDurationMs(progress.getByteCount()),
    pause() {
      isPaused = true;
    },
    resume() {
      isPaused = false;
      microphone.restartIfStalled();
    },
    async close() {
      await microphone.close();
      await writer.close();
    },
  };
}
