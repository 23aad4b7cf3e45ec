import type { ReactElement } from 'react';

import { Screen, StackHeader } from '../design';

export function MoveContextsScreen(): ReactElement {
  return (
    <Screen>
      <StackHeader title="Move contexts" />
    </Screen>
  );
}
