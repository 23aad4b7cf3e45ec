import { useScrollToTop } from '@react-navigation/native';
import { useRef, type ReactElement } from 'react';
import { SectionList, StyleSheet, View } from 'react-native';

import { PanelItem } from './Panel';
import { useScrollInset } from './Screen';
import { SectionLabel } from './SectionLabel';
import { Spinner } from './Spinner';
import { spacing, type ColorName } from './tokens';
import { useRefreshControl } from './useRefreshControl';

export interface PanelSection<Item> {
  key: string;
  title?: string;
  titleColor?: ColorName;
  data: readonly Item[];
}

interface PanelListProps<Item> {
  sections: readonly PanelSection<Item>[];
  getKey: (item: Item) => string;
  renderRow: (item: Item) => ReactElement;
  onRefresh: () => unknown;
  onEndReached?: () => void;
  isLoadingMore?: boolean;
  header?: ReactElement;
  footer?: ReactElement;
  /** Space below the last row, to clear a floating control. */
  bottomPadding?: number;
}

/** A virtualized list, with gutters and pull to refresh, that draws each section as one panel. */
export function PanelList<Item>({
  sections,
  getKey,
  renderRow,
  onRefresh,
  onEndReached,
  isLoadingMore = false,
  header,
  footer,
  bottomPadding = spacing.xl,
}: PanelListProps<Item>): ReactElement {
  const refreshControl = useRefreshControl(onRefresh);
  const paddingBottom = useScrollInset() + bottomPadding;
  const listRef = useRef<SectionList<Item, PanelSection<Item>>>(null);
  useScrollToTop(listRef);
  return (
    <SectionList<Item, PanelSection<Item>>
      ref={listRef}
      sections={sections}
      keyExtractor={getKey}
      renderSectionHeader={({ section: { title, titleColor } }) =>
        title ? <SectionLabel title={title} color={titleColor} /> : <View style={styles.gap} />
      }
      renderItem={({ item, index, section }) => (
        <PanelItem isFirst={index === 0} isLast={index === section.data.length - 1}>
          {renderRow(item)}
        </PanelItem>
      )}
      ListHeaderComponent={header}
      ListFooterComponent={isLoadingMore ? <Spinner style={styles.spinner} /> : footer}
      refreshControl={refreshControl}
      onEndReached={onEndReached}
      initialNumToRender={20}
      stickySectionHeadersEnabled={false}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.content, { paddingBottom }]}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.gutter },
  gap: { height: spacing.md },
  spinner: { paddingTop: spacing.lg },
});
