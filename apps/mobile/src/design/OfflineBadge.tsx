import { createContext, useContext, type ReactElement } from 'react';

import { Badge } from './Badge';

/** True while the server is unreachable. Supplied by the app, so primitives need no store. */
export const OfflineContext = createContext(false);

/** Renders nothing while online. */
export function OfflineBadge(): ReactElement | null {
  const isOffline = useContext(OfflineContext);
  return isOffline ? <Badge label="Offline" color="warning" icon="cloud-off-outline" /> : null;
}
