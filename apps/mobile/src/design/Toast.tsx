import type { ReactElement } from 'react';
import { Animated, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon, type IconName } from './Icon';
import { KeyboardSafeView } from './KeyboardSafeView';
import { Text } from './Text';
import { createThemedStyles } from './theme';
import { radii, spacing } from './tokens';
import { Touchable } from './Touchable';

/** Clears the tab bar and the composer. */
const BOTTOM_OFFSET = 68;

export interface ToastContent {
  message: string;
  icon?: IconName;
  action?: { label: string; onPress: () => void };
}

interface ToastProps extends ToastContent {
  /** Further distance from the bottom of the screen. */
  clearance: number;
  progress: Animated.Value;
  onDismiss: () => void;
}

export function Toast({
  message,
  icon,
  action,
  clearance,
  progress,
  onDismiss,
}: ToastProps): ReactElement {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  const translateY = progress.interpolate({ inputRange: [0, 1], outputRange: [spacing.md, 0] });
  const placement = {
    marginBottom: bottom + BOTTOM_OFFSET + clearance,
    transform: [{ translateY }],
  };

  return (
    <KeyboardSafeView bottomInset={bottom} style={StyleSheet.absoluteFill}>
      <Animated.View
        role="status"
        style={[styles.toast, !action && styles.passive, placement, { opacity: progress }]}
      >
        {icon && <Icon name={icon} size={20} color="inversePrimary" />}
        <Text variant="bodySmall" color="onInverseSurface" style={styles.message}>
          {message}
        </Text>
        {action && (
          <Touchable
            onPress={() => {
              onDismiss();
              action.onPress();
            }}
            style={styles.action}
          >
            <Text variant="bodySmall" weight="semibold" color="onInverseSurface">
              {action.label}
            </Text>
          </Touchable>
        )}
      </Animated.View>
    </KeyboardSafeView>
  );
}

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  toast: {
    alignItems: 'center',
    backgroundColor: colors.inverseSurface,
    borderRadius: radii.lg,
    boxShadow: shadows.floating,
    flexDirection: 'row',
    gap: spacing.sm,
    marginHorizontal: spacing.gutter,
    marginTop: 'auto',
    minHeight: 48,
    paddingHorizontal: spacing.lg,
  },
  passive: { pointerEvents: 'none' },
  message: { flex: 1, paddingVertical: spacing.md },
  action: { alignItems: 'flex-end', justifyContent: 'center' },
}));
