import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Illustration, type IllustrationName } from './Illustration';
import { Text } from './Text';
import { spacing } from './tokens';

interface EmptyStateProps {
  illustration: IllustrationName;
  tone?: 'primary' | 'muted';
  title: string;
  message: string;
  /** The next step, usually a `Button`. */
  action?: ReactNode;
}

/** Fills the remaining space, and scrolls when large text overflows it. */
export function EmptyState({
  illustration,
  tone,
  title,
  message,
  action,
}: EmptyStateProps): ReactElement {
  return (
    <ScrollView
      alwaysBounceVertical={false}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    >
      <Illustration name={illustration} tone={tone} />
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
  texts: { gap: spacing.sm, maxWidth: 300 },
});
