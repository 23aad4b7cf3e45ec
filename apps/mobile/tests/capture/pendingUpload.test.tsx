import { act, screen, waitFor } from '@testing-library/react-native';

import {
  createContextListItem,
  createPage,
  personalWorkspace,
  pressButton,
  teamWorkspace,
} from '../support';
import {
  createCaptureFakes,
  renderRecording,
  waitForFinishedContext,
  type CaptureFakes,
} from './support/screenActions';

let fakes: CaptureFakes;

beforeEach(() => {
  fakes = createCaptureFakes();
});

async function stopOffline() {
  act(() => fakes.setOnline(false));
  await pressButton('Stop');
  await screen.findByRole('heading', { name: 'Waiting for connection' });
}

describe('on Context', () => {
  it('shows the recorded duration', async () => {
    await renderRecording(fakes, 20);

    await stopOffline();

    expect(screen.getByText(/^Today, .* · 20 s$/)).toBeOnTheScreen();
  });

  it('uploads on Retry after a rejection', async () => {
    fakes.fileUploader.uploadFile.mockResolvedValueOnce({ status: 413, body: '' });
    await renderRecording(fakes);
    await pressButton('Stop');
    await screen.findByRole('heading', { name: 'Too large to send' });

    await pressButton('Retry');

    await waitForFinishedContext(fakes);
  });

  it('offers the personal workspace when the membership has ended', async () => {
    fakes.uploadServer.workspaceIds.delete(teamWorkspace.id);
    await renderRecording(fakes);
    await pressButton('Stop');

    await pressButton('Move to Personal');

    await waitForFinishedContext(fakes, { workspaceId: personalWorkspace.id });
  });

  it('deletes the audio while offline after a confirmation', async () => {
    await renderRecording(fakes);
    await stopOffline();

    await pressButton('Delete');
    await pressButton('Delete recording');

    await waitFor(() => expect(fakes.fileStore.files.size).toBe(0));
  });
});

describe('on Home', () => {
  it('stays reachable after its workspace has left the switcher', async () => {
    await renderRecording(fakes);
    await stopOffline();
    await pressButton('Back');
    fakes.uploadServer.workspaceIds.delete(teamWorkspace.id);
    fakes.server.setResponse('GET /workspaces', createPage([personalWorkspace]));
    act(() => fakes.setOnline(true));
    await screen.findByText(personalWorkspace.name);

    await pressButton(/no longer in its workspace/);
    await pressButton('Move to Personal');

    await waitForFinishedContext(fakes, { workspaceId: personalWorkspace.id });
  });

  it("hides the server's row of a capture that is deleted offline", async () => {
    const listContexts = jest.fn(() =>
      createPage(
        [...fakes.uploadServer.contexts.keys()].map(id =>
          createContextListItem({ id, status: 'recording' })
        )
      )
    );
    fakes.server.setResponse('GET /contexts', listContexts);
    await renderRecording(fakes, 70);
    await waitFor(() =>
      expect(listContexts).toHaveLastReturnedWith(createPage([expect.anything()]))
    );
    await stopOffline();

    await pressButton('Delete');
    await pressButton('Delete recording');

    expect(await screen.findByText('No conversations yet')).toBeOnTheScreen();
  });
});
