import type { Page, Route } from '@playwright/test';

import { createSeededOwner, createUser, openTab, restartOffline, signIn, test } from '../support';
import { DATA_SCREENS, LIST_SCREENS, returnHome, type DataScreen } from '../support/screens';
import { createLongContent } from './long-content';
import { saveOverlay, saveScreen, saveVariants } from './screenshot';

test('seeded and offline', async ({ page }) => {
  await signIn(page, await createSeededOwner());
  await saveEachScreen(page, DATA_SCREENS, 'seeded');
  await restartOffline(page);
  await saveEachScreen(page, DATA_SCREENS, 'offline');
});

test('member', async ({ page }) => {
  await signIn(page, await createUser('Theo Lind', 'theo'));
  await saveEachScreen(page, LIST_SCREENS, 'member');
});

test('empty', async ({ page }) => {
  await signIn(page, await createUser('Robin Park'));
  await saveEachScreen(page, LIST_SCREENS, 'empty');
});

test('long', async ({ page }) => {
  await signIn(page, await createLongContent());
  await saveEachScreen(page, DATA_SCREENS, 'long');
  await saveOverlay(page, 'long-workspaces', /switch workspace/);
  await saveScreen(page, 'long-settings', 'Settings');
  await saveOverlay(page, 'long-share-topic', 'Topic shares', 'Share a topic');
  await saveOverlay(page, 'long-stop-sharing', /^Enterprise/, 'Stop sharing');
  await returnHome(page);
  await saveScreen(page, 'long-ask-scope', /^Search or ask/, /^Look in/);
  await saveScreen(page, 'long-ask-answer', /^Quarterly/, /\?$/);
  await returnHome(page);
  await openTab(page, 'Conversations');
  await saveOverlay(page, 'long-chat-new', 'New chat');
  await saveScreen(page, 'long-chat-details', /You: /, 'Chat details');
});

test('loading', async ({ page }) => {
  await signInWithoutCache(page);
  for (const screen of DATA_SCREENS) {
    await openWithResponse(page, screen, () => undefined);
    await saveVariants(page, `loading-${screen.name}`);
  }
});

test('error', async ({ page }) => {
  await signInWithoutCache(page);
  for (const screen of DATA_SCREENS) {
    await openWithResponse(page, screen, route => route.fulfill({ status: 500, json: {} }));
    await saveScreen(page, `error-${screen.name}`);
  }
});

async function saveEachScreen(page: Page, screens: DataScreen[], stateName: string) {
  for (const { name, open } of screens) {
    await open(page);
    await saveScreen(page, `${stateName}-${name}`);
    await returnHome(page);
  }
}

async function signInWithoutCache(page: Page) {
  await page.addInitScript(() => {
    const cacheKeys = Object.keys(localStorage).filter(key => key.startsWith('cache/'));
    cacheKeys.forEach(key => localStorage.removeItem(key));
  });
  await signIn(page, await createSeededOwner());
}

async function openWithResponse(
  page: Page,
  { requestPattern, open }: DataScreen,
  handleRoute: (route: Route) => unknown
) {
  await page.unrouteAll();
  await page.route(requestPattern, handleRoute);
  await page.reload();
  await open(page);
}
