import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useListWorkspacesQuery } from '../api/api.generated';
import { useCurrentWorkspace } from '../auth/signedInScope';
import {
  ActionSheet,
  Avatar,
  COMPACT_FONT_SCALE_LIMIT,
  Icon,
  spacing,
  Text,
  Touchable,
} from '../design';
import { useAppDispatch } from '../state/hooks';
import { workspaceSelected } from '../state/workspaceSlice';

export function WorkspaceSwitcher(): ReactElement {
  const dispatch = useAppDispatch();
  const currentWorkspace = useCurrentWorkspace();
  const workspaces = useListWorkspacesQuery().currentData?.items ?? [];
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <Touchable
        aria-label={`${currentWorkspace.name}, switch workspace`}
        onPress={() => setIsOpen(true)}
        style={styles.button}
      >
        <Avatar name={currentWorkspace.name} color="green" />
        <Text
          variant="heading"
          numberOfLines={1}
          maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}
          style={styles.name}
        >
          {currentWorkspace.name}
        </Text>
        <Icon name="chevron-down" size={22} color="textSecondary" />
      </Touchable>
      <ActionSheet
        isVisible={isOpen}
        onClose={() => setIsOpen(false)}
        title="Workspaces"
        actions={workspaces.map(({ id, name }) => ({
          key: id,
          label: name,
          leading: <Avatar name={name} color="green" />,
          isSelected: id === currentWorkspace.id,
          onPress: () => dispatch(workspaceSelected(id)),
        }))}
      />
    </>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', flexDirection: 'row', flexShrink: 1, gap: spacing.xs },
  name: { flexShrink: 1, marginLeft: 6 },
});
