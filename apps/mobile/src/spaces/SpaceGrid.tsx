import { useScrollToTop } from '@react-navigation/native';
import { useRef, type ReactElement } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import type { Space } from '../api/api.generated';
import { useCurrentUser } from '../auth/signedInScope';
import {
  Panel,
  radii,
  Skeleton,
  SkeletonBlock,
  spacing,
  useIsTextLarge,
  useRefreshControl,
} from '../design';
import { SpaceCard } from './SpaceCard';
import { assignSpaceColors } from './spaceColors';

const CELL_PADDING = 6;

interface SpaceGridProps {
  spaces: Space[];
  onRefresh: () => unknown;
}

/** Two columns, or one with large text. */
export function SpaceGrid({ spaces, onRefresh }: SpaceGridProps): ReactElement {
  const columnCount = useIsTextLarge() ? 1 : 2;
  const userId = useCurrentUser().id;
  const colorsById = assignSpaceColors(spaces);
  const refreshControl = useRefreshControl(onRefresh);
  const listRef = useRef<FlatList<Space>>(null);
  useScrollToTop(listRef);

  return (
    <FlatList
      key={columnCount}
      ref={listRef}
      numColumns={columnCount}
      data={sortByUse(spaces, userId)}
      renderItem={({ item }) => (
        <View style={[styles.cell, columnCount === 2 && styles.halfWidth]}>
          <SpaceCard space={item} color={colorsById.get(item.id)} />
        </View>
      )}
      refreshControl={refreshControl}
      contentContainerStyle={styles.grid}
    />
  );
}

export function SpaceGridSkeleton(): ReactElement {
  return (
    <Skeleton style={[styles.grid, styles.skeleton]}>
      {Array.from({ length: 4 }, (_, index) => (
        <View key={index} style={[styles.cell, styles.halfWidth]}>
          <Panel hasDividers={false} style={styles.skeletonCard}>
            <SkeletonBlock width={44} height={44} radius={radii.lg} />
            <SkeletonBlock width="60%" />
            <SkeletonBlock width="85%" height={10} />
          </Panel>
        </View>
      ))}
    </Skeleton>
  );
}

/** A stable sort that puts other members' Spaces without a readable context last. */
function sortByUse(spaces: Space[], userId: string): Space[] {
  const isUsed = (space: Space): boolean => space.contextCount > 0 || space.createdBy === userId;
  return [...spaces.filter(isUsed), ...spaces.filter(space => !isUsed(space))];
}

const styles = StyleSheet.create({
  grid: {
    paddingBottom: spacing.xl,
    paddingHorizontal: spacing.gutter - CELL_PADDING,
    paddingTop: CELL_PADDING,
  },
  cell: { padding: CELL_PADDING },
  halfWidth: { width: '50%' },
  skeleton: { flexDirection: 'row', flexWrap: 'wrap' },
  skeletonCard: { gap: spacing.lg, padding: spacing.lg },
});
