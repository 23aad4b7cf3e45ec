import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button, InlineError, spacing } from '../../design';

interface SaveErrorProps {
  message: string | null;
  onRetry: () => void;
}

export function SaveError({ message, onRetry }: SaveErrorProps): ReactElement | null {
  if (message === null) return null;
  return (
    <View style={styles.container}>
      <InlineError message={`Not saved. ${message}`} />
      <Button
        label="Retry"
        icon="refresh"
        variant="secondary"
        size="small"
        onPress={onRetry}
        style={styles.retry}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { marginTop: spacing.sm },
  retry: { alignSelf: 'flex-start' },
});
