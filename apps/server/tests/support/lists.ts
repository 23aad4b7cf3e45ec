import type { TestUser } from './users.js';

/** Follows `nextCursor` to the end of a list, and returns the items of each page. */
export async function listAllPages(user: TestUser, path: string) {
  const pages = [];
  let before: string | undefined;
  do {
    const { body } = await user.api.get(path).query({ before }).expect(200);
    pages.push(body.items);
    before = body.nextCursor;
  } while (before);
  return pages;
}
