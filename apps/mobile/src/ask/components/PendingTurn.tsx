import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { describeError } from '../../api/errorMessages';
import { Button, InlineError, spacing } from '../../design';
import type { PendingQuestion } from '../useAskSession';
import { AnswerSkeleton } from './AnswerSkeleton';
import { QuestionBubble } from './QuestionBubble';

interface PendingTurnProps extends PendingQuestion {
  onRetry: () => void;
  onDiscard: () => void;
}

export function PendingTurn({
  question,
  error,
  onRetry,
  onDiscard,
}: PendingTurnProps): ReactElement {
  return (
    <View>
      <QuestionBubble question={question} />
      {error === undefined ? (
        <AnswerSkeleton />
      ) : (
        <>
          <InlineError message={describeError(error)} />
          <View style={styles.actions}>
            <Button variant="tonal" size="small" icon="refresh" label="Retry" onPress={onRetry} />
            <Button variant="mutedText" size="small" label="Discard" onPress={onDiscard} />
          </View>
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', gap: spacing.sm, marginTop: spacing.xs },
});
