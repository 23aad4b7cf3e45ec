import Slider from '@react-native-community/slider';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View, type AccessibilityActionEvent } from 'react-native';

import {
  COMPACT_FONT_SCALE_LIMIT,
  formatTimer,
  MIN_TOUCH_SIZE,
  Text,
  useTheme,
} from '../../design';

/** Without a step, Android's slider has only 128 positions. */
const DRAG_STEP_MS = 1000;
const SCREEN_READER_STEP_MS = 15_000;
const SCREEN_READER_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

interface SeekBarProps {
  positionMs: number;
  durationMs: number;
  onSeek: (positionMs: number) => void;
}

export function SeekBar({ positionMs, durationMs, onSeek }: SeekBarProps): ReactElement {
  const { colors } = useTheme();
  const [dragPositionMs, setDragPositionMs] = useState<number | null>(null);

  function endDrag(targetMs: number): void {
    onSeek(targetMs);
    setDragPositionMs(null);
  }

  // A screen reader adjusts the native slider without a drag, so `endDrag` would never run.
  function seekByStep({ nativeEvent }: AccessibilityActionEvent): void {
    const direction = nativeEvent.actionName === 'increment' ? 1 : -1;
    onSeek(Math.min(durationMs, Math.max(0, positionMs + direction * SCREEN_READER_STEP_MS)));
  }

  return (
    <>
      <TimeLabel timeMs={dragPositionMs ?? positionMs} />
      <View
        accessible
        accessibilityRole="adjustable"
        aria-label="Position"
        aria-valuetext={`${formatTimer(positionMs)} of ${formatTimer(durationMs)}`}
        accessibilityActions={SCREEN_READER_ACTIONS}
        onAccessibilityAction={seekByStep}
        style={styles.track}
      >
        <Slider
          importantForAccessibility="no"
          tapToSeek
          step={DRAG_STEP_MS}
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
      </View>
      <TimeLabel timeMs={durationMs} />
    </>
  );
}

function TimeLabel({ timeMs }: { timeMs: number }): ReactElement {
  return (
    <Text
      variant="detail"
      color="textSecondary"
      maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}
      style={styles.time}
    >
      {formatTimer(timeMs)}
    </Text>
  );
}

const styles = StyleSheet.create({
  time: { fontVariant: ['tabular-nums'], marginHorizontal: 6 },
  track: { flex: 1 },
  slider: { height: MIN_TOUCH_SIZE },
});
