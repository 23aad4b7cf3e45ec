import { listSegments, waitForStatus } from './contexts.js';
import type { TestUser } from './users.js';

export function createImportQuery(workspace: { id: string }, fileName: string) {
  return {
    workspaceId: workspace.id,
    fileName,
    startedAt: '2027-01-13T10:30:00Z',
    timeZone: 'UTC',
  };
}

export function importFile(user: TestUser, fileName: string, content: Buffer | string) {
  return user.api
    .post('/contexts/import')
    .query(createImportQuery(user.personalWorkspace, fileName))
    .type('application/octet-stream')
    .send(Buffer.from(content));
}

export async function importReadyContext(
  user: TestUser,
  fileName: string,
  content: Buffer | string
) {
  const { body } = await importFile(user, fileName, content).expect(200);
  const context = await waitForStatus(user, body.id, 'ready');
  return { ...context, segments: await listSegments(user, body.id) };
}
