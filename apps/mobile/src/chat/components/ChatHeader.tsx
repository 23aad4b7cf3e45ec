import type { ReactElement } from 'react';

import { useRenameChatMutation, type Chat } from '../../api/api.generated';
import { useCurrentUser } from '../../auth/signedInScope';
import { formatCount, FormSheet, IconButton, StackHeader } from '../../design';
import { useOverlays } from '../../state/useOverlays';
import {
  describeParticipant,
  getChatTitle,
  getOtherParticipants,
  getRenameLabel,
  getShortName,
} from '../chatNames';
import { useTypingUserIds } from '../useTyping';
import { ChatAvatar } from './ChatAvatar';
import { ChatDetailsSheet } from './ChatDetailsSheet';

const MAX_TITLE_LENGTH = 60;

interface ChatHeaderProps {
  chat: Chat;
}

export function ChatHeader({ chat }: ChatHeaderProps): ReactElement {
  const { id: userId } = useCurrentUser();
  const typingUserIds = useTypingUserIds(chat.id);
  const [renameChat] = useRenameChatMutation();
  const { openOverlay, getOverlayProps } = useOverlays<'details' | 'rename'>();

  return (
    <>
      <StackHeader
        title={getChatTitle(chat, userId)}
        subtitle={describeTyping(chat, typingUserIds) ?? describeChat(chat, userId)}
        leading={<ChatAvatar chat={chat} size={36} />}
        actions={
          <IconButton
            icon="dots-horizontal"
            label="Chat details"
            onPress={() => openOverlay('details')}
          />
        }
        hasDivider
      />
      <ChatDetailsSheet
        {...getOverlayProps('details')}
        chat={chat}
        onRename={() => openOverlay('rename')}
      />
      <FormSheet
        {...getOverlayProps('rename')}
        title={getRenameLabel(chat)}
        label="Chat name"
        initialValue={chat.title ?? ''}
        maxLength={MAX_TITLE_LENGTH}
        submitLabel="Save"
        onSubmit={title => renameChat({ id: chat.id, body: { title } }).unwrap()}
      />
    </>
  );
}

function describeTyping({ participants }: Chat, typingUserIds: string[]): string | undefined {
  if (typingUserIds.length > 1) return `${typingUserIds.length} people are typing…`;
  const person = participants.find(participant => participant.id === typingUserIds[0]);
  return person && `${getShortName(person, participants)} is typing…`;
}

function describeChat(chat: Chat, userId: string): string | undefined {
  if (chat.isGroup) return formatCount(chat.participants.length, 'person', 'people');
  const [person] = getOtherParticipants(chat, userId);
  return person && describeParticipant(person);
}
