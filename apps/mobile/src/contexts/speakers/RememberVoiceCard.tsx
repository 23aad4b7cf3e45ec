import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useGetVoiceProfileQuery, useSaveVoiceProfileMutation } from '../../api/api.generated';
import {
  Button,
  InlineError,
  Panel,
  ROW_PADDING,
  spacing,
  Text,
  useSubmission,
  useToast,
} from '../../design';

export const VOICE_PROFILE_EXPLANATION =
  'Saidso will know you by voice. Only yours is kept, and you can delete it in Settings.';

interface RememberVoiceCardProps {
  contextId: string;
}

export function RememberVoiceCard({ contextId }: RememberVoiceCardProps): ReactElement | null {
  const voiceProfile = useGetVoiceProfileQuery().currentData;
  const rememberVoice = useRememberVoice(contextId);
  const { isSubmitting, errorMessage, submit } = useSubmission();
  const [isDismissed, setIsDismissed] = useState(false);
  if (isDismissed || voiceProfile?.isSaved !== false) return null;

  return (
    <Panel hasDividers={false} style={styles.card}>
      <Text role="heading" variant="rowTitle">
        Skip this question next time?
      </Text>
      <Text variant="detail" color="textSecondary">
        {VOICE_PROFILE_EXPLANATION}
      </Text>
      <InlineError message={errorMessage} />
      <View style={styles.buttons}>
        <Button
          label="Remember my voice"
          size="small"
          isLoading={isSubmitting}
          onPress={() => submit(rememberVoice)}
        />
        <Button
          label="Not now"
          size="small"
          variant="mutedText"
          onPress={() => setIsDismissed(true)}
        />
      </View>
    </Panel>
  );
}

export function useRememberVoice(contextId: string): () => Promise<void> {
  const [saveVoiceProfile] = useSaveVoiceProfileMutation();
  const showToast = useToast();
  return async () => {
    await saveVoiceProfile({ body: { contextId } }).unwrap();
    showToast({ message: 'Voice remembered', icon: 'check' });
  };
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs, padding: ROW_PADDING, paddingBottom: spacing.sm },
  buttons: { columnGap: spacing.sm, flexDirection: 'row', flexWrap: 'wrap' },
});
