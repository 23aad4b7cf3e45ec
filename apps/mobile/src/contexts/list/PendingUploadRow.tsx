import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { useCaptureService } from '../../capture/hooks';
import { PENDING_UPLOAD_TITLE, type PendingUpload } from '../../capture/upload/pendingUpload';
import type { ColorName } from '../../design';
import { StatusRow } from './StatusRow';

const STATUS_COLORS: Record<PendingUpload['status'], ColorName> = {
  recording: 'error',
  waiting: 'warning',
  uploading: 'primary',
  rejected: 'error',
  workspace_unavailable: 'error',
};

interface PendingUploadRowProps {
  upload: PendingUpload;
}

export function PendingUploadRow({ upload }: PendingUploadRowProps): ReactElement {
  const navigation = useNavigation();
  const captureService = useCaptureService();
  const { contextId, status } = upload;
  const retryUpload = (): void => void captureService.retryUpload(contextId);

  return (
    <StatusRow
      contextId={contextId}
      title={PENDING_UPLOAD_TITLE}
      statusText={upload.statusText}
      statusColor={STATUS_COLORS[status]}
      progress={upload.progress}
      onPress={status === 'recording' ? () => navigation.navigate('Capture') : undefined}
      onRetry={status === 'rejected' ? retryUpload : undefined}
    />
  );
}
