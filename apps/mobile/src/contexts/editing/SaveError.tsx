import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button, InlineError } from '../../design';

interface SaveErrorProps {
  message: string | null;
  onRetry: () => void;
}

export function SaveError({ message, onRetry }: SaveErrorProps): ReactElement | null {
  if (message === null) return null;
  return (
    <View style={styles.row}>
      <View style={styles.message}>
        <InlineError message={`Not saved. ${message}`} />
      </View>
      <Button label="Retry" variant="text" size="small" onPress={onRetry} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'center', flexDirection: 'row' },
  message: { flexShrink: 1 },
});
