import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useListSpacesQuery } from '../../api/api.generated';
import { NoteField } from '../../contexts/editing/NoteField';
import { Chip, spacing, Text, type IconName } from '../../design';
import { SpacePickerSheet } from '../../spaces/SpacePickerSheet';
import { useCaptureService } from '../hooks';
import type { CaptureDetails, CaptureManifest } from '../manifest';

interface CaptureDetailsFormProps {
  manifest: CaptureManifest;
}

export function CaptureDetailsForm({ manifest }: CaptureDetailsFormProps): ReactElement {
  const { contextId, workspaceId, details } = manifest;
  const { updateDetails } = useCaptureService();
  const [isPickingSpace, setIsPickingSpace] = useState(false);
  const spaces = useListSpacesQuery({ workspaceId }).currentData?.items;
  const spaceName = spaces?.find(space => space.id === details.spaceId)?.name ?? 'No Space';
  const privacy = describePrivacy(details.isPrivate);

  function saveChanges(changes: Partial<CaptureDetails>): void {
    void updateDetails(contextId, changes);
  }

  return (
    <View style={styles.form}>
      <View style={styles.chips}>
        <Chip
          label={spaceName}
          accessibilityLabel={`Space: ${spaceName}`}
          icon="folder-outline"
          trailingIcon="chevron-down"
          onPress={() => setIsPickingSpace(true)}
        />
        <Chip
          label={privacy.label}
          icon={privacy.icon}
          onPress={() => saveChanges({ isPrivate: !details.isPrivate })}
        />
      </View>
      <NoteField
        placeholder="Jot a note…"
        value={details.note}
        onChangeText={note => saveChanges({ note })}
      />
      <Text aria-live="polite" variant="detail" color="textSecondary" align="center">
        {privacy.hint}
      </Text>
      <SpacePickerSheet
        isVisible={isPickingSpace}
        onClose={() => setIsPickingSpace(false)}
        workspaceId={workspaceId}
        selectedSpaceId={details.spaceId}
        onSelect={spaceId => updateDetails(contextId, { spaceId })}
      />
    </View>
  );
}

interface PrivacyDescription {
  label: string;
  icon: IconName;
  hint: string;
}

function describePrivacy(isPrivate: boolean | null): PrivacyDescription {
  if (isPrivate === null) {
    const hint = 'Saved as you go. Let people know you’re recording.';
    return { label: 'Privacy: Auto', icon: 'shield-lock-outline', hint };
  }
  if (isPrivate) {
    const hint = 'Kept out of team to-dos and your agent’s replies.';
    return { label: 'Private', icon: 'lock-outline', hint };
  }
  const hint = 'Your team sees your to-dos. Your agent may quote it.';
  return { label: 'Not private', icon: 'lock-open-variant-outline', hint };
}

const styles = StyleSheet.create({
  form: { flexGrow: 1, gap: spacing.md },
  chips: {
    columnGap: spacing.sm,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
  },
});
