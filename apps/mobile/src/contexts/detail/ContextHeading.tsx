import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Context } from '../../api/api.generated';
import {
  Avatar,
  Badge,
  conversationTypeStyles,
  formatDay,
  formatDuration,
  formatTime,
  Icon,
  spacing,
  Text,
} from '../../design';
import { useTodayMs } from '../../state/useTodayMs';
import { useSaveContext } from '../contextEdits';
import { EditableText } from '../editing/EditableText';
import { useIsOwner } from '../useIsOwner';

const MAX_TITLE_LENGTH = 120;
const LONG_TITLE_LENGTH = 60;

interface ContextHeadingProps {
  context: Context;
}

export function ContextHeading({ context }: ContextHeadingProps): ReactElement {
  const { owner, startedAt, timeZone, spaceName } = context;
  const { label, color } = conversationTypeStyles[context.type];
  const isOwner = useIsOwner(context);
  const saveContext = useSaveContext(context.id);
  const start = `${formatDay(startedAt, useTodayMs(), timeZone)}, ${formatTime(startedAt, timeZone)}`;

  return (
    <View style={styles.heading}>
      <EditableText
        label="Title"
        variant={context.title.length > LONG_TITLE_LENGTH ? 'heading' : 'contextTitle'}
        value={context.title}
        maxLength={MAX_TITLE_LENGTH}
        isEditable={isOwner}
        onSave={title => saveContext({ title })}
      />
      <View style={styles.details}>
        {context.status === 'ready' && <Badge label={label} color={color} />}
        <Detail text={`${start} · ${formatDuration(context.durationSec)}`} />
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
