import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { useDeleteAccountMutation, useListWorkspacesQuery } from '../api/api.generated';
import { signedOut } from '../auth/authSlice';
import { useCurrentUser } from '../auth/signedInScope';
import { ConfirmDialog, useToast } from '../design';
import { useAppDispatch, useDependencies, useServices } from '../state/hooks';
import { useOverlays } from '../state/useOverlays';
import { workspaceSelected } from '../state/workspaceSlice';
import { SettingsRow } from './SettingsRow';

export function DeleteAccountRow(): ReactElement {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const showToast = useToast();
  const user = useCurrentUser();
  const { reportError } = useDependencies();
  const { capture, outbox } = useServices();
  const [deleteAccount] = useDeleteAccountMutation();
  const { openOverlay, getOverlayProps } = useOverlays<'blocked' | 'confirm'>();
  const ownedTeam = useListWorkspacesQuery().currentData?.items.find(
    ({ ownerId, memberCount }) => ownerId === user.id && memberCount > 1
  );

  function openTeamSettings(): void {
    if (ownedTeam) dispatch(workspaceSelected(ownedTeam.id));
    navigation.navigate('WorkspaceSettings');
  }

  async function eraseAccount(): Promise<void> {
    await deleteAccount().unwrap();
    await capture.eraseUserAudio(user.id).catch(reportError);
    await outbox.eraseUserData(user.id).catch(reportError);
    dispatch(signedOut());
    showToast({ message: 'Your account was deleted' });
  }

  return (
    <>
      <SettingsRow
        icon="trash-can-outline"
        title="Delete account"
        isDestructive
        onPress={() => openOverlay(ownedTeam ? 'blocked' : 'confirm')}
      />
      <ConfirmDialog
        {...getOverlayProps('blocked')}
        title={`You still own ${ownedTeam?.name}`}
        message="Make another member its owner, or delete the workspace. Then you can delete your account."
        confirmLabel="Open its settings"
        onConfirm={openTeamSettings}
      />
      <ConfirmDialog
        {...getOverlayProps('confirm')}
        title="Delete your account?"
        message="Your recordings, write-ups, to-dos and messages are erased everywhere, including what you shared. This can’t be undone."
        confirmLabel="Delete everything"
        isDestructive
        onConfirm={eraseAccount}
      />
    </>
  );
}
