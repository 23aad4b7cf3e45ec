import type { ReactElement } from 'react';

import { Screen, StackHeader } from '../design';

export function SharingScreen(): ReactElement {
  return (
    <Screen>
      <StackHeader title="Sharing" />
    </Screen>
  );
}
