import { Avatar, type SheetAction } from '../../design';
import type { DisplaySpeaker } from './useDisplaySpeakers';

export function toSpeakerAction(speaker: DisplaySpeaker): Omit<SheetAction, 'onPress'> {
  return {
    key: speaker.id,
    label: speaker.title,
    leading: <Avatar name={speaker.displayName} color={speaker.color} />,
  };
}
