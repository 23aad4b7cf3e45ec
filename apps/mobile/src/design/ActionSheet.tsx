import { Fragment, useState, type ReactElement, type ReactNode } from 'react';

import { BottomSheet, type SheetProps } from './BottomSheet';
import { Icon, type IconName } from './Icon';
import { InlineError } from './InlineError';
import { ListRow } from './ListRow';
import { Panel } from './Panel';
import { Spinner } from './Spinner';
import { Text } from './Text';
import { useSubmission } from './useSubmission';

export interface SheetAction {
  /** Needed only when labels can repeat. */
  key?: string;
  label: string;
  detail?: string;
  icon?: IconName;
  /** Replaces `icon`, for example with an `Avatar`. */
  leading?: ReactNode;
  /** The heading of the panel that holds this action. */
  group?: string;
  /** Marks the current option of a picker. */
  isSelected?: boolean;
  isDestructive?: boolean;
  /** A returned promise is awaited: the sheet closes when it resolves, and shows a rejection. */
  onPress: () => unknown;
}

interface ActionSheetProps extends SheetProps {
  actions: readonly SheetAction[];
  footer?: ReactNode;
}

/** A menu or a picker. */
export function ActionSheet({ actions, ...sheetProps }: ActionSheetProps): ReactElement {
  return (
    <BottomSheet {...sheetProps}>
      {actions.length > 0 && <ActionList actions={actions} onClose={sheetProps.onClose} />}
    </BottomSheet>
  );
}

function ActionList({
  actions,
  onClose,
}: Pick<ActionSheetProps, 'actions' | 'onClose'>): ReactElement {
  const { isSubmitting, errorMessage, submit } = useSubmission();
  const [pressedKey, setPressedKey] = useState<string>();
  const groups = [...new Set(actions.map(action => action.group))];

  function renderAction(action: SheetAction): ReactElement {
    const { label, key = label, icon, isSelected, isDestructive } = action;
    const iconColor = isDestructive ? 'error' : 'textSecondary';
    const isPending = isSubmitting && key === pressedKey;
    const checkMark = isSelected && <Icon name="check" size={22} color="primary" />;

    async function runAndClose(): Promise<void> {
      setPressedKey(key);
      await action.onPress();
      onClose();
    }

    return (
      <ListRow
        key={key}
        title={label}
        titleColor={isDestructive ? 'error' : 'text'}
        detail={action.detail}
        leading={action.leading ?? (icon && <Icon name={icon} size={22} color={iconColor} />)}
        trailing={isPending ? <Spinner /> : checkMark}
        aria-selected={isSelected}
        aria-busy={isPending}
        onPress={() => submit(runAndClose)}
      />
    );
  }

  return (
    <>
      <InlineError message={errorMessage} />
      {groups.map(group => (
        <Fragment key={group ?? ''}>
          {group !== undefined && (
            <Text role="heading" variant="label" color="textSecondary">
              {group}
            </Text>
          )}
          <Panel>{actions.filter(action => action.group === group).map(renderAction)}</Panel>
        </Fragment>
      ))}
    </>
  );
}
