import { expect, type Page } from '@playwright/test';

import { pressButton } from './app';

/** The preview's recorder delivers this many seconds of audio per second. */
export const AUDIO_SPEED = 10;

export async function startCapture(page: Page, sampleName: string, audioSpeed = AUDIO_SPEED) {
  await page.getByRole('combobox', { name: 'Preview audio source' }).selectOption(sampleName);
  await page.evaluate(`localStorage.setItem('preview.audioSpeed', '${audioSpeed}')`);
  await pressButton(page, 'Capture');
  await expect(page.getByRole('button', { name: 'Pause' })).toBeVisible();
}

export async function readElapsedSec(page: Page) {
  const [minutes, seconds] = (await page.getByRole('timer').innerText()).split(':');
  return Number(minutes) * 60 + Number(seconds);
}

export function waitForElapsedSec(page: Page, minimumSec: number) {
  return expect
    .poll(() => readElapsedSec(page), { intervals: [100] })
    .toBeGreaterThanOrEqual(minimumSec);
}
