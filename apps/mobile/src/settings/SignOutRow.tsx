import { useState, type ReactElement } from 'react';

import { signOut } from '../auth/authThunks';
import { useHasUnsentAudio } from '../capture/hooks';
import { ConfirmDialog } from '../design';
import { useAppDispatch } from '../state/hooks';
import { SettingsRow } from './SettingsRow';

const DEFAULT_WORDING = {
  title: 'Sign out?',
  message: 'Your conversations stay in your account, and their offline copies leave this phone.',
  confirmLabel: 'Sign out',
};

const UNSENT_AUDIO_WORDING = {
  title: 'Some audio hasn’t been sent',
  message:
    'It stays on this phone, for your account only, and uploads when you sign in here again.',
  confirmLabel: 'Sign out anyway',
};

export function SignOutRow(): ReactElement {
  const dispatch = useAppDispatch();
  const hasUnsentAudio = useHasUnsentAudio();
  const [isConfirming, setIsConfirming] = useState(false);

  return (
    <>
      <SettingsRow
        icon="logout"
        title="Sign out"
        hasChevron={false}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmDialog
        {...(hasUnsentAudio ? UNSENT_AUDIO_WORDING : DEFAULT_WORDING)}
        isVisible={isConfirming}
        onClose={() => setIsConfirming(false)}
        isDestructive={hasUnsentAudio}
        onConfirm={() => dispatch(signOut())}
      />
    </>
  );
}
