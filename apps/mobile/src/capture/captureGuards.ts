import { selectUserId } from '../auth/authSlice';
import { createService, type Service, type ServiceContext } from '../state/service';
import type { RootState } from '../state/store';
import { watchState } from '../state/watchState';
import type { CaptureController } from './captureController';
import { outcomeAdded } from './captureSlice';
import { selectActiveManifest, selectCaptureStatus } from './selectors';

/** Ends the active capture when its owner signs out, or deletes its context on another device. */
export function startCaptureGuards(
  { store }: ServiceContext,
  controller: CaptureController
): Service {
  return createService([
    watchState(store, selectHasOwnerSignedOut, hasOwnerSignedOut => {
      if (hasOwnerSignedOut) controller.stopCapture();
    }),
    watchState(store, selectActiveManifest, (manifest, previousManifest) => {
      const status = selectCaptureStatus(store.getState());
      if (manifest || !previousManifest || status === 'idle' || status === 'stopping') return;
      const { contextId, userId } = previousManifest;
      store.dispatch(outcomeAdded({ contextId, userId, reason: 'deleted', isSaved: false }));
      void controller.discardCapture();
    }),
  ]);
}

/** True once the owner signs out or another user signs in, but not when the session expires. */
function selectHasOwnerSignedOut(state: RootState): boolean {
  const manifest = selectActiveManifest(state);
  if (!manifest || selectCaptureStatus(state) === 'starting') return false;
  return !state.auth.hasExpired && manifest.userId !== selectUserId(state);
}
