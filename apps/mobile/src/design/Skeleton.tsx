import { useEffect, useState, type PropsWithChildren, type ReactElement } from 'react';
import {
  Animated,
  StyleSheet,
  View,
  type DimensionValue,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

import { ROW_PADDING } from './ListRow';
import { useReducedMotion } from './motion';
import { Panel } from './Panel';
import { useTheme } from './theme';
import { radii, spacing } from './tokens';

const PULSE_PERIOD_MS = 1400;
const TITLE_WIDTHS: DimensionValue[] = ['72%', '54%', '64%'];

interface SkeletonProps extends PropsWithChildren {
  style?: StyleProp<ViewStyle>;
}

/** Pulses the `SkeletonBlock`s inside it, and is labelled "Loading". */
export function Skeleton({ style, children }: SkeletonProps): ReactElement {
  const isMotionReduced = useReducedMotion();
  const [phase] = useState(() => new Animated.Value(0));
  const opacity = phase.interpolate({ inputRange: [0, 0.5, 1], outputRange: [1, 0.55, 1] });

  useEffect(() => {
    if (isMotionReduced) return undefined;
    const pulse = Animated.loop(
      Animated.timing(phase, { toValue: 1, duration: PULSE_PERIOD_MS, useNativeDriver: true })
    );
    pulse.start();
    return () => pulse.stop();
  }, [isMotionReduced, phase]);

  return (
    <Animated.View accessible role="progressbar" aria-label="Loading" style={[style, { opacity }]}>
      {children}
    </Animated.View>
  );
}

interface SkeletonBlockProps {
  width?: DimensionValue;
  height?: number;
  radius?: number;
}

export function SkeletonBlock({
  width = '100%',
  height = 14,
  radius = radii.sm,
}: SkeletonBlockProps): ReactElement {
  const { colors } = useTheme();
  return <View style={{ backgroundColor: colors.fill, borderRadius: radius, height, width }} />;
}

interface ListSkeletonProps {
  rowCount?: number;
  hasLabel?: boolean;
  hasGutter?: boolean;
}

/** The skeleton of a panel of rows. */
export function ListSkeleton({
  rowCount = 5,
  hasLabel = true,
  hasGutter = true,
}: ListSkeletonProps): ReactElement {
  return (
    <Skeleton style={[styles.list, hasGutter && styles.gutter]}>
      {hasLabel && (
        <View style={styles.label}>
          <SkeletonBlock width={64} />
        </View>
      )}
      <Panel>
        {Array.from({ length: rowCount }, (_, index) => (
          <View key={index} style={styles.row}>
            <SkeletonBlock width={44} height={44} radius={radii.lg} />
            <View style={styles.texts}>
              <SkeletonBlock width={TITLE_WIDTHS[index % TITLE_WIDTHS.length]} />
              <SkeletonBlock width="40%" height={10} />
            </View>
          </View>
        ))}
      </Panel>
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  list: { flexGrow: 1, flexShrink: 1, overflow: 'hidden' },
  gutter: { paddingHorizontal: spacing.gutter, paddingVertical: spacing.md },
  label: { paddingBottom: spacing.md, paddingTop: 6 },
  row: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: spacing.md,
    paddingHorizontal: ROW_PADDING,
    paddingVertical: spacing.md,
  },
  texts: { flex: 1, gap: 10 },
});
