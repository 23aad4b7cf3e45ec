import { randomUUID } from 'node:crypto';

import { createReadyContext, createUser, openTab, pressButton, signIn, test } from '../support';
import { returnHome } from '../support/screens';
import { saveOverlay, saveScreen, saveVariants } from './screenshot';

const SILENCE_BYTES = 320_000;

const UNFINISHED_CONTEXTS = [
  { status: 'processing', chunkCount: 4, processedChunkCount: 3 },
  { status: 'failed', failureReason: 'transcription_failed' },
  { status: 'uploading', canFinishPartially: true },
];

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
    await returnHome(page);
    await page.route(`**/contexts/${context.id}`, route => route.fulfill({ json: context }));
    await page.getByRole('button', { name: context.title }).nth(index).click();
    await saveVariants(page, `unfinished-${context.status}`);
  }
  await saveScreen(page, 'unfinished-partial-finish', 'Finish with what arrived');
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
  await openTab(page, 'Transcript');
  await saveScreen(page, 'transcript-no-speech');
  await user.api.delete(`/contexts/${id}`);
  await page.getByText('No longer available').waitFor();
  await saveScreen(page, 'context-deleted');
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
  await saveOverlay(page, 'speakers-own-menu', /You.*\d$/);
  await saveScreen(page, 'speakers-playback', 'Play');
});
