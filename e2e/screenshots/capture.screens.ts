import { createSeededOwner, createUser, openTab, pressButton, signIn, test } from '../support';
import { startCapture, waitForElapsedSec } from '../support/capture';
import { saveOverlay, saveScreen } from './screenshot';

test('microphone denied', async ({ page }) => {
  await signIn(page, await createUser());
  await saveScreen(page, 'capture-denied', 'Capture');
});

test('recording', async ({ page }) => {
  await signIn(page, await createSeededOwner());
  // The upload never starts, so the seeded account gains no context.
  await page.route(/\/contexts$/, () => undefined);
  await startCapture(page, 'standup-two-voices', 1);
  await waitForElapsedSec(page, 6);
  await saveScreen(page, 'capture-first');
  await saveScreen(page, 'capture-recording', 'Got it');
  await pressButton(page, 'Minimize');
  await openTab(page, 'Spaces');
  await saveScreen(page, 'capture-bar');
  await saveScreen(page, 'capture-paused', /Back to Capture$/, 'Pause');
  await saveOverlay(page, 'capture-space-picker', /^Space:/);
  await saveOverlay(page, 'capture-discard', 'Discard');
  await page.context().setOffline(true);
  await saveScreen(page, 'capture-waiting-for-connection', 'Stop');
});

test('recovery', async ({ page }) => {
  await signIn(page, await createUser());
  await startCapture(page, 'code-word');
  await waitForElapsedSec(page, 20);
  await page.reload();
  await page.getByRole('alertdialog').waitFor();
  await saveScreen(page, 'capture-recovered');
});
