import { useState, type PropsWithChildren, type ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { useKeyboardTop } from './useKeyboardTop';

interface KeyboardSafeViewProps extends PropsWithChildren {
  /** The height of the content's bottom padding, which the keyboard may cover. */
  bottomInset: number;
  style?: StyleProp<ViewStyle>;
}

/**
 * Keeps its children above the keyboard. It must start at the top of the window. Unlike
 * `KeyboardAvoidingView`, it also avoids a keyboard that opened before it mounted.
 */
export function KeyboardSafeView({
  bottomInset,
  style,
  children,
}: KeyboardSafeViewProps): ReactElement {
  const keyboardTop = useKeyboardTop();
  const [height, setHeight] = useState(0);
  const paddingBottom = keyboardTop === null ? 0 : Math.max(height - bottomInset - keyboardTop, 0);

  return (
    <View
      onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
      style={[styles.container, style, { paddingBottom }]}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, pointerEvents: 'box-none' },
});
