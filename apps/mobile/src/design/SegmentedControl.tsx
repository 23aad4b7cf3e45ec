import type { ReactElement } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { CountBadge } from './CountBadge';
import { Text } from './Text';
import { createThemedStyles } from './theme';
import { COMPACT_FONT_SCALE_LIMIT, radii } from './tokens';
import { Touchable } from './Touchable';

const TRACK_PADDING = 3;

interface SegmentedControlProps<Value extends string> {
  options: readonly { value: Value; label: string; badgeCount?: number }[];
  value: Value;
  onChange: (value: Value) => void;
  style?: StyleProp<ViewStyle>;
}

export function SegmentedControl<Value extends string>({
  options,
  value: selectedValue,
  onChange,
  style,
}: SegmentedControlProps<Value>): ReactElement {
  const styles = useStyles();
  return (
    <View role="tablist" style={[styles.track, style]}>
      {options.map(({ value, label, badgeCount = 0 }) => {
        const isSelected = value === selectedValue;
        return (
          <Touchable
            key={value}
            role="tab"
            aria-selected={isSelected}
            onPress={() => onChange(value)}
            style={styles.target}
          >
            <View style={[styles.segment, isSelected && styles.selected]}>
              <Text
                variant="label"
                weight={isSelected ? 'semibold' : 'medium'}
                color={isSelected ? 'text' : 'textSecondary'}
                maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}
              >
                {label}
              </Text>
              <CountBadge count={badgeCount} />
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  track: { backgroundColor: colors.fill, borderRadius: radii.lg, flexDirection: 'row' },
  target: { flex: 1, padding: TRACK_PADDING },
  segment: {
    alignItems: 'center',
    borderRadius: radii.lg - TRACK_PADDING,
    flexDirection: 'row',
    flexGrow: 1,
    gap: 6,
    justifyContent: 'center',
  },
  selected: { backgroundColor: colors.surface, borderColor: colors.border, borderWidth: 1 },
}));
