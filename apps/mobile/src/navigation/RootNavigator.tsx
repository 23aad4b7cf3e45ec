import type { ReactElement } from 'react';

import { SignedInGate } from '../auth/SignedInGate';
import { CaptureOutcomeNotice } from '../capture/components/CaptureOutcomeNotice';
import { Screen } from '../design';
import { SignInScreen } from '../screens/SignInScreen';
import { useAppSelector } from '../state/hooks';
import { RootStack } from './RootStack';

export function RootNavigator(): ReactElement {
  const { isRestoring, session } = useAppSelector(state => state.auth);

  if (isRestoring) return <Screen />;
  if (session === null) return <SignInScreen />;
  return (
    <SignedInGate key={session.user.id} sessionUser={session.user}>
      <RootStack />
      <CaptureOutcomeNotice />
    </SignedInGate>
  );
}
