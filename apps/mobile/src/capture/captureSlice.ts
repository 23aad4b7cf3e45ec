import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { getNextStatus, type CaptureEvent, type CaptureStatus } from './captureMachine';

export type CaptureWarning = 'no_sound' | 'limit_near';
export type StartFailure = 'permission_denied' | 'microphone_unavailable' | 'storage_full';
export type StopReason = 'user' | 'limit' | 'storage_full' | 'crash' | 'deleted';

export interface CaptureProgress {
  elapsedSec: number;
  warning: CaptureWarning | null;
}

/** A capture that ended automatically or was not saved. It is kept until `outcomeDismissed`. */
export interface CaptureOutcome {
  contextId: string;
  userId: string;
  reason: StopReason;
  /** False when the capture was shorter than the minimum. */
  isSaved: boolean;
}

interface CaptureState extends CaptureProgress {
  status: CaptureStatus;
  contextId: string | null;
  startFailure: StartFailure | null;
  outcomes: CaptureOutcome[];
  /** The context ids whose last request failed and will be retried. */
  retryingUploads: Record<string, true>;
}

const initialState: CaptureState = {
  status: 'idle',
  contextId: null,
  elapsedSec: 0,
  warning: null,
  startFailure: null,
  outcomes: [],
  retryingUploads: {},
};

const captureSlice = createSlice({
  name: 'capture',
  initialState,
  reducers: {
    captureEventOccurred(state, { payload }: PayloadAction<CaptureEvent>) {
      state.status = getNextStatus(state.status, payload);
      state.startFailure = null;
      if (state.status !== 'idle') return;
      state.contextId = null;
      state.elapsedSec = 0;
      state.warning = null;
    },
    activeContextChanged(state, { payload }: PayloadAction<string>) {
      state.contextId = payload;
    },
    startFailureChanged(state, { payload }: PayloadAction<StartFailure | null>) {
      state.startFailure = payload;
    },
    progressChanged(state, { payload }: PayloadAction<CaptureProgress>) {
      state.elapsedSec = payload.elapsedSec;
      state.warning = payload.warning;
    },
    outcomeAdded(state, { payload }: PayloadAction<CaptureOutcome>) {
      state.outcomes.push(payload);
    },
    outcomeDismissed(state, { payload }: PayloadAction<string>) {
      state.outcomes = state.outcomes.filter(outcome => outcome.contextId !== payload);
    },
    uploadAttempted(state, { payload }: PayloadAction<{ contextId: string; hasFailed: boolean }>) {
      if (payload.hasFailed) state.retryingUploads[payload.contextId] = true;
      else delete state.retryingUploads[payload.contextId];
    },
  },
});

export const captureReducer = captureSlice.reducer;
export const {
  activeContextChanged,
  captureEventOccurred,
  outcomeAdded,
  outcomeDismissed,
  progressChanged,
  startFailureChanged,
  uploadAttempted,
} = captureSlice.actions;
