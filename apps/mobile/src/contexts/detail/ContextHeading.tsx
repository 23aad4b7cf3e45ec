import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Context } from '../../api/api.generated';
import { Avatar, Badge, conversationTypeStyles, Icon, spacing, Text } from '../../design';
import { useSaveContext } from '../contextEdits';
import { EditableText } from '../editing/EditableText';
import { useIsOwner } from '../useIsOwner';
import { ContextTiming } from './ContextTiming';
import { useTitleVariant } from './useTitleVariant';

const MAX_TITLE_LENGTH = 120;

interface ContextHeadingProps {
  context: Context;
}

export function ContextHeading({ context }: ContextHeadingProps): ReactElement {
  const { owner, spaceName } = context;
  const { label, color } = conversationTypeStyles[context.type];
  const isOwner = useIsOwner(context);
  const saveContext = useSaveContext(context.id);
  const titleVariant = useTitleVariant(context.title);

  return (
    <View style={styles.heading}>
      <EditableText
        label="Title"
        variant={titleVariant}
        value={context.title}
        maxLength={MAX_TITLE_LENGTH}
        isEditable={isOwner}
        onSave={title => saveContext({ title })}
      />
      <View style={styles.details}>
        {context.status === 'ready' && <Badge label={label} color={color} />}
        <ContextTiming context={context} />
        {spaceName !== null && (
          <Detail
            text={spaceName}
            icon={<Icon name="folder-outline" size={15} color="textSecondary" />}
          />
        )}
        {isOwner && context.status === 'ready' && context.isPrivate && (
          <Detail
            text="Private"
            icon={<Icon name="lock-outline" size={14} color="textSecondary" />}
          />
        )}
      </View>
      {!isOwner && (
        <Detail
          text={`Shared by ${owner.displayName} · Read-only`}
          icon={<Avatar name={owner.displayName} color={owner.avatarColor} size={20} />}
        />
      )}
    </View>
  );
}

function Detail({ text, icon }: { text: string; icon?: ReactElement }): ReactElement {
  return (
    <View style={styles.detail}>
      {icon}
      <Text variant="detail" color="textSecondary" style={styles.detailText}>
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { gap: spacing.sm },
  details: { alignItems: 'center', flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  detail: { alignItems: 'center', flexDirection: 'row', flexShrink: 1, gap: 6 },
  detailText: { flexShrink: 1 },
});
