import {
  fetchBaseQuery,
  type BaseQueryFn,
  type FetchArgs,
  type FetchBaseQueryError,
} from '@reduxjs/toolkit/query';

import { selectSessionToken, sessionRejected, type StateWithAuth } from '../auth/authSlice';
import type { AppDependencies } from '../dependencies';
import { serverReachabilityChanged } from '../state/connectivitySlice';
import { getErrorStatus, isConnectionError } from './errors';

const READ_TIMEOUT_MS = 15_000;
/** A write can wait for a language model. */
const WRITE_TIMEOUT_MS = 45_000;

/** Sends a request as the signed-in user, and records what the response says about the session. */
export const baseQuery: BaseQueryFn<FetchArgs, unknown, FetchBaseQueryError> = async (
  request,
  queryApi,
  extraOptions
) => {
  const { serverUrl, fetch } = queryApi.extra as AppDependencies;
  const getSessionToken = (): string | null =>
    selectSessionToken(queryApi.getState() as StateWithAuth);
  const sessionToken = getSessionToken();

  const sendRequest = fetchBaseQuery({
    baseUrl: serverUrl,
    fetchFn: input => fetch(input as Request),
    timeout: queryApi.type === 'query' ? READ_TIMEOUT_MS : WRITE_TIMEOUT_MS,
    prepareHeaders(headers) {
      if (sessionToken !== null) headers.set('Authorization', `Bearer ${sessionToken}`);
    },
  });
  const result = await sendRequest(request, queryApi, extraOptions);

  if (getSessionToken() !== sessionToken) {
    return { error: { status: 'CUSTOM_ERROR', error: 'sessionToken changed during the request' } };
  }
  if (!queryApi.signal.aborted) {
    queryApi.dispatch(serverReachabilityChanged(!isConnectionError(result.error)));
  }
  if (sessionToken !== null && getErrorStatus(result.error) === 401) {
    queryApi.dispatch(sessionRejected({ sessionToken }));
  }
  return result;
};
