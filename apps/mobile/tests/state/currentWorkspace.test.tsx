import { act, screen, waitFor } from '@testing-library/react-native';

import { selectCurrentWorkspace, workspaceSelected } from '../../src/state/workspaceSlice';
import {
  createContextListItem,
  createDeferred,
  createFakes,
  createPage,
  personalWorkspace,
  renderApp,
  stopApp,
  teamWorkspace,
} from '../support';

const teamPage = createPage([createContextListItem({ title: 'Team call' })]);

it('opens a team workspace on a new device', async () => {
  const { store } = await renderApp(createFakes());

  expect(selectCurrentWorkspace(store.getState())).toEqual(teamWorkspace);
});

it('remembers the selection after a restart', async () => {
  const fakes = createFakes();
  const firstRun = await renderApp(fakes);
  act(() => void firstRun.store.dispatch(workspaceSelected(personalWorkspace.id)));
  stopApp();

  const { store } = await renderApp(fakes);

  expect(selectCurrentWorkspace(store.getState())).toEqual(personalWorkspace);
});

it('falls back to the personal workspace when the membership ends', async () => {
  const fakes = createFakes();
  const { store } = await renderApp(fakes);
  fakes.server.setResponse('GET /workspaces', createPage([personalWorkspace]));

  act(() => fakes.socket.receiveEvent('cache:invalidate', { tags: ['Workspaces'] }));

  await waitFor(() => expect(selectCurrentWorkspace(store.getState())).toEqual(personalWorkspace));
});

it('hides the previous workspace’s rows while the next one loads', async () => {
  const fakes = createFakes();
  fakes.server.setResponse('GET /contexts', ({ query }) =>
    query.workspaceId === teamWorkspace.id ? teamPage : createDeferred().promise
  );
  const { store } = await renderApp(fakes);
  await screen.findByText('Team call');

  act(() => void store.dispatch(workspaceSelected(personalWorkspace.id)));

  expect(screen.queryByText('Team call')).toBeNull();
});

it('does not show a slow response from the previous workspace', async () => {
  const fakes = createFakes();
  const slowResponse = createDeferred();
  fakes.server.setResponse('GET /contexts', ({ query }) =>
    query.workspaceId === teamWorkspace.id ? slowResponse.promise : createPage([])
  );
  const { store } = await renderApp(fakes);
  act(() => void store.dispatch(workspaceSelected(personalWorkspace.id)));
  await screen.findByText('No conversations yet');

  slowResponse.resolve(teamPage);

  await waitFor(() => expect(JSON.stringify(store.getState())).toContain('Team call'));
  expect(screen.queryByText('Team call')).toBeNull();
});
