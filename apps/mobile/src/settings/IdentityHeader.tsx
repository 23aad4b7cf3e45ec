import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing, Text, useIsTextLarge } from '../design';

const LONG_NAME_LENGTH = 24;

interface IdentityHeaderProps {
  avatar: ReactNode;
  name: string;
  detail: string;
  action?: ReactNode;
}

/** Names the user or the workspace at the top of its settings. */
export function IdentityHeader({
  avatar,
  name,
  detail,
  action,
}: IdentityHeaderProps): ReactElement {
  const isTextLarge = useIsTextLarge();
  return (
    <View style={styles.header}>
      {avatar}
      <View style={styles.texts}>
        <Text variant={name.length > LONG_NAME_LENGTH ? 'rowTitle' : 'heading'} numberOfLines={3}>
          {name}
        </Text>
        <Text selectable variant="bodySmall" color="textSecondary">
          {detail}
        </Text>
        {isTextLarge && action}
      </View>
      {!isTextLarge && action}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: spacing.md,
    paddingBottom: spacing.xs,
    paddingTop: spacing.lg,
  },
  texts: { alignItems: 'flex-start', flex: 1 },
});
