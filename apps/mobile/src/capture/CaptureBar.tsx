import type { ReactElement } from 'react';
import { View } from 'react-native';

import { selectUserId } from '../auth/authSlice';
import {
  COMPACT_FONT_SCALE_LIMIT,
  createThemedStyles,
  IconButton,
  radii,
  spacing,
  Text,
  Touchable,
} from '../design';
import { navigateWhenReady } from '../navigation/navigationRef';
import { useAppSelector } from '../state/hooks';
import type { RootState } from '../state/store';
import { STATUS_LABELS, WARNING_NOTICES } from './captureTexts';
import { CaptureTimer } from './components/CaptureTimer';
import { LevelMeter } from './components/LevelMeter';
import { useCaptureService } from './hooks';
import { selectCaptureStatus } from './selectors';

const textProps = {
  color: 'onInverseSurface',
  maxFontSizeMultiplier: COMPACT_FONT_SCALE_LIMIT,
} as const;

/** Shown on every tab, and on Sign-in so that Stop stays reachable after the session expires. */
export function CaptureBar(): ReactElement | null {
  const styles = useStyles();
  const { pauseCapture, resumeCapture, stopCapture } = useCaptureService();
  const status = useAppSelector(selectCaptureStatus);
  const statusText = useAppSelector(selectStatusText);
  const isSignedIn = useAppSelector(selectUserId) !== null;

  if (status === 'idle') return null;
  return (
    <View style={styles.bar}>
      <Touchable
        aria-label={`${statusText ?? STATUS_LABELS.recording}. Back to Capture`}
        disabled={!isSignedIn}
        onPress={() => navigateWhenReady('Capture')}
        style={styles.summary}
      >
        <View style={[styles.dot, statusText !== null && styles.warningDot]} />
        <CaptureTimer variant="rowTitle" {...textProps} />
        {statusText === null ? (
          <LevelMeter height={26} color="inversePrimary" style={styles.detail} />
        ) : (
          <Text variant="detail" numberOfLines={1} {...textProps} style={styles.detail}>
            {statusText}
          </Text>
        )}
      </Touchable>
      {status === 'paused' || status === 'interrupted' ? (
        <IconButton
          icon="microphone"
          label="Resume"
          color="inversePrimary"
          onPress={resumeCapture}
        />
      ) : (
        <IconButton icon="pause" label="Pause" color="onInverseSurface" onPress={pauseCapture} />
      )}
      <IconButton
        icon="stop"
        iconSize={28}
        label="Stop"
        color="inverseError"
        onPress={stopCapture}
      />
    </View>
  );
}

/** Null while recording normally, when the level meter shows instead. */
function selectStatusText({ capture: { status, warning } }: RootState): string | null {
  if (status !== 'recording') return STATUS_LABELS[status];
  return warning && WARNING_NOTICES[warning].title;
}

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  bar: {
    alignItems: 'center',
    backgroundColor: colors.inverseSurface,
    borderRadius: radii.pill,
    boxShadow: shadows.floating,
    flexDirection: 'row',
    marginBottom: spacing.md,
    marginHorizontal: spacing.gutter,
    marginTop: spacing.sm,
    paddingRight: spacing.sm,
  },
  summary: {
    alignItems: 'center',
    flex: 1,
    flexDirection: 'row',
    gap: spacing.md,
    minHeight: 56,
    paddingLeft: spacing.lg + spacing.xs,
    paddingRight: spacing.sm,
  },
  dot: { backgroundColor: colors.inverseError, borderRadius: radii.pill, height: 8, width: 8 },
  warningDot: { backgroundColor: colors.quoteBorder },
  detail: { flex: 1 },
}));
