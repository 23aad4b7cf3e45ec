import { fromByteArray } from 'base64-js';
import { appendFile, DocumentDirectoryPath, exists, mkdir, readDir, unlink } from 'react-native-fs';

import type { FileStore } from '../fileStore';

export const privateFileStore: FileStore = {
  // Android excludes all app data from backups in the manifest.
  createDirectory: path => mkdir(resolvePath(path), { NSURLIsExcludedFromBackupKey: true }),
  async listDirectory(path) {
    if (!(await exists(resolvePath(path)))) return [];
    const items = await readDir(resolvePath(path));
    return items.map(item => ({ name: item.name, sizeBytes: item.size }));
  },
  appendBytes: (path, bytes) => appendFile(resolvePath(path), fromByteArray(bytes), 'base64'),
  async deletePath(path) {
    if (await exists(resolvePath(path))) await unlink(resolvePath(path));
  },
  getUri: path => encodeURI(`file://${resolvePath(path)}`),
};

/** The system may purge the cache directory, so unsent audio stays in the document directory. */
function resolvePath(path: string): string {
  return `${DocumentDirectoryPath}/${path}`;
}
