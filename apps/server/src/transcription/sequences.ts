/** Returns the index of the first largest value, or -1 when `values` is empty. */
export function findMaxIndex(values: number[]): number {
  return values.reduce(
    (maxIndex, value, index) => (maxIndex < 0 || value > values[maxIndex]! ? index : maxIndex),
    -1
  );
}

export function sumValues(values: number[]): number {
  return values.reduce((sum, value) => sum + value, 0);
}

/** Splits `items` into runs. An item joins the current run when `continuesRun` returns true. */
export function groupConsecutive<Item>(
  items: Item[],
  continuesRun: (previous: Item, item: Item, run: Item[]) => boolean
): Item[][] {
  const runs: Item[][] = [];
  for (const item of items) {
    const run = runs.at(-1);
    if (run && continuesRun(run.at(-1)!, item, run)) run.push(item);
    else runs.push([item]);
  }
  return runs;
}

/** Calls `transform` for each pair of adjacent items. */
export function mapAdjacentPairs<Item, Result>(
  items: Item[],
  transform: (previous: Item, next: Item, previousIndex: number) => Result
): Result[] {
  return items.slice(1).map((next, index) => transform(items[index]!, next, index));
}
