import type { ReactElement } from 'react';
import { View } from 'react-native';

import {
  useAcceptInvitationMutation,
  useDeclineInvitationMutation,
  type Invitation,
} from '../api/api.generated';
import {
  Button,
  createThemedStyles,
  InlineError,
  ListRow,
  Panel,
  ROW_PADDING,
  spacing,
  useSubmission,
} from '../design';
import { useAppDispatch } from '../state/hooks';
import { WorkspaceAvatar } from './WorkspaceAvatar';
import { enterWorkspace } from './workspaceThunks';

interface InvitationCardProps {
  invitation: Invitation;
  onAccepted: () => void;
}

export function InvitationCard({ invitation, onAccepted }: InvitationCardProps): ReactElement {
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const { errorMessage, submit } = useSubmission();
  const [acceptInvitation, { isLoading: isAccepting }] = useAcceptInvitationMutation();
  const [declineInvitation, { isLoading: isDeclining }] = useDeclineInvitationMutation();
  const { workspaceId: id, workspaceName, owner } = invitation;

  async function acceptAndEnter(): Promise<void> {
    dispatch(enterWorkspace(await acceptInvitation({ id }).unwrap()));
    onAccepted();
  }

  return (
    <Panel hasDividers={false} style={styles.card}>
      <ListRow
        title={workspaceName}
        detail={`${owner.displayName} (@${owner.handle}) invited you`}
        leading={<WorkspaceAvatar name={workspaceName} />}
      />
      <View style={styles.body}>
        <InlineError message={errorMessage} />
        <View style={styles.buttons}>
          <Button
            label="Decline"
            accessibilityLabel={`Decline ${workspaceName}`}
            variant="secondary"
            isLoading={isDeclining}
            onPress={() => submit(() => declineInvitation({ id }).unwrap())}
            style={styles.button}
          />
          <Button
            label="Accept"
            accessibilityLabel={`Accept ${workspaceName}`}
            isLoading={isAccepting}
            onPress={() => submit(acceptAndEnter)}
            style={styles.button}
          />
        </View>
      </View>
    </Panel>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: { borderColor: colors.primary },
  body: { gap: spacing.sm, padding: ROW_PADDING, paddingTop: 0 },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  button: { flexGrow: 1 },
}));
