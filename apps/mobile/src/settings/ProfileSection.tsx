import type { ReactElement } from 'react';

import { useUpdateProfileMutation } from '../api/api.generated';
import { useCurrentUser } from '../auth/signedInScope';
import { ActionSheet, Avatar, Button, FormSheet } from '../design';
import { useOverlays } from '../state/useOverlays';
import { handleField, parseHandle } from './handle';
import { IdentityHeader } from './IdentityHeader';

const MAX_DISPLAY_NAME_LENGTH = 60;

export function ProfileSection(): ReactElement {
  const user = useCurrentUser();
  const [updateProfile] = useUpdateProfileMutation();
  const { openOverlay, getOverlayProps } = useOverlays<'menu' | 'name' | 'handle'>();

  return (
    <>
      <IdentityHeader
        avatar={<Avatar name={user.displayName} color={user.avatarColor} size={56} />}
        name={user.displayName}
        detail={`@${user.handle}`}
        action={
          <Button
            label="Edit"
            accessibilityLabel="Edit profile"
            variant="secondary"
            size="small"
            onPress={() => openOverlay('menu')}
          />
        }
      />
      <ActionSheet
        {...getOverlayProps('menu')}
        title="Your profile"
        actions={[
          { label: 'Change name', icon: 'account-outline', onPress: () => openOverlay('name') },
          { label: 'Change handle', icon: 'at', onPress: () => openOverlay('handle') },
        ]}
      />
      <FormSheet
        {...getOverlayProps('name')}
        title="Your name"
        description="Use what people call you. It helps Saidso tell which speaker you are."
        label="Name"
        autoCapitalize="words"
        autoCorrect={false}
        maxLength={MAX_DISPLAY_NAME_LENGTH}
        initialValue={user.displayName}
        submitLabel="Save"
        onSubmit={displayName => updateProfile({ body: { displayName } }).unwrap()}
      />
      <FormSheet
        {...getOverlayProps('handle')}
        {...handleField}
        title="Your handle"
        description="People use it to invite you to a workspace."
        initialValue={user.handle}
        submitLabel="Save"
        onSubmit={text => updateProfile({ body: { handle: parseHandle(text) } }).unwrap()}
      />
    </>
  );
}
