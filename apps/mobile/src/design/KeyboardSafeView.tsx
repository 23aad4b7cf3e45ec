import type { PropsWithChildren, ReactElement } from 'react';
import { KeyboardAvoidingView, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

interface KeyboardSafeViewProps extends PropsWithChildren {
  /** The height of the content's bottom padding, which the keyboard may cover. */
  bottomInset: number;
  style?: StyleProp<ViewStyle>;
}

/**
 * Keeps its children above the keyboard. It must start at the top of the window. An edge-to-edge
 * Android window is not resized for the keyboard, so both platforms use padding.
 */
export function KeyboardSafeView({
  bottomInset,
  style,
  children,
}: KeyboardSafeViewProps): ReactElement {
  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-bottomInset}
      style={[styles.container, style]}
    >
      {children}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, pointerEvents: 'box-none' },
});
