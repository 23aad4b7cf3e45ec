import { createSelector } from '@reduxjs/toolkit';

import { selectUserId } from '../auth/authSlice';
import type { RootState } from '../state/store';
import type { CaptureStatus } from './captureMachine';
import { isUnsent, type CaptureManifest } from './manifest';
import { selectManifests, selectManifestsById } from './manifestsSlice';
import { describePendingUpload } from './upload/pendingUpload';

export function selectCaptureStatus(state: RootState): CaptureStatus {
  return state.capture.status;
}

export function selectActiveManifest(state: RootState): CaptureManifest | undefined {
  const { contextId } = state.capture;
  return contextId === null ? undefined : selectManifestsById(state)[contextId];
}

/** True while the upload queue is sending, or will retry, a capture that has stopped. */
export function selectIsUploading(state: RootState): boolean {
  if (!state.connectivity.isNetworkAvailable) return false;
  return selectManifests(state).some(
    ({ userId, stage, rejection }) =>
      userId === selectUserId(state) && stage === 'uploading' && rejection === null
  );
}

/** The signed-in user's captures that the server does not have in full, newest first. */
export const selectPendingUploads = createSelector(
  [
    selectManifests,
    selectUserId,
    (state: RootState) => state.connectivity.isNetworkAvailable,
    (state: RootState) => state.capture.retryingUploads,
  ],
  (manifests, userId, isNetworkAvailable, retryingUploads) =>
    manifests
      .filter(manifest => manifest.userId === userId && isUnsent(manifest))
      .map(manifest =>
        describePendingUpload(manifest, isNetworkAvailable && !retryingUploads[manifest.contextId])
      )
);

/** The captures that the user deleted, and that the server lists until it receives the request. */
export const selectDiscardedContextIds = createSelector([selectManifests], manifests =>
  manifests.filter(({ stage }) => stage === 'discarded').map(({ contextId }) => contextId)
);
