import { useEffect, useState, type ReactElement } from 'react';

import {
  useCreateTopicShareMutation,
  useShareContextMutation,
  type ContextListItem,
  type Person,
} from '../api/api.generated';
import {
  Button,
  InlineError,
  Panel,
  SegmentedControl,
  SwitchRow,
  Text,
  useSubmission,
  useToast,
} from '../design';
import { useSelection } from '../state/useSelection';
import { RecipientPicker } from './RecipientPicker';
import { TopicField } from './TopicField';
import { useRecentTopics } from './useRecentTopics';

type ShareMode = 'topic' | 'context';

const MODE_OPTIONS = [
  { value: 'topic', label: 'A topic' },
  { value: 'context', label: 'Only this one' },
] as const;

const CONTEXT_NOTE = 'They get the write-up and transcript, without audio or your notes.';
const TOPIC_NOTE = 'You approve each later conversation on this topic before it’s sent.';

interface ShareFormProps {
  workspaceId: string;
  teammates: Person[];
  /** A ready context, which the form offers to send. */
  context?: ContextListItem;
  onDirtyChange: (isDirty: boolean) => void;
  onShared: () => void;
}

export function ShareForm({
  workspaceId,
  teammates,
  context,
  onDirtyChange,
  onShared,
}: ShareFormProps): ReactElement {
  const showToast = useToast();
  const [createTopicShare] = useCreateTopicShareMutation();
  const [shareContext] = useShareContextMutation();
  const { isSubmitting, errorMessage, submit } = useSubmission();
  const { selectedIds, toggleId } = useSelection();
  const recentTopics = useRecentTopics(workspaceId);
  const suggestions = context?.topicTags ?? recentTopics;
  const [mode, setMode] = useState<ShareMode>('topic');
  const [topic, setTopic] = useState(context?.topicTags[0] ?? '');
  const [includesContext, setIncludesContext] = useState(false);

  const recipients = teammates.filter(teammate => selectedIds.has(teammate.id));
  const isTopicMode = mode === 'topic';
  const hasTopic = topic.trim() !== '';
  const isDirty = hasTopic && !suggestions.includes(topic);

  useEffect(() => onDirtyChange(isDirty), [isDirty, onDirtyChange]);

  // Both requests are idempotent, so a retry after a partial failure repeats nothing.
  async function sendShares(): Promise<void> {
    for (const { id: recipientId } of recipients) {
      if (isTopicMode) {
        await createTopicShare({ body: { workspaceId, recipientId, topic } }).unwrap();
      }
      if (context && (includesContext || !isTopicMode)) {
        await shareContext({ id: context.id, body: { recipientId } }).unwrap();
      }
    }
    const outcome = isTopicMode ? `Sharing ${topic.trim()} with` : 'Sent to';
    showToast({ message: `${outcome} ${describeRecipients(recipients)}`, icon: 'check' });
    onShared();
  }

  return (
    <>
      {context && <SegmentedControl options={MODE_OPTIONS} value={mode} onChange={setMode} />}
      {isTopicMode && <TopicField topic={topic} suggestions={suggestions} onChange={setTopic} />}
      <RecipientPicker people={teammates} selectedIds={selectedIds} onToggle={toggleId} />
      {context && isTopicMode && (
        <Panel>
          <SwitchRow
            title="Send this one too"
            detail={CONTEXT_NOTE}
            isOn={includesContext}
            onChange={setIncludesContext}
          />
        </Panel>
      )}
      <Text variant="detail" color="textSecondary">
        {isTopicMode ? TOPIC_NOTE : CONTEXT_NOTE}
      </Text>
      <InlineError message={errorMessage} />
      <Button
        label={isTopicMode ? 'Share topic' : 'Send now'}
        isLoading={isSubmitting}
        isDisabled={recipients.length === 0 || (isTopicMode && !hasTopic)}
        onPress={() => submit(sendShares)}
      />
    </>
  );
}

function describeRecipients([first, ...others]: Person[]): string {
  return first && others.length === 0 ? first.displayName : `${others.length + 1} people`;
}
