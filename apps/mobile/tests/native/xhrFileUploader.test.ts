import { xhrFileUploader } from '../../src/native/adapters/xhrFileUploader';
import type { FileUploadRequest } from '../../src/native/fileUploader';

function startUpload(overrides: Partial<FileUploadRequest> = {}) {
  const xhr = {
    open: jest.fn(),
    setRequestHeader: jest.fn(),
    send: jest.fn(),
    abort: jest.fn(),
    onload: jest.fn(),
    onerror: jest.fn(),
    upload: { onprogress: jest.fn() },
    status: 204,
    responseText: '',
  };
  Object.assign(globalThis, { XMLHttpRequest: jest.fn(() => xhr) });
  const response = xhrFileUploader.uploadFile({
    method: 'PUT',
    url: 'https://saidso.example.com/contexts/1/chunks/0',
    headers: { Authorization: 'Bearer token' },
    fileUri: 'file:///documents/0.pcm',
    ...overrides,
  });
  return { xhr, response };
}

it('sends the file by its URI as application/octet-stream', () => {
  const { xhr } = startUpload();

  expect(xhr.send).toHaveBeenCalledWith({ uri: 'file:///documents/0.pcm' });
  expect(xhr.setRequestHeader.mock.calls).toEqual([
    ['Authorization', 'Bearer token'],
    ['Content-Type', 'application/octet-stream'],
  ]);
});

it('resolves with the status and body of a 4xx response', async () => {
  const { xhr, response } = startUpload();

  Object.assign(xhr, { status: 413, responseText: '{}' }).onload();

  await expect(response).resolves.toEqual({ status: 413, body: '{}' });
});

it('reports progress as a fraction', () => {
  const onProgress = jest.fn();
  const { xhr } = startUpload({ onProgress });

  xhr.upload.onprogress({ loaded: 25, total: 100 });

  expect(onProgress).toHaveBeenCalledWith(0.25);
});

it('rejects on a network error', async () => {
  const { xhr, response } = startUpload();

  xhr.onerror();

  await expect(response).rejects.toThrow('received no response');
});

it('aborts the request when the signal aborts', async () => {
  const controller = new AbortController();
  const { xhr, response } = startUpload({ signal: controller.signal });

  controller.abort();

  await expect(response).rejects.toThrow('was aborted');
  expect(xhr.abort).toHaveBeenCalled();
});

it('sends nothing when the signal has already aborted', async () => {
  const controller = new AbortController();
  controller.abort();

  const { xhr, response } = startUpload({ signal: controller.signal });

  await expect(response).rejects.toThrow('was aborted');
  expect(xhr.send).not.toHaveBeenCalled();
});
