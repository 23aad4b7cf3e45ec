import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createThemedStyles, spacing, Text } from '../../design';

export function UnreadDivider(): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.row}>
      <View style={styles.line} />
      <Text variant="caption" color="primary">
        New messages
      </Text>
      <View style={styles.line} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: spacing.md,
    paddingBottom: spacing.sm,
    paddingTop: spacing.xs,
  },
  line: { backgroundColor: colors.primary, flex: 1, height: 1, opacity: 0.3 },
}));
