import type { ComponentType } from 'react';

import { AppProviders } from './AppProviders';
import type { AppDependencies } from './dependencies';
import { RootNavigator } from './navigation/RootNavigator';
import { startRuntime } from './state/runtime';

/**
 * Starts the store and services, and returns the root component. An entry point calls it once:
 * the system can unmount the component while a recording continues.
 */
export function createApp(dependencies: AppDependencies): ComponentType {
  const runtime = startRuntime(dependencies);

  return function App() {
    return (
      <AppProviders runtime={runtime}>
        <RootNavigator />
      </AppProviders>
    );
  };
}
