import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Chat } from '../../api/api.generated';
import { useCurrentUser } from '../../auth/signedInScope';
import { Avatar, IconTile } from '../../design';
import { assignParticipantColors, getOtherParticipants } from '../chatNames';

const STACKED_SIZE_RATIO = 0.64;

interface ChatAvatarProps {
  chat: Chat;
  size: number;
}

/** The other person's avatar, or two overlapping ones for a group. */
export function ChatAvatar({ chat, size }: ChatAvatarProps): ReactElement {
  const { id: userId } = useCurrentUser();
  const colorsById = assignParticipantColors(chat.participants, userId);
  const people = getOtherParticipants(chat, userId).slice(0, 2);
  const avatarSize = people.length > 1 ? Math.round(size * STACKED_SIZE_RATIO) : size;

  if (people.length === 0) return <IconTile icon="account-outline" size={size} />;
  return (
    <View style={{ height: size, width: size }}>
      {people.map(({ id, displayName }, index) => (
        <View key={id} style={index > 0 && styles.front}>
          <Avatar name={displayName} color={colorsById.get(id) ?? 'gray'} size={avatarSize} />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  front: { bottom: 0, position: 'absolute', right: 0 },
});
