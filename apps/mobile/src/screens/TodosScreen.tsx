import type { ReactElement } from 'react';

import { Screen, TabHeader } from '../design';

export function TodosScreen(): ReactElement {
  return (
    <Screen>
      <TabHeader title="To-dos" />
    </Screen>
  );
}
