import { DateTime } from 'luxon';

import { selectUserId } from '../../auth/authSlice';
import { createService, type Service, type ServiceContext } from '../../state/service';
import { watchState } from '../../state/watchState';
import { receiveMessage } from '../history/historyThunks';
import { startOutboxSender } from './outboxSender';
import {
  entriesSaved,
  entryRemoved,
  outboxCleared,
  selectNextEntry,
  selectOutboxEntries,
  type OutboxEntry,
  type OutgoingMessage,
} from './outboxSlice';
import { createOutboxStorage, type OutboxStorage } from './outboxStorage';

export interface OutboxService
  extends Service, Pick<OutboxStorage, 'readDraft' | 'writeDraft' | 'eraseUserData'> {
  enqueueMessage: (message: Omit<OutgoingMessage, 'clientId' | 'timeZone'>) => void;
  /** Queues a rejected message again, behind the others. */
  retryMessage: (message: OutgoingMessage) => void;
  removeEntry: (entry: OutboxEntry) => void;
}

/** Keeps each user's unsent messages on disk, and sends those of the signed-in user. */
export function startOutboxService({ store, dependencies }: ServiceContext): OutboxService {
  const { socket, clock, generateId, reportError } = dependencies;
  const storage = createOutboxStorage(dependencies.keyValueStore);

  const sender = startOutboxSender({
    socket,
    reportError,
    waitUntilStored: () => storage.waitUntilIdle(),
    getNextEntry: () => selectNextEntry(store.getState()),
    onSent(entry, message) {
      if (entry.authorId === selectUserId(store.getState())) {
        store.dispatch(receiveMessage(message));
      }
      removeEntry(entry);
    },
    onRejected: (entry, rejectionCode) => saveEntry({ ...entry, rejectionCode }),
  });

  function saveEntry(entry: OutboxEntry): void {
    store.dispatch(entriesSaved([entry]));
    storage.writeEntry(entry).catch(reportError);
  }

  function removeEntry(entry: OutboxEntry): void {
    store.dispatch(entryRemoved(entry.message.clientId));
    storage.deleteEntry(entry).catch(reportError);
  }

  function appendMessage(message: OutgoingMessage): void {
    const authorId = selectUserId(store.getState());
    if (authorId === null) throw new Error(`Cannot queue clientId ${message.clientId}: no session`);
    const lastQueuedAtMs = selectOutboxEntries(store.getState()).at(-1)?.queuedAtMs ?? 0;
    const queuedAtMs = Math.max(clock.getTimeMs(), lastQueuedAtMs + 1);
    saveEntry({ message, authorId, queuedAtMs, rejectionCode: null });
    sender.sendQueuedEntries();
  }

  async function restoreEntries(userId: string): Promise<void> {
    store.dispatch(entriesSaved(await storage.readEntries(userId)));
    sender.sendQueuedEntries();
  }

  return {
    ...createService([
      sender.dispose,
      watchState(store, selectUserId, userId => {
        store.dispatch(outboxCleared());
        if (userId !== null) restoreEntries(userId).catch(reportError);
      }),
    ]),
    enqueueMessage: message =>
      appendMessage({ ...message, clientId: generateId(), timeZone: DateTime.local().zoneName }),
    retryMessage: appendMessage,
    removeEntry,
    readDraft: storage.readDraft,
    writeDraft: storage.writeDraft,
    eraseUserData: storage.eraseUserData,
  };
}
