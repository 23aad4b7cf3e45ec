import { useNavigation } from '@react-navigation/native';

export interface PendingUpload {
  contextId: string;
  spaceId: string | null;
  startedAt: string;
  timeZone: string;
  status: 'recording' | 'waiting' | 'uploading' | 'rejected' | 'workspace_unavailable';
  statusText: string;
  progress: number | null;
}

const NO_UPLOADS: PendingUpload[] = [];

export function useStartCapture(): (spaceId?: string) => void {
  const navigation = useNavigation();
  return () => navigation.navigate('Capture');
}

export const useIsCapturing = (): boolean => false;
export const usePendingUploads: (workspaceId: string) => PendingUpload[] = () => NO_UPLOADS;
export const useCaptureService = (): { retryUpload: (contextId: string) => void } => ({
  retryUpload: () => undefined,
});
