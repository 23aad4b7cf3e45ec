import type { ReactElement } from 'react';

import { Screen, StackHeader } from '../design';

export function TopicSharesScreen(): ReactElement {
  return (
    <Screen>
      <StackHeader title="Topic shares" />
    </Screen>
  );
}
