import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { Session } from '../api/api.generated';

interface AuthState {
  /** True until the stored session has been read. */
  isRestoring: boolean;
  session: Session | null;
  /** True when the server, not the user, ended the last session. */
  hasExpired: boolean;
}

export interface StateWithAuth {
  auth: AuthState;
}

const initialState: AuthState = { isRestoring: true, session: null, hasExpired: false };

const authSlice = createSlice({
  name: 'auth',
  initialState,
  reducers: {
    signedIn: (_state, { payload: session }: PayloadAction<Session>) => ({
      isRestoring: false,
      session,
      hasExpired: false,
    }),
    signedOut: () => ({ isRestoring: false, session: null, hasExpired: false }),
    /** The server answered 401. It is ignored unless `sessionToken` is the current one. */
    sessionRejected(state, { payload }: PayloadAction<{ sessionToken: string }>) {
      if (state.session?.sessionToken !== payload.sessionToken) return;
      state.session = null;
      state.hasExpired = true;
    },
  },
  selectors: {
    selectSession: state => state.session,
    selectSessionToken: state => state.session?.sessionToken ?? null,
    selectUserId: state => state.session?.user.id ?? null,
  },
});

export const authReducer = authSlice.reducer;
export const { signedIn, signedOut, sessionRejected } = authSlice.actions;
export const { selectSession, selectSessionToken, selectUserId } = authSlice.selectors;
