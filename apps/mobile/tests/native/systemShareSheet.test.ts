import { nativeModules } from './support/fakeNativeModules';

import { systemShareSheet } from '../../src/native/adapters/systemShareSheet';

const { RNFSManager, RNShare } = nativeModules;
const FILE = { fileName: 'Réunion 1.md', mimeType: 'text/markdown', content: 'é' };

it('writes the content as UTF-8', async () => {
  await systemShareSheet.shareFile(FILE);

  expect(RNFSManager.writeFile).toHaveBeenCalledWith(
    '/caches/exports/Réunion 1.md',
    'w6k=',
    expect.anything()
  );
});

it('shares the file by its encoded URL', async () => {
  await systemShareSheet.shareFile(FILE);

  expect(RNShare.open.mock.lastCall[0]).toMatchObject({
    urls: ['file:///caches/exports/R%C3%A9union%201.md'],
    type: 'text/markdown',
  });
});

it('replaces path and URI syntax in the file name', async () => {
  await systemShareSheet.shareFile({ ...FILE, fileName: '../Plan #2 at 50%?.md' });

  expect(RNFSManager.writeFile.mock.lastCall[0]).toBe('/caches/exports/.._Plan _2 at 50__.md');
});

it('deletes the previous export', async () => {
  RNFSManager.exists.mockResolvedValueOnce(true);

  await systemShareSheet.shareFile(FILE);

  expect(RNFSManager.unlink).toHaveBeenCalledWith('/caches/exports');
});

it('resolves when the user dismisses the sheet', async () => {
  RNShare.open.mockResolvedValueOnce({ success: false });

  await expect(systemShareSheet.shareText('Hello')).resolves.toBeUndefined();
});
