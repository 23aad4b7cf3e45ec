import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button, EmptyState, spacing } from '../../design';
import { useDependencies } from '../../state/hooks';
import type { StartFailure } from '../captureSlice';
import { START_FAILURE_NOTICES } from '../captureTexts';
import { useCaptureService } from '../hooks';

interface StartFailureViewProps {
  failure: StartFailure;
}

export function StartFailureView({ failure }: StartFailureViewProps): ReactElement {
  const { permissions, reportError } = useDependencies();
  const { retryCapture } = useCaptureService();
  const isDenied = failure === 'permission_denied';
  const openSettings = (): void => void permissions.openSystemSettings().catch(reportError);

  return (
    <EmptyState
      illustration={failure === 'storage_full' ? 'error' : 'microphone'}
      tone={isDenied ? 'primary' : 'muted'}
      {...START_FAILURE_NOTICES[failure]}
      action={
        <View style={styles.actions}>
          {isDenied && <Button label="Open Settings" icon="cog-outline" onPress={openSettings} />}
          <Button
            label="Try again"
            variant={isDenied ? 'text' : 'primary'}
            onPress={retryCapture}
          />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  actions: { gap: spacing.sm },
});
