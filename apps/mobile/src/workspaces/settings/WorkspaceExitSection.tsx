import { StackActions, useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import {
  useDeleteWorkspaceMutation,
  useLeaveWorkspaceMutation,
  type Workspace,
} from '../../api/api.generated';
import { ConfirmDialog, Panel, PanelNote, spacing } from '../../design';
import { SettingsRow } from '../../settings/SettingsRow';

const DELETE_TEXTS = {
  verb: 'Delete',
  icon: 'trash-can-outline',
  consequence:
    'Its chats, Spaces and shares are erased for everyone. Each person’s contexts move to their personal workspace. This can’t be undone.',
} as const;

const LEAVE_TEXTS = {
  verb: 'Leave',
  icon: 'logout',
  consequence:
    'Shares end both ways, and your contexts here are hidden unless you rejoin. To keep them, move them first.',
} as const;

interface WorkspaceExitSectionProps {
  workspace: Workspace;
  isOwner: boolean;
}

/** The owner deletes a workspace; any other member leaves it. */
export function WorkspaceExitSection({
  workspace: { id, name },
  isOwner,
}: WorkspaceExitSectionProps): ReactElement {
  const navigation = useNavigation();
  const [deleteWorkspace] = useDeleteWorkspaceMutation();
  const [leaveWorkspace] = useLeaveWorkspaceMutation();
  const [isConfirming, setIsConfirming] = useState(false);
  const { verb, icon, consequence } = isOwner ? DELETE_TEXTS : LEAVE_TEXTS;

  async function exitWorkspace(): Promise<void> {
    await (isOwner ? deleteWorkspace({ id }) : leaveWorkspace({ id })).unwrap();
    navigation.dispatch(StackActions.popToTop());
  }

  return (
    <>
      <Panel style={styles.panel}>
        <SettingsRow
          icon={icon}
          title={`${verb} workspace`}
          isDestructive
          onPress={() => setIsConfirming(true)}
        />
      </Panel>
      {isOwner && (
        <PanelNote text="To leave without deleting it, make another member the owner first." />
      )}
      <ConfirmDialog
        isVisible={isConfirming}
        onClose={() => setIsConfirming(false)}
        title={`${verb} ${name}?`}
        message={consequence}
        confirmLabel={verb}
        isDestructive
        onConfirm={exitWorkspace}
      />
    </>
  );
}

const styles = StyleSheet.create({
  panel: { marginTop: spacing.xl },
});
