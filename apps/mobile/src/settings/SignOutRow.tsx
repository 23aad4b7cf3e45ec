import { useState, type ReactElement } from 'react';

import { signOut } from '../auth/authThunks';
import { useHasUnsentAudio } from '../capture/hooks';
import { selectNextEntry } from '../chat/outbox/outboxSlice';
import { ConfirmDialog } from '../design';
import { useAppDispatch, useAppSelector } from '../state/hooks';
import { SettingsRow } from './SettingsRow';

const DEFAULT_DIALOG_PROPS = {
  title: 'Sign out?',
  message: 'Your conversations stay in your account, and their offline copies leave this phone.',
  confirmLabel: 'Sign out',
};

const UNSENT_AUDIO_DIALOG_PROPS = {
  title: 'Some audio hasn’t been sent',
  message:
    'It stays on this phone, for your account only, and uploads when you sign in here again.',
  confirmLabel: 'Sign out anyway',
  isDestructive: true,
};

const UNSENT_MESSAGES_DIALOG_PROPS = {
  title: 'Some messages haven’t been sent',
  message: 'They stay on this phone, for your account only, and go when you sign in here again.',
  confirmLabel: 'Sign out anyway',
  isDestructive: true,
};

export function SignOutRow(): ReactElement {
  const dispatch = useAppDispatch();
  const hasUnsentAudio = useHasUnsentAudio();
  const hasUnsentMessages = useAppSelector(selectNextEntry) !== undefined;
  const [isConfirming, setIsConfirming] = useState(false);
  const messageDialogProps = hasUnsentMessages
    ? UNSENT_MESSAGES_DIALOG_PROPS
    : DEFAULT_DIALOG_PROPS;

  return (
    <>
      <SettingsRow
        icon="logout"
        title="Sign out"
        hasChevron={false}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmDialog
        {...(hasUnsentAudio ? UNSENT_AUDIO_DIALOG_PROPS : messageDialogProps)}
        isVisible={isConfirming}
        onClose={() => setIsConfirming(false)}
        onConfirm={() => dispatch(signOut())}
      />
    </>
  );
}
