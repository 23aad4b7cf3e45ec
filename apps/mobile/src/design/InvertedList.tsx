import { useIsFocused } from '@react-navigation/native';
import {
  useEffect,
  useImperativeHandle,
  useRef,
  useState,
  type ReactElement,
  type Ref,
} from 'react';
import {
  FlatList,
  StyleSheet,
  View,
  type ListRenderItem,
  type NativeScrollEvent,
  type NativeSyntheticEvent,
} from 'react-native';

import { Button } from './Button';
import { useReducedMotion } from './motion';
import { Spinner } from './Spinner';
import { spacing } from './tokens';
import { useDeferredItems } from './useDeferredItems';

const AT_NEWEST_MAX_OFFSET = 48;

export interface InvertedListHandle {
  scrollToNewest: () => void;
  /** Scrolls to the top of the newest item when it is taller than the list. */
  scrollToNewestTop: (itemHeight: number) => void;
}

interface InvertedListProps<Item> {
  /** Newest first. */
  items: Item[];
  getKey: (item: Item) => string;
  renderItem: ListRenderItem<Item>;
  /** Names the list for screen readers. */
  label: string;
  /** Enough items to fill a tall screen in the first frame. */
  initialItemCount: number;
  hasOlder: boolean;
  isLoadingOlder: boolean;
  onLoadOlder: () => void;
  /** Whether an arriving item is deferred and counted in the "N new" pill. By default all are. */
  countsAsNew?: (item: Item) => boolean;
  onAtNewestChange?: (isAtNewest: boolean) => void;
  /** Shown below the newest item. */
  footer?: ReactElement | null;
  ref?: Ref<InvertedListHandle>;
}

/** A list, with gutters, that opens at its newest item and loads older pages on scroll-up. */
export function InvertedList<Item>({
  ref,
  onAtNewestChange,
  ...props
}: InvertedListProps<Item>): ReactElement {
  const listRef = useRef<FlatList<Item>>(null);
  const listHeight = useRef(0);
  /** Known only after `scrollToNewestTop`. */
  const newestItemHeight = useRef(0);
  const isFocused = useIsFocused();
  const isMotionReduced = useReducedMotion();
  const [isScrolledUp, setIsScrolledUp] = useState(false);
  const [isFarFromNewest, setIsFarFromNewest] = useState(false);
  const { visibleItems, deferredCount, flushItems } = useDeferredItems({
    ...props,
    shouldDefer: isScrolledUp || !isFocused,
  });
  const isAtNewest = !isScrolledUp && deferredCount === 0;

  useEffect(() => {
    onAtNewestChange?.(isAtNewest);
  }, [isAtNewest, onAtNewestChange]);

  function scrollToNewest(): void {
    flushItems();
    setIsScrolledUp(false);
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }

  function scrollToNewestTop(itemHeight: number): void {
    newestItemHeight.current = itemHeight;
    const offset = itemHeight + spacing.md - listHeight.current;
    if (offset > 0) listRef.current?.scrollToOffset({ offset, animated: !isMotionReduced });
  }

  useImperativeHandle(ref, () => ({ scrollToNewest, scrollToNewestTop }));

  function trackScroll({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>): void {
    if (!isFocused) return;
    const offset = nativeEvent.contentOffset.y;
    setIsFarFromNewest(offset > Math.max(listHeight.current, newestItemHeight.current));
    const isAboveThreshold = offset > AT_NEWEST_MAX_OFFSET;
    if (isAboveThreshold === isScrolledUp) return;
    setIsScrolledUp(isAboveThreshold);
    if (!isAboveThreshold) flushItems();
  }

  return (
    <View
      style={styles.container}
      onLayout={({ nativeEvent }) => (listHeight.current = nativeEvent.layout.height)}
    >
      <FlatList
        ref={listRef}
        inverted
        aria-label={props.label}
        data={visibleItems}
        keyExtractor={props.getKey}
        renderItem={props.renderItem}
        initialNumToRender={props.initialItemCount}
        ListHeaderComponent={props.footer}
        ListFooterComponent={
          props.hasOlder ? (
            <View style={styles.older}>{props.isLoadingOlder && <Spinner />}</View>
          ) : null
        }
        onEndReached={() => props.onLoadOlder()}
        onEndReachedThreshold={0.5}
        onScroll={trackScroll}
        scrollEventThrottle={50}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      />
      {(deferredCount > 0 || isFarFromNewest) && (
        <Button
          isFloating
          size="small"
          icon="arrow-down"
          label={deferredCount > 0 ? `${deferredCount} new` : 'Latest'}
          onPress={scrollToNewest}
          style={styles.pill}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  // The list is inverted, so `flex-end` puts a short list at the top.
  content: {
    flexGrow: 1,
    justifyContent: 'flex-end',
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.md,
  },
  older: { height: spacing.xxxl, justifyContent: 'center' },
  pill: { alignSelf: 'center', bottom: spacing.sm, position: 'absolute' },
});
