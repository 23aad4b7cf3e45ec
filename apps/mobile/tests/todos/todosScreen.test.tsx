import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import type { Todo } from '../../src/api/api.generated';
import { groupByDueDate } from '../../src/todos/dueDates';
import {
  createErrorResponse,
  createFakes,
  createPage,
  currentUser,
  getCurrentRoute,
  NOW,
  otherUser,
  pressButton,
  renderApp,
  teamWorkspace,
  type Fakes,
} from '../support';

const TODO_TEXT = 'Send the report';

function createTodo(overrides: Partial<Todo> = {}): Todo {
  return {
    id: 'todo-1',
    contextId: 'context-1',
    contextTitle: 'Platform standup',
    contextType: 'standup',
    workspaceId: teamWorkspace.id,
    ownerId: currentUser.id,
    text: TODO_TEXT,
    sourceSegmentId: 'segment-1',
    dueDate: null,
    done: false,
    doneAt: null,
    isPrivate: false,
    ...overrides,
  };
}

function createFakesWithTodos(todos: Todo[]) {
  const fakes = createFakes();
  fakes.server.setResponse('GET /todos', ({ query }) =>
    createPage(todos.filter(todo => String(todo.done) === query.done))
  );
  fakes.server.setResponse('PATCH /points/:id', ({ body }) => Object.assign(todos[0]!, body));
  return fakes;
}

const openTodos = (fakes: Fakes) => renderApp(fakes, 'Tabs', { screen: 'Todos' });
const findCheckbox = () => screen.findByRole('checkbox', { name: TODO_TEXT });

describe('groupByDueDate', () => {
  it.each([
    ['Overdue', { dueDate: '2027-01-12' }],
    ['Next 7 days', { dueDate: '2027-01-13' }],
    ['Later', { dueDate: '2027-01-20' }],
    ['No date', { dueDate: null }],
    ['Done', { dueDate: '2027-01-12', done: true }],
  ])('uses section %s for %j', (title, fields) => {
    expect(groupByDueDate([createTodo(fields)], Date.parse(NOW))).toMatchObject([{ title }]);
  });
});

describe('Mine', () => {
  it('has an empty state', async () => {
    await openTodos(createFakesWithTodos([]));

    expect(await screen.findByText('Nothing promised yet')).toBeOnTheScreen();
  });

  it("opens a to-do's source context", async () => {
    await openTodos(createFakesWithTodos([createTodo()]));

    await pressButton(/Platform standup/);

    expect(getCurrentRoute()?.params).toEqual({ contextId: 'context-1' });
  });

  it('restores a completed to-do on Undo', async () => {
    await openTodos(createFakesWithTodos([createTodo()]));
    fireEvent.press(await findCheckbox());
    await screen.findByText('Nothing promised yet');

    await pressButton('Undo');

    expect(await findCheckbox()).not.toBeChecked();
  });

  it('reverts the checkbox when saving fails', async () => {
    const fakes = createFakesWithTodos([createTodo()]);
    fakes.server.setResponse('PATCH /points/:id', createErrorResponse(500, 'internal_error'));
    await openTodos(fakes);

    fireEvent.press(await findCheckbox());

    await screen.findByText(/Something went wrong/);
    expect(await findCheckbox()).not.toBeChecked();
  });

  it('lists completed to-dos with "Show done"', async () => {
    await openTodos(createFakesWithTodos([createTodo({ done: true })]));

    fireEvent.press(await screen.findByRole('switch', { name: 'Show done' }));

    expect(await findCheckbox()).toBeChecked();
  });

  it('shows the error when completed to-dos are the only ones and fail to load', async () => {
    const fakes = createFakesWithTodos([]);
    await openTodos(fakes);
    await screen.findByText('Nothing promised yet');
    fakes.server.setResponse('GET /todos', createErrorResponse(500, 'internal_error'));

    fireEvent.press(screen.getByRole('switch', { name: 'Show done' }));

    expect(await screen.findByText('Couldn’t load this')).toBeOnTheScreen();
  });

  it("confirms a candidate commitment's speaker with one press", async () => {
    const fakes = createFakesWithTodos([]);
    const commitment = {
      id: 'point-1',
      text: TODO_TEXT,
      speakerId: 'speaker-2',
      speakerName: 'Speaker 2',
    };
    fakes.server.setResponse(
      'GET /todos/candidates',
      createPage([{ ...createTodo(), commitments: [commitment] }])
    );
    await openTodos(fakes);

    await pressButton(`That’s me: ${TODO_TEXT}`);

    await waitFor(() =>
      expect(fakes.server.getRequests('PUT /contexts/context-1/own-speaker')).toMatchObject([
        { body: { speakerId: 'speaker-2' } },
      ])
    );
  });
});

describe('Team', () => {
  it("expands a member's to-dos without checkboxes", async () => {
    const fakes = createFakesWithTodos([]);
    const teamTodo = { id: 'todo-2', text: 'Book the room', dueDate: null, source: null };
    fakes.server.setResponse(
      'GET /team-todos/members',
      createPage([{ ...otherUser, openTodoCount: 1 }])
    );
    fakes.server.setResponse('GET /team-todos', createPage([teamTodo]));
    await openTodos(fakes);
    fireEvent.press(await screen.findByText('Team'));

    await pressButton(/Theo Lind/);

    expect(await screen.findByText('Book the room')).toBeOnTheScreen();
    expect(screen.queryByRole('checkbox')).toBeNull();
  });
});
