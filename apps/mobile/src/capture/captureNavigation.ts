import { StackActions } from '@react-navigation/native';

import { navigationRef } from '../navigation/navigationRef';

/** Opens the saved context, or closes Capture. Does nothing on routes other than Capture and Tabs. */
export function navigateAfterCapture(savedContextId: string | null): void {
  if (!navigationRef.isReady()) return;
  const routeName = navigationRef.getRootState()?.routes.at(-1)?.name;
  const params = savedContextId === null ? null : { contextId: savedContextId };

  if (routeName === 'Capture') {
    navigationRef.dispatch(params ? StackActions.replace('Context', params) : StackActions.pop());
  } else if (routeName === 'Tabs' && params) {
    navigationRef.navigate('Context', params);
  }
}
