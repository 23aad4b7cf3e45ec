import type { ReactElement } from 'react';

import type { Chat, ChatParticipant } from '../../api/api.generated';
import { useCurrentUser } from '../../auth/signedInScope';
import { Avatar, Badge, BottomSheet, Button, ListRow, Panel } from '../../design';
import { assignParticipantColors, describeParticipant, getRenameLabel } from '../chatNames';

interface ChatDetailsSheetProps {
  chat: Chat;
  isVisible: boolean;
  onClose: () => void;
  onRename: () => void;
}

export function ChatDetailsSheet({
  chat,
  onRename,
  ...sheetProps
}: ChatDetailsSheetProps): ReactElement {
  const { id: userId } = useCurrentUser();
  const colorsById = assignParticipantColors(chat.participants, userId);

  function renderRow(person: ChatParticipant): ReactElement {
    const { id, displayName } = person;
    return (
      <ListRow
        key={id}
        title={displayName}
        detail={describeParticipant(person)}
        leading={<Avatar name={displayName} color={colorsById.get(id) ?? 'gray'} size={40} />}
        trailing={id === userId && <Badge label="You" />}
      />
    );
  }

  return (
    <BottomSheet
      {...sheetProps}
      title="In this chat"
      description="Type @ in a message to bring in a teammate or ask an agent."
      footer={
        chat.isGroup && <Button label={getRenameLabel(chat)} variant="tonal" onPress={onRename} />
      }
    >
      <Panel>{chat.participants.map(renderRow)}</Panel>
    </BottomSheet>
  );
}
