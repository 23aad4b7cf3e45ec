import type { ReactElement, ReactNode } from 'react';

import { BottomSheet, type SheetProps } from './BottomSheet';
import { Icon, type IconName } from './Icon';
import { ListRow } from './ListRow';
import { Panel } from './Panel';

export interface SheetAction {
  /** Needed only when labels can repeat. */
  key?: string;
  label: string;
  detail?: string;
  icon?: IconName;
  /** Replaces `icon`, for example with an `Avatar`. */
  leading?: ReactNode;
  /** Marks the current option of a picker. */
  isSelected?: boolean;
  isDestructive?: boolean;
  onPress: () => void;
}

interface ActionSheetProps extends SheetProps {
  actions: readonly SheetAction[];
  footer?: ReactNode;
}

/** A menu or a picker. A press calls `onClose`, then the action's `onPress`. */
export function ActionSheet({ actions, ...sheetProps }: ActionSheetProps): ReactElement {
  function renderAction(action: SheetAction): ReactElement {
    const { label, icon, isSelected, isDestructive } = action;
    const iconColor = isDestructive ? 'error' : 'textSecondary';
    return (
      <ListRow
        key={action.key ?? label}
        title={label}
        titleColor={isDestructive ? 'error' : 'text'}
        detail={action.detail}
        leading={action.leading ?? (icon && <Icon name={icon} size={22} color={iconColor} />)}
        trailing={isSelected && <Icon name="check" size={22} color="primary" />}
        aria-selected={isSelected}
        onPress={() => {
          sheetProps.onClose();
          action.onPress();
        }}
      />
    );
  }

  return (
    <BottomSheet {...sheetProps}>
      {actions.length > 0 && <Panel>{actions.map(renderAction)}</Panel>}
    </BottomSheet>
  );
}
