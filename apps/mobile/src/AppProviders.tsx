import { NavigationContainer } from '@react-navigation/native';
import { useMemo, type PropsWithChildren, type ReactElement } from 'react';
import { Provider as StoreProvider } from 'react-redux';

import { CaptureBar } from './capture/CaptureBar';
import {
  createNavigationTheme,
  DesignProvider,
  ErrorBoundary,
  OfflineContext,
  useTheme,
} from './design';
import { navigationRef } from './navigation/navigationRef';
import { selectIsOffline } from './state/connectivitySlice';
import { RuntimeContext, useAppSelector } from './state/hooks';
import type { Runtime } from './state/runtime';

interface AppProvidersProps extends PropsWithChildren {
  runtime: Runtime;
}

export function AppProviders({ runtime, children }: AppProvidersProps): ReactElement {
  return (
    <RuntimeContext value={runtime}>
      <StoreProvider store={runtime.store}>
        <DesignProvider>
          <ErrorBoundary onError={runtime.dependencies.reportError} fallbackFooter={<CaptureBar />}>
            <ScreenProviders>{children}</ScreenProviders>
          </ErrorBoundary>
        </DesignProvider>
      </StoreProvider>
    </RuntimeContext>
  );
}

/** The providers that read the store or the theme. */
function ScreenProviders({ children }: PropsWithChildren): ReactElement {
  const theme = useTheme();
  const navigationTheme = useMemo(() => createNavigationTheme(theme), [theme]);
  const isOffline = useAppSelector(selectIsOffline);

  return (
    <OfflineContext value={isOffline}>
      <NavigationContainer ref={navigationRef} theme={navigationTheme}>
        {children}
      </NavigationContainer>
    </OfflineContext>
  );
}
