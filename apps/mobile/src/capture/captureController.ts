import type { ServiceContext } from '../state/service';
import { getNextStatus, type CaptureEvent } from './captureMachine';
import {
  activeContextChanged,
  captureEventOccurred,
  progressChanged,
  startFailureChanged,
  type StartFailure,
  type StopReason,
} from './captureSlice';
import type { CaptureStorage, CaptureTarget } from './captureStorage';
import type { LevelHistory } from './recording/levelHistory';
import { openRecordingSession, type RecordingSession } from './recording/recordingSession';

interface CaptureControllerOptions {
  storage: CaptureStorage;
  levels: LevelHistory;
  /** `savedContextId` is null when the capture was discarded or too short. */
  onEnded: (savedContextId: string | null) => void;
}

/** Drives the state machine. A command that the current status does not accept has no effect. */
export interface CaptureController {
  startCapture: (target: CaptureTarget) => Promise<void>;
  pauseCapture: () => void;
  resumeCapture: () => void;
  stopCapture: () => void;
  discardCapture: () => Promise<void>;
  getElapsedMs: () => number;
  dispose: () => void;
}

export function createCaptureController(
  { store, dependencies }: ServiceContext,
  { storage, levels, onEnded }: CaptureControllerOptions
): CaptureController {
  const { appLifecycle, permissions, reportError } = dependencies;
  const restoration = storage.restoreCaptures().catch(reportError);
  let session: RecordingSession | null = null;

  /** Returns whether the state machine accepted `event`. */
  function sendEvent(event: CaptureEvent): boolean {
    const { status } = store.getState().capture;
    if (getNextStatus(status, event) === status) return false;
    store.dispatch(captureEventOccurred(event));
    return true;
  }

  function failStart(failure: StartFailure): void {
    sendEvent('start_failed');
    store.dispatch(startFailureChanged(failure));
  }

  function openSession(contextId: string): Promise<RecordingSession> {
    return openRecordingSession(dependencies, {
      contextId,
      onFrameRecorded(frame) {
        sendEvent('frames_resumed');
        if (appLifecycle.isForeground()) levels.addFrame(frame);
      },
      onProgress: progress => store.dispatch(progressChanged(progress)),
      onChunkComplete: byteCount => void storage.updateCapture(contextId, { byteCount }),
      onStall: () => sendEvent('frames_stalled'),
      onStopRequired: reason => void endSession(reason),
    });
  }

  async function startCapture(target: CaptureTarget): Promise<void> {
    if (!sendEvent('start')) return;
    let contextId: string | null = null;
    try {
      if ((await permissions.requestMicrophone()) === 'denied') {
        return failStart('permission_denied');
      }
      await restoration;
      contextId = await storage.createCapture(target);
      store.dispatch(activeContextChanged(contextId));
      session = await openSession(contextId);
      sendEvent('microphone_opened');
    } catch (error) {
      reportError(error);
      failStart(contextId ? 'microphone_unavailable' : 'storage_full');
      if (contextId) await storage.discardCapture(contextId).catch(reportError);
    }
  }

  async function endSession(reason: StopReason | 'discard'): Promise<void> {
    if (!session || !sendEvent('stop')) return;
    const { contextId } = session;
    let isSaved = false;
    try {
      await session.close();
      if (reason === 'discard') await storage.discardCapture(contextId);
      else isSaved = await storage.finalizeCapture(contextId, reason);
    } catch (error) {
      // The manifest keeps its `recording` stage, so the next launch finalizes the capture.
      reportError(error);
    }
    session = null;
    levels.clear();
    sendEvent('stopped');
    onEnded(isSaved ? contextId : null);
  }

  return {
    startCapture,
    pauseCapture() {
      if (sendEvent('pause')) session?.pause();
    },
    resumeCapture() {
      const isInterrupted = store.getState().capture.status === 'interrupted';
      if (isInterrupted || sendEvent('resume')) session?.resume();
    },
    stopCapture: () => void endSession('user'),
    discardCapture: () => endSession('discard'),
    getElapsedMs: () => session?.getElapsedMs() ?? 0,
    dispose: () => void session?.close(),
  };
}
