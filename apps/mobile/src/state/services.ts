import { startCacheService } from '../api/cache/cacheService';
import { startRealtimeService } from '../api/realtimeService';
import { startSessionService } from '../auth/sessionService';
import { startCaptureService, type CaptureService } from '../capture/captureService';
import type { Service, ServiceContext } from './service';
import { startWorkspaceSelectionService } from './workspaceSelectionService';

export type Services = {
  cache: Service;
  capture: CaptureService;
  realtime: Service;
  session: Service;
  workspaceSelection: Service;
};

/** Starts everything that runs outside React. No session has been restored at this point. */
export function startServices(context: ServiceContext): Services {
  return {
    cache: startCacheService(context),
    capture: startCaptureService(context),
    realtime: startRealtimeService(context),
    session: startSessionService(context),
    workspaceSelection: startWorkspaceSelectionService(context),
  };
}
