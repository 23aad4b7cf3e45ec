import { useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { AccessibilityInfo, Animated, Keyboard, Pressable, StyleSheet, View } from 'react-native';
import { Portal } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { KeyboardSafeView } from './KeyboardSafeView';
import { useToggleAnimation } from './motion';
import { useOverlayRegistration } from './OverlayHost';
import { createThemedStyles } from './theme';
import { durationsMs, spacing } from './tokens';
import { useAndroidBack } from './useAndroidBack';
import { useIsScreenCovered } from './useIsScreenCovered';

interface OverlayProps {
  isVisible: boolean;
  onClose: () => void;
  /** Announced to screen readers on opening. */
  title: string;
  /** `progress` runs from 0, hidden, to 1, shown. */
  children: (progress: Animated.Value) => ReactNode;
}

/**
 * The scrim and lifecycle of sheets and dialogs. It uses a portal because iOS cannot present a
 * native modal while another is open or closing.
 */
export function Overlay(props: OverlayProps): ReactElement | null {
  const { progress, isPresent } = useToggleAnimation(props.isVisible, durationsMs.medium);
  return isPresent ? <OverlayLayer {...props} progress={progress} /> : null;
}

function OverlayLayer({
  isVisible,
  onClose,
  title,
  progress,
  children,
}: OverlayProps & { progress: Animated.Value }): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  // A shortcut or a notification can open another screen. The overlay stays mounted, hidden.
  const isScreenCovered = useIsScreenCovered();
  const isActive = isVisible && !isScreenCovered;
  const { isBelowOverlay } = useOverlayRegistration(isActive);
  useAndroidBack(isActive, onClose);

  // The exit animation shows the last visible content, so callers can clear their state on close.
  const lastContent = useRef<ReactNode>(null);
  const content = isVisible ? children(progress) : lastContent.current;
  useEffect(() => {
    lastContent.current = content;
  });

  useEffect(() => {
    if (isVisible) Keyboard.dismiss();
  }, [isVisible]);

  useEffect(() => {
    if (isActive) AccessibilityInfo.announceForAccessibility(title);
  }, [isActive, title]);

  return (
    <Portal>
      <View
        aria-hidden={!isActive || isBelowOverlay}
        onAccessibilityEscape={onClose}
        style={[
          StyleSheet.absoluteFill,
          styles.root,
          !isVisible && styles.closing,
          isScreenCovered && styles.covered,
        ]}
      >
        <Animated.View style={[StyleSheet.absoluteFill, styles.scrim, { opacity: progress }]}>
          <Pressable
            role="button"
            aria-label="Close"
            onPress={() => onClose()}
            style={StyleSheet.absoluteFill}
          />
        </Animated.View>
        <KeyboardSafeView
          bottomInset={insets.bottom}
          style={{ paddingTop: insets.top + spacing.xl }}
        >
          {content}
        </KeyboardSafeView>
      </View>
    </Portal>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  root: { overflow: 'hidden' },
  scrim: { backgroundColor: colors.scrim },
  covered: { display: 'none' },
  closing: { pointerEvents: 'none' },
}));
