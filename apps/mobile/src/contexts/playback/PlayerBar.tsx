import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { COMPACT_FONT_SCALE_LIMIT, FloatingBar, IconButton, Text, Touchable } from '../../design';
import type { Playback } from './playback';
import { SeekBar } from './SeekBar';
import { usePlaybackValue } from './usePlayback';

const SPEEDS = [1, 1.25, 1.5, 2];
/** `durationMs` is rounded to seconds, so a position this close to it counts as the end. */
const END_TOLERANCE_MS = 1000;

interface PlayerBarProps {
  playback: Playback;
  durationMs: number;
}

export function PlayerBar({ playback, durationMs }: PlayerBarProps): ReactElement {
  const { status, positionMs, speed } = usePlaybackValue(playback, state => state);
  const isPaused = status === 'paused';
  const resumePositionMs = positionMs > durationMs - END_TOLERANCE_MS ? 0 : positionMs;

  return (
    <FloatingBar>
      <IconButton
        variant="filled"
        icon={isPaused ? 'play' : 'pause'}
        label={isPaused ? 'Play' : 'Pause'}
        isLoading={status === 'loading'}
        onPress={isPaused ? () => playback.playFrom(resumePositionMs) : playback.pause}
      />
      <SeekBar positionMs={positionMs} durationMs={durationMs} onSeek={playback.seekTo} />
      <Touchable
        aria-label={`Speed ${speed}×`}
        onPress={() => playback.setSpeed(SPEEDS[SPEEDS.indexOf(speed) + 1] ?? 1)}
        style={styles.speed}
      >
        <Text variant="label" maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}>
          {speed}×
        </Text>
      </Touchable>
    </FloatingBar>
  );
}

const styles = StyleSheet.create({
  speed: { alignItems: 'center', justifyContent: 'center' },
});
