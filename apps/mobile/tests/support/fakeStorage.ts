import type { FileStore } from '../../src/native/fileStore';
import type { KeyValueStore } from '../../src/native/keyValueStore';
import type { SessionKeychain } from '../../src/native/sessionKeychain';

const MAX_READABLE_BYTES = 2 * 1024 * 1024;

/** Like Android's store, it accepts a value above 2 MB and then refuses to read it. */
export function createFakeKeyValueStore() {
  const values = new Map<string, string>();
  const store: KeyValueStore = {
    getItem(key) {
      const value = values.get(key) ?? null;
      const sizeBytes = new Blob([value ?? '']).size;
      return sizeBytes > MAX_READABLE_BYTES
        ? Promise.reject(new Error(`${key} has ${sizeBytes} bytes, above ${MAX_READABLE_BYTES}`))
        : Promise.resolve(value);
    },
    setItem: (key, value) => Promise.resolve(void values.set(key, value)),
    removeItem: key => Promise.resolve(void values.delete(key)),
    getAllKeys: () => Promise.resolve([...values.keys()]),
  };
  return { ...store, values, getStoredText: () => [...values.values()].join() };
}

export function createFakeSessionKeychain(): SessionKeychain {
  let token: string | null = null;
  return {
    readToken: () => Promise.resolve(token),
    writeToken(newToken) {
      token = newToken;
      return Promise.resolve();
    },
    deleteToken() {
      token = null;
      return Promise.resolve();
    },
  };
}

/** `files` maps each path, which is also its URI, to its bytes. */
export function createFakeFileStore() {
  const files = new Map<string, Uint8Array>();
  const store: FileStore = {
    createDirectory: () => Promise.resolve(),
    listDirectory(directory) {
      const prefix = directory === '' ? '' : `${directory}/`;
      const paths = [...files.keys()].filter(path => path.startsWith(prefix));
      const names = new Set(paths.map(path => path.slice(prefix.length).replace(/\/.*/, '')));
      return Promise.resolve(
        [...names].map(name => ({ name, sizeBytes: files.get(prefix + name)?.length ?? 0 }))
      );
    },
    appendBytes(path, bytes) {
      const previousBytes = files.get(path) ?? new Uint8Array();
      const joinedBytes = new Uint8Array(previousBytes.length + bytes.length);
      joinedBytes.set(previousBytes);
      joinedBytes.set(bytes, previousBytes.length);
      files.set(path, joinedBytes);
      return Promise.resolve();
    },
    deletePath(target) {
      for (const path of files.keys()) {
        if (path === target || path.startsWith(`${target}/`)) files.delete(path);
      }
      return Promise.resolve();
    },
    getUri: path => path,
  };
  return { ...store, files };
}
