import type { ReactElement } from 'react';

import type { Person } from '../../api/api.generated';
import { Avatar, IconTile, type SoftColorName } from '../../design';

export const SENDER_AVATAR_SIZE = 28;

interface SenderAvatarProps {
  /** Null for a deleted account. */
  person: Person | null;
  isAgent: boolean;
  color: SoftColorName;
}

export function SenderAvatar({ person, isAgent, color }: SenderAvatarProps): ReactElement {
  if (person && !isAgent) {
    return <Avatar name={person.displayName} color={color} size={SENDER_AVATAR_SIZE} />;
  }
  const icon = isAgent ? 'creation' : 'account-outline';
  return <IconTile icon={icon} color={color} size={SENDER_AVATAR_SIZE} />;
}
