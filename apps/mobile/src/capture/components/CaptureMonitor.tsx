import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { radii, spacing, Text, useTheme, type ColorName } from '../../design';
import type { CaptureStatus } from '../captureMachine';
import { STATUS_LABELS } from '../captureTexts';
import { CaptureTimer } from './CaptureTimer';
import { LevelMeter } from './LevelMeter';

const MIN_REGULAR_HEIGHT = 720;

const STATUS_COLORS: Partial<Record<CaptureStatus, [ColorName, ColorName]>> = {
  recording: ['error', 'errorContainer'],
  interrupted: ['warning', 'highlight'],
};

interface CaptureMonitorProps {
  status: CaptureStatus;
}

/** The status, timer and level meter. */
export function CaptureMonitor({ status }: CaptureMonitorProps): ReactElement {
  const { colors } = useTheme();
  const isCompact = useWindowDimensions().height < MIN_REGULAR_HEIGHT;
  const [foreground, background] = STATUS_COLORS[status] ?? ['textSecondary', 'fill'];
  const isRecording = status === 'recording';

  return (
    <View style={styles.monitor}>
      <View style={styles.clock}>
        <View aria-live="polite" style={[styles.pill, { backgroundColor: colors[background] }]}>
          <View style={[styles.dot, { backgroundColor: colors[foreground] }]} />
          <Text variant="detail" weight="semibold" color={foreground}>
            {STATUS_LABELS[status]}
          </Text>
        </View>
        <CaptureTimer
          variant="timer"
          color={isRecording ? 'text' : 'textSecondary'}
          allowFontScaling={false}
        />
      </View>
      <LevelMeter height={isCompact ? 56 : 112} color={isRecording ? 'primary' : 'track'} />
    </View>
  );
}

const styles = StyleSheet.create({
  monitor: { flexGrow: 4, justifyContent: 'space-evenly' },
  clock: { alignItems: 'center', gap: spacing.sm },
  pill: {
    alignItems: 'center',
    borderRadius: radii.pill,
    flexDirection: 'row',
    gap: spacing.sm,
    minHeight: 32,
    paddingHorizontal: spacing.md,
  },
  dot: { borderRadius: radii.pill, height: 8, width: 8 },
});
