import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import {
  Button,
  IconTile,
  ListRow,
  ProgressBar,
  spacing,
  Text,
  type ColorName,
} from '../../design';

interface StatusRowProps {
  contextId: string;
  title: string;
  statusText: string;
  statusColor?: ColorName;
  /** From 0 to 1. */
  progress?: number | null;
  /** Replaces the navigation to Context. */
  onPress?: () => void;
  onRetry?: () => void;
  isRetrying?: boolean;
}

/** The row of a context that is not ready. The status takes the position of the detail line. */
export function StatusRow({
  contextId,
  title,
  statusText,
  statusColor = 'primary',
  progress = null,
  onPress,
  onRetry,
  isRetrying,
}: StatusRowProps): ReactElement {
  const navigation = useNavigation();
  const openContext = (): void => navigation.navigate('Context', { contextId });
  return (
    <ListRow
      title={title}
      aria-label={`${title}, ${statusText}`}
      leading={<IconTile icon="waveform" />}
      detail={
        <View style={styles.status}>
          <Text variant="detail" weight="semibold" color={statusColor} style={styles.text}>
            {statusText}
          </Text>
          {progress !== null && (
            <ProgressBar label="Progress" progress={progress} style={styles.progress} />
          )}
        </View>
      }
      action={
        onRetry && (
          <Button
            label="Retry"
            variant="secondary"
            size="small"
            isLoading={isRetrying}
            onPress={onRetry}
          />
        )
      }
      onPress={onPress ?? openContext}
    />
  );
}

const styles = StyleSheet.create({
  status: { alignItems: 'center', flexDirection: 'row', gap: spacing.sm, minHeight: 20 },
  text: { flexShrink: 1 },
  progress: { flex: 1, maxWidth: 110, minWidth: spacing.xxl },
});
