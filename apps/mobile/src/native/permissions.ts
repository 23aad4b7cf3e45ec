export type PermissionResult = 'granted' | 'denied';

export interface Permissions {
  requestMicrophone(): Promise<PermissionResult>;
  requestNotifications(): Promise<PermissionResult>;
  openSystemSettings(): Promise<void>;
}
