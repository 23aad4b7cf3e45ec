import type { Page } from '@playwright/test';

import { createUser } from './api';

/** A new workspace, "Northwind", that Maya owns and Theo has joined. */
export async function createTeam() {
  const [maya, theo] = await Promise.all([createUser('Maya Okafor'), createUser('Theo Lind')]);
  const workspaceId: string = (await maya.api.post('/workspaces', { name: 'Northwind' })).id;
  await maya.api.post(`/workspaces/${workspaceId}/invitees`, { handle: theo.handle });
  await theo.api.post(`/workspaces/${workspaceId}/invitation/accept`);
  return { maya, theo, workspaceId };
}

export function getSwitcher(page: Page) {
  return page.getByRole('button', { name: 'switch workspace' });
}
