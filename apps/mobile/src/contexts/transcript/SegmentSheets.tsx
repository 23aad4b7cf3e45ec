import type { ReactElement } from 'react';

import {
  useCreateSpeakerMutation,
  useUpdateSegmentMutation,
  type Context,
  type Segment,
  type SegmentChanges,
} from '../../api/api.generated';
import {
  ActionSheet,
  formatTimer,
  FormSheet,
  IconTile,
  useToast,
  type SheetAction,
} from '../../design';
import { useDependencies } from '../../state/hooks';
import { useOverlays, type OverlayProps } from '../../state/useOverlays';
import type { Playback } from '../playback/playback';
import { toSpeakerAction } from '../speakers/speakerActions';
import { useDisplaySpeakers } from '../speakers/useDisplaySpeakers';
import { useIsOwner } from '../useIsOwner';

const MAX_SEGMENT_LENGTH = 10_000;

interface SegmentSheetsProps extends OverlayProps {
  context: Context;
  segment: Segment;
  playback: Playback | null;
}

/** The menu for one segment, and the sheets that it opens. */
export function SegmentSheets({
  context,
  segment,
  playback,
  ...menuProps
}: SegmentSheetsProps): ReactElement {
  const { clipboard } = useDependencies();
  const { openOverlay, getOverlayProps } = useOverlays<'text' | 'speaker'>();
  const showToast = useToast();
  const isOwner = useIsOwner(context);
  const speakers = useDisplaySpeakers(context);
  const [updateSegment] = useUpdateSegmentMutation();
  const [createSpeaker] = useCreateSpeakerMutation();

  const saveSegment = (segmentChanges: SegmentChanges): Promise<unknown> =>
    updateSegment({ id: segment.id, segmentChanges }).unwrap();

  function copyText(): void {
    clipboard.writeText(segment.text);
    showToast({ message: 'Copied', icon: 'check' });
  }

  async function assignNewSpeaker(): Promise<void> {
    const speaker = await createSpeaker({ id: context.id, body: {} }).unwrap();
    await saveSegment({ speakerId: speaker.id });
  }

  const menuActions: (SheetAction | false)[] = [
    playback !== null && {
      label: 'Play from here',
      icon: 'play-outline',
      onPress: () => playback.playFrom(segment.startMs),
    },
    { label: 'Copy', icon: 'content-copy', onPress: copyText },
    isOwner && {
      label: 'Correct the text',
      icon: 'pencil-outline',
      onPress: () => openOverlay('text'),
    },
    isOwner && {
      label: 'Change the speaker',
      icon: 'account-switch-outline',
      onPress: () => openOverlay('speaker'),
    },
  ];
  const speakerActions: SheetAction[] = [
    ...speakers.map(speaker => ({
      ...toSpeakerAction(speaker),
      isSelected: speaker.id === segment.speakerId,
      onPress: () => saveSegment({ speakerId: speaker.id }),
    })),
    {
      label: 'Someone else',
      leading: <IconTile icon="plus" size={32} />,
      onPress: assignNewSpeaker,
    },
  ];

  return (
    <>
      <ActionSheet
        {...menuProps}
        title={`${segment.speaker} at ${formatTimer(segment.startMs)}`}
        actions={menuActions.filter(action => action !== false)}
      />
      <ActionSheet
        {...getOverlayProps('speaker')}
        title="Who said this?"
        actions={speakerActions}
      />
      <FormSheet
        {...getOverlayProps('text')}
        multiline
        title="Correct the text"
        label="What was said"
        initialValue={segment.text}
        maxLength={MAX_SEGMENT_LENGTH}
        submitLabel="Save"
        onSubmit={text => saveSegment({ text })}
      />
    </>
  );
}
