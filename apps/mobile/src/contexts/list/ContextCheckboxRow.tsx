import type { ReactElement } from 'react';

import type { ContextListItem } from '../../api/api.generated';
import { CheckboxMark } from '../../design';
import { DatedContextRow } from './DatedContextRow';

interface ContextCheckboxRowProps {
  context: ContextListItem;
  isChecked: boolean;
  onToggle: (contextId: string) => void;
}

export function ContextCheckboxRow({
  context,
  isChecked,
  onToggle,
}: ContextCheckboxRowProps): ReactElement {
  return (
    <DatedContextRow
      context={context}
      role="checkbox"
      aria-checked={isChecked}
      trailing={<CheckboxMark isChecked={isChecked} />}
      onPress={() => onToggle(context.id)}
    />
  );
}
