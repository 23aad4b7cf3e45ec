import { fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';

import {
  createContextListItem,
  createErrorResponse,
  createPage,
  pressButton,
  renderApp,
} from '../support';
import { createAskFakes, createCitation, createTurn } from './askFixtures';

async function typeText(text: string, options = {}) {
  await userEvent.type(await screen.findByPlaceholderText('Ask or search'), text, options);
}

it('asks the question of its route once, in the scope of the route', async () => {
  const fakes = createAskFakes();
  const params = { scope: 'space', scopeId: 'space-1', question: 'By when?' } as const;

  await renderApp(fakes, 'Ask', params);

  expect(await screen.findByText('By Friday.')).toBeOnTheScreen();
  expect(fakes.server.getRequests('POST /ask')).toMatchObject([{ body: params }]);
});

it('asks a suggestion as a follow-up of the newest turn', async () => {
  const fakes = createAskFakes([createTurn({ suggestions: ['Who is blocked?'] })]);
  await renderApp(fakes, 'Ask');

  await userEvent.press(await screen.findByRole('button', { name: 'Who is blocked?' }));

  await waitFor(() =>
    expect(fakes.server.getRequests('POST /ask')).toMatchObject([
      { body: { question: 'Who is blocked?', previousTurnId: 'turn-1' } },
    ])
  );
});

it('asks in the scope chosen from the chip', async () => {
  const fakes = createAskFakes();
  const context = createContextListItem();
  fakes.server.setResponse('GET /contexts', createPage([context]));
  await renderApp(fakes, 'Ask');
  await pressButton('Look in: All');
  await pressButton(/Acme renewal pricing/);

  await typeText('Why?', { submitEditing: true });

  await screen.findByText('By Friday.');
  expect(fakes.server.getRequests('POST /ask')).toMatchObject([
    { body: { scope: 'context', scopeId: context.id } },
  ]);
});

it('names the context of a narrower turn in the history of the workspace', async () => {
  const fakes = createAskFakes([createTurn({ scope: 'context', scopeId: 'context-1' })]);

  await renderApp(fakes, 'Ask');

  expect(await screen.findByText('In Acme renewal')).toBeOnTheScreen();
});

describe('after a question without an answer', () => {
  const scope = { scope: 'space', scopeId: 'space-1' } as const;
  const turn = createTurn({ ...scope, answerStatus: 'not_found', citations: [] });

  it('suggests the questions of the scope', async () => {
    const fakes = createAskFakes([turn]);
    fakes.server.setResponse('GET /ask/suggestions', { suggestions: ['Who is blocked?'] });

    await renderApp(fakes, 'Ask', scope);

    expect(await screen.findByRole('button', { name: 'Who is blocked?' })).toBeOnTheScreen();
  });

  it('repeats it for the whole workspace on request', async () => {
    const fakes = createAskFakes([turn]);
    await renderApp(fakes, 'Ask', scope);

    await pressButton('Look in all conversations');

    await screen.findByText('By Friday.');
    expect(fakes.server.getRequests('POST /ask')).toMatchObject([
      { body: { scope: 'all', question: turn.question } },
    ]);
  });
});

it('keeps a failed question for Retry', async () => {
  const fakes = createAskFakes();
  fakes.server.setResponse('POST /ask', createErrorResponse(500, 'internal_error'));
  await renderApp(fakes, 'Ask');
  await typeText('Why?', { submitEditing: true });

  await userEvent.press(await screen.findByRole('button', { name: 'Retry' }));

  await waitFor(() =>
    expect(fakes.server.getRequests('POST /ask')[1]).toMatchObject({ body: { question: 'Why?' } })
  );
});

it('lists keyword matches while the user types', async () => {
  const fakes = createAskFakes();
  const match = { ...createCitation(), highlights: [{ start: 6, end: 11 }] };
  fakes.server.setResponse('GET /search', { ...createPage([match]), titleMatches: [] });
  await renderApp(fakes, 'Ask');

  await typeText('wai');

  expect(await screen.findByText('Let’s waive the fee.')).toBeOnTheScreen();
});

it('requests the next 30 turns at the top of the history', async () => {
  const fakes = createAskFakes(
    Array.from({ length: 40 }, (_, index) => createTurn({ id: `turn-${index}`, citations: [] }))
  );
  await renderApp(fakes, 'Ask');

  fireEvent(await screen.findByLabelText('Questions and answers'), 'endReached');

  await waitFor(() =>
    expect(fakes.server.getRequests('GET /ask-turns').at(-1)?.query).toMatchObject({
      before: '30',
      limit: '30',
    })
  );
});
