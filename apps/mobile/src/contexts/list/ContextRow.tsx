import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useRetryContextMutation, type ContextListItem } from '../../api/api.generated';
import {
  Badge,
  conversationTypeStyles,
  formatDuration,
  formatTime,
  Icon,
  IconTile,
  ListRow,
  spacing,
  Text,
  useErrorToast,
} from '../../design';
import { FAILURE_TEXTS } from '../failureTexts';
import { getProcessingProgress } from '../processingProgress';
import { useIsOwner } from '../useIsOwner';
import { StatusRow } from './StatusRow';

const PRIVATE_MARKER = { icon: 'lock-outline', label: 'private' } as const;
const RECEIVED_MARKER = { icon: 'account-multiple-outline', label: 'shared with you' } as const;

interface ContextRowProps {
  context: ContextListItem;
}

/** A context in any status. A press opens it. */
export const ContextRow = memo(function ContextRow({ context }: ContextRowProps): ReactElement {
  const { id: contextId, title } = context;
  switch (context.status) {
    case 'recording':
    case 'uploading':
      // The device that holds the audio shows its own pending upload instead of this row.
      return (
        <StatusRow {...{ contextId, title }} statusText="Waiting for audio" statusColor="warning" />
      );
    case 'processing': {
      const progress = getProcessingProgress(context);
      return <StatusRow {...{ contextId, title, progress }} statusText="Writing up…" />;
    }
    case 'failed':
      return <FailedContextRow context={context} />;
    case 'ready':
      return <ReadyContextRow context={context} />;
  }
});

function FailedContextRow({ context }: ContextRowProps): ReactElement {
  const { id, title, failureReason } = context;
  const showError = useErrorToast();
  const [retryContext, { isLoading }] = useRetryContextMutation();

  function retryProcessing(): void {
    retryContext({ id }).unwrap().catch(showError);
  }

  return (
    <StatusRow
      contextId={id}
      title={title}
      statusText={FAILURE_TEXTS[failureReason ?? 'summarization_failed'].title}
      statusColor="error"
      onRetry={retryProcessing}
      isRetrying={isLoading}
    />
  );
}

function ReadyContextRow({ context }: ContextRowProps): ReactElement {
  const navigation = useNavigation();
  const { id, title, startedAt, timeZone, durationSec } = context;
  const isReceived = !useIsOwner(context);
  const marker = isReceived ? RECEIVED_MARKER : context.isPrivate && PRIVATE_MARKER;
  const { label, icon, color } = conversationTypeStyles[context.type];
  const timing = `${formatTime(startedAt, timeZone)} · ${formatDuration(durationSec)}`;

  return (
    <ListRow
      title={title}
      aria-label={`${title}, ${label}, ${timing}${marker ? `, ${marker.label}` : ''}`}
      leading={<IconTile icon={icon} color={color} />}
      detail={
        <View style={[styles.line, styles.wrapping]}>
          <Badge label={label} color={color} />
          <View style={styles.line}>
            <Text variant="detail" color="textSecondary">
              {timing}
            </Text>
            {marker && <Icon name={marker.icon} size={14} color="textSecondary" />}
          </View>
        </View>
      }
      onPress={() => navigation.navigate('Context', { contextId: id })}
    />
  );
}

const styles = StyleSheet.create({
  line: { alignItems: 'center', columnGap: 6, flexDirection: 'row' },
  wrapping: { flexWrap: 'wrap', rowGap: spacing.xs },
});
