import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Text } from './Text';
import { spacing } from './tokens';

/** An explanation above or below a panel. */
export function PanelNote({ text }: { text: string }): ReactElement {
  return (
    <Text variant="detail" color="textSecondary" style={styles.note}>
      {text}
    </Text>
  );
}

const styles = StyleSheet.create({
  note: { paddingHorizontal: 2, paddingTop: spacing.sm },
});
