import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useEffect, type ReactElement } from 'react';

import { useReducedMotion } from '../design';
import { AskScreen } from '../screens/AskScreen';
import { CaptureScreen } from '../screens/CaptureScreen';
import { CaptureShortcutsScreen } from '../screens/CaptureShortcutsScreen';
import { ChatScreen } from '../screens/ChatScreen';
import { ContextScreen } from '../screens/ContextScreen';
import { MoveContextsScreen } from '../screens/MoveContextsScreen';
import { SettingsScreen } from '../screens/SettingsScreen';
import { SharingScreen } from '../screens/SharingScreen';
import { SpaceScreen } from '../screens/SpaceScreen';
import { TopicSharesScreen } from '../screens/TopicSharesScreen';
import { WorkspaceSettingsScreen } from '../screens/WorkspaceSettingsScreen';
import { flushPendingNavigation } from './navigationRef';
import type { RootStackParamList } from './routes';
import { Tabs } from './Tabs';

const Stack = createNativeStackNavigator<RootStackParamList>();

/** No route is presented as a native modal, which would cover the portal of sheets and dialogs. */
export function RootStack(): ReactElement {
  const isMotionReduced = useReducedMotion();

  useEffect(flushPendingNavigation, []);

  return (
    <Stack.Navigator
      screenOptions={{ headerShown: false, animation: isMotionReduced ? 'none' : 'default' }}
    >
      <Stack.Screen name="Tabs" component={Tabs} />
      <Stack.Screen name="Ask" component={AskScreen} />
      <Stack.Screen
        name="Capture"
        component={CaptureScreen}
        options={{ animation: isMotionReduced ? 'none' : 'slide_from_bottom' }}
      />
      <Stack.Screen name="CaptureShortcuts" component={CaptureShortcutsScreen} />
      <Stack.Screen name="Chat" component={ChatScreen} />
      <Stack.Screen name="Context" component={ContextScreen} />
      <Stack.Screen name="MoveContexts" component={MoveContextsScreen} />
      <Stack.Screen name="Settings" component={SettingsScreen} />
      <Stack.Screen name="Sharing" component={SharingScreen} />
      <Stack.Screen name="Space" component={SpaceScreen} />
      <Stack.Screen name="TopicShares" component={TopicSharesScreen} />
      <Stack.Screen name="WorkspaceSettings" component={WorkspaceSettingsScreen} />
    </Stack.Navigator>
  );
}
