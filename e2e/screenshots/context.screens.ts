import { randomUUID } from 'node:crypto';

import type { Page } from '@playwright/test';

import {
  createReadyContext,
  createSeededOwner,
  createUser,
  openTab,
  pressButton,
  signIn,
  test,
} from '../support';
import { returnHome } from '../support/screens';
import { saveOverlay, saveScreen, saveVariants } from './screenshot';

const SILENCE_BYTES = 320_000;

const UNFINISHED_CONTEXTS = [
  { status: 'processing', chunkCount: 4, processedChunkCount: 3 },
  { status: 'failed', failureReason: 'transcription_failed' },
  { status: 'uploading', canFinishPartially: true },
];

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
  await saveOverlay(page, 'context-add-point', 'Add a point');
  await saveScreen(page, 'context-edit-point', /single sign-on/i);
  await saveOverlay(page, 'context-remove-point', 'Remove point');
  await page.getByRole('switch', { name: 'Private' }).scrollIntoViewIfNeeded();
  await saveScreen(page, 'context-summary-end');

  await page.context().setOffline(true);
  await saveOverlay(page, 'context-change-type-failed', 'More', 'Change type', 'Meeting');
  await page.context().setOffline(false);

  await pressButton(page, 'Add a decision');
  await page.getByLabel('Text', { exact: true }).fill('Start with a two-week pilot');
  await saveOverlay(page, 'context-add-decision');
  await saveScreen(page, 'context-discard-text');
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
});

test('unidentified speakers', async ({ page }) => {
  const user = await createUser();
  const { title } = await createReadyContext(user, { sampleName: 'two-voices-no-names' });
  await signIn(page, user);
  await openTab(page, 'To-dos');
  await saveScreen(page, 'speakers-todo-candidates');
  await saveScreen(page, 'speakers-prompt', title);
  await saveScreen(page, 'speakers-remember-voice', 'That’s me: Speaker 2');
  await openTab(page, 'Transcript');
  await saveScreen(page, 'speakers-playback', 'Play');
});

test('unfinished', async ({ page }) => {
  const user = await createUser();
  const readyContext = await createReadyContext(user, { sampleName: 'code-word' });
  const items = UNFINISHED_CONTEXTS.map(fields => ({
    ...readyContext,
    ...fields,
    id: fields.status,
    title: 'New conversation',
  }));
  await page.route(/\/contexts\?/, route => route.fulfill({ json: { items, nextCursor: null } }));
  await signIn(page, user);
  await saveScreen(page, 'unfinished-rows');

  for (const [index, context] of items.entries()) {
    await page.route(`**/contexts/${context.id}`, route => route.fulfill({ json: context }));
    await page.getByRole('button', { name: context.title }).nth(index).click();
    await saveVariants(page, `unfinished-${context.status}`);
    await returnHome(page);
  }
});

test('no speech', async ({ page }) => {
  const user = await createUser();
  const id = randomUUID();
  const startedAt = new Date().toISOString();
  await user.api.post('/contexts', {
    id,
    workspaceId: user.personalWorkspaceId,
    startedAt,
    timeZone: 'UTC',
  });
  await user.api.put(`/contexts/${id}/chunks/0`, new Uint8Array(SILENCE_BYTES));
  await user.api.post(`/contexts/${id}/finish`, { chunkCount: 1 });
  await signIn(page, user);
  await saveScreen(page, 'context-no-speech', /^No speech heard/);
  await user.api.delete(`/contexts/${id}`);
  await page.getByText('No longer available').waitFor();
  await saveScreen(page, 'context-deleted');
});

test('received', async ({ page }) => {
  await signIn(page, await createSeededOwner());
  await pressButton(page, /^Approvals and Inbox/);
  await openTab(page, 'Inbox');
  await saveScreen(page, 'context-received', /From Priya/);
});

test('todos', async ({ page }) => {
  await signIn(page, await createSeededOwner());
  await openTab(page, 'To-dos');
  await saveScreen(page, 'todos-menu', /^Options for/);
  await saveScreen(page, 'todos-due-date', /due date$/);
  await saveOverlay(page, 'todos-calendar', 'Pick a date');
  await page.getByRole('switch', { name: 'Show done' }).click();
  await page.getByRole('checkbox').last().click();
  await saveScreen(page, 'todos-completed');
  await openTab(page, 'Team');
  await saveScreen(page, 'todos-team-expanded', /^Theo Lind/);
});

test('import', async ({ page }) => {
  await signIn(page, await createUser());
  await saveScreen(page, 'import', 'Import');
  page.on('filechooser', chooser =>
    chooser.setFiles({ name: 'Board call.wav', mimeType: 'audio/wav', buffer: Buffer.alloc(0) })
  );
  await pressButton(page, 'Choose a file');
  await page.getByRole('alert').waitFor();
  await saveScreen(page, 'import-refused');
  await page.route(/\/contexts\/import/, () => undefined);
  await saveScreen(page, 'import-uploading', 'Choose a file');
});

async function openSalesCall(page: Page) {
  await signIn(page, await createSeededOwner());
  await pressButton(page, /^Acme.*Sales call/);
}
