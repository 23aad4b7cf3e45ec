import { createReadyContext, expect, pressButtons, signIn, test } from './support';
import { createTeam } from './support/teams';

test('acceptance 10: a context on a shared topic is sent only after approval', async ({
  page,
  openSecondDevice,
}) => {
  const { maya, theo, workspaceId } = await createTeam();
  const theoPage = await openSecondDevice(theo);
  await pressButtons(theoPage, 'Approvals and Inbox');
  await signIn(page, maya);
  await pressButtons(page, 'Approvals and Inbox', 'Topic shares');
  await page.getByRole('button', { name: 'Share a topic' }).first().click();
  await page.getByRole('textbox', { name: 'Topic' }).fill('Acme');
  await page.getByRole('checkbox', { name: 'Theo Lind' }).click();
  await pressButtons(page, 'Share topic', 'Back');

  const context = await createReadyContext(maya, { sampleName: 'price', workspaceId });
  await maya.api.patch(`/contexts/${context.id}`, { title: 'Pricing call', topicTags: ['Acme'] });

  await expect(page.getByRole('button', { name: 'Pricing call' })).toBeVisible();
  await theoPage.getByRole('tab', { name: 'Inbox' }).click();
  await expect(theoPage.getByText('Your Inbox is empty')).toBeVisible();

  await pressButtons(page, 'Approve');

  await pressButtons(theoPage, /^Pricing call, From Maya Okafor.*unread$/);
  await expect(theoPage.getByText('Shared by Maya Okafor')).toBeVisible();
});

test('revoking a share clears the screen on which the recipient is reading it', async ({
  page,
  openSecondDevice,
}) => {
  const { maya, theo, workspaceId } = await createTeam();
  const context = await createReadyContext(maya, { sampleName: 'price', workspaceId });
  await maya.api.patch(`/contexts/${context.id}`, { title: 'Pricing call' });
  await maya.api.post(`/contexts/${context.id}/shares`, { recipientId: theo.id });
  const theoPage = await openSecondDevice(theo);
  await pressButtons(theoPage, /^Pricing call/);
  await theoPage.getByText('Shared by Maya Okafor').waitFor();
  await signIn(page, maya);

  await pressButtons(
    page,
    /^Pricing call/,
    'Share',
    /^Share topic/,
    'Revoke for Theo Lind',
    'Revoke'
  );

  await expect(theoPage.getByRole('heading', { name: 'No longer available' })).toBeVisible();
  await expect(theoPage.getByRole('heading', { name: 'Pricing call' })).toBeHidden();
});
