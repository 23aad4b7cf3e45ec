import { useId, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

import { useIsCapturing } from '../capture/hooks';
import { spacing, useTheme, useToastClearance } from '../design';
import { CaptureButton } from './CaptureButton';

/** The bottom padding that lets a list's last row scroll clear of the button. */
export const CAPTURE_BUTTON_CLEARANCE = 96;

interface FloatingCaptureButtonProps {
  spaceId?: string;
}

/** Floats above the end of a list, whose rows fade out behind it. */
export function FloatingCaptureButton({
  spaceId,
}: FloatingCaptureButtonProps): ReactElement | null {
  const { colors } = useTheme();
  const gradientId = useId();
  const isCapturing = useIsCapturing();
  useToastClearance(isCapturing ? 0 : CAPTURE_BUTTON_CLEARANCE - spacing.xl);

  if (isCapturing) return null;
  return (
    <View style={styles.container}>
      <View style={[StyleSheet.absoluteFill, styles.fade]}>
        <Svg width="100%" height="100%">
          <Defs>
            <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
              <Stop offset="0" stopColor={colors.background} stopOpacity={0} />
              <Stop offset="0.6" stopColor={colors.background} stopOpacity={1} />
            </LinearGradient>
          </Defs>
          <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
        </Svg>
      </View>
      <CaptureButton spaceId={spaceId} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    alignItems: 'center',
    bottom: 0,
    justifyContent: 'flex-end',
    left: 0,
    minHeight: CAPTURE_BUTTON_CLEARANCE,
    paddingBottom: spacing.lg,
    pointerEvents: 'box-none',
    position: 'absolute',
    right: 0,
  },
  fade: { pointerEvents: 'none' },
});
