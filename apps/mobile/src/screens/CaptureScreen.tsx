import type { ReactElement } from 'react';

import { Screen, StackHeader } from '../design';

export function CaptureScreen(): ReactElement {
  return (
    <Screen>
      <StackHeader title="Capture" />
    </Screen>
  );
}
