import { useState, type ReactElement } from 'react';

import { ActionSheet, Chip, IconTile } from '../../design';
import type { AskTarget } from '../askTarget';
import { useScopeOptions } from '../useScopeOptions';

interface ScopePickerProps {
  target: AskTarget;
  onChange: (scope: Omit<AskTarget, 'workspaceId'>) => void;
}

/** The header chip that shows Ask's scope, and its sheet. */
export function ScopePicker({ target, onChange }: ScopePickerProps): ReactElement {
  const [isVisible, setIsVisible] = useState(false);
  const options = useScopeOptions(target);
  const selectedOption = options.find(option => option.scopeId === target.scopeId);
  const selectedLabel =
    selectedOption?.label ?? (target.scope === 'space' ? 'This Space' : 'This conversation');
  const actions = options.map(({ scope, scopeId, icon, color, ...texts }) => ({
    ...texts,
    leading: <IconTile icon={icon} color={color} size={36} />,
    key: scopeId ?? scope,
    isSelected: scopeId === target.scopeId,
    onPress: () => onChange({ scope, scopeId }),
  }));

  return (
    <>
      <Chip
        variant="tonal"
        icon={selectedOption?.icon}
        trailingIcon="chevron-down"
        label={selectedLabel}
        accessibilityLabel={`Look in: ${selectedLabel}`}
        onPress={() => setIsVisible(true)}
      />
      <ActionSheet
        isVisible={isVisible}
        onClose={() => setIsVisible(false)}
        title="Look in"
        actions={actions}
      />
    </>
  );
}
