import { waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { openContext } from '../contexts/contextFixtures';
import { createFakes, pressButton, renderApp } from '../support';

async function pressShareAction(label: string) {
  const { fakes } = await openContext();
  fakes.server.setResponse('GET /contexts/:id/export', ({ query }) => ({ content: query.format }));
  fakes.server.setResponse('POST /contexts/:id/audio-url', { path: '/audio.wav?signature=s' });
  await pressButton('Share');
  await pressButton(label);
  return fakes;
}

describe('exporting', () => {
  it('copies the recap', async () => {
    const { clipboard } = await pressShareAction('Copy recap');

    await waitFor(() => expect(clipboard.writeText).toHaveBeenCalledWith('recap'));
  });

  it('shares the recap as text', async () => {
    const { shareSheet } = await pressShareAction('Send recap');

    await waitFor(() => expect(shareSheet.shareText).toHaveBeenCalledWith('recap'));
  });

  it('shares the transcript as a file', async () => {
    const { shareSheet } = await pressShareAction('Transcript as WebVTT');

    await waitFor(() => expect(shareSheet.shareFile).toHaveBeenCalledWith({ content: 'webvtt' }));
  });

  it("opens the recording's signed URL in the browser", async () => {
    await pressShareAction('Download recording');

    await waitFor(() =>
      expect(Linking.openURL).toHaveBeenCalledWith('https://saidso.test/audio.wav?signature=s')
    );
  });

  it("opens the account archive's signed URL in the browser", async () => {
    const fakes = createFakes();
    fakes.server.setResponse('POST /me/export-url', { path: '/export.zip?signature=s' });
    await renderApp(fakes, 'Settings');

    await pressButton(/Export with recordings/);

    await waitFor(() =>
      expect(Linking.openURL).toHaveBeenCalledWith('https://saidso.test/export.zip?signature=s')
    );
  });

  it("shares the account's data from Settings", async () => {
    const fakes = createFakes();
    fakes.server.setResponse('GET /me/export', { contexts: [] });
    await renderApp(fakes, 'Settings');

    await pressButton(/Export my data/);

    await waitFor(() =>
      expect(fakes.shareSheet.shareFile.mock.calls).toMatchObject([
        [{ content: '{"contexts":[]}' }],
      ])
    );
  });
});
