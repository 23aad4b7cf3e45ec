import { createReadyContext, createUser, expect, signIn, test } from './support';

test('shows a context when the server finishes it, without a refresh', async ({ page }) => {
  const user = await createUser();
  await signIn(page, user);

  const context = await createReadyContext(user);

  await expect(page.getByRole('button', { name: `${context.title}, Standup` })).toBeVisible();
});
