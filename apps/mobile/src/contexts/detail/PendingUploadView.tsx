import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useListWorkspacesQuery } from '../../api/api.generated';
import { useCaptureService } from '../../capture/hooks';
import { PENDING_UPLOAD_TITLE, type PendingUpload } from '../../capture/upload/pendingUpload';
import {
  Button,
  ConfirmDialog,
  EmptyState,
  ScreenScrollView,
  spacing,
  StackHeader,
  Text,
} from '../../design';
import { ContextTiming } from './ContextTiming';
import { ProgressSection } from './ProgressSection';
import { useTitleVariant } from './useTitleVariant';

interface PendingUploadViewProps {
  upload: PendingUpload;
}

/** The Context screen while the server does not have the whole capture. */
export function PendingUploadView({ upload }: PendingUploadViewProps): ReactElement {
  const titleVariant = useTitleVariant(PENDING_UPLOAD_TITLE);
  return (
    <>
      <StackHeader trailing={upload.status !== 'recording' && <DeleteButton upload={upload} />} />
      <ScreenScrollView>
        <Text role="heading" variant={titleVariant} style={styles.title}>
          {PENDING_UPLOAD_TITLE}
        </Text>
        <ContextTiming context={upload} />
        <UploadStatus upload={upload} />
      </ScreenScrollView>
    </>
  );
}

function UploadStatus({ upload }: PendingUploadViewProps): ReactElement {
  const { retryUpload } = useCaptureService();
  const { contextId, statusText } = upload;

  switch (upload.status) {
    case 'recording':
    case 'uploading':
      return (
        <ProgressSection
          statusText={statusText}
          progress={upload.progress ?? 0}
          note="Keep Saidso open until it’s sent."
        />
      );
    case 'waiting':
      return (
        <EmptyState
          illustration="offline"
          tone="muted"
          title={statusText}
          message="It’s safe on this phone, and uploads by itself once you’re connected."
        />
      );
    case 'rejected':
      return (
        <EmptyState
          illustration="error"
          tone="muted"
          title={statusText}
          message="It’s safe on this phone. Retry, or tell whoever runs your server."
          action={
            <Button label="Retry" icon="refresh" onPress={() => void retryUpload(contextId)} />
          }
        />
      );
    case 'workspace_unavailable':
      return (
        <EmptyState
          illustration="people"
          tone="muted"
          title={statusText}
          message="It’s safe on this phone. You can keep it in your personal workspace."
          action={<MoveButton upload={upload} />}
        />
      );
  }
}

function MoveButton({ upload }: PendingUploadViewProps): ReactElement | null {
  const { moveUpload } = useCaptureService();
  const personalWorkspace = useListWorkspacesQuery().data?.items.find(item => item.isPersonal);
  if (!personalWorkspace) return null;
  return (
    <Button
      label={`Move to ${personalWorkspace.name}`}
      onPress={() => void moveUpload(upload.contextId, personalWorkspace.id)}
    />
  );
}

function DeleteButton({ upload }: PendingUploadViewProps): ReactElement {
  const navigation = useNavigation();
  const { discardUpload } = useCaptureService();
  const [isConfirming, setIsConfirming] = useState(false);

  function deleteRecording(): Promise<void> {
    navigation.goBack();
    return discardUpload(upload.contextId);
  }

  return (
    <>
      <Button label="Delete" variant="mutedText" onPress={() => setIsConfirming(true)} />
      <ConfirmDialog
        isVisible={isConfirming}
        onClose={() => setIsConfirming(false)}
        title="Delete this recording?"
        message="It hasn’t been written up yet. The audio is deleted for good."
        confirmLabel="Delete recording"
        isDestructive
        onConfirm={deleteRecording}
      />
    </>
  );
}

const styles = StyleSheet.create({
  title: { marginBottom: spacing.sm },
});
