import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import {
  useFinishContextPartiallyMutation,
  useRetryContextMutation,
  type Context,
  type FailureReason,
} from '../../api/api.generated';
import { Button, EmptyState, InlineError, spacing, StackHeader, useSubmission } from '../../design';
import { useOverlays } from '../../state/useOverlays';
import { ContextMenu } from './ContextMenu';
import { DeleteContextDialog } from './DeleteContextDialog';
import { ProcessingView } from './ProcessingView';

const FAILURE_MESSAGES: Record<FailureReason, string> = {
  speech_models_missing:
    'Your server has no speech models yet. The recording is safe: retry once they’re installed.',
  decoding_failed: 'The audio file couldn’t be read. Retry, or import it in another format.',
  transcription_failed: 'Transcribing stopped partway. The recording is safe, so you can retry.',
  summarization_failed:
    'The transcript is done, but the write-up isn’t. Nothing is lost, so you can retry.',
};

interface UnfinishedContextViewProps {
  context: Context;
}

/** The Context screen in every status but `ready`. */
export function UnfinishedContextView({ context }: UnfinishedContextViewProps): ReactElement {
  const isProcessing = context.status === 'processing';
  return (
    <>
      <StackHeader
        title={isProcessing ? undefined : context.title}
        actions={isProcessing && <ContextMenu context={context} />}
      />
      {isProcessing ? <ProcessingView context={context} /> : <RecoveryView context={context} />}
    </>
  );
}

function RecoveryView({ context }: UnfinishedContextViewProps): ReactElement {
  const action = <RecoveryActions context={context} />;
  if (context.failureReason) {
    return (
      <EmptyState
        illustration="error"
        tone="muted"
        title="Couldn’t write it up"
        message={FAILURE_MESSAGES[context.failureReason]}
        action={action}
      />
    );
  }
  return (
    <EmptyState
      illustration="microphone"
      tone="muted"
      title="Waiting for audio"
      message="The rest is still on the phone that recorded it. Open Saidso there to send it."
      action={action}
    />
  );
}

function RecoveryActions({ context }: UnfinishedContextViewProps): ReactElement {
  const { id } = context;
  const [retryContext] = useRetryContextMutation();
  const [finishPartially] = useFinishContextPartiallyMutation();
  const { isSubmitting, errorMessage, submit } = useSubmission();
  const { openOverlay, getOverlayProps } = useOverlays<'delete'>();

  return (
    <View style={styles.actions}>
      {context.status === 'failed' && (
        <Button
          label="Retry"
          icon="refresh"
          isLoading={isSubmitting}
          onPress={() => submit(() => retryContext({ id }).unwrap())}
        />
      )}
      {context.canFinishPartially && (
        <Button
          label="Finish with what arrived"
          isLoading={isSubmitting}
          onPress={() => submit(() => finishPartially({ id }).unwrap())}
        />
      )}
      <InlineError message={errorMessage} />
      <Button label="Delete" variant="mutedText" onPress={() => openOverlay('delete')} />
      <DeleteContextDialog {...getOverlayProps('delete')} contextId={id} />
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { alignItems: 'center', gap: spacing.md },
});
