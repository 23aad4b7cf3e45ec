import { useState, type ReactElement } from 'react';

import { useDeleteVoiceProfileMutation, useGetVoiceProfileQuery } from '../api/api.generated';
import { describeError } from '../api/errorMessages';
import { Button, ConfirmDialog } from '../design';
import { SettingsRow } from './SettingsRow';

export function VoiceProfileRow(): ReactElement {
  const { currentData: profile, error } = useGetVoiceProfileQuery();
  const [deleteVoiceProfile] = useDeleteVoiceProfileMutation();
  const [isConfirming, setIsConfirming] = useState(false);

  function describeProfile(): string {
    if (!profile) return error ? describeError(error) : 'Checking…';
    return profile.isSaved ? 'Tells which speaker is you' : 'None. We ask before saving one.';
  }

  return (
    <>
      <SettingsRow
        icon="account-voice"
        iconColor="pink"
        title="Saved voice"
        detail={describeProfile()}
        action={
          profile?.isSaved && (
            <Button
              label="Delete"
              accessibilityLabel="Delete saved voice"
              variant="secondary"
              size="small"
              onPress={() => setIsConfirming(true)}
            />
          )
        }
      />
      <ConfirmDialog
        isVisible={isConfirming}
        onClose={() => setIsConfirming(false)}
        title="Delete your saved voice?"
        message="Saidso will ask more often which speaker is you. Your conversations stay as they are."
        confirmLabel="Delete"
        isDestructive
        onConfirm={() => deleteVoiceProfile().unwrap()}
      />
    </>
  );
}
