import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

import { Illustration, type IllustrationName } from './Illustration';
import { Text } from './Text';
import { spacing } from './tokens';
import { useIsTextLarge } from './useIsTextLarge';
import { useKeyboardTop } from './useKeyboardTop';

const MIN_REGULAR_HEIGHT = 700;

interface EmptyStateProps {
  illustration: IllustrationName;
  tone?: 'primary' | 'muted';
  title: string;
  message: string;
  /** The next step, usually a `Button`. */
  action?: ReactNode;
}

/** Fills the remaining space. It omits the illustration while the keyboard is visible. */
export function EmptyState({
  illustration,
  tone,
  title,
  message,
  action,
}: EmptyStateProps): ReactElement {
  const { height: windowHeight } = useWindowDimensions();
  const isTextLarge = useIsTextLarge();
  const isKeyboardVisible = useKeyboardTop() !== null;
  const isCompact = windowHeight < MIN_REGULAR_HEIGHT || isTextLarge || isKeyboardVisible;
  return (
    <ScrollView
      alwaysBounceVertical={false}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.content, isCompact && styles.compact]}
    >
      {!isKeyboardVisible && (
        <Illustration name={illustration} size={isCompact ? 88 : 124} tone={tone} />
      )}
      <View style={styles.texts}>
        <Text role="heading" variant="heading" align="center">
          {title}
        </Text>
        <Text color="textSecondary" align="center">
          {message}
        </Text>
      </View>
      {action}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    alignItems: 'center',
    flexGrow: 1,
    gap: spacing.xl,
    justifyContent: 'center',
    paddingBottom: spacing.xxxl,
    paddingHorizontal: spacing.xl,
    paddingTop: spacing.lg,
  },
  compact: { gap: spacing.lg, paddingBottom: spacing.lg },
  texts: { gap: spacing.sm, maxWidth: 300 },
});
