import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import {
  COMPACT_FONT_SCALE_LIMIT,
  Icon,
  radii,
  spacing,
  Spinner,
  Text,
  Touchable,
  useTheme,
  type IconName,
} from '../../design';

const DIAMETER = 76;

interface RoundButtonProps {
  label: string;
  icon: IconName;
  iconSize?: number;
  color: 'fill' | 'primary' | 'error';
  isLoading?: boolean;
  onPress: () => void;
}

export function RoundButton({
  label,
  icon,
  iconSize = 34,
  color,
  isLoading = false,
  onPress,
}: RoundButtonProps): ReactElement {
  const { colors } = useTheme();
  const iconColor = color === 'fill' ? 'text' : 'onPrimary';

  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      disabled={isLoading}
      onPress={() => onPress()}
      style={styles.button}
    >
      <View style={[styles.circle, { backgroundColor: colors[color] }]}>
        {isLoading ? (
          <Spinner color={iconColor} />
        ) : (
          <Icon name={icon} size={iconSize} color={iconColor} />
        )}
      </View>
      <Text variant="detail" weight="medium" maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', gap: spacing.sm },
  circle: {
    alignItems: 'center',
    borderRadius: radii.pill,
    height: DIAMETER,
    justifyContent: 'center',
    width: DIAMETER,
  },
});
