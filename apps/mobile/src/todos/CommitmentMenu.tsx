import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Point } from '../api/api.generated';
import { MAX_POINT_LENGTH, useSavePoint } from '../contexts/contextEdits';
import { RemovePointDialog } from '../contexts/editing/RemovePointDialog';
import { ActionSheet, FormSheet, IconButton, spacing, type SheetAction } from '../design';
import { useOverlays } from '../state/useOverlays';
import { DueDateSheet } from './DueDateSheet';

interface CommitmentMenuProps {
  commitment: Pick<Point, 'id' | 'text' | 'dueDate'>;
  onOpenSource: () => void;
  onChangeOwner?: () => void;
}

/** The button at the end of a commitment's or to-do's row, with the sheets that it opens. */
export function CommitmentMenu({
  commitment,
  onOpenSource,
  onChangeOwner,
}: CommitmentMenuProps): ReactElement {
  const { openOverlay, getOverlayProps } = useOverlays<'menu' | 'text' | 'dueDate' | 'remove'>();
  const savePoint = useSavePoint();

  const actions: (SheetAction | undefined)[] = [
    { label: 'Show the source line', icon: 'format-quote-close', onPress: onOpenSource },
    onChangeOwner && {
      label: 'Change the owner',
      icon: 'account-switch-outline',
      onPress: onChangeOwner,
    },
    {
      label: commitment.dueDate ? 'Change the due date' : 'Set a due date',
      icon: 'calendar-outline',
      onPress: () => openOverlay('dueDate'),
    },
    { label: 'Edit', icon: 'pencil-outline', onPress: () => openOverlay('text') },
    {
      label: 'Remove',
      icon: 'trash-can-outline',
      isDestructive: true,
      onPress: () => openOverlay('remove'),
    },
  ];

  return (
    <View style={styles.button}>
      <IconButton
        icon="dots-vertical"
        iconSize={20}
        color="textSecondary"
        label={`Options for ${commitment.text}`}
        onPress={() => openOverlay('menu')}
      />
      <ActionSheet
        {...getOverlayProps('menu')}
        title={commitment.text}
        actions={actions.filter(action => action !== undefined)}
      />
      <DueDateSheet
        {...getOverlayProps('dueDate')}
        dueDate={commitment.dueDate}
        onSelect={dueDate => savePoint(commitment.id, { dueDate })}
      />
      <FormSheet
        {...getOverlayProps('text')}
        multiline
        title="Edit to-do"
        label="What needs doing"
        initialValue={commitment.text}
        maxLength={MAX_POINT_LENGTH}
        submitLabel="Save"
        onSubmit={text => savePoint(commitment.id, { text })}
      />
      <RemovePointDialog
        {...getOverlayProps('remove')}
        title="Remove this to-do?"
        point={commitment}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  button: { marginHorizontal: -spacing.md },
});
