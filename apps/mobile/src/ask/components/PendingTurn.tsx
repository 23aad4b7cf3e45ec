import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { describeError } from '../../api/errorMessages';
import { Button, InlineError, radii, Skeleton, SkeletonBlock, spacing } from '../../design';
import type { PendingQuestion } from '../useAskSession';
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

export function AnswerSkeleton({ hasGutter = false }: { hasGutter?: boolean }): ReactElement {
  return (
    <Skeleton style={[styles.skeleton, hasGutter && styles.gutter]}>
      <SkeletonBlock width="92%" />
      <SkeletonBlock width="58%" />
      <SkeletonBlock height={72} radius={radii.md} />
      <SkeletonBlock width={148} height={32} radius={radii.pill} />
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', gap: spacing.sm, marginTop: spacing.xs },
  skeleton: { gap: spacing.md, paddingVertical: spacing.xs },
  gutter: { margin: spacing.gutter },
});
