import type { AppDependencies } from '../../dependencies';

const STALL_TIMEOUT_MS = 3000;

interface MicrophoneListeners {
  onFrame: (frame: Uint8Array) => void;
  /** Runs every `STALL_TIMEOUT_MS` while no frames arrive. */
  onStall: () => void;
}

export interface Microphone {
  restartIfStalled(): void;
  /** Resolves after the last frame. */
  close(): Promise<void>;
}

/** Starts the recorder and restarts it when frames stop, as they do on a call or a route change. */
export async function openMicrophone(
  { recorder, reportError }: AppDependencies,
  { onFrame, onStall }: MicrophoneListeners
): Promise<Microphone> {
  let stallTimer: ReturnType<typeof setTimeout> | undefined;
  let pendingRestart: Promise<void> | null = null;
  let isStalled = false;
  let isClosed = false;

  function resetStallTimer(): void {
    clearTimeout(stallTimer);
    if (!isClosed) stallTimer = setTimeout(handleStall, STALL_TIMEOUT_MS);
  }

  function handleFrame(frame: Uint8Array): void {
    isStalled = false;
    resetStallTimer();
    onFrame(frame);
  }

  function handleStall(): void {
    isStalled = true;
    onStall();
    resetStallTimer();
    pendingRestart ??= restartRecorder()
      .catch(reportError)
      .finally(() => (pendingRestart = null));
  }

  async function restartRecorder(): Promise<void> {
    await recorder.stop();
    if (!isClosed) await recorder.start(handleFrame);
  }

  await recorder.start(handleFrame);
  resetStallTimer();

  return {
    restartIfStalled() {
      if (isStalled && !isClosed) handleStall();
    },
    async close() {
      isClosed = true;
      clearTimeout(stallTimer);
      await pendingRestart;
      await recorder.stop().catch(reportError);
    },
  };
}
