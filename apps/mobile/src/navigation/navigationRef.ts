import {
  CommonActions,
  createNavigationContainerRef,
  type NavigationAction,
} from '@react-navigation/native';

import type { RootStackParamList } from './routes';

export const navigationRef = createNavigationContainerRef<RootStackParamList>();

let pendingAction: NavigationAction | null = null;

/** Navigates from outside React. During launch or sign-in, the last request waits for the stack. */
export function navigateWhenReady<Name extends keyof RootStackParamList>(
  routeName: Name,
  params?: RootStackParamList[Name]
): void {
  pendingAction = CommonActions.navigate(routeName, params, { pop: true });
  flushPendingNavigation();
}

export function flushPendingNavigation(): void {
  if (pendingAction === null || !navigationRef.isReady()) return;
  navigationRef.dispatch(pendingAction);
  pendingAction = null;
}
