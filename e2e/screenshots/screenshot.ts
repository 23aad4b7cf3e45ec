import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';

import type { Page } from '@playwright/test';

import { expect, pressButtons } from '../support';

const OUTPUT_DIRECTORY = path.resolve(__dirname, '../../screenshots');

/** Time for lists to measure their rows after a resize. */
const LAYOUT_DELAY_MS = 150;

const KEYBOARD_HEIGHT = 280;

/** Each differs from the previous one in one setting, and the last restores the defaults. */
const VARIANTS = [
  { width: 390, height: 844, colorScheme: 'dark' },
  { width: 320, height: 640, colorScheme: 'dark' },
  { width: 320, height: 640, colorScheme: 'light' },
  { width: 390, height: 844, colorScheme: 'light' },
] as const;

/** Returns a PNG of the app, without the preview's audio source picker. */
export async function takeScreenshot(page: Page) {
  await page.waitForTimeout(LAYOUT_DELAY_MS);
  return page.screenshot({ style: '#status-bar select { display: none }' });
}

/** Also moves the pointer away, because a phone has no hover state. */
export async function waitUntilLoaded(page: Page) {
  await page.mouse.move(0, 0);
  await expect(page.getByRole('progressbar', { name: 'Loading' })).toHaveCount(0);
}

/** Saves the page as it is now, in both themes and at both widths. */
export async function saveVariants(page: Page, name: string, coveredHeight = 0) {
  await mkdir(OUTPUT_DIRECTORY, { recursive: true });
  for (const { width, height, colorScheme } of VARIANTS) {
    await page.setViewportSize({ width, height: height - coveredHeight });
    await page.emulateMedia({ colorScheme });
    const filePath = path.join(OUTPUT_DIRECTORY, `${name}.${width}-${colorScheme}.png`);
    await writeFile(filePath, await takeScreenshot(page));
  }
}

/** Presses the buttons in order, and saves the result once it has loaded. */
export async function saveScreen(page: Page, name: string, ...buttonNames: (string | RegExp)[]) {
  await pressButtons(page, ...buttonNames);
  await waitUntilLoaded(page);
  await saveVariants(page, name);
}

/** `saveScreen` for a sheet or dialog, which is closed afterwards. */
export async function saveOverlay(page: Page, name: string, ...buttonNames: (string | RegExp)[]) {
  await saveScreen(page, name, ...buttonNames);
  const scrim = page.getByRole('button', { name: 'Close', exact: true }).last();
  await scrim.click({ position: { x: 4, y: 4 } });
}

/** The preview has no keyboard, so this saves the page at the height that remains above one. */
export async function saveAboveKeyboard(page: Page, name: string) {
  const viewportSize = page.viewportSize();
  await waitUntilLoaded(page);
  await saveVariants(page, `keyboard-${name}`, KEYBOARD_HEIGHT);
  if (viewportSize) await page.setViewportSize(viewportSize);
}
