import { useIsFocused } from '@react-navigation/native';
import { useEffect, useMemo, useSyncExternalStore } from 'react';

import { useCreateAudioUrlMutation, type Context } from '../../api/api.generated';
import { useIsCapturing } from '../../capture/hooks';
import { useToast } from '../../design';
import { useDependencies } from '../../state/hooks';
import {
  createPlayback,
  INITIAL_PLAYBACK_STATE,
  type Playback,
  type PlaybackState,
} from './playback';

/** Returns null when the viewer has no audio, and while the microphone is in use. */
export function usePlayback({ id, hasAudio }: Context): Playback | null {
  const { audioPlayer, clock, serverUrl } = useDependencies();
  const [createAudioUrl] = useCreateAudioUrlMutation();
  const showToast = useToast();
  const isCapturing = useIsCapturing();
  const isFocused = useIsFocused();

  const playback = useMemo(
    () =>
      createPlayback({
        async loadTrack() {
          const { path } = await createAudioUrl({ id }).unwrap();
          return audioPlayer.loadTrack(`${serverUrl}${path}`);
        },
        getTimeMs: () => clock.getTimeMs(),
        onFailure: () =>
          showToast({ message: 'Couldn’t play the recording. Check your connection.' }),
      }),
    [audioPlayer, clock, createAudioUrl, id, serverUrl, showToast]
  );
  // Leaving the screen or starting a capture stops playback.
  useEffect(() => playback.release, [isCapturing, isFocused, playback]);

  return hasAudio && !isCapturing ? playback : null;
}

/** Re-renders only when the selected value changes. */
export function usePlaybackValue<Value>(
  playback: Playback | null,
  selectValue: (state: PlaybackState) => Value
): Value {
  return useSyncExternalStore(playback?.subscribe ?? subscribeToNothing, () =>
    selectValue(playback?.getState() ?? INITIAL_PLAYBACK_STATE)
  );
}

const subscribeToNothing: Playback['subscribe'] = () => () => undefined;
