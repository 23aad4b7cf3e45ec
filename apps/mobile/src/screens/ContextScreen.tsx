import type { ReactElement } from 'react';

import { Screen, StackHeader } from '../design';

export function ContextScreen(): ReactElement {
  return (
    <Screen>
      <StackHeader title="Context" />
    </Screen>
  );
}
