import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';

import { ConversationsScreen } from '../screens/ConversationsScreen';
import { HomeScreen } from '../screens/HomeScreen';
import { SpacesScreen } from '../screens/SpacesScreen';
import { TodosScreen } from '../screens/TodosScreen';
import type { TabParamList } from './routes';
import { TabBar } from './TabBar';

const Tab = createBottomTabNavigator<TabParamList>();

/** All tabs mount at once, so each list is in the offline cache before its first visit. */
export function Tabs(): ReactElement {
  return (
    <Tab.Navigator
      tabBar={props => <TabBar {...props} />}
      screenOptions={{ headerShown: false, lazy: false }}
    >
      <Tab.Screen name="Home" component={HomeScreen} />
      <Tab.Screen name="Spaces" component={SpacesScreen} />
      <Tab.Screen name="Todos" component={TodosScreen} />
      <Tab.Screen name="Conversations" component={ConversationsScreen} />
    </Tab.Navigator>
  );
}
