import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { STATUS_LABELS } from '../../capture/captureTexts';
import { useCaptureService } from '../../capture/hooks';
import { selectCaptureStatus } from '../../capture/selectors';
import { PENDING_UPLOAD_TITLE, type PendingUpload } from '../../capture/upload/pendingUpload';
import type { ColorName } from '../../design';
import { useAppSelector } from '../../state/hooks';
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
  const { contextId, status } = upload;
  const navigation = useNavigation();
  const { retryUpload } = useCaptureService();
  const captureStatus = useAppSelector(selectCaptureStatus);
  const isActiveCapture = status === 'recording';
  const isSuspended =
    isActiveCapture && (captureStatus === 'paused' || captureStatus === 'interrupted');

  return (
    <StatusRow
      contextId={contextId}
      title={PENDING_UPLOAD_TITLE}
      statusText={isSuspended ? STATUS_LABELS[captureStatus] : upload.statusText}
      statusColor={isSuspended ? 'warning' : STATUS_COLORS[status]}
      progress={upload.progress}
      onPress={isActiveCapture ? () => navigation.navigate('Capture') : undefined}
      onRetry={status === 'rejected' ? () => void retryUpload(contextId) : undefined}
    />
  );
}
