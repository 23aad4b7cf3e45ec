import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Chat } from '../../api/api.generated';
import { useCurrentUser } from '../../auth/signedInScope';
import { Composer, formatCount, IconButton, InlineError, spacing } from '../../design';
import { requestNotificationPermission } from '../../notifications/notificationPermission';
import { useAppDispatch, useServices } from '../../state/hooks';
import { useListAllMembersQuery } from '../../workspaces/memberDirectoryApi';
import { listMentionTargets } from '../mentions/mentionTargets';
import { findMentions } from '../mentions/mentionText';
import { useMentionInput } from '../mentions/useMentionInput';
import { useDraft } from '../outbox/useDraft';
import { useAnnounceTyping } from '../useTyping';
import { AddMembersDialog } from './AddMembersDialog';
import { MentionSuggestions } from './MentionSuggestions';

const MAX_BODY_LENGTH = 4000;

interface ChatComposerProps {
  chat: Chat;
  onSent: () => void;
}

export function ChatComposer({ chat, onSent }: ChatComposerProps): ReactElement {
  const dispatch = useAppDispatch();
  const { outbox } = useServices();
  const { id: userId } = useCurrentUser();
  const [text, setText] = useDraft(chat.id);
  const [isConfirming, setIsConfirming] = useState(false);
  const announceTyping = useAnnounceTyping(chat.id);
  const members =
    useListAllMembersQuery({ id: chat.workspaceId }).currentData?.items ?? chat.participants;
  const targets = useMemo(
    () => listMentionTargets(members, chat.participantIds, userId),
    [chat.participantIds, members, userId]
  );
  const mentionInput = useMentionInput(text, setText, targets);

  const body = text.trim();
  const excessLength = body.length - MAX_BODY_LENGTH;
  const mentions = findMentions(body, targets);
  const addedMembers = members.filter(
    ({ id }) => !chat.participantIds.includes(id) && mentions.some(mention => mention.userId === id)
  );

  function requestSend(): void {
    if (excessLength > 0) return;
    if (addedMembers.length > 0) setIsConfirming(true);
    else sendMessage();
  }

  function sendMessage(): void {
    const addsMentionedMembers = addedMembers.length > 0;
    outbox.enqueueMessage({ chatId: chat.id, body, mentions, addsMentionedMembers });
    setText('');
    onSent();
    dispatch(requestNotificationPermission());
  }

  return (
    <>
      <MentionSuggestions
        chat={chat}
        targets={mentionInput.suggestions}
        onSelect={mentionInput.selectTarget}
      />
      {excessLength > 0 && (
        <View style={styles.error}>
          <InlineError
            message={`That’s ${formatCount(excessLength, 'character')} too long for one message.`}
          />
        </View>
      )}
      <Composer
        {...mentionInput.inputProps}
        multiline
        placeholder="Message"
        value={text}
        onChangeText={nextText => {
          setText(nextText);
          if (nextText !== '') announceTyping();
        }}
        onSend={requestSend}
        leading={
          <IconButton
            icon="at"
            iconSize={22}
            color="primary"
            label="Mention someone"
            onPress={mentionInput.startMention}
          />
        }
      />
      <AddMembersDialog
        members={addedMembers}
        isVisible={isConfirming}
        onClose={() => setIsConfirming(false)}
        onConfirm={sendMessage}
      />
    </>
  );
}

const styles = StyleSheet.create({
  error: { paddingBottom: spacing.sm, paddingHorizontal: spacing.xl },
});
