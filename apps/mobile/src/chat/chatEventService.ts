import { api, type Message } from '../api/api.generated';
import { createService, type Service, type ServiceContext } from '../state/service';
import { receiveMessage } from './history/historyThunks';

/** A burst of events within this time causes one refetch of the chat list and the badge. */
const LIST_REFRESH_DELAY_MS = 250;

/** Applies the server's chat events to the cache. */
export function startChatEventService({
  store,
  dependencies: { socket },
}: ServiceContext): Service {
  let refreshTimer: ReturnType<typeof setTimeout> | undefined;

  function scheduleListRefresh(): void {
    refreshTimer ??= setTimeout(() => {
      refreshTimer = undefined;
      store.dispatch(api.util.invalidateTags(['Chats']));
    }, LIST_REFRESH_DELAY_MS);
  }

  function handleMessage(message: Message): void {
    store.dispatch(receiveMessage(message));
    scheduleListRefresh();
  }

  return createService([
    socket.onEvent('message:new', handleMessage),
    socket.onEvent('agent:reply', handleMessage),
    socket.onEvent('chat:read', scheduleListRefresh),
    () => clearTimeout(refreshTimer),
  ]);
}
