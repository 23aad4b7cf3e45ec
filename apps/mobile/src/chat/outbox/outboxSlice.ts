import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { ClientEvents } from '../../api/api.generated';
import { selectUserId } from '../../auth/authSlice';
import type { RootState } from '../../state/store';

export type OutgoingMessage = ClientEvents['message:send'];

/** A message that the server has not stored yet. */
export interface OutboxEntry {
  message: OutgoingMessage;
  authorId: string;
  /** Strictly increasing, so it also gives the sending order. */
  queuedAtMs: number;
  /** The server's error code. A rejected entry waits for the user to retry or delete it. */
  rejectionCode: string | null;
}

const outboxSlice = createSlice({
  name: 'outbox',
  initialState: [] as OutboxEntry[],
  reducers: {
    entriesSaved(state, { payload: entries }: PayloadAction<OutboxEntry[]>) {
      const clientIds = new Set(entries.map(entry => entry.message.clientId));
      const otherEntries = state.filter(entry => !clientIds.has(entry.message.clientId));
      return [...otherEntries, ...entries].sort(
        (left, right) => left.queuedAtMs - right.queuedAtMs
      );
    },
    entryRemoved: (state, { payload: clientId }: PayloadAction<string>) =>
      state.filter(entry => entry.message.clientId !== clientId),
    outboxCleared: () => [],
  },
});

export const outboxReducer = outboxSlice.reducer;
export const { entriesSaved, entryRemoved, outboxCleared } = outboxSlice.actions;

/** The signed-in user's entries, oldest first. */
export function selectOutboxEntries(state: RootState): OutboxEntry[] {
  return state.outbox.filter(entry => entry.authorId === selectUserId(state));
}

/** The oldest entry that the server has not rejected. */
export function selectNextEntry(state: RootState): OutboxEntry | undefined {
  return selectOutboxEntries(state).find(entry => entry.rejectionCode === null);
}
