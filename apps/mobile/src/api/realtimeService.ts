import { selectSessionToken } from '../auth/authSlice';
import { networkAvailabilityChanged, selectIsOffline } from '../state/connectivitySlice';
import { createService, type Service, type ServiceContext } from '../state/service';
import { createThrottle } from '../state/throttle';
import { watchState } from '../state/watchState';
import { addTagTypes as allTags, api } from './api.generated';

const RECONNECT_INTERVAL_MS = 5000;

/** Keeps the socket connected while signed in, tracks connectivity, and refetches stale data. */
export function startRealtimeService({ store, dependencies }: ServiceContext): Service {
  const { socket, networkMonitor, appLifecycle } = dependencies;
  const getSessionToken = (): string | null => selectSessionToken(store.getState());

  function refetchAllQueries(): void {
    store.dispatch(api.util.invalidateTags([...allTags]));
  }

  /**
   * Socket.IO does not retry after the server refuses or ends a connection. The request tells an
   * expired session, which `baseQuery` signs out, from an unreachable server.
   */
  function restoreConnection(): void {
    const isHealthy = socket.isConnected() && !selectIsOffline(store.getState());
    if (isHealthy || getSessionToken() === null) return;
    socket.connect(getSessionToken);
    void store.dispatch(
      api.endpoints.getCurrentUser.initiate(undefined, { forceRefetch: true, subscribe: false })
    );
  }

  const timer = setInterval(restoreConnection, RECONNECT_INTERVAL_MS);
  // While only some requests fail, each refetch toggles `isOffline` and so requests another.
  const recovery = createThrottle(refetchAllQueries, RECONNECT_INTERVAL_MS);

  return createService([
    () => clearInterval(timer),
    recovery.dispose,
    watchState(store, selectSessionToken, sessionToken => {
      socket.disconnect();
      if (sessionToken !== null) socket.connect(getSessionToken);
    }),
    watchState(store, selectIsOffline, isOffline => {
      if (!isOffline) recovery.requestRun();
    }),
    networkMonitor.subscribe(isOnline => {
      store.dispatch(networkAvailabilityChanged(isOnline));
      // Otherwise a socket of the lost network counts as connected until its ping times out.
      if (!isOnline) socket.disconnect();
      else restoreConnection();
    }),
    appLifecycle.subscribe(isForeground => {
      if (isForeground) restoreConnection();
    }),
    socket.onConnectionChange(isConnected => {
      if (isConnected) refetchAllQueries();
    }),
    socket.onEvent('cache:invalidate', ({ tags }) =>
      store.dispatch(api.util.invalidateTags(allTags.filter(tag => tags.includes(tag))))
    ),
    () => socket.disconnect(),
  ]);
}
