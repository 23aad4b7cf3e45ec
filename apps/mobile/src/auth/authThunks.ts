import { api } from '../api/api.generated';
import { UserFacingError } from '../api/errorMessages';
import { selectIsOffline } from '../state/connectivitySlice';
import type { AppThunk } from '../state/store';
import { signedIn, signedOut } from './authSlice';

const REVOCATION_TIMEOUT_MS = 5000;

/** Resolves without a session when the user cancels, and rejects when signing in fails. */
export function signIn(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { identityProvider, reportError }) => {
    const identityToken = await identityProvider.requestIdentityToken().catch((error: unknown) => {
      reportError(error);
      throw new UserFacingError('Sign-in didn’t finish. Check your connection and try again.');
    });
    if (identityToken === null) return;

    const request = api.endpoints.createSession.initiate(
      { body: { identityToken } },
      { track: false }
    );
    dispatch(signedIn(await dispatch(request).unwrap()));
  };
}

/** Always signs out on this device. A token that cannot be revoked is deleted, and later expires. */
export function signOut(): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    if (!selectIsOffline(getState())) {
      const request = dispatch(api.endpoints.deleteSession.initiate(undefined, { track: false }));
      const timer = setTimeout(() => request.abort(), REVOCATION_TIMEOUT_MS);
      await request;
      clearTimeout(timer);
    }
    dispatch(signedOut());
  };
}
