import type { ReactElement } from 'react';

import { Avatar } from '../design';

interface WorkspaceAvatarProps {
  name: string;
  size?: number;
}

export function WorkspaceAvatar({ name, size = 36 }: WorkspaceAvatarProps): ReactElement {
  return <Avatar name={name} color="green" size={size} />;
}
