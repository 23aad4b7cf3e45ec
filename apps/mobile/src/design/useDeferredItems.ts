import { useMemo, useState } from 'react';

interface DeferredItemsOptions<Item> {
  /** Newest first. */
  items: Item[];
  getKey: (item: Item) => string;
  countsAsNew?: (item: Item) => boolean;
  shouldDefer: boolean;
}

interface DeferredItems<Item> {
  visibleItems: Item[];
  deferredCount: number;
  flushItems: () => void;
}

/** Omits the items that arrive while `shouldDefer`, which keeps the scroll position. */
export function useDeferredItems<Item>({
  items,
  getKey,
  countsAsNew,
  shouldDefer,
}: DeferredItemsOptions<Item>): DeferredItems<Item> {
  const [knownKeys, setKnownKeys] = useState<Set<string> | null>(null);

  const visibleItems = useMemo(() => {
    if (knownKeys === null) return items;
    // Unknown items after the oldest known one belong to an older page.
    const isKnown = items.map(item => knownKeys.has(getKey(item)));
    const oldestKnownIndex = isKnown.lastIndexOf(true);
    return items.filter(
      (item, index) => index > oldestKnownIndex || isKnown[index] || countsAsNew?.(item) === false
    );
  }, [countsAsNew, getKey, items, knownKeys]);
  const deferredCount = items.length - visibleItems.length;

  if (shouldDefer && knownKeys === null) setKnownKeys(new Set(items.map(getKey)));
  if (!shouldDefer && knownKeys !== null && deferredCount === 0) setKnownKeys(null);

  return { visibleItems, deferredCount, flushItems: () => setKnownKeys(null) };
}
