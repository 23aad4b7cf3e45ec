import type { KeyValueStore } from '../../native/keyValueStore';
import { createSerialQueue } from '../../state/serialQueue';
import type { OutboxEntry } from './outboxSlice';

/** A user's unsent messages and drafts, one per key. Operations run in the order called. */
export interface OutboxStorage {
  readEntries(userId: string): Promise<OutboxEntry[]>;
  writeEntry(entry: OutboxEntry): Promise<void>;
  deleteEntry(entry: OutboxEntry): Promise<void>;
  readDraft: (userId: string, chatId: string) => Promise<string | null>;
  writeDraft: (userId: string, chatId: string, text: string) => Promise<void>;
  eraseUserData: (userId: string) => Promise<void>;
  waitUntilIdle(): Promise<void>;
}

export function createOutboxStorage(keyValueStore: KeyValueStore): OutboxStorage {
  const enqueue = createSerialQueue();

  async function listKeys(prefix: string): Promise<string[]> {
    return (await keyValueStore.getAllKeys()).filter(key => key.startsWith(prefix));
  }

  return {
    readEntries: userId =>
      enqueue(async () => {
        const keys = await listKeys(`outbox/${userId}/message/`);
        const values = await Promise.all(keys.map(key => keyValueStore.getItem(key)));
        return values.flatMap(value => (value === null ? [] : (JSON.parse(value) as OutboxEntry)));
      }),
    writeEntry: entry =>
      enqueue(() => keyValueStore.setItem(getEntryKey(entry), JSON.stringify(entry))),
    deleteEntry: entry => enqueue(() => keyValueStore.removeItem(getEntryKey(entry))),
    readDraft: (userId, chatId) =>
      enqueue(() => keyValueStore.getItem(getDraftKey(userId, chatId))),
    writeDraft(userId, chatId, text) {
      const key = getDraftKey(userId, chatId);
      return enqueue(() =>
        text === '' ? keyValueStore.removeItem(key) : keyValueStore.setItem(key, text)
      );
    },
    eraseUserData: userId =>
      enqueue(async () => {
        const keys = await listKeys(`outbox/${userId}/`);
        await Promise.all(keys.map(key => keyValueStore.removeItem(key)));
      }),
    waitUntilIdle: () => enqueue(() => Promise.resolve()),
  };
}

function getEntryKey({ authorId, message }: OutboxEntry): string {
  return `outbox/${authorId}/message/${message.clientId}`;
}

function getDraftKey(userId: string, chatId: string): string {
  return `outbox/${userId}/draft/${chatId}`;
}
