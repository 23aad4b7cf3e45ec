import type { Page } from '@playwright/test';

import {
  createUser,
  expect,
  openTab,
  pressButton,
  PROCESSING_TIMEOUT_MS,
  signIn,
  test,
  type TestUser,
} from './support';
import {
  AUDIO_SPEED,
  readElapsedSec,
  startCapture,
  waitForElapsedSec,
  waitForWrittenSec,
} from './support/capture';

const LONGEST_SAMPLE_SEC = 32;

let user: TestUser;

test.beforeEach(async ({ page }) => {
  user = await createUser();
  await signIn(page, user);
});

test('acceptance 2: a denied microphone shows a settings link and creates no context', async ({
  page,
}) => {
  await pressButton(page, 'Capture');

  await expect(page.getByRole('heading', { name: 'Saidso needs your microphone' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Open Settings' })).toBeVisible();
  expect(await listContexts()).toEqual([]);
});

test('acceptance 3: the timer and the audio include a minute in the background', async ({
  page,
}) => {
  await startCapture(page, 'standup-one-voice');

  await setPageHidden(page, true);
  const hiddenAtSec = await readElapsedSec(page);
  await waitForElapsedSec(page, hiddenAtSec + 60);
  await setPageHidden(page, false);
  await pressButton(page, 'Stop');

  expect((await waitForReadyContext()).durationSec).toBeGreaterThanOrEqual(hiddenAtSec + 60);
});

test('acceptance 4: the duration excludes a pause of 30 s', async ({ page }) => {
  await startCapture(page, 'standup-one-voice');
  await waitForElapsedSec(page, 6);

  await pressButton(page, 'Pause');
  const pausedAtSec = await readElapsedSec(page);
  await page.waitForTimeout(30_000 / AUDIO_SPEED);
  const resumedAtSec = await readElapsedSec(page);
  await pressButton(page, 'Resume');
  await waitForElapsedSec(page, resumedAtSec + 6);
  // A second pause holds the timer still for an exact reading.
  await pressButton(page, 'Pause');
  const stoppedAtSec = await readElapsedSec(page);
  await pressButton(page, 'Stop');

  const { durationSec } = await waitForReadyContext();
  expect(resumedAtSec).toBe(pausedAtSec);
  expect([stoppedAtSec, stoppedAtSec + 1]).toContain(durationSec);
});

for (const sampleName of ['standup-one-voice', 'standup-two-voices']) {
  test(`acceptance 5: ${sampleName} becomes a standup with the user’s todo`, async ({ page }) => {
    await startCapture(page, sampleName);
    await waitForElapsedSec(page, LONGEST_SAMPLE_SEC);

    await pressButton(page, 'Stop');

    const { title, type } = await waitForReadyContext();
    await pressButton(page, 'Back');
    await openTab(page, 'To-dos');
    expect(type).toBe('standup');
    await expect(page.getByRole('checkbox')).toHaveAccessibleName(/send the report/i);
    await page.getByRole('button', { name: /^send the report/i }).click();
    await expect(page.getByRole('tab', { name: 'Write-up' })).toBeVisible();
    await expect(page.getByRole('button', { name: title, exact: true })).toBeVisible();
  });
}

test('uploads a capture made offline after reconnecting', async ({ page, context }) => {
  await startCapture(page, 'standup-one-voice');
  await context.setOffline(true);
  await waitForElapsedSec(page, LONGEST_SAMPLE_SEC);
  await pressButton(page, 'Stop');
  await expect(page.getByRole('heading', { name: 'Waiting for connection' })).toBeVisible();

  await context.setOffline(false);

  expect((await waitForReadyContext()).type).toBe('standup');
});

test('recovers a capture after the app is killed', async ({ page }) => {
  await startCapture(page, 'standup-one-voice');
  await waitForWrittenSec(page, LONGEST_SAMPLE_SEC);

  await page.reload();

  await expect(page.getByRole('heading', { name: 'Your recording was recovered' })).toBeVisible();
  const { id } = await waitForReadyContext();
  const segments = await user.api.get(`/contexts/${id}/segments`);
  expect(segments.items[0].text).toMatch(/good morning/i);
});

/** Headless Chromium never hides a page, so this simulates the Page Visibility API. */
function setPageHidden(page: Page, isHidden: boolean) {
  return page.evaluate(`
    Object.defineProperty(document, 'hidden', { value: ${isHidden}, configurable: true });
    document.dispatchEvent(new Event('visibilitychange'));
  `);
}

async function listContexts() {
  return (await user.api.get(`/contexts?workspaceId=${user.personalWorkspaceId}`)).items;
}

async function waitForReadyContext() {
  await expect
    .poll(listContexts, { timeout: PROCESSING_TIMEOUT_MS })
    .toMatchObject([{ status: 'ready' }]);
  return (await listContexts())[0];
}
