import { useMemo, useState } from 'react';

interface HeldItemsOptions<Item> {
  /** Newest first. */
  items: Item[];
  getKey: (item: Item) => string;
  countsAsNew?: (item: Item) => boolean;
  shouldHold: boolean;
}

interface HeldItems<Item> {
  visibleItems: Item[];
  heldCount: number;
  releaseItems: () => void;
}

/** Withholds the items that arrive while `shouldHold`, so that they cannot move the reader. */
export function useHeldItems<Item>({
  items,
  getKey,
  countsAsNew,
  shouldHold,
}: HeldItemsOptions<Item>): HeldItems<Item> {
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
  const heldCount = items.length - visibleItems.length;

  if (shouldHold && knownKeys === null) setKnownKeys(new Set(items.map(getKey)));
  if (!shouldHold && knownKeys !== null && heldCount === 0) setKnownKeys(null);

  return { visibleItems, heldCount, releaseItems: () => setKnownKeys(null) };
}
