import type { FakeRequest } from './fakeServer';
import { createPage } from './fixtures';

/** A handler that serves `items` in pages. The cursor is the index of a page's first item. */
export function createPagedHandler<Item>(items: Item[]) {
  return ({ query }: FakeRequest) => {
    const startIndex = Number(query.before ?? 0);
    const endIndex = startIndex + Number(query.limit);
    return createPage(
      items.slice(startIndex, endIndex),
      endIndex < items.length ? String(endIndex) : null
    );
  };
}

/** A promise that the test resolves, to hold back a response. */
export function createDeferred<Value = unknown>() {
  let resolve: (value: Value) => void = () => undefined;
  const promise = new Promise<Value>(resolvePromise => {
    resolve = resolvePromise;
  });
  return { promise, resolve };
}
