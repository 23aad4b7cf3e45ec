import { screen, waitFor } from '@testing-library/react-native';

import type { FileUploadRequest } from '../../src/native/fileUploader';
import { createFakes, getCurrentRoute, pressButton, renderApp } from '../support';

async function importDocument(
  upload: (request: FileUploadRequest) => Promise<unknown>,
  sizeBytes = 1000
) {
  const fakes = createFakes();
  fakes.documentPicker.pickDocument.mockResolvedValue({
    uri: 'file:///a',
    name: 'R&D 1.M4A',
    sizeBytes,
  });
  fakes.fileUploader.uploadFile.mockImplementation(upload);
  await renderApp(fakes);
  await pressButton('Import');
  await pressButton('Choose a file');
  return fakes.fileUploader.uploadFile;
}

const respondWith = (status: number, body: object) => () =>
  Promise.resolve({ status, body: JSON.stringify(body) });

function uploadHalfway({ onProgress, signal }: FileUploadRequest) {
  onProgress?.(0.5);
  return new Promise((_resolve, reject) =>
    signal?.addEventListener('abort', () => reject(new Error('aborted')))
  );
}

describe('importing a file', () => {
  it('opens the new context', async () => {
    await importDocument(respondWith(200, { id: 'context-9' }));

    await waitFor(() => expect(getCurrentRoute()?.params).toEqual({ contextId: 'context-9' }));
  });

  it('encodes the file name in the query', async () => {
    const uploadFile = await importDocument(uploadHalfway);
    await screen.findByText('50%');

    expect(new URL(uploadFile.mock.calls[0][0].url).searchParams.get('fileName')).toBe('R&D 1.M4A');
  });

  it('can be cancelled', async () => {
    await importDocument(uploadHalfway);

    await pressButton('Cancel');

    expect(await screen.findByRole('button', { name: 'Choose a file' })).toBeOnTheScreen();
  });

  it('names the cause of a refusal', async () => {
    await importDocument(respondWith(400, { error: { code: 'invalid_encoding' } }));

    expect(await screen.findByText(/Save it as UTF-8/)).toBeOnTheScreen();
  });

  it('refuses an oversized file without uploading it', async () => {
    const uploadFile = await importDocument(uploadHalfway, 501 * 1024 * 1024);

    await screen.findByText(/too large/);

    expect(uploadFile).not.toHaveBeenCalled();
  });
});
