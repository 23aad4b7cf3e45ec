import { screen, waitFor } from '@testing-library/react-native';

import type { AskTurn } from '../../src/api/api.generated';
import { createErrorResponse, getCurrentRoute, pressButton, renderApp } from '../support';
import { createAskFakes, createCitation, createTurn } from './askFixtures';

async function renderTurn(overrides: Partial<AskTurn> = {}) {
  const fakes = createAskFakes([createTurn(overrides)]);
  fakes.server.setResponse('PUT /ask-turns/:id/rating', {});
  await renderApp(fakes, 'Ask');
  await screen.findByText('What did we decide?');
  return fakes;
}

it('acceptance 8: copies the answer and shows a check mark', async () => {
  const fakes = await renderTurn();

  await pressButton('Copy answer');

  expect(fakes.clipboard.writeText).toHaveBeenCalledWith('Decided today: Waive the fee.');
  expect(screen.getByRole('button', { name: 'Copied' })).toBeOnTheScreen();
});

it('opens the transcript at the quoted segment', async () => {
  const fakes = await renderTurn();
  fakes.setOnline(false);

  await pressButton(/Let’s waive the fee/);

  expect(getCurrentRoute()).toMatchObject({
    name: 'Context',
    params: { contextId: 'context-1', segmentId: 'segment-1' },
  });
});

it('truncates a long title in the attribution of a quote', async () => {
  await renderTurn({ citations: [createCitation({ contextTitle: 'x'.repeat(120) })] });

  expect(screen.getByText(`Dana · ${'x'.repeat(40)}… · 12:04`)).toBeOnTheScreen();
});

it('explains a source that the viewer cannot open', async () => {
  await renderTurn({ citations: [createCitation({ canOpen: false })] });

  await pressButton('Source: Acme renewal');

  expect(await screen.findByText('Not shared with you')).toBeOnTheScreen();
  expect(getCurrentRoute()?.name).toBe('Ask');
});

it('lists the sources beyond the third behind "+N more"', async () => {
  const citations = ['a', 'b', 'c', 'd', 'e'].map(id =>
    createCitation({ contextId: id, segmentId: id, contextTitle: `Call ${id}` })
  );
  await renderTurn({ citations });
  expect(screen.getAllByRole('button', { name: /^Source:/ })).toHaveLength(3);

  await pressButton('+2 more');

  expect(await screen.findByText('Call e')).toBeOnTheScreen();
});

it.each([
  ['none', 'up'],
  ['up', 'none'],
] as const)('changes the rating from %s to %s', async (rating, expected) => {
  const fakes = await renderTurn({ rating });

  await pressButton('Good answer');

  await waitFor(() =>
    expect(fakes.server.getRequests('PUT /ask-turns/:id/rating')).toMatchObject([
      { body: { rating: expected } },
    ])
  );
});

it('reverts a rating that the server rejects', async () => {
  const fakes = await renderTurn();
  fakes.server.setResponse('PUT /ask-turns/:id/rating', createErrorResponse(500, 'internal_error'));

  await pressButton('Bad answer');

  expect(await screen.findByText(/Something went wrong/)).toBeOnTheScreen();
  await waitFor(() =>
    expect(screen.getByRole('button', { name: 'Bad answer' })).not.toBeSelected()
  );
});

it('offers no actions once the source is removed', async () => {
  await renderTurn({ answerStatus: 'source_removed', citations: [] });

  expect(screen.getByText('Source removed')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Copy answer' })).toBeNull();
});
