import { act, screen, waitFor } from '@testing-library/react-native';

import { BYTES_PER_SECOND } from '../../src/capture/audioFormat';
import { createContextListItem, createPage, pressButton, type Fakes } from '../support';
import { createAudio } from './support/audio';
import { createCaptureFakes, emitAudio, renderRecording } from './support/screenActions';

/** Home throws when it groups a context with an invalid timestamp. */
async function causeRenderFailure({ server, socket }: Fakes) {
  const consoleError = jest.spyOn(console, 'error').mockImplementation();
  server.setResponse(
    'GET /contexts',
    createPage([createContextListItem({ startedAt: 'invalid' })])
  );
  act(() => socket.receiveEvent('cache:invalidate', { tags: ['Contexts'] }));
  await screen.findByText('Something went wrong');
  consoleError.mockRestore();
}

it('uploads the audio from before and after a render failure', async () => {
  const fakes = createCaptureFakes();
  await renderRecording(fakes, 10);
  await causeRenderFailure(fakes);
  await emitAudio(fakes, createAudio(10));

  await pressButton('Stop');

  const getChunk = () => [...fakes.uploadServer.contexts.values()][0]?.chunks[0];
  await waitFor(() => expect(getChunk()?.length).toBe(20 * BYTES_PER_SECOND));
});
