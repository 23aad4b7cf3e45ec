import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import {
  useFinishContextPartiallyMutation,
  useRetryContextMutation,
  type Context,
} from '../../api/api.generated';
import {
  Button,
  ConfirmDialog,
  EmptyState,
  InlineError,
  ScreenScrollView,
  spacing,
  StackHeader,
  useSubmission,
} from '../../design';
import { useOverlays } from '../../state/useOverlays';
import { FAILURE_TEXTS } from '../failureTexts';
import { getProcessingProgress } from '../processingProgress';
import { ContextHeading } from './ContextHeading';
import { ContextMenu } from './ContextMenu';
import { DeleteContextDialog } from './DeleteContextDialog';
import { ProgressSection } from './ProgressSection';

interface UnfinishedContextViewProps {
  context: Context;
}

/** The Context screen in every status but `ready`. */
export function UnfinishedContextView({ context }: UnfinishedContextViewProps): ReactElement {
  const isProcessing = context.status === 'processing';
  return (
    <>
      <StackHeader actions={isProcessing && <ContextMenu context={context} />} />
      <ScreenScrollView>
        <ContextHeading context={context} />
        {isProcessing ? (
          <ProgressSection
            statusText="Writing up…"
            progress={getProcessingProgress(context)}
            note="No need to wait. It will be on Home."
          />
        ) : (
          <RecoveryView context={context} />
        )}
      </ScreenScrollView>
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
        {...FAILURE_TEXTS[context.failureReason]}
        action={action}
      />
    );
  }
  return (
    <EmptyState
      illustration="microphone"
      tone="muted"
      title="Waiting for audio"
      message="To send the rest, open Saidso on the phone that recorded it."
      action={action}
    />
  );
}

function RecoveryActions({ context }: UnfinishedContextViewProps): ReactElement {
  const { id } = context;
  const [retryContext] = useRetryContextMutation();
  const [finishPartially] = useFinishContextPartiallyMutation();
  const { isSubmitting, errorMessage, submit } = useSubmission();
  const { openOverlay, getOverlayProps } = useOverlays<'finish' | 'delete'>();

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
        <Button label="Finish with what arrived" onPress={() => openOverlay('finish')} />
      )}
      <InlineError message={errorMessage} />
      <Button label="Delete" variant="mutedText" onPress={() => openOverlay('delete')} />
      <ConfirmDialog
        {...getOverlayProps('finish')}
        title="Finish without the rest?"
        message="Audio that’s still on the other phone can’t be added later."
        confirmLabel="Finish"
        onConfirm={() => finishPartially({ id }).unwrap()}
      />
      <DeleteContextDialog {...getOverlayProps('delete')} contextId={id} />
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { alignItems: 'center', gap: spacing.md },
});
