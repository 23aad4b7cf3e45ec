import { nativeModules } from './support/fakeNativeModules';

import { systemDocumentPicker } from '../../src/native/adapters/systemDocumentPicker';

const { pick } = nativeModules.RNDocumentPicker;

it('resolves to the picked file', async () => {
  pick.mockResolvedValueOnce([{ uri: 'content://audio/1', name: 'Call.m4a', size: 2048 }]);

  const file = await systemDocumentPicker.pickDocument();

  expect(file).toEqual({ uri: 'content://audio/1', name: 'Call.m4a', sizeBytes: 2048 });
});

it('resolves to null when the user cancels', async () => {
  pick.mockRejectedValueOnce({ code: 'OPERATION_CANCELED' });

  await expect(systemDocumentPicker.pickDocument()).resolves.toBeNull();
});

it('rejects on any other failure', async () => {
  const error = { code: 'UNABLE_TO_OPEN_FILE_TYPE' };
  pick.mockRejectedValueOnce(error);

  await expect(systemDocumentPicker.pickDocument()).rejects.toBe(error);
});
