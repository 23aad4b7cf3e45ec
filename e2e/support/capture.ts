import { expect, type Page } from '@playwright/test';

import { pressButton } from './app';

/** The preview's recorder delivers this many seconds of audio per second. */
export const AUDIO_SPEED = 10;
const BYTES_PER_SECOND = 32_000;

export async function startCapture(page: Page, sampleName: string, audioSpeed = AUDIO_SPEED) {
  await page.getByRole('combobox', { name: 'Preview audio source' }).selectOption(sampleName);
  await setAudioSpeed(page, audioSpeed);
  await pressButton(page, 'Capture');
  await expect(page.getByRole('button', { name: 'Pause' })).toBeVisible();
}

export function setAudioSpeed(page: Page, audioSpeed: number) {
  return page.evaluate(`localStorage.setItem('preview.audioSpeed', '${audioSpeed}')`);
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

/** At `AUDIO_SPEED`, the writes to the first chunk file can lag behind the timer. */
export function waitForWrittenSec(page: Page, minimumSec: number) {
  return expect(async () => {
    const byteCount = await page.evaluate(`(async () => {
      const root = await navigator.storage.getDirectory();
      const [capture] = await Array.fromAsync((await root.getDirectoryHandle('captures')).values());
      return (await (await capture.getFileHandle('0.pcm')).getFile()).size;
    })()`);
    expect(byteCount).toBeGreaterThanOrEqual(minimumSec * BYTES_PER_SECOND);
  }).toPass({ intervals: [100] });
}
