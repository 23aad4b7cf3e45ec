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

/** A promise that the test settles, to delay a response. */
export function createDeferred<Value = unknown>() {
  let resolve: (value: Value) => void = () => undefined;
  let reject: (reason: unknown) => void = () => undefined;
  const promise = new Promise<Value>((resolvePromise, rejectPromise) => {
    resolve = resolvePromise;
    reject = rejectPromise;
  });
  return { promise, resolve, reject };
}
