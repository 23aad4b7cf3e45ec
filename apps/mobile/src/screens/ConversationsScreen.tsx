import type { ReactElement } from 'react';

import { Screen, TabHeader } from '../design';

export function ConversationsScreen(): ReactElement {
  return (
    <Screen>
      <TabHeader title="Conversations" />
    </Screen>
  );
}
