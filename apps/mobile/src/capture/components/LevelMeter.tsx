import { useState, useSyncExternalStore, type ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { radii, useTheme, type ColorName } from '../../design';
import { useCaptureService } from '../hooks';

const BAR_WIDTH = 3.5;
const BAR_GAP = 4;
const OLDEST_BAR_OPACITY = 0.25;

interface LevelMeterProps {
  height: number;
  color: ColorName;
  style?: StyleProp<ViewStyle>;
}

/** Shows as many recent levels as fit. It subscribes to them itself, so no parent renders. */
export function LevelMeter({ height, color, style }: LevelMeterProps): ReactElement {
  const { colors } = useTheme();
  const { subscribe, getLevels } = useCaptureService().levels;
  const [width, setWidth] = useState(0);
  const barCount = Math.max(1, Math.floor(width / (BAR_WIDTH + BAR_GAP)));
  const levels = useSyncExternalStore(subscribe, getLevels).slice(-barCount);

  function renderBar(level: number, index: number): ReactElement {
    const barStyle = {
      backgroundColor: colors[color],
      // Squaring attenuates background noise relative to speech.
      height: BAR_WIDTH + level ** 2 * (height - BAR_WIDTH),
      opacity: OLDEST_BAR_OPACITY + ((1 - OLDEST_BAR_OPACITY) * (index + 1)) / levels.length,
    };
    return <View key={index} style={[styles.bar, barStyle]} />;
  }

  return (
    <View
      aria-hidden
      onLayout={event => setWidth(event.nativeEvent.layout.width)}
      style={[styles.meter, { height }, style]}
    >
      {levels.map(renderBar)}
    </View>
  );
}

const styles = StyleSheet.create({
  meter: { alignItems: 'center', flexDirection: 'row', gap: BAR_GAP, justifyContent: 'center' },
  bar: { borderRadius: radii.pill, width: BAR_WIDTH },
});
