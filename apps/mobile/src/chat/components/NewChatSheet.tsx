import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { useCreateChatMutation } from '../../api/api.generated';
import { useCurrentWorkspace } from '../../auth/signedInScope';
import { BottomSheet, Button, InlineError, useSubmission } from '../../design';
import type { OverlayProps } from '../../state/useOverlays';
import { useSelection } from '../../state/useSelection';
import { TeammatePicker } from './TeammatePicker';

export function NewChatSheet({ isVisible, onClose }: OverlayProps): ReactElement {
  const navigation = useNavigation();
  const { id: workspaceId } = useCurrentWorkspace();
  const { selectedIds, setSelectedIds, toggleId } = useSelection();
  const [createChat] = useCreateChatMutation();
  const { isSubmitting, errorMessage, submit, clearError } = useSubmission();

  function closeSheet(): void {
    setSelectedIds(new Set());
    clearError();
    onClose();
  }

  async function openChat(): Promise<void> {
    const participantIds = [...selectedIds];
    const chat = await createChat({ body: { workspaceId, participantIds } }).unwrap();
    closeSheet();
    navigation.navigate('Chat', { chatId: chat.id });
  }

  return (
    <BottomSheet
      isVisible={isVisible}
      onClose={closeSheet}
      title="New chat"
      description="Pick one teammate, or several for a group."
      footer={
        <>
          <InlineError message={errorMessage} />
          <Button
            label={selectedIds.size > 1 ? 'Start group chat' : 'Start chat'}
            isLoading={isSubmitting}
            isDisabled={selectedIds.size === 0}
            onPress={() => submit(openChat)}
          />
        </>
      }
    >
      <TeammatePicker selectedIds={selectedIds} onToggle={toggleId} />
    </BottomSheet>
  );
}
