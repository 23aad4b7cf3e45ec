import { StackActions, useNavigation } from '@react-navigation/native';
import { useState, type ComponentProps, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useListWorkspacesQuery } from '../../api/api.generated';
import { Button, ConfirmDialog, EmptyState, ProgressBar, spacing } from '../../design';
import { useCaptureService } from '../hooks';
import type { PendingUpload } from '../upload/pendingUpload';

const APPEARANCES: Record<
  PendingUpload['status'],
  Pick<ComponentProps<typeof EmptyState>, 'illustration' | 'tone' | 'message'>
> = {
  recording: {
    illustration: 'microphone',
    message: 'The write-up is ready moments after you stop.',
  },
  uploading: { illustration: 'waveform', message: 'The write-up starts as soon as it arrives.' },
  waiting: {
    illustration: 'offline',
    tone: 'muted',
    message: 'Your recording is safe on this phone. It uploads by itself once you’re connected.',
  },
  rejected: {
    illustration: 'error',
    tone: 'muted',
    message: 'Your recording is safe on this phone. Retry, or tell whoever runs your server.',
  },
  workspace_unavailable: {
    illustration: 'people',
    tone: 'muted',
    message: 'Your recording is safe on this phone. You can keep it in your personal workspace.',
  },
};

interface PendingUploadViewProps {
  upload: PendingUpload;
}

/** The body of the Context screen while the server does not have the whole capture. */
export function PendingUploadView({ upload }: PendingUploadViewProps): ReactElement {
  const action = (
    <View style={styles.actions}>
      <PrimaryAction upload={upload} />
      {upload.status !== 'recording' && <DeleteButton upload={upload} />}
    </View>
  );
  return <EmptyState {...APPEARANCES[upload.status]} title={upload.statusText} action={action} />;
}

function PrimaryAction({ upload }: PendingUploadViewProps): ReactElement | null {
  const navigation = useNavigation();
  const { moveUpload, retryUpload } = useCaptureService();
  const personalWorkspace = useListWorkspacesQuery().data?.items.find(item => item.isPersonal);
  const { contextId, status, progress } = upload;

  if (status === 'recording') {
    const openCapture = (): void => navigation.dispatch(StackActions.replace('Capture'));
    return <Button label="Back to Capture" onPress={openCapture} />;
  }
  if (status === 'rejected') {
    return <Button label="Retry" icon="refresh" onPress={() => void retryUpload(contextId)} />;
  }
  if (status === 'workspace_unavailable' && personalWorkspace) {
    const moveToPersonal = (): void => void moveUpload(contextId, personalWorkspace.id);
    return <Button label="Move to personal workspace" onPress={moveToPersonal} />;
  }
  if (progress === null) return null;
  return <ProgressBar label="Upload progress" progress={progress} style={styles.progress} />;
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
  actions: { alignItems: 'center', gap: spacing.md },
  progress: { width: 200 },
});
