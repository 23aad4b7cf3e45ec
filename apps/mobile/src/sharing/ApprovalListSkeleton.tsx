import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Panel, radii, ROW_PADDING, Skeleton, SkeletonBlock, spacing } from '../design';

const TITLE_WIDTHS = ['62%', '46%'] as const;

export function ApprovalListSkeleton(): ReactElement {
  return (
    <Skeleton style={styles.list}>
      <SkeletonBlock width="60%" />
      {TITLE_WIDTHS.map(titleWidth => (
        <Panel key={titleWidth} hasDividers={false} style={styles.card}>
          <View style={styles.row}>
            <SkeletonBlock width={44} height={44} radius={radii.lg} />
            <SkeletonBlock width={titleWidth} />
          </View>
          <SkeletonBlock width="40%" />
          <SkeletonBlock width="80%" height={10} />
          <SkeletonBlock height={44} radius={radii.pill} />
        </Panel>
      ))}
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.md, paddingHorizontal: spacing.gutter, paddingTop: spacing.md },
  card: { gap: spacing.xl, padding: ROW_PADDING },
  row: { alignItems: 'center', flexDirection: 'row', gap: spacing.md },
});
