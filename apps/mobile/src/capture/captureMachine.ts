/** The recording status. After `stopping`, the manifest's `stage` tracks the upload. */
export type CaptureStatus =
  'idle' | 'starting' | 'recording' | 'paused' | 'interrupted' | 'stopping';

export type CaptureEvent =
  | 'start'
  | 'microphone_opened'
  | 'start_failed'
  | 'pause'
  | 'resume'
  | 'frames_stalled'
  | 'frames_resumed'
  | 'stop'
  | 'stopped';

const TRANSITIONS: Record<CaptureStatus, Partial<Record<CaptureEvent, CaptureStatus>>> = {
  idle: { start: 'starting' },
  starting: { microphone_opened: 'recording', start_failed: 'idle' },
  recording: { pause: 'paused', frames_stalled: 'interrupted', stop: 'stopping' },
  paused: { resume: 'recording', stop: 'stopping' },
  interrupted: { frames_resumed: 'recording', pause: 'paused', stop: 'stopping' },
  stopping: { stopped: 'idle' },
};

/** An event that `status` does not accept leaves it unchanged. */
export function getNextStatus(status: CaptureStatus, event: CaptureEvent): CaptureStatus {
  return TRANSITIONS[status][event] ?? status;
}
