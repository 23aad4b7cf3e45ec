import { useMemo } from 'react';

import type { Context, Speaker } from '../../api/api.generated';
import { useCurrentUser } from '../../auth/signedInScope';
import { assignSoftColors, type SoftColorName } from '../../design';

export interface DisplaySpeaker extends Speaker {
  /** "You" for the viewer, or else `displayName`. */
  title: string;
  color: SoftColorName;
}

/** Gives the speakers distinct colours. The context's owner keeps their avatar colour. */
export function useDisplaySpeakers({ speakers, owner }: Context): DisplaySpeaker[] {
  const viewerId = useCurrentUser().id;
  return useMemo(() => {
    const otherSpeakers = speakers.filter(speaker => speaker.userId !== owner.id);
    const colorsById = assignSoftColors([owner, ...otherSpeakers]);
    return speakers.map(speaker => ({
      ...speaker,
      title: speaker.userId === viewerId ? 'You' : speaker.displayName,
      color: colorsById.get(speaker.id) ?? owner.avatarColor,
    }));
  }, [owner, speakers, viewerId]);
}
