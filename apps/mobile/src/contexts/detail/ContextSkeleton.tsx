import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { radii, Skeleton, SkeletonBlock, spacing } from '../../design';

export function ContextSkeleton(): ReactElement {
  return (
    <Skeleton style={styles.screen}>
      <SkeletonBlock width="75%" height={28} />
      <SkeletonBlock width="55%" />
      <SkeletonBlock height={40} radius={radii.md} />
      <SectionBlocks />
      <SectionBlocks />
    </Skeleton>
  );
}

export function SummarySkeleton(): ReactElement {
  return (
    <Skeleton>
      <SectionBlocks />
      <SectionBlocks />
    </Skeleton>
  );
}

function SectionBlocks(): ReactElement {
  return (
    <View style={styles.section}>
      <SkeletonBlock width="30%" height={18} />
      <SkeletonBlock width="92%" />
      <SkeletonBlock width="78%" />
      <SkeletonBlock width="85%" />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { gap: spacing.md, paddingHorizontal: spacing.gutter },
  section: { gap: spacing.md, paddingVertical: spacing.md },
});
