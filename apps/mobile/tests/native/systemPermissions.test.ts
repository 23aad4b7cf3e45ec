import { nativeModules } from './support/fakeNativeModules';

import { Platform } from 'react-native';

import { systemPermissions } from '../../src/native/adapters/systemPermissions';

const { request } = nativeModules.RNPermissions;

it.each([
  ['granted', 'granted'],
  ['denied', 'denied'],
  ['blocked', 'denied'],
  ['unavailable', 'denied'],
])('reports the status %s as %s', async (status, expectedResult) => {
  request.mockResolvedValueOnce(status);

  await expect(systemPermissions.requestMicrophone()).resolves.toBe(expectedResult);
});

it.each([
  ['android', 'android.permission.RECORD_AUDIO'],
  ['ios', 'ios.permission.MICROPHONE'],
] as const)('requests the microphone permission of %s', async (platform, expectedPermission) => {
  Platform.OS = platform;

  await systemPermissions.requestMicrophone();

  expect(request).toHaveBeenCalledWith(expectedPermission);
});
