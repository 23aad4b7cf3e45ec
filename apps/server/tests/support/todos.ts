import type { TodoView } from '../../src/todos/todo.schemas.js';
import type { TestUser } from './users.js';

export async function listTodos(
  user: TestUser,
  workspace: { id: string } = user.personalWorkspace
): Promise<TodoView[]> {
  const response = await user.api.get('/todos').query({ workspaceId: workspace.id }).expect(200);
  return response.body.items;
}

/** The default user's commitment in the default transcript of `createReadyContext`. */
export const QUOTE_COMMITMENT = {
  text: 'Send the revised quote',
  segmentIndex: 1,
  owner: 'Maya Okafor',
  dueDate: '2027-01-15',
};
