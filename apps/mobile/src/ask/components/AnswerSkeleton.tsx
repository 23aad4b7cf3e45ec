import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { radii, Skeleton, SkeletonBlock, spacing } from '../../design';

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
  skeleton: { gap: spacing.md, paddingVertical: spacing.xs },
  gutter: { margin: spacing.gutter },
});
