import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Checkbox, ROW_PADDING, spacing } from '../design';

interface CompletableRowProps extends PropsWithChildren {
  text: string;
  isDone: boolean;
  /** Without it the checkbox is read-only. */
  onDoneChange?: (isDone: boolean) => void;
}

/** The row of a commitment or a to-do: its checkbox, then `children`. */
export function CompletableRow({
  text,
  isDone,
  onDoneChange,
  children,
}: CompletableRowProps): ReactElement {
  return (
    <View style={styles.row}>
      <Checkbox label={text} isChecked={isDone} onChange={onDoneChange} />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: spacing.md,
    paddingHorizontal: ROW_PADDING,
  },
});
