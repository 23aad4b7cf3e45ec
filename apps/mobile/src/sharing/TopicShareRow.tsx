import type { ReactElement } from 'react';

import {
  useDeleteTopicShareMutation,
  useUpdateTopicShareMutation,
  type TopicShare,
} from '../api/api.generated';
import { ActionSheet, Badge, ConfirmDialog, Icon, IconTile, ListRow } from '../design';
import { useOverlays } from '../state/useOverlays';

interface TopicShareRowProps {
  topicShare: TopicShare;
}

export function TopicShareRow({
  topicShare: { id, topic, recipient, active },
}: TopicShareRowProps): ReactElement {
  const { openOverlay, getOverlayProps } = useOverlays<'menu' | 'delete'>();
  const [updateTopicShare] = useUpdateTopicShareMutation();
  const [deleteTopicShare] = useDeleteTopicShareMutation();
  const recipientText = `With ${recipient.displayName}`;

  return (
    <>
      <ListRow
        title={topic}
        detail={recipientText}
        aria-label={`${topic}, ${recipientText}${active ? '' : ', paused'}`}
        leading={<IconTile icon="pound" color={active ? recipient.avatarColor : 'gray'} />}
        trailing={
          <>
            {!active && <Badge label="Paused" />}
            <Icon name="dots-horizontal" size={20} color="textSecondary" />
          </>
        }
        onPress={() => openOverlay('menu')}
      />
      <ActionSheet
        {...getOverlayProps('menu')}
        title={topic}
        description={recipientText}
        actions={[
          {
            label: active ? 'Pause' : 'Resume',
            icon: active ? 'pause' : 'play-outline',
            onPress: () => updateTopicShare({ id, body: { active: !active } }).unwrap(),
          },
          {
            label: 'Stop sharing',
            icon: 'close-circle-outline',
            isDestructive: true,
            onPress: () => openOverlay('delete'),
          },
        ]}
      />
      <ConfirmDialog
        {...getOverlayProps('delete')}
        title={`Stop sharing ${topic}?`}
        message={`Waiting approvals are cancelled. ${recipient.displayName} keeps what you already sent until you revoke it.`}
        confirmLabel="Stop sharing"
        isDestructive
        onConfirm={() => deleteTopicShare({ id }).unwrap()}
      />
    </>
  );
}
