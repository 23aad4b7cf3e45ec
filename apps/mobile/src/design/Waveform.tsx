import type { ReactElement } from 'react';
import Svg, { Rect } from 'react-native-svg';

import { useTheme } from './theme';

const BAR_WIDTH = 3.5;
const BAR_PITCH = 7.5;

interface WaveformProps {
  barHeights: readonly number[];
}

/** A static waveform, for illustrations. */
export function Waveform({ barHeights }: WaveformProps): ReactElement {
  const { colors } = useTheme();
  const height = Math.max(...barHeights);
  return (
    <Svg width={(barHeights.length - 1) * BAR_PITCH + BAR_WIDTH} height={height}>
      {barHeights.map((barHeight, index) => (
        <Rect
          key={index}
          x={index * BAR_PITCH}
          y={(height - barHeight) / 2}
          width={BAR_WIDTH}
          height={barHeight}
          rx={BAR_WIDTH / 2}
          fill={colors.primary}
        />
      ))}
    </Svg>
  );
}
