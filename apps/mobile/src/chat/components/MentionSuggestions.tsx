import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';

import type { Chat } from '../../api/api.generated';
import { useCurrentUser } from '../../auth/signedInScope';
import { createThemedStyles, ListRow, radii, spacing, Text } from '../../design';
import { assignParticipantColors } from '../chatNames';
import type { MentionTarget } from '../mentions/mentionTargets';
import { SenderAvatar } from './SenderAvatar';

interface MentionSuggestionsProps {
  chat: Chat;
  targets: readonly MentionTarget[];
  onSelect: (target: MentionTarget) => void;
}

export function MentionSuggestions({
  chat,
  targets,
  onSelect,
}: MentionSuggestionsProps): ReactElement | null {
  const styles = useStyles();
  const colorsById = assignParticipantColors(chat.participants, useCurrentUser().id);

  function renderRow(target: MentionTarget, index: number): ReactElement {
    const { member, isAgent, name } = target;
    const color = colorsById.get(member.id) ?? member.avatarColor;
    return (
      <View key={name} style={index > 0 && styles.divider}>
        <ListRow
          role="menuitem"
          title={name}
          titleLineCount={1}
          leading={<SenderAvatar person={member} isAgent={isAgent} color={color} />}
          trailing={
            !chat.participantIds.includes(member.id) && (
              <Text variant="detail" color="textSecondary" maxFontSizeMultiplier={1}>
                Not in chat
              </Text>
            )
          }
          onPress={() => onSelect(target)}
        />
      </View>
    );
  }

  if (targets.length === 0) return null;
  return (
    <View role="menu" aria-label="People and agents" style={styles.panel}>
      <ScrollView keyboardShouldPersistTaps="always" style={styles.list}>
        {targets.map(renderRow)}
      </ScrollView>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  panel: {
    backgroundColor: colors.surface,
    borderColor: colors.border,
    borderRadius: radii.lg,
    borderWidth: 1,
    boxShadow: shadows.floating,
    flexShrink: 1,
    marginBottom: spacing.sm,
    marginHorizontal: spacing.gutter,
    // Three and a half rows, so that a longer list visibly scrolls.
    maxHeight: 186,
  },
  list: { borderRadius: radii.lg },
  divider: { borderTopColor: colors.border, borderTopWidth: 1 },
}));
