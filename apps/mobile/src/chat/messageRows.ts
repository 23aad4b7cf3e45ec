import type { Message } from '../api/api.generated';
import type { OutboxEntry } from './outbox/outboxSlice';

const MAX_GROUP_GAP_MS = 5 * 60_000;
const MIN_TIME_LABEL_GAP_MS = 60 * 60_000;

type RowContent = { kind: 'sent'; message: Message } | { kind: 'unsent'; entry: OutboxEntry };

interface RowIdentity {
  /** The same before and after sending, so the row is not remounted. */
  rowKey: string;
  /** Consecutive rows with one value form a group. */
  senderKey: string;
  timeMs: number;
}

export interface RowPosition {
  separator: 'day' | 'time' | null;
  isFirstInGroup: boolean;
  isLastInGroup: boolean;
}

export type MessageRowData = RowContent & RowIdentity & RowPosition;

/** Merges a history (newest first) and its outbox entries (oldest first) into rows, newest first. */
export function buildMessageRows(
  messages: readonly Message[],
  entries: readonly OutboxEntry[]
): MessageRowData[] {
  const sentRows = messages.map(toSentRow);
  const sentKeys = new Set(sentRows.map(row => row.rowKey));
  const unsentRows = entries.map(toUnsentRow).filter(row => !sentKeys.has(row.rowKey));
  const rows = [...unsentRows.reverse(), ...sentRows];

  return rows.map((row, index) => ({
    ...row,
    separator: getSeparator(rows[index + 1], row),
    isFirstInGroup: !isSameGroup(rows[index + 1], row),
    isLastInGroup: !isSameGroup(row, rows[index - 1]),
  }));
}

function toSentRow(message: Message): RowContent & RowIdentity {
  const { id, authorId, clientId, isAgent, createdAt } = message;
  const senderKey = isAgent || authorId === null ? id : authorId;
  const rowKey = `${senderKey}/${clientId}`;
  return { kind: 'sent', message, rowKey, senderKey, timeMs: Date.parse(createdAt) };
}

function toUnsentRow(entry: OutboxEntry): RowContent & RowIdentity {
  const rowKey = `${entry.authorId}/${entry.message.clientId}`;
  return { kind: 'unsent', entry, rowKey, senderKey: entry.authorId, timeMs: entry.queuedAtMs };
}

function getSeparator(
  older: RowIdentity | undefined,
  newer: RowIdentity
): RowPosition['separator'] {
  if (!older || !isSameDay(older, newer)) return 'day';
  return newer.timeMs - older.timeMs >= MIN_TIME_LABEL_GAP_MS ? 'time' : null;
}

function isSameGroup(older: RowIdentity | undefined, newer: RowIdentity | undefined): boolean {
  if (!older || !newer || older.senderKey !== newer.senderKey) return false;
  return newer.timeMs - older.timeMs <= MAX_GROUP_GAP_MS && isSameDay(older, newer);
}

/** Runs for every loaded message on each change, where `Date` is much cheaper than luxon. */
function isSameDay(older: RowIdentity, newer: RowIdentity): boolean {
  return new Date(older.timeMs).toDateString() === new Date(newer.timeMs).toDateString();
}
