import type { FileEntry, FileStore } from '../../src/native/fileStore';

const URI_PREFIX = 'opfs:';

/** Stores files in the origin private file system, which survives a reload. */
export const browserFileStore: FileStore = {
  async createDirectory(path) {
    await openDirectory(path.split('/'), { create: true });
  },

  async listDirectory(path) {
    const directory = await openDirectory(path.split('/')).catch(ignoreNotFound);
    const entries: FileEntry[] = [];
    for await (const handle of directory?.values() ?? []) {
      // Chromium leaves a swap file behind when the page closes during a write.
      if (handle.name.endsWith('.crswap')) continue;
      const sizeBytes = handle instanceof FileSystemFileHandle ? (await handle.getFile()).size : 0;
      entries.push({ name: handle.name, sizeBytes });
    }
    return entries;
  },

  async appendBytes(path, bytes) {
    const { directory, name } = await openParent(path);
    const handle = await directory.getFileHandle(name, { create: true });
    const { size } = await handle.getFile();
    const writable = await handle.createWritable({ keepExistingData: true });
    await writable.write({ type: 'write', position: size, data: bytes.slice() });
    await writable.close();
  },

  async deletePath(path) {
    await openParent(path)
      .then(({ directory, name }) => directory.removeEntry(name, { recursive: true }))
      .catch(ignoreNotFound);
  },

  getUri: path => `${URI_PREFIX}${path}`,
};

/** Reads a URI from `browserFileStore.getUri`, or a `blob:` URL. */
export async function readBrowserFile(uri: string): Promise<Blob> {
  if (!uri.startsWith(URI_PREFIX)) return (await fetch(uri)).blob();
  const { directory, name } = await openParent(uri.slice(URI_PREFIX.length));
  return (await directory.getFileHandle(name)).getFile();
}

async function openParent(
  path: string
): Promise<{ directory: FileSystemDirectoryHandle; name: string }> {
  const names = path.split('/');
  return { directory: await openDirectory(names.slice(0, -1)), name: names.at(-1) ?? path };
}

async function openDirectory(
  names: string[],
  options?: FileSystemGetDirectoryOptions
): Promise<FileSystemDirectoryHandle> {
  let directory = await navigator.storage.getDirectory();
  for (const name of names) directory = await directory.getDirectoryHandle(name, options);
  return directory;
}

function ignoreNotFound(error: unknown): undefined {
  if (error instanceof DOMException && error.name === 'NotFoundError') return undefined;
  throw error;
}
