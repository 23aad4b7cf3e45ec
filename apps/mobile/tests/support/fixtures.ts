import type { ContextListItem, User, Workspace } from '../../src/api/api.generated';

/** The fake clock's time, a Wednesday. */
export const NOW = '2027-01-13T12:00:00.000Z';
export const SESSION_TOKEN = 'session-token';

export const currentUser: User = {
  id: 'user-maya',
  handle: 'maya',
  displayName: 'Maya Okafor',
  avatarColor: 'violet',
  createdAt: NOW,
};

export const otherUser: User = {
  id: 'user-theo',
  handle: 'theo',
  displayName: 'Theo Lind',
  avatarColor: 'blue',
  createdAt: NOW,
};

export const personalWorkspace: Workspace = {
  id: 'workspace-personal',
  name: 'Personal',
  ownerId: currentUser.id,
  isPersonal: true,
  memberCount: 1,
  createdAt: NOW,
};

export const teamWorkspace: Workspace = {
  ...personalWorkspace,
  id: 'workspace-northwind',
  name: 'Northwind',
  isPersonal: false,
  memberCount: 1,
};

export function createPage<Item>(items: Item[], nextCursor: string | null = null) {
  return { items, nextCursor };
}

export function createContextListItem(overrides: Partial<ContextListItem> = {}): ContextListItem {
  return {
    id: 'context-1',
    workspaceId: teamWorkspace.id,
    spaceId: null,
    ownerId: currentUser.id,
    title: 'Acme renewal pricing',
    type: 'sales_call',
    status: 'ready',
    failureReason: null,
    startedAt: '2027-01-13T10:30:00.000Z',
    timeZone: 'UTC',
    durationSec: 42 * 60,
    topicTags: [],
    isPrivate: false,
    chunkCount: 42,
    receivedChunkCount: 42,
    processedChunkCount: 42,
    ...overrides,
  };
}
