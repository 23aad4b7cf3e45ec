import type { ReactElement } from 'react';
import { useWindowDimensions, View, type StyleProp, type ViewStyle } from 'react-native';

import { Text } from './Text';
import { createThemedStyles } from './theme';
import { COMPACT_FONT_SCALE_LIMIT, radii } from './tokens';

const MAX_DISPLAYED_COUNT = 99;
const MIN_WIDTH = 18;

interface CountBadgeProps {
  count: number;
  style?: StyleProp<ViewStyle>;
}

/** Renders nothing when `count` is 0. */
export function CountBadge({ count, style }: CountBadgeProps): ReactElement | null {
  const styles = useStyles();
  const minWidth = MIN_WIDTH * Math.min(useWindowDimensions().fontScale, COMPACT_FONT_SCALE_LIMIT);
  if (count === 0) return null;
  return (
    <View style={[styles.badge, { minWidth }, style]}>
      <Text
        variant="caption"
        color="onPrimary"
        maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}
        style={styles.count}
      >
        {count > MAX_DISPLAYED_COUNT ? `${MAX_DISPLAYED_COUNT}+` : count}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  badge: {
    alignItems: 'center',
    backgroundColor: colors.primary,
    borderRadius: radii.pill,
    paddingHorizontal: 5,
    paddingVertical: 1,
  },
  count: { fontSize: 11 },
}));
