import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { useRevokeInviteMutation, type Invite } from '../../api/api.generated';
import {
  BottomSheet,
  Button,
  COMPACT_FONT_SCALE_LIMIT,
  ConfirmDialog,
  createThemedStyles,
  formatCount,
  getDayOffset,
  getLocalDate,
  InlineError,
  radii,
  spacing,
  Text,
  useSubmission,
} from '../../design';
import { useDependencies } from '../../state/hooks';
import { useTodayMs } from '../../state/useTodayMs';

interface InviteCodeSheetProps {
  /** Null closes the sheet. */
  invite: Invite | null;
  workspaceName: string;
  onClose: () => void;
}

export function InviteCodeSheet({
  invite,
  workspaceName,
  onClose,
}: InviteCodeSheetProps): ReactElement {
  return (
    <BottomSheet
      isVisible={invite !== null}
      onClose={onClose}
      title="Invite code"
      description={`One person can use it to join ${workspaceName}.`}
    >
      {invite && <InviteCode invite={invite} workspaceName={workspaceName} onClose={onClose} />}
    </BottomSheet>
  );
}

export function describeExpiry({ expiresAt }: Invite, todayMs: number): string {
  const dayCount = getDayOffset(getLocalDate(expiresAt), todayMs);
  return dayCount > 0 ? `Expires in ${formatCount(dayCount, 'day')}` : 'Expires today';
}

function InviteCode({
  invite,
  workspaceName,
  onClose,
}: InviteCodeSheetProps & { invite: Invite }): ReactElement {
  const styles = useStyles();
  const todayMs = useTodayMs();
  const { clipboard, shareSheet } = useDependencies();
  const { errorMessage, submit } = useSubmission();
  const [revokeInvite] = useRevokeInviteMutation();
  const [isCopied, setIsCopied] = useState(false);
  const [isConfirming, setIsConfirming] = useState(false);
  const message = `Join ${workspaceName} on Saidso: tap the workspace name on Home, choose “Join with a code” and enter ${invite.code}`;

  function copyCode(): void {
    clipboard.writeText(invite.code);
    setIsCopied(true);
  }

  async function revokeAndClose(): Promise<void> {
    await revokeInvite({ id: invite.id }).unwrap();
    onClose();
  }

  return (
    <>
      <View style={styles.codeBox}>
        <Text
          selectable
          variant="screenTitle"
          color="primary"
          aria-label={[...invite.code].join(' ')}
          maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}
          style={styles.code}
        >
          {invite.code}
        </Text>
        <Text variant="detail" color="textSecondary">
          {describeExpiry(invite, todayMs)}
        </Text>
      </View>
      <View style={styles.buttons}>
        <Button
          label={isCopied ? 'Copied' : 'Copy'}
          icon={isCopied ? 'check' : 'content-copy'}
          variant="secondary"
          onPress={copyCode}
          style={styles.button}
        />
        <Button
          label="Share"
          icon="export-variant"
          onPress={() => submit(() => shareSheet.shareText(message))}
          style={styles.button}
        />
      </View>
      <InlineError message={errorMessage} />
      <Button label="Revoke code" variant="mutedText" onPress={() => setIsConfirming(true)} />
      <ConfirmDialog
        isVisible={isConfirming}
        onClose={() => setIsConfirming(false)}
        title="Revoke this code?"
        message="Anyone you gave it to will need a new one to join."
        confirmLabel="Revoke"
        isDestructive
        onConfirm={revokeAndClose}
      />
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  codeBox: {
    alignItems: 'center',
    backgroundColor: colors.primaryContainer,
    borderRadius: radii.lg,
    gap: spacing.xs,
    paddingVertical: spacing.xl,
  },
  code: { letterSpacing: 4 },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  button: { flexGrow: 1 },
}));
