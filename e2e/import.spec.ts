import type { Page } from '@playwright/test';

import { createUser, expect, PROCESSING_TIMEOUT_MS, signIn, test } from './support';

const COMMITMENT_TEXT = "I'll send the revised quote by Friday.";

async function importTranscript(page: Page, lines: string[]) {
  await signIn(page, await createUser());
  await page.getByRole('button', { name: 'Import' }).click();
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: 'Choose a file' }).click();
  const buffer = Buffer.from(lines.join('\r\n'));
  await (await fileChooser).setFiles({ name: 'Réunion 1.TXT', mimeType: 'text/plain', buffer });
  await page.getByRole('tab', { name: 'Transcript' }).waitFor({ timeout: PROCESSING_TIMEOUT_MS });
}

test('an imported transcript opens with its commitment', async ({ page }) => {
  await importTranscript(page, ['Dana: We need a new price.', `Ben: ${COMMITMENT_TEXT}`]);

  await expect(page.getByRole('checkbox', { name: 'Send the revised quote' })).toBeVisible();
});

test('a citation of segment 2,900 of 3,000 is in view, below the header', async ({ page }) => {
  const lines = Array.from({ length: 3000 }, (_, index) => {
    const speaker = index % 3 === 0 ? 'Dana' : 'Ben';
    return `${speaker}: ${'It rained today. '.repeat(1 + ((index * 7) % 9))}`;
  });
  lines[2900] = `Ben: ${COMMITMENT_TEXT}`;
  await importTranscript(page, lines);

  await page.getByRole('button', { name: 'Options for Send the revised quote' }).click();
  await page.getByRole('button', { name: 'Show the source line', exact: true }).click();

  // The list clips its rows, so a row under the header would have a lower ratio.
  await expect(page.getByLabel(`Cited line: ${COMMITMENT_TEXT}`)).toBeInViewport({ ratio: 1 });
  expect(await page.getByText('It rained today.').count()).toBeLessThan(100);
});
