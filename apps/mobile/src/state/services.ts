import { startCacheService } from '../api/cache/cacheService';
import { startRealtimeService } from '../api/realtimeService';
import { startSessionService } from '../auth/sessionService';
import { startCaptureService, type CaptureService } from '../capture/captureService';
import { startChatEventService } from '../chat/chatEventService';
import { startOutboxService, type OutboxService } from '../chat/outbox/outboxService';
import { startNotificationService } from '../notifications/notificationService';
import type { Service, ServiceContext } from './service';
import { startWorkspaceSelectionService } from './workspaceSelectionService';

export type Services = {
  cache: Service;
  capture: CaptureService;
  chatEvents: Service;
  notifications: Service;
  outbox: OutboxService;
  realtime: Service;
  session: Service;
  workspaceSelection: Service;
};

/** Starts everything that runs outside React. No session has been restored at this point. */
export function startServices(context: ServiceContext): Services {
  return {
    cache: startCacheService(context),
    capture: startCaptureService(context),
    chatEvents: startChatEventService(context),
    outbox: startOutboxService(context),
    realtime: startRealtimeService(context),
    // Starts after `realtime`, which replaces the socket that the push gateway registers on.
    notifications: startNotificationService(context),
    session: startSessionService(context),
    workspaceSelection: startWorkspaceSelectionService(context),
  };
}
