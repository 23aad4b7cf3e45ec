import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import {
  useApproveShareRequestMutation,
  useDeclineShareRequestMutation,
  type Approval,
} from '../api/api.generated';
import { DatedContextRow } from '../contexts/list/DatedContextRow';
import {
  Avatar,
  Button,
  Chip,
  createThemedStyles,
  InlineError,
  ROW_PADDING,
  spacing,
  Text,
  useSubmission,
  useToast,
} from '../design';

interface ApprovalCardProps {
  approval: Approval;
}

export function ApprovalCard({ approval }: ApprovalCardProps): ReactElement {
  const styles = useStyles();
  const navigation = useNavigation();
  const { context, recipient, topic } = approval;

  return (
    <>
      <DatedContextRow
        context={context}
        hasChevron
        onPress={() => navigation.navigate('Context', { contextId: context.id })}
      />
      <View style={styles.body}>
        <View style={styles.wrappingRow}>
          <View accessible style={styles.recipient}>
            <Text variant="bodySmall" color="textSecondary">
              To
            </Text>
            <Avatar name={recipient.displayName} color={recipient.avatarColor} size={26} />
            <Text variant="bodySmall" weight="semibold" numberOfLines={2} style={styles.name}>
              {recipient.displayName}
            </Text>
          </View>
          <Chip label={topic} icon="pound" variant="tonal" />
        </View>
        <Text variant="detail" color={context.isPrivate ? 'warning' : 'textSecondary'}>
          {context.isPrivate && 'This one is private. '}
          They get the write-up and transcript, read-only.
        </Text>
        <DecisionButtons approval={approval} />
      </View>
    </>
  );
}

function DecisionButtons({ approval: { id, recipient } }: ApprovalCardProps): ReactElement {
  const styles = useStyles();
  const showToast = useToast();
  const { errorMessage, submit } = useSubmission();
  const [approveRequest, approval] = useApproveShareRequestMutation();
  const [declineRequest, decline] = useDeclineShareRequestMutation();
  // After a success, the card stays busy until the refetched list removes it.
  const isApproving = approval.isLoading || approval.isSuccess;
  const isDeclining = decline.isLoading || decline.isSuccess;

  async function approveAndConfirm(): Promise<void> {
    await approveRequest({ id }).unwrap();
    showToast({ message: `Sent to ${recipient.displayName}`, icon: 'check' });
  }

  async function declineAndConfirm(): Promise<void> {
    await declineRequest({ id }).unwrap();
    showToast({ message: 'Declined. Nothing was sent.' });
  }

  return (
    <>
      <InlineError message={errorMessage} />
      <View style={[styles.wrappingRow, styles.buttons]}>
        <Button
          label="Decline"
          variant="secondary"
          isLoading={isDeclining}
          isDisabled={isApproving}
          onPress={() => submit(declineAndConfirm)}
          style={styles.button}
        />
        <Button
          label="Approve"
          isLoading={isApproving}
          isDisabled={isDeclining}
          onPress={() => submit(approveAndConfirm)}
          style={styles.button}
        />
      </View>
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  body: { borderColor: colors.border, borderTopWidth: 1, gap: spacing.sm, padding: ROW_PADDING },
  wrappingRow: { alignItems: 'center', flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  recipient: {
    alignItems: 'center',
    flexDirection: 'row',
    flexGrow: 1,
    flexShrink: 1,
    gap: spacing.sm,
  },
  name: { flexShrink: 1 },
  buttons: { marginTop: spacing.xs },
  button: { flexGrow: 1 },
}));
