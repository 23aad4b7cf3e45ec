import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';

import { useCreateChatMutation } from '../../api/api.generated';
import { useCurrentWorkspace } from '../../auth/signedInScope';
import { BottomSheet, Button, InlineError, useSubmission } from '../../design';
import { TeammatePicker } from './TeammatePicker';

interface NewChatSheetProps {
  isVisible: boolean;
  onClose: () => void;
}

export function NewChatSheet({ isVisible, onClose }: NewChatSheetProps): ReactElement {
  const navigation = useNavigation();
  const { id: workspaceId } = useCurrentWorkspace();
  const [participantIds, setParticipantIds] = useState<string[]>([]);
  const [createChat] = useCreateChatMutation();
  const { isSubmitting, errorMessage, submit, clearError } = useSubmission();

  function closeSheet(): void {
    setParticipantIds([]);
    clearError();
    onClose();
  }

  async function openChat(): Promise<void> {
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
            label={participantIds.length > 1 ? 'Start group chat' : 'Start chat'}
            isLoading={isSubmitting}
            isDisabled={participantIds.length === 0}
            onPress={() => submit(openChat)}
          />
        </>
      }
    >
      <TeammatePicker selectedIds={participantIds} onChange={setParticipantIds} />
    </BottomSheet>
  );
}
