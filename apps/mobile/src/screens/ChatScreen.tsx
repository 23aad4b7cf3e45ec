import type { ReactElement } from 'react';

import { Screen, StackHeader } from '../design';

export function ChatScreen(): ReactElement {
  return (
    <Screen>
      <StackHeader title="Chat" />
    </Screen>
  );
}
