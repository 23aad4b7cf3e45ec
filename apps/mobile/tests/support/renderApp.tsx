import { act, cleanup, render, waitFor } from '@testing-library/react-native';

import { api } from '../../src/api/api.generated';
import { AppProviders } from '../../src/AppProviders';
import type { AppDependencies } from '../../src/dependencies';
import { navigateWhenReady, navigationRef } from '../../src/navigation/navigationRef';
import { RootNavigator } from '../../src/navigation/RootNavigator';
import type { RootStackParamList } from '../../src/navigation/routes';
import { startRuntime, type Runtime } from '../../src/state/runtime';

const runtimes: Runtime[] = [];

afterEach(stopApp);

/** Renders the whole app, waits for Sign-in or the tabs, and opens `routeName` above the tabs. */
export async function renderApp<Name extends keyof RootStackParamList>(
  dependencies: AppDependencies,
  routeName?: Name,
  params?: RootStackParamList[Name]
) {
  const runtime = await startAppRuntime(dependencies);
  render(
    <AppProviders runtime={runtime}>
      <RootNavigator />
    </AppProviders>
  );
  const isSignedIn = () => runtime.store.getState().auth.session !== null;
  await waitFor(() => expect(navigationRef.isReady()).toBe(isSignedIn()));
  if (routeName) act(() => navigateWhenReady(routeName, params));
  return runtime;
}

/** Starts the store and services without a screen, and waits until the session is restored. */
export async function startAppRuntime(dependencies: AppDependencies) {
  const runtime = startRuntime(dependencies);
  runtimes.push(runtime);
  await waitFor(() => expect(runtime.store.getState().auth.isRestoring).toBe(false), {
    interval: 1,
  });
  return runtime;
}

/** Ends the process. Starting again with the same fakes simulates a restart. */
export function stopApp() {
  cleanup();
  for (const { store, services } of runtimes.splice(0)) {
    Object.values(services).forEach(service => service.dispose());
    store.dispatch(api.util.resetApiState());
  }
}

export function getCurrentRoute() {
  return navigationRef.getCurrentRoute();
}
