import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { useCurrentWorkspace } from '../../auth/signedInScope';
import { Button, EmptyState } from '../../design';
import { ChooseWorkspaceButton } from '../../workspaces/ChooseWorkspaceButton';

interface NoChatsStateProps {
  onNewChat: () => void;
}

export function NoChatsState({ onNewChat }: NoChatsStateProps): ReactElement {
  const navigation = useNavigation();
  const workspace = useCurrentWorkspace();

  if (workspace.isPersonal) {
    return (
      <EmptyState
        illustration="chat"
        title="Chats live in team workspaces"
        message="This workspace is just for you. Switch to a team, or create one, to chat with teammates and their agents."
        action={<ChooseWorkspaceButton />}
      />
    );
  }
  if (workspace.memberCount < 2) {
    return (
      <EmptyState
        illustration="people"
        title="It’s just you so far"
        message="Invite a teammate, and you can chat with them and ask their agent."
        action={
          <Button
            label="Invite teammates"
            onPress={() => navigation.navigate('WorkspaceSettings')}
          />
        }
      />
    );
  }
  return (
    <EmptyState
      illustration="chat"
      title="No chats yet"
      message="Message a teammate. When they’re busy, their agent can answer from what was said."
      action={<Button label="Start a chat" icon="square-edit-outline" onPress={onNewChat} />}
    />
  );
}
