import { Platform } from 'react-native';
import { openSettings, PERMISSIONS, request, requestNotifications } from 'react-native-permissions';
import type { PermissionStatus } from 'react-native-permissions';

import type { PermissionResult, Permissions } from '../permissions';

export const systemPermissions: Permissions = {
  async requestMicrophone() {
    const permission =
      Platform.OS === 'ios' ? PERMISSIONS.IOS.MICROPHONE : PERMISSIONS.ANDROID.RECORD_AUDIO;
    return toPermissionResult(await request(permission));
  },
  async requestNotifications() {
    const { status } = await requestNotifications(['alert', 'sound']);
    return toPermissionResult(status);
  },
  openSystemSettings: () => openSettings('application'),
};

function toPermissionResult(status: PermissionStatus): PermissionResult {
  return status === 'granted' ? 'granted' : 'denied';
}
