import {
  createSeededOwner,
  createUser,
  openTab,
  pressButton,
  pressButtons,
  signIn,
  test,
} from '../support';
import {
  setAudioSpeed,
  startCapture,
  waitForElapsedSec,
  waitForWrittenSec,
} from '../support/capture';
import { saveOverlay, saveScreen, saveVariants } from './screenshot';

const WAV_HEADER_BYTES = 44;
const CREATE_CONTEXT_PATTERN = /\/contexts$/;

test('start failures', async ({ page }) => {
  await signIn(page, await createUser());
  await page.goto('/#capture');
  await saveScreen(page, 'capture-from-link', 'Got it');
  await saveScreen(page, 'capture-denied', 'Start recording');

  await page.getByRole('combobox').selectOption('code-word');
  await page.route('**/*.wav', route => route.abort());
  await saveScreen(page, 'capture-microphone-busy', 'Try again');

  await page.evaluate('navigator.storage.getDirectory = undefined');
  await saveScreen(page, 'capture-no-storage', 'Try again');
});

test('recording', async ({ page }) => {
  await signIn(page, await createSeededOwner());
  // The upload never starts, so the seeded account gains no context.
  await page.route(CREATE_CONTEXT_PATTERN, () => undefined);
  await startCapture(page, 'standup-two-voices', 1);
  await waitForElapsedSec(page, 6);
  await saveScreen(page, 'capture-first');
  await saveScreen(page, 'capture-recording', 'Got it');
  await saveScreen(page, 'capture-bar', 'Minimize');
  await openTab(page, 'Spaces');
  await saveScreen(page, 'capture-bar-paused', 'Pause');
  await saveScreen(page, 'capture-paused', /Back to Capture$/);
  await saveOverlay(page, 'capture-space-picker', /^Space:/);
  await saveScreen(page, 'capture-discard', 'Discard');
});

test('warnings', async ({ page }) => {
  await signIn(page, await createUser());
  await page.route('**/*.wav', async route => {
    const wav = await (await route.fetch()).body();
    await route.fulfill({ body: wav.fill(0, WAV_HEADER_BYTES) });
  });
  await startCapture(page, 'standup-two-voices', 1);
  await page.getByRole('alert').waitFor();
  await saveScreen(page, 'capture-no-sound');

  await setAudioSpeed(page, 0);
  await page.getByText('Microphone interrupted').waitFor();
  await saveScreen(page, 'capture-interrupted');
  await saveScreen(page, 'capture-bar-interrupted', 'Minimize');
});

test('outcomes', async ({ page }) => {
  await signIn(page, await createUser());
  await startCapture(page, 'code-word', 0.1);
  await saveScreen(page, 'capture-too-short', 'Stop');

  await startCapture(page, 'code-word');
  await waitForWrittenSec(page, 10);
  await page.reload();
  await page.getByRole('alertdialog').waitFor();
  await saveScreen(page, 'capture-recovered');
});

test('full storage', async ({ page }) => {
  await signIn(page, await createUser());
  await startCapture(page, 'code-word');
  await waitForWrittenSec(page, 10);
  await page.evaluate('FileSystemFileHandle.prototype.createWritable = undefined');
  await page.getByRole('alertdialog').waitFor();
  await saveScreen(page, 'capture-storage-full');
});

test('duration limit', async ({ page }) => {
  await signIn(page, await createUser());
  await page.route(CREATE_CONTEXT_PATTERN, () => undefined);
  await startCapture(page, 'code-word', 100);
  await page.getByRole('alert').getByText('Nearly 4 hours').waitFor({ timeout: 400_000 });
  await setAudioSpeed(page, 1);
  await saveScreen(page, 'capture-limit-near');

  await setAudioSpeed(page, 100);
  await page.getByRole('alertdialog').waitFor({ timeout: 60_000 });
  await saveVariants(page, 'capture-limit-reached');
});

test('notifications denied', async ({ page }) => {
  await signIn(page, await createUser());
  await page.evaluate(
    "void Object.defineProperty(Notification, 'permission', { value: 'denied' })"
  );
  await pressButtons(page, 'Settings', 'Capture shortcuts');
  await page.getByRole('switch', { name: 'Start from a notification' }).click();
  await page.getByText('Notifications are off').waitFor();
  await saveScreen(page, 'capture-notifications-denied');
});

test('render failure', async ({ page }) => {
  await signIn(page, await createUser());
  await startCapture(page, 'code-word');
  // An uploaded chunk refetches Home's list, which throws on an invalid timestamp.
  const items = [{ id: 'invalid', startedAt: 'invalid' }];
  await page.route(/\/contexts\?/, route => route.fulfill({ json: { items, nextCursor: null } }));
  await waitForElapsedSec(page, 60);
  await page.getByText('Something went wrong').waitFor();
  await saveScreen(page, 'capture-render-failure');
});

test('pending uploads', async ({ page }) => {
  await signIn(page, await createUser());
  await startCapture(page, 'code-word');
  await page.context().setOffline(true);
  await waitForElapsedSec(page, 20);
  await saveScreen(page, 'upload-waiting', 'Stop');
  await saveOverlay(page, 'upload-delete', 'Delete');
  await saveScreen(page, 'upload-waiting-row', 'Back');

  await page.route(CREATE_CONTEXT_PATTERN, route => route.fulfill({ status: 413, json: {} }));
  await page.context().setOffline(false);
  await page.getByRole('button', { name: 'Retry' }).waitFor();
  await saveScreen(page, 'upload-rejected-row');
  await saveScreen(page, 'upload-rejected', /^New conversation/);

  const json = { error: { code: 'workspace_not_found' } };
  await page.route(CREATE_CONTEXT_PATTERN, route => route.fulfill({ status: 404, json }));
  await saveScreen(page, 'upload-workspace-unavailable', 'Retry');

  await page.route(CREATE_CONTEXT_PATTERN, () => undefined);
  await pressButton(page, 'Move to Personal');
  await saveVariants(page, 'upload-progress');
});
