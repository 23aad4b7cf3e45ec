import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useIsCapturing, useStartCapture } from '../capture/hooks';
import { Button } from '../design';

interface CaptureButtonProps {
  /** The Space in which the new context is filed. */
  spaceId?: string;
}

/** Hidden during a capture, when the capture bar leads back to it. */
export function CaptureButton({ spaceId }: CaptureButtonProps): ReactElement | null {
  const startCapture = useStartCapture();
  const isCapturing = useIsCapturing();

  if (isCapturing) return null;
  return (
    <Button
      label="Capture"
      icon="microphone"
      size="large"
      isFloating
      onPress={() => startCapture(spaceId)}
      style={styles.button}
    />
  );
}

const styles = StyleSheet.create({
  button: { minWidth: 166 },
});
