import type { ReactElement } from 'react';

export function CaptureBar(): ReactElement | null {
  return null;
}
