import { nativeModules } from './support/fakeNativeModules';

import { privateFileStore } from '../../src/native/adapters/privateFileStore';

const { appendFile, exists, mkdir, readDir, unlink } = nativeModules.RNFSManager;

it('excludes a new directory from backups', async () => {
  await privateFileStore.createDirectory('captures/1');

  expect(mkdir).toHaveBeenCalledWith('/documents/captures/1', {
    NSURLIsExcludedFromBackupKey: true,
  });
});

it('appends only the bytes of a subarray', async () => {
  const bytes = Uint8Array.of(9, 0, 1, 255, 128, 9).subarray(1, 5);

  await privateFileStore.appendBytes('captures/1/0.pcm', bytes);

  expect(appendFile).toHaveBeenCalledWith('/documents/captures/1/0.pcm', 'AAH/gA==');
});

it('lists files with their sizes', async () => {
  exists.mockResolvedValueOnce(true);
  readDir.mockResolvedValueOnce([{ name: '0.pcm', size: 32_000 }]);

  const files = await privateFileStore.listDirectory('captures/1');

  expect(files).toEqual([{ name: '0.pcm', sizeBytes: 32_000 }]);
});

it('lists a missing directory as empty without reading it', async () => {
  const files = await privateFileStore.listDirectory('captures/1');

  expect(files).toEqual([]);
  expect(readDir).not.toHaveBeenCalled();
});

it('deletes an existing path', async () => {
  exists.mockResolvedValueOnce(true);

  await privateFileStore.deletePath('captures/1');

  expect(unlink).toHaveBeenCalledWith('/documents/captures/1');
});

it('skips the deletion of a missing path', async () => {
  await privateFileStore.deletePath('captures/1');

  expect(unlink).not.toHaveBeenCalled();
});
