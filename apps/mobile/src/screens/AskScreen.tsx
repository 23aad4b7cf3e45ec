import type { ReactElement } from 'react';

import { Screen, StackHeader } from '../design';

export function AskScreen(): ReactElement {
  return (
    <Screen>
      <StackHeader title="Ask" />
    </Screen>
  );
}
