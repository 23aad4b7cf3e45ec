import type { ReactElement, ReactNode } from 'react';
import { Animated, View, type StyleProp, type ViewStyle } from 'react-native';

import { useToggleAnimation } from './motion';
import { createThemedStyles } from './theme';
import { durationsMs, radii, spacing } from './tokens';
import { Touchable } from './Touchable';

const THUMB_TRAVEL = 18;

interface SwitchProps {
  /** Read by screen readers. */
  label: string;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
  isDisabled?: boolean;
  accessibilityHint?: string;
  /** Visible content before the track, which is part of the touch target. */
  children?: ReactNode;
  style?: StyleProp<ViewStyle>;
}

export function Switch({
  label,
  isOn,
  onChange,
  isDisabled = false,
  accessibilityHint,
  children,
  style,
}: SwitchProps): ReactElement {
  const styles = useStyles();
  const { progress } = useToggleAnimation(isOn, durationsMs.fast);
  const translateX = progress.interpolate({ inputRange: [0, 1], outputRange: [0, THUMB_TRAVEL] });

  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={isOn}
      accessibilityHint={accessibilityHint}
      disabled={isDisabled}
      onPress={() => onChange(!isOn)}
      style={[styles.target, style]}
    >
      {children}
      <View style={[styles.track, isOn && styles.trackOn, isDisabled && styles.disabled]}>
        <Animated.View style={[styles.thumb, { transform: [{ translateX }] }]} />
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  target: { alignItems: 'center', flexDirection: 'row', gap: spacing.md },
  track: { backgroundColor: colors.track, borderRadius: radii.pill, padding: 2, width: 44 },
  trackOn: { backgroundColor: colors.primary },
  thumb: { backgroundColor: colors.thumb, borderRadius: radii.pill, height: 22, width: 22 },
  disabled: { opacity: 0.45 },
}));
