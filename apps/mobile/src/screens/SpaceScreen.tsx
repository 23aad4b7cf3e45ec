import type { ReactElement } from 'react';

import { Screen, StackHeader } from '../design';

export function SpaceScreen(): ReactElement {
  return (
    <Screen>
      <StackHeader title="Space" />
    </Screen>
  );
}
