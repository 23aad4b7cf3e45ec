import { createRef, type ComponentType } from 'react';

import { createApp } from '../src/App';
import type { AppDependencies } from '../src/dependencies';
import { DesignProvider } from '../src/design';
import type { IdentityProvider } from '../src/native/identityProvider';
import { AccountPicker, type AccountPickerHandle } from './accounts/AccountPicker';
import { createIdentityToken, listTestAccounts } from './accounts/testAccounts';

/** The app with a picker of test accounts in place of the identity provider's page. */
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
  const App = createApp({ ...dependencies, identityProvider });

  return function DevApp() {
    return (
      <DesignProvider>
        <App />
        <AccountPicker ref={pickerRef} />
      </DesignProvider>
    );
  };
}
