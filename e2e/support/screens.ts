import { expect, type Page } from '@playwright/test';

import { openTab, pressButton, pressButtons } from './app';

export interface DataScreen {
  name: string;
  /** Matches the request for the screen's content. */
  requestPattern: RegExp;
  /** Navigates from Home. */
  open: (page: Page) => Promise<void>;
}

/** The screens that an account without data can open. */
export const LIST_SCREENS: DataScreen[] = [
  { name: 'home', requestPattern: /\/contexts\?/, open: page => openTab(page, 'Home') },
  { name: 'spaces', requestPattern: /\/spaces\?/, open: page => openTab(page, 'Spaces') },
  { name: 'todos-mine', requestPattern: /\/todos\?/, open: page => openTab(page, 'To-dos') },
  {
    name: 'todos-team',
    requestPattern: /\/team-todos\/members/,
    async open(page) {
      await openTab(page, 'To-dos');
      await openTab(page, 'Team');
    },
  },
  { name: 'chats', requestPattern: /\/chats\?/, open: page => openTab(page, 'Conversations') },
  { name: 'ask', requestPattern: /\/ask-turns/, open: page => pressButton(page, /^Search or ask/) },
  {
    name: 'approvals',
    requestPattern: /\/share-requests/,
    open: page => openSharing(page, 'Approvals'),
  },
  { name: 'inbox', requestPattern: /\/inbox/, open: page => openSharing(page, 'Inbox') },
  {
    name: 'topic-shares',
    requestPattern: /\/topic-shares/,
    open: page => pressButtons(page, 'Settings', 'Topic shares'),
  },
  {
    name: 'move-contexts',
    requestPattern: /isOwned/,
    open: page => pressButtons(page, 'Settings', 'Move contexts'),
  },
  {
    name: 'workspace-settings',
    requestPattern: /\/workspaces\/[^/]+\/members\?/,
    open: page => pressButtons(page, 'Settings', 'Workspace settings'),
  },
];

/** Every screen that shows server data. A detail screen opens the first row of its list. */
export const DATA_SCREENS: DataScreen[] = [
  ...LIST_SCREENS,
  { name: 'summary', requestPattern: /\/contexts\/[\w-]+$/, open: openFirstContext },
  {
    name: 'transcript',
    requestPattern: /\/segments/,
    async open(page) {
      await openFirstContext(page);
      await openTab(page, 'Transcript');
    },
  },
  {
    name: 'space',
    requestPattern: /\bspaceId/,
    async open(page) {
      await openTab(page, 'Spaces');
      await pressButton(page, /, \d+ contexts? ·/);
    },
  },
  {
    name: 'chat',
    requestPattern: /\/messages/,
    async open(page) {
      await openTab(page, 'Conversations');
      await pressButton(page, /, (\d+:\d+|\w+day)$/);
    },
  },
];

export async function returnHome(page: Page) {
  const homeTab = page.getByRole('tab', { name: 'Home' });
  const backButton = page.getByRole('button', { name: 'Back', exact: true });
  await expect(async () => {
    if (await backButton.isVisible()) await backButton.click();
    expect(await homeTab.isVisible()).toBe(true);
  }).toPass({ intervals: [0] });
  await homeTab.click();
}

function openFirstContext(page: Page) {
  return pressButton(page, /, \d+:\d+ · /);
}

async function openSharing(page: Page, tabName: string) {
  await pressButton(page, /^Approvals and Inbox/);
  await openTab(page, tabName);
}
