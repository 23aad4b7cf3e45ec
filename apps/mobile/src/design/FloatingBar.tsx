import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';

import { createThemedStyles } from './theme';
import { spacing } from './tokens';

/** A row of controls in a pill, as the last child of a `Screen`. Content fades out above it. */
export function FloatingBar({ children }: PropsWithChildren): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.backdrop}>
      <View style={styles.pill}>{children}</View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  backdrop: {
    boxShadow: `0 -3px 6px 4px ${colors.background}`,
    paddingBottom: spacing.sm,
    paddingHorizontal: spacing.gutter,
  },
  pill: {
    alignItems: 'center',
    backgroundColor: colors.surface,
    borderColor: colors.border,
    borderRadius: 26,
    borderWidth: 1,
    boxShadow: shadows.floating,
    flexDirection: 'row',
    padding: 3,
  },
}));
