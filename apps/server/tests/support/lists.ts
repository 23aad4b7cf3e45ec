import type { TestUser } from './users.js';

/** Returns the first page of a list. */
export async function listItems(user: TestUser, path: string, workspace?: { id: string }) {
  return (await user.api.get(path).query({ workspaceId: workspace?.id }).expect(200)).body.items;
}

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
