import { useMemo } from 'react';

import { useAppSelector, useServices } from '../state/hooks';
import type { CaptureService } from './captureService';
import { selectCaptureStatus, selectPendingUploads } from './selectors';
import type { PendingUpload } from './upload/pendingUpload';

export function useCaptureService(): CaptureService {
  return useServices().capture;
}

/** Returns the handler of a Capture button. The new context is filed in `spaceId`. */
export function useStartCapture(): (spaceId?: string) => void {
  const { requestCapture } = useCaptureService();
  return spaceId => requestCapture('button', spaceId);
}

/** True while the microphone is open, pauses included. */
export function useIsCapturing(): boolean {
  return useAppSelector(state => selectCaptureStatus(state) !== 'idle');
}

export function useHasUnsentAudio(): boolean {
  return useAppSelector(state => selectPendingUploads(state).length > 0);
}

/** Includes the uploads whose own workspace is unavailable, which no other list would show. */
export function usePendingUploads(workspaceId: string): PendingUpload[] {
  const uploads = useAppSelector(selectPendingUploads);
  return useMemo(
    () =>
      uploads.filter(
        upload => upload.workspaceId === workspaceId || upload.status === 'workspace_unavailable'
      ),
    [uploads, workspaceId]
  );
}

export function usePendingUpload(contextId: string): PendingUpload | undefined {
  return useAppSelector(state =>
    selectPendingUploads(state).find(upload => upload.contextId === contextId)
  );
}
