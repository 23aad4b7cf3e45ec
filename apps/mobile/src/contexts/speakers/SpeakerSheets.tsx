import type { ReactElement } from 'react';

import {
  useMergeSpeakerMutation,
  useUpdateSpeakerMutation,
  type Context,
  type SpeakerChanges,
} from '../../api/api.generated';
import { ActionSheet, Avatar, FormSheet, type SheetAction } from '../../design';
import { useOverlays, type OverlayProps } from '../../state/useOverlays';
import { useListAllMembersQuery } from '../../workspaces/memberDirectoryApi';
import { useRememberVoice, VOICE_PROFILE_EXPLANATION } from './RememberVoiceCard';
import { toSpeakerAction } from './speakerActions';
import { useDisplaySpeakers, type DisplaySpeaker } from './useDisplaySpeakers';

const MAX_NAME_LENGTH = 60;

interface SpeakerSheetsProps extends OverlayProps {
  context: Context;
  speaker: DisplaySpeaker;
}

/** The owner's menu for one speaker, and the sheets that it opens. */
export function SpeakerSheets({
  context,
  speaker,
  ...menuProps
}: SpeakerSheetsProps): ReactElement {
  const { id } = speaker;
  const { openOverlay, getOverlayProps } = useOverlays<'name' | 'member' | 'merge'>();
  const rememberVoice = useRememberVoice(context.id);
  const [updateSpeaker] = useUpdateSpeakerMutation();
  const [mergeSpeaker] = useMergeSpeakerMutation();
  const members = useListAllMembersQuery({ id: context.workspaceId }).currentData?.items ?? [];
  const otherSpeakers = useDisplaySpeakers(context).filter(other => other.id !== id);
  const isOwnSpeaker = speaker.userId === context.ownerId;

  const saveSpeaker = (speakerChanges: SpeakerChanges): Promise<unknown> =>
    updateSpeaker({ id, speakerChanges }).unwrap();
  const linkUser = (userId: string | null): Promise<unknown> => saveSpeaker({ userId });

  const memberActions = members
    .filter(member => member.id !== context.ownerId)
    .map(member => ({
      key: member.id,
      label: member.displayName,
      leading: <Avatar name={member.displayName} color={member.avatarColor} />,
      isSelected: member.id === speaker.userId,
      onPress: () => linkUser(member.id),
    }));
  const mergeActions = otherSpeakers.map(target => ({
    ...toSpeakerAction(target),
    onPress: () => mergeSpeaker({ id, body: { targetSpeakerId: target.id } }).unwrap(),
  }));
  const menuActions: (SheetAction | false)[] = [
    {
      label: speaker.name ? 'Rename' : 'Add a name',
      icon: 'pencil-outline',
      onPress: () => openOverlay('name'),
    },
    isOwnSpeaker
      ? { label: 'This isn’t me', icon: 'account-off-outline', onPress: () => linkUser(null) }
      : {
          label: 'This is me',
          icon: 'account-check-outline',
          onPress: () => linkUser(context.ownerId),
        },
    isOwnSpeaker &&
      context.hasAudio && {
        label: 'Remember my voice',
        detail: VOICE_PROFILE_EXPLANATION,
        icon: 'account-voice',
        onPress: rememberVoice,
      },
    memberActions.length > 0 && {
      label: 'This is a teammate',
      icon: 'account-multiple-outline',
      onPress: () => openOverlay('member'),
    },
    mergeActions.length > 0 && {
      label: 'Merge with another speaker',
      icon: 'call-merge',
      onPress: () => openOverlay('merge'),
    },
  ];

  return (
    <>
      <ActionSheet
        {...menuProps}
        title={speaker.displayName}
        actions={menuActions.filter(action => action !== false)}
      />
      <ActionSheet {...getOverlayProps('member')} title="Who is this?" actions={memberActions} />
      <ActionSheet
        {...getOverlayProps('merge')}
        title={`Merge ${speaker.displayName} into`}
        description="All their lines and commitments move over. This can’t be undone."
        actions={mergeActions}
      />
      <FormSheet
        {...getOverlayProps('name')}
        title={speaker.name ? `Rename ${speaker.name}` : `Name ${speaker.label}`}
        label="Name"
        initialValue={speaker.name ?? ''}
        autoCapitalize="words"
        maxLength={MAX_NAME_LENGTH}
        submitLabel="Save"
        onSubmit={name => saveSpeaker({ name })}
      />
    </>
  );
}
