import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

export type TabParamList = {
  Home: { sheet?: 'workspaces' } | undefined;
  Spaces: undefined;
  Todos: undefined;
  Conversations: undefined;
};

export type RootStackParamList = {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  Ask: { scope?: 'all' | 'space' | 'context'; scopeId?: string; question?: string } | undefined;
  Capture: undefined;
  CaptureShortcuts: undefined;
  Chat: { chatId: string };
  Context: { contextId: string; segmentId?: string };
  MoveContexts: undefined;
  Settings: undefined;
  Sharing: { tab?: 'approvals' | 'inbox' } | undefined;
  Space: { spaceId: string };
  TopicShares: undefined;
  WorkspaceSettings: undefined;
};

export type RootScreenProps<Name extends keyof RootStackParamList> = NativeStackScreenProps<
  RootStackParamList,
  Name
>;

// React Navigation's documented way to type `useNavigation()`.
declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends RootStackParamList {}
  }
}
