import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../design';
import type { CaptureStatus } from '../captureMachine';
import { useCaptureService, useStartCapture } from '../hooks';
import { RoundButton } from './RoundButton';

interface CaptureControlsProps {
  status: CaptureStatus;
}

export function CaptureControls({ status }: CaptureControlsProps): ReactElement {
  const { pauseCapture, resumeCapture, stopCapture } = useCaptureService();
  const startCapture = useStartCapture();

  if (status === 'idle' || status === 'starting') {
    return (
      <View style={styles.controls}>
        <RoundButton
          label="Start recording"
          icon="microphone"
          color="primary"
          isLoading={status === 'starting'}
          onPress={startCapture}
        />
      </View>
    );
  }
  return (
    <View style={styles.controls}>
      {status === 'paused' || status === 'interrupted' ? (
        <RoundButton label="Resume" icon="microphone" color="primary" onPress={resumeCapture} />
      ) : (
        <RoundButton label="Pause" icon="pause" color="fill" onPress={pauseCapture} />
      )}
      <RoundButton
        label="Stop"
        icon="stop"
        iconSize={38}
        color="error"
        isLoading={status === 'stopping'}
        onPress={stopCapture}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  controls: {
    flexDirection: 'row',
    gap: spacing.xxxl,
    justifyContent: 'center',
    paddingBottom: spacing.lg,
    paddingTop: spacing.md,
  },
});
