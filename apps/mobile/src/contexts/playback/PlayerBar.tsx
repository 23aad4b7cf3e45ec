import Slider from '@react-native-community/slider';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import {
  COMPACT_FONT_SCALE_LIMIT,
  FloatingBar,
  formatTimer,
  IconButton,
  MIN_TOUCH_SIZE,
  Text,
  Touchable,
  useTheme,
} from '../../design';
import type { Playback } from './playback';
import { usePlaybackValue } from './usePlayback';

const SPEEDS = [1, 1.25, 1.5, 2];
/** `durationMs` is rounded to seconds, so a position this close to it counts as the end. */
const END_TOLERANCE_MS = 1000;

/** Without a step, Android's slider has only 128 positions. */
const SEEK_STEP_MS = 1000;

interface PlayerBarProps {
  playback: Playback;
  durationMs: number;
}

export function PlayerBar({ playback, durationMs }: PlayerBarProps): ReactElement {
  const { colors } = useTheme();
  const { status, positionMs, speed } = usePlaybackValue(playback, state => state);
  const [dragPositionMs, setDragPositionMs] = useState<number | null>(null);
  const isPaused = status === 'paused';
  const resumePositionMs = positionMs > durationMs - END_TOLERANCE_MS ? 0 : positionMs;

  function endDrag(targetMs: number): void {
    playback.seekTo(targetMs);
    setDragPositionMs(null);
  }

  const renderTime = (timeMs: number): ReactElement => (
    <Text
      variant="detail"
      color="textSecondary"
      maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}
      style={styles.time}
    >
      {formatTimer(timeMs)}
    </Text>
  );

  return (
    <FloatingBar>
      <IconButton
        variant="filled"
        icon={isPaused ? 'play' : 'pause'}
        label={isPaused ? 'Play' : 'Pause'}
        isLoading={status === 'loading'}
        onPress={isPaused ? () => playback.playFrom(resumePositionMs) : playback.pause}
      />
      {renderTime(dragPositionMs ?? positionMs)}
      <Slider
        aria-label="Position"
        tapToSeek
        step={SEEK_STEP_MS}
        value={dragPositionMs ?? positionMs}
        maximumValue={durationMs}
        minimumTrackTintColor={colors.primary}
        maximumTrackTintColor={colors.track}
        thumbTintColor={colors.primary}
        thumbSize={12}
        onSlidingStart={setDragPositionMs}
        onValueChange={targetMs =>
          setDragPositionMs(currentMs => (currentMs === null ? null : targetMs))
        }
        onSlidingComplete={endDrag}
        style={styles.slider}
      />
      {renderTime(durationMs)}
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
  time: { fontVariant: ['tabular-nums'], marginHorizontal: 6 },
  slider: { flex: 1, height: MIN_TOUCH_SIZE },
  speed: { alignItems: 'center', justifyContent: 'center' },
});
