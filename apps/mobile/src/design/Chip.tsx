import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon, type IconName } from './Icon';
import { Spinner } from './Spinner';
import { Text } from './Text';
import { createThemedStyles } from './theme';
import { radii, spacing } from './tokens';
import { Touchable } from './Touchable';
import { useIsTextLarge } from './useIsTextLarge';

interface ChipProps {
  label: string;
  /** Makes the chip a button, 44 pt high, so wrapped rows of chips need no row gap. */
  onPress?: () => void;
  variant?: 'outlined' | 'tonal';
  icon?: IconName;
  trailingIcon?: IconName;
  isLoading?: boolean;
  accessibilityLabel?: string;
}

export function Chip({
  label,
  onPress,
  variant = 'outlined',
  icon,
  trailingIcon,
  isLoading = false,
  accessibilityLabel = label,
}: ChipProps): ReactElement {
  const styles = useStyles();
  const lineCount = useIsTextLarge() ? 2 : 1;
  const isTonal = variant === 'tonal';
  const color = isTonal ? 'primary' : 'text';
  const pill = (
    <View style={[styles.pill, isTonal && styles.tonal]}>
      {icon && <Icon name={icon} size={16} color={color} />}
      <Text
        variant="detail"
        weight={isTonal ? 'semibold' : 'medium'}
        color={color}
        numberOfLines={lineCount}
        style={styles.label}
      >
        {label}
      </Text>
      {isLoading && <Spinner />}
      {trailingIcon && !isLoading && <Icon name={trailingIcon} size={16} color={color} />}
    </View>
  );

  if (!onPress) return pill;
  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-busy={isLoading}
      onPress={() => onPress()}
      style={styles.target}
    >
      {pill}
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  target: { flexShrink: 1, justifyContent: 'center', maxWidth: '100%' },
  pill: {
    alignItems: 'center',
    backgroundColor: colors.surface,
    borderColor: colors.border,
    borderRadius: radii.pill,
    borderWidth: 1,
    flexDirection: 'row',
    flexShrink: 1,
    gap: 6,
    minHeight: 32,
    paddingHorizontal: spacing.md,
  },
  tonal: { backgroundColor: colors.primaryContainer, borderColor: colors.primaryContainer },
  label: { flexShrink: 1 },
}));
