import type { ReactElement } from 'react';

import { Screen, StackHeader } from '../design';

export function SettingsScreen(): ReactElement {
  return (
    <Screen>
      <StackHeader title="Settings" />
    </Screen>
  );
}
