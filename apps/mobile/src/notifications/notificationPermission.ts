import type { AppThunk } from '../state/store';

const STORAGE_KEY = 'notifications/permissionRequested';

/** Shows the system's prompt once per device. Call it when the user starts to expect a reply. */
export function requestNotificationPermission(): AppThunk {
  return (_dispatch, _getState, { keyValueStore, permissions, reportError }) => {
    async function requestOnce(): Promise<void> {
      if ((await keyValueStore.getItem(STORAGE_KEY)) !== null) return;
      await keyValueStore.setItem(STORAGE_KEY, 'true');
      await permissions.requestNotifications();
    }
    requestOnce().catch(reportError);
  };
}
