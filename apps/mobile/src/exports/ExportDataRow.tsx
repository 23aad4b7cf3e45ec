import type { ReactElement } from 'react';

export function ExportDataRow(): ReactElement | null {
  return null;
}
