import type { ReactElement } from 'react';

import { Screen, TabHeader } from '../design';

export function SpacesScreen(): ReactElement {
  return (
    <Screen>
      <TabHeader title="Spaces" />
    </Screen>
  );
}
