import { createRef, type ComponentType } from 'react';

import { createApp } from '../src/App';
import type { AppDependencies } from '../src/dependencies';
import { DesignProvider } from '../src/design';
import type { IdentityProvider } from '../src/native/identityProvider';
import { AccountPicker, type AccountPickerHandle } from './accounts/AccountPicker';
import { createIdentityToken, listTestAccounts } from './accounts/testAccounts';
import { createFakePushGateway } from './fakePushGateway';

/**
 * The app with a picker of test accounts in place of the identity provider's page, and a global
 * `emitPushMessage(message)` for the debugger's console.
 */
export function createDevApp(
  dependencies: Omit<AppDependencies, 'identityProvider'>
): ComponentType {
  const { serverUrl } = dependencies;
  const pickerRef = createRef<AccountPickerHandle>();

  const identityProvider: IdentityProvider = {
    async requestIdentityToken() {
      const accounts = await listTestAccounts(serverUrl);
      const account = await pickerRef.current?.pickAccount(accounts);
      return account ? createIdentityToken(serverUrl, account) : null;
    },
  };
  const pushGateway = createFakePushGateway(dependencies.pushGateway);
  Object.assign(globalThis, { emitPushMessage: pushGateway.emitMessage });
  const App = createApp({ ...dependencies, identityProvider, pushGateway });

  return function DevApp() {
    return (
      <DesignProvider>
        <App />
        <AccountPicker ref={pickerRef} />
      </DesignProvider>
    );
  };
}
