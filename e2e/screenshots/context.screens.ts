import type { Page } from '@playwright/test';

import { createSeededOwner, openTab, pressButton, signIn, test } from '../support';
import { saveOverlay, saveScreen } from './screenshot';

test('summary', async ({ page }) => {
  await openSalesCall(page);
  await saveScreen(page, 'context-menu', 'More');
  await saveOverlay(page, 'context-move-to-space', 'Move to Space');
  await saveOverlay(page, 'context-replace-text', 'More', 'Fix a misheard name');
  await saveScreen(page, 'context-move-to-workspace', 'More', 'Move to workspace');
  await saveOverlay(page, 'context-move-confirmation', /^Personal/);
  await saveOverlay(page, 'context-delete', 'More', 'Delete');
  await saveScreen(page, 'context-share-menu', 'Share');
  await saveOverlay(page, 'context-share-topic', /^Share topic/);
  await saveScreen(page, 'context-add-point-section', 'Add a point');
  await saveOverlay(page, 'context-add-point', 'Needs');
  await saveScreen(page, 'context-edit-point', /single sign-on/i);
  await saveOverlay(page, 'context-remove-point', 'Remove point');
  await page.getByRole('switch', { name: 'Private' }).scrollIntoViewIfNeeded();
  await saveScreen(page, 'context-summary-end');
  await saveScreen(page, 'context-commitment-menu', /^Options for/);
  await saveOverlay(page, 'context-commitment-owner', 'Change the owner');
  await saveOverlay(page, 'context-add-topic', 'Add a topic');

  await pressButton(page, 'Add a decision');
  await page.getByLabel('What was decided').fill('Start with a two-week pilot');
  await saveOverlay(page, 'context-add-decision');
  await saveScreen(page, 'context-discard-text');
});

test('failed edits', async ({ page }) => {
  await openSalesCall(page);
  await pressButton(page, /single sign-on/i);
  await page.context().setOffline(true);
  await page.getByLabel('Point', { exact: true }).fill('Single sign-on for 260 seats by April');
  await page.getByLabel('Point', { exact: true }).blur();
  await page.getByRole('alert').waitFor();
  await saveScreen(page, 'context-edit-failed');
  await saveScreen(page, 'context-change-type-failed', 'More', 'Change type', 'Meeting');
});

test('transcript', async ({ page }) => {
  await openSalesCall(page);
  await page
    .getByRole('button', { name: /^Show the source line/ })
    .nth(2)
    .click();
  await saveScreen(page, 'transcript-cited');
  await saveScreen(page, 'transcript-segment-menu', /^Cited line/);
  await saveOverlay(page, 'transcript-correct-text', 'Correct the text');
  await saveOverlay(page, 'transcript-change-speaker', /^Cited line/, 'Change the speaker');
  await saveScreen(page, 'transcript-speaker-menu', /^Dana.*\d$/);
  await saveOverlay(page, 'transcript-merge-speaker', 'Merge with another speaker');
  await saveOverlay(page, 'transcript-name-speaker', /^Dana.*\d$/, 'Rename');
  await saveOverlay(page, 'transcript-link-teammate', /^Dana.*\d$/, 'This is a teammate');
});

test('received', async ({ page }) => {
  await signIn(page, await createSeededOwner());
  await pressButton(page, /^Approvals and Inbox/);
  await openTab(page, 'Inbox');
  await saveScreen(page, 'context-received', /From Priya/);
  await page.getByRole('heading', { name: 'Topics' }).scrollIntoViewIfNeeded();
  await saveScreen(page, 'context-received-end');
});

async function openSalesCall(page: Page) {
  await signIn(page, await createSeededOwner());
  await pressButton(page, /^Acme.*Sales call/);
}
