import { describe, expect, it } from 'vitest';

import { createApprovedShare, createReadyContext } from '../support/contexts.js';
import { connectSocket } from '../support/sockets.js';
import { useTestServer } from '../support/test-server.js';
import { listTodos, QUOTE_COMMITMENT } from '../support/todos.js';
import { createTeam, createUser, type TestUser } from '../support/users.js';

useTestServer();

async function createTeamWithTodo({ mayBePrivate = false } = {}) {
  const team = await createTeam();
  const { owner, workspace } = team;
  const commitments = [QUOTE_COMMITMENT];
  const context = await createReadyContext({ owner, workspace, mayBePrivate, commitments });

  const completeTodo = () =>
    owner.api.patch(`/points/${context.points[0]?.id}`).send({ done: true });
  async function listTeamTodos(viewer: TestUser) {
    const query = { workspaceId: workspace.id, memberId: owner.id };
    return (await viewer.api.get('/team-todos').query(query).expect(200)).body.items;
  }
  return { ...team, context, completeTodo, listTeamTodos };
}

describe('GET /todos', () => {
  it('pages by due date, with undated to-dos last', async () => {
    const owner = await createUser();
    const dueDates = [null, '2027-03-01', '2027-01-01'];
    const commitments = dueDates.map(dueDate => ({ ...QUOTE_COMMITMENT, dueDate }));
    await createReadyContext({ owner, commitments });
    const query = { workspaceId: owner.personalWorkspace.id, limit: 2 };

    const first = await owner.api.get('/todos').query(query);
    const second = await owner.api.get('/todos').query({ ...query, before: first.body.nextCursor });

    const todos = [...first.body.items, ...second.body.items];
    expect(todos.map(todo => todo.dueDate)).toEqual(['2027-01-01', '2027-03-01', null]);
  });

  it('omits completed to-dos when done is false', async () => {
    const { owner, workspace, completeTodo } = await createTeamWithTodo();
    await completeTodo();

    const response = await owner.api
      .get('/todos')
      .query({ workspaceId: workspace.id, done: false });

    expect(response.body.items).toEqual([]);
  });

  it("omits the user's commitment in a teammate's context", async () => {
    const { owner, member, workspace } = await createTeam();
    const segments = [
      { speaker: member.displayName, text: 'Can you send the quote?' },
      { speaker: owner.displayName, text: 'Yes.' },
    ];

    await createReadyContext({
      owner: member,
      workspace,
      segments,
      commitments: [QUOTE_COMMITMENT],
    });

    expect(await listTodos(owner, workspace)).toEqual([]);
  });
});

describe('GET /team-todos', () => {
  it('shows only the text and due date to a member who cannot read the context', async () => {
    const { member, listTeamTodos } = await createTeamWithTodo();

    expect(await listTeamTodos(member)).toEqual([
      {
        id: expect.any(String),
        text: 'Send the revised quote',
        dueDate: '2027-01-15',
        source: null,
      },
    ]);
  });

  it('shows the source to a recipient of the context', async () => {
    const { recipient, context, listTeamTodos } = await createTeamWithTodo();

    await createApprovedShare(context, recipient);

    expect(await listTeamTodos(recipient)).toMatchObject([
      { source: { contextTitle: context.title } },
    ]);
  });

  it('omits the to-dos of a private context', async () => {
    const { member, listTeamTodos } = await createTeamWithTodo({ mayBePrivate: true });

    expect(await listTeamTodos(member)).toEqual([]);
  });

  it('omits completed to-dos', async () => {
    const { member, completeTodo, listTeamTodos } = await createTeamWithTodo();

    await completeTodo();

    expect(await listTeamTodos(member)).toEqual([]);
  });

  it("is invalidated in teammates' caches when a to-do changes", async () => {
    const { member, completeTodo } = await createTeamWithTodo();
    const { listPayloads } = await connectSocket(member);

    await completeTodo();

    await expect.poll(() => listPayloads('cache:invalidate')).toContainEqual({ tags: ['Todos'] });
  });
});

describe('GET /team-todos/members', () => {
  it.each([
    { mayBePrivate: false, openTodoCount: 1 },
    { mayBePrivate: true, openTodoCount: 0 },
  ])(
    'counts $openTodoCount when isPrivate is $mayBePrivate',
    async ({ mayBePrivate, openTodoCount }) => {
      const { owner, member, workspace } = await createTeamWithTodo({ mayBePrivate });

      const response = await member.api
        .get('/team-todos/members')
        .query({ workspaceId: workspace.id });

      expect(response.body.items[0]).toMatchObject({ id: owner.id, openTodoCount });
    }
  );
});
