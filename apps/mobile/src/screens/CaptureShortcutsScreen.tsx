import type { ReactElement } from 'react';

import { Screen, StackHeader } from '../design';

export function CaptureShortcutsScreen(): ReactElement {
  return (
    <Screen>
      <StackHeader title="Capture shortcuts" />
    </Screen>
  );
}
