import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { MIN_TOUCH_SIZE, spacing, Spinner, Text } from '../../design';

interface SectionHeadingProps {
  title: string;
  /** An icon button at the end of the row. */
  action?: ReactNode;
  isSaving?: boolean;
}

export function SectionHeading({ title, action, isSaving }: SectionHeadingProps): ReactElement {
  return (
    <View style={styles.row}>
      <Text role="heading" variant="section" style={styles.title}>
        {title}
      </Text>
      {isSaving && <Spinner style={styles.spinner} />}
      {action}
    </View>
  );
}

export function SectionPlaceholder({ text }: { text: string }): ReactElement {
  return (
    <Text variant="bodySmall" color="textSecondary">
      {text}
    </Text>
  );
}

const styles = StyleSheet.create({
  row: {
    alignItems: 'center',
    flexDirection: 'row',
    marginRight: -10,
    marginTop: spacing.sm,
    minHeight: MIN_TOUCH_SIZE,
  },
  title: { flex: 1, paddingVertical: spacing.sm },
  spinner: { width: MIN_TOUCH_SIZE },
});
