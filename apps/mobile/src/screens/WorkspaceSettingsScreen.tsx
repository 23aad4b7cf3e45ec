import type { ReactElement } from 'react';

import { Screen, StackHeader } from '../design';

export function WorkspaceSettingsScreen(): ReactElement {
  return (
    <Screen>
      <StackHeader title="Workspace settings" />
    </Screen>
  );
}
