import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import type { Context, ConversationType } from '../../api/api.generated';
import {
  ActionSheet,
  conversationTypeStyles,
  IconButton,
  IconTile,
  type SheetAction,
} from '../../design';
import { SpacePickerSheet } from '../../spaces/SpacePickerSheet';
import { useOverlays } from '../../state/useOverlays';
import { MoveToWorkspaceSheet } from '../../workspaces/MoveToWorkspaceSheet';
import { useSaveContext } from '../contextEdits';
import { useIsOwner } from '../useIsOwner';
import { DeleteContextDialog } from './DeleteContextDialog';
import { ReplaceTextSheet } from './ReplaceTextSheet';

type SheetName = 'menu' | 'space' | 'type' | 'replace' | 'workspace' | 'delete';

const CONVERSATION_TYPES = Object.keys(conversationTypeStyles) as ConversationType[];

interface ContextMenuProps {
  context: Context;
}

export function ContextMenu({ context }: ContextMenuProps): ReactElement | null {
  const navigation = useNavigation();
  const { openOverlay, getOverlayProps } = useOverlays<SheetName>();
  const saveContext = useSaveContext(context.id);
  const isOwner = useIsOwner(context);
  if (!isOwner) return null;

  const isReady = context.status === 'ready';
  const menuActions: (SheetAction | false)[] = [
    { label: 'Move to Space', icon: 'folder-outline', onPress: () => openOverlay('space') },
    isReady && { label: 'Change type', icon: 'shape-outline', onPress: () => openOverlay('type') },
    isReady && {
      label: 'Fix a misheard name',
      icon: 'find-replace',
      onPress: () => openOverlay('replace'),
    },
    {
      label: 'Move to workspace',
      icon: 'swap-horizontal',
      onPress: () => openOverlay('workspace'),
    },
    {
      label: 'Delete',
      icon: 'trash-can-outline',
      isDestructive: true,
      onPress: () => openOverlay('delete'),
    },
  ];
  const typeActions = CONVERSATION_TYPES.map(type => {
    const { label, icon, color } = conversationTypeStyles[type];
    return {
      label,
      leading: <IconTile icon={icon} color={color} size={32} />,
      isSelected: type === context.type,
      onPress: () => saveContext({ type }),
    };
  });

  return (
    <>
      <IconButton icon="dots-horizontal" label="More" onPress={() => openOverlay('menu')} />
      <ActionSheet
        {...getOverlayProps('menu')}
        title={context.title}
        actions={menuActions.filter(action => action !== false)}
      />
      <ActionSheet
        {...getOverlayProps('type')}
        title="Change type"
        description="The summary is reshaped. Your edits and to-dos stay."
        actions={typeActions}
      />
      <SpacePickerSheet
        {...getOverlayProps('space')}
        title="Move to Space"
        workspaceId={context.workspaceId}
        selectedSpaceId={context.spaceId}
        onSelect={spaceId => saveContext({ spaceId })}
      />
      <MoveToWorkspaceSheet
        {...getOverlayProps('workspace')}
        workspaceId={context.workspaceId}
        contextIds={[context.id]}
        onMoved={() => navigation.goBack()}
      />
      <ReplaceTextSheet {...getOverlayProps('replace')} contextId={context.id} />
      <DeleteContextDialog {...getOverlayProps('delete')} contextId={context.id} />
    </>
  );
}
