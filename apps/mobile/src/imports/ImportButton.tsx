import type { ReactElement } from 'react';

/** Shown on Home, beside the search field. */
export function ImportButton(): ReactElement | null {
  return null;
}
