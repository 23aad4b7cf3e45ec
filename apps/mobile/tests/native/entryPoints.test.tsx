import './support/fakeNativeModules';

import { render } from '@testing-library/react-native';
import type { ComponentType } from 'react';
import { AppRegistry, NativeModules } from 'react-native';
import { authorize } from 'react-native-app-auth';

// This import also loads the app's modules, which keeps their transformation out of the timeout.
import { pressButton } from '../support';

declare const process: { env: Record<string, string> };

jest.mock('react-native-app-auth', () => ({
  authorize: jest.fn().mockRejectedValue(new Error('User cancelled flow')),
}));
jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock')
);
jest.mock('@react-native-clipboard/clipboard', () => ({}));
jest.mock('@react-native-async-storage/async-storage', () => ({
  getAllKeys: () => Promise.resolve([]),
  getItem: () => Promise.resolve(null),
  removeItem: () => Promise.resolve(),
  setItem: () => Promise.resolve(),
}));

// An entry point starts services that it never stops.
jest.useFakeTimers();

function launchApp(entryFile: string) {
  const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');
  jest.requireActual(entryFile);
  const App = registerComponent.mock.lastCall?.[1]() as ComponentType;
  render(<App />);
}

it('signs in through the configured OpenID provider in a release build', async () => {
  Object.assign(process.env, {
    SAIDSO_SERVER_URL: 'https://saidso.example.com',
    SAIDSO_OIDC_ISSUER: 'https://login.example.com',
    SAIDSO_OIDC_CLIENT_ID: 'saidso-mobile',
  });
  launchApp('../../index');

  await pressButton(/^Continue/);

  expect(authorize).toHaveBeenCalledWith(
    expect.objectContaining({ issuer: 'https://login.example.com', clientId: 'saidso-mobile' })
  );
});

it("requests test accounts from Metro's host in a debug build", async () => {
  NativeModules.SourceCode.getConstants = () => ({
    scriptURL: 'http://metro.test:8081/dev/index.bundle',
  });
  const fetchMock = jest.spyOn(globalThis, 'fetch').mockReturnValue(new Promise(() => {}));
  launchApp('../../dev/index');

  await pressButton(/^Continue/);

  expect(fetchMock.mock.lastCall?.[0]).toMatch(/^http:\/\/metro\.test:\d+\/dev\//);
});
