import type { Acknowledgement, Message } from '../../api/api.generated';
import type { SocketClient } from '../../api/socketClient';
import { createSerialQueue } from '../../state/serialQueue';
import { createService, type Service } from '../../state/service';
import type { OutboxEntry } from './outboxSlice';

const MIN_RETRY_DELAY_MS = 500;
const MAX_RETRY_DELAY_MS = 15_000;

interface OutboxSenderOptions {
  socket: SocketClient;
  reportError: (error: unknown) => void;
  /** Resolves once every queued entry is on disk, so a restart can resend it. */
  waitUntilStored: () => Promise<void>;
  getNextEntry: () => OutboxEntry | undefined;
  onSent: (entry: OutboxEntry, message: Message) => void;
  onRejected: (entry: OutboxEntry, rejectionCode: string) => void;
}

interface OutboxSender extends Service {
  sendQueuedEntries: () => void;
}

/** Sends one entry at a time. A failure blocks the later entries, which keeps their order. */
export function startOutboxSender(options: OutboxSenderOptions): OutboxSender {
  const { socket, reportError } = options;
  const enqueue = createSerialQueue();
  let retryTimer: ReturnType<typeof setTimeout> | undefined;
  let retryDelayMs = MIN_RETRY_DELAY_MS;
  let isDisposed = false;

  /** Resolves to whether the server settled an entry, by storing or rejecting it. */
  async function sendNextEntry(): Promise<boolean> {
    await options.waitUntilStored();
    const entry = options.getNextEntry();
    if (!entry || !socket.isConnected() || isDisposed) return false;

    const acknowledgement = await requestAcknowledgement(socket, entry);
    if (acknowledgement?.status === 'ok' && acknowledgement.message) {
      options.onSent(entry, acknowledgement.message);
    } else if (acknowledgement?.status === 'rejected') {
      options.onRejected(entry, acknowledgement.error.code);
    } else {
      scheduleRetry();
      return false;
    }
    return true;
  }

  function scheduleRetry(): void {
    clearTimeout(retryTimer);
    retryTimer = setTimeout(sendQueuedEntries, retryDelayMs);
    retryDelayMs = Math.min(retryDelayMs * 2, MAX_RETRY_DELAY_MS);
  }

  function sendQueuedEntries(): void {
    enqueue(async () => {
      while (await sendNextEntry()) retryDelayMs = MIN_RETRY_DELAY_MS;
    }).catch(reportError);
  }

  function stopSending(): void {
    isDisposed = true;
    clearTimeout(retryTimer);
  }

  return {
    ...createService([socket.onConnectionChange(sendQueuedEntries), stopSending]),
    sendQueuedEntries,
  };
}

/** Null after a timeout or a disconnection, when the server may or may not have the message. */
function requestAcknowledgement(
  socket: SocketClient,
  { message }: OutboxEntry
): Promise<Acknowledgement | null> {
  return socket.emitWithAck('message:send', message).then(
    acknowledgement => acknowledgement as Acknowledgement,
    () => null
  );
}
