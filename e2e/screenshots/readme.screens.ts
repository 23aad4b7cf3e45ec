import path from 'node:path';

import type { Page } from '@playwright/test';
import sharp from 'sharp';

import { createSeededOwner, openTab, pressButton, pressButtons, signIn, test } from '../support';
import { startCapture, waitForElapsedSec } from '../support/capture';
import { returnHome } from '../support/screens';
import { takeScreenshot, waitUntilLoaded } from './screenshot';

const IMAGE_DIRECTORY = path.resolve(__dirname, '../../docs/images');

const ROW_STYLES = `
  main { display: flex; gap: 24px; width: max-content; padding: 1px; }
  img { width: 390px; border-radius: 44px; outline: 1px solid #8886; }
`;

test.beforeEach(async ({ page }) => signIn(page, await createSeededOwner()));

test('light', async ({ page }) => {
  const home = await takeLoadedScreenshot(page);
  await pressButton(page, /^Acme.*Sales call/);
  const summary = await takeLoadedScreenshot(page);
  await pressButtons(page, 'Back', /^Search or ask/);
  const ask = await takeLoadedScreenshot(page);
  await returnHome(page);
  await page.route(/\/contexts$/, () => undefined);
  await startCapture(page, 'standup-two-voices', 1);
  await pressButtons(page, 'Got it', /^Space:/, 'Acme');
  await waitForElapsedSec(page, 12);
  const capture = await takeLoadedScreenshot(page);

  await saveImageRow(page, 'screens-light.png', [home, capture, summary, ask]);
});

test('dark', async ({ page }) => {
  await page.emulateMedia({ colorScheme: 'dark' });
  await openTab(page, 'To-dos');
  const todos = await takeLoadedScreenshot(page);
  await openTab(page, 'Conversations');
  await pressButton(page, /^Theo Lind/);
  const chat = await takeLoadedScreenshot(page);
  await returnHome(page);
  await pressButton(page, /^Approvals and Inbox/);
  const approvals = await takeLoadedScreenshot(page);
  await pressButtons(page, 'Back', /^Acme.*Sales call/);
  await page
    .getByRole('button', { name: /^Show the source line/ })
    .nth(3)
    .click();
  const transcript = await takeLoadedScreenshot(page);

  await saveImageRow(page, 'screens-dark.png', [todos, transcript, chat, approvals]);
});

async function takeLoadedScreenshot(page: Page) {
  await waitUntilLoaded(page);
  return takeScreenshot(page);
}

async function saveImageRow(page: Page, fileName: string, images: Buffer[]) {
  const tags = images.map(image => `<img src="data:image/png;base64,${image.toString('base64')}">`);
  const rowPage = await page.context().newPage();
  await rowPage.setContent(`<style>${ROW_STYLES}</style><main>${tags.join('')}</main>`);
  const row = await rowPage.getByRole('main').screenshot({ omitBackground: true });
  await sharp(row).png({ palette: true, dither: 0 }).toFile(path.join(IMAGE_DIRECTORY, fileName));
}
