import { createSeededOwner, openTab, signIn, test } from '../support';
import { saveOverlay, saveScreen } from './screenshot';

test('todos', async ({ page }) => {
  await signIn(page, await createSeededOwner());
  await openTab(page, 'To-dos');
  await saveScreen(page, 'todos-menu', /^Options for/);
  await saveScreen(page, 'todos-due-date', /due date$/);
  await saveOverlay(page, 'todos-calendar', 'Pick a date');
  await saveOverlay(page, 'todos-edit', /^Options for/, 'Edit');
  await saveOverlay(page, 'todos-remove', /^Options for/, 'Remove');
  await page.getByRole('switch', { name: 'Show done' }).click();
  await page.getByRole('checkbox').last().click();
  await saveScreen(page, 'todos-completed');
  await openTab(page, 'Team');
  await saveScreen(page, 'todos-team-expanded', /^Theo Lind/);
  await page.context().setOffline(true);
  await saveScreen(page, 'todos-team-failed', /^Jonas/);
});
