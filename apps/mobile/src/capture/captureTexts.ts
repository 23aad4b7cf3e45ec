import type { CaptureStatus } from './captureMachine';
import type { CaptureWarning, StartFailure, StopReason } from './captureSlice';

interface Notice {
  title: string;
  message: string;
}

export const STATUS_LABELS: Record<CaptureStatus, string> = {
  idle: 'Ready when you are',
  starting: 'Starting…',
  recording: 'Recording',
  paused: 'Paused',
  interrupted: 'Interrupted',
  stopping: 'Saving…',
};

export const WARNING_NOTICES: Record<CaptureWarning | 'interrupted', Notice> = {
  interrupted: {
    title: 'Microphone interrupted',
    message:
      'A call or another app has it. Everything so far is saved, and recording resumes by itself.',
  },
  no_sound: {
    title: 'No sound',
    message: 'Check that the microphone isn’t muted or in use by a call.',
  },
  limit_near: {
    title: 'Nearly 4 hours',
    message: 'Recording stops and saves at 4:00:00. You can start another right away.',
  },
};

export const START_FAILURE_NOTICES: Record<StartFailure, Notice> = {
  permission_denied: {
    title: 'Saidso needs your microphone',
    message: 'It listens only while you capture. Allow it in Settings to start.',
  },
  microphone_unavailable: {
    title: 'The microphone is busy',
    message: 'A call or another app may be using it. Try again when it’s free.',
  },
  storage_full: {
    title: 'No room to record',
    message: 'Free up some storage on your phone. An hour takes about 115 MB.',
  },
};

export const SAVED_NOTICES: Partial<Record<StopReason, Notice>> = {
  crash: {
    title: 'Your recording was recovered',
    message: 'Saidso closed while it was recording. Everything up to that moment is saved.',
  },
  limit: {
    title: 'Recording stopped at 4 hours',
    message: 'That’s the longest a capture can be. All of it is saved.',
  },
  storage_full: {
    title: 'Your phone is out of storage',
    message: 'Recording had to stop. Everything up to that moment is saved.',
  },
};

export function getUnsavedMessage(reason: StopReason): string {
  if (reason === 'storage_full') return 'Your phone is out of storage, so that wasn’t saved.';
  if (reason === 'deleted') return 'You deleted this conversation, so recording stopped.';
  return 'That was under 5 seconds, so it wasn’t saved.';
}
