import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { Icon, type IconName } from './Icon';
import { Spinner } from './Spinner';
import { Text } from './Text';
import { useTheme } from './theme';
import { radii, spacing, type ColorName } from './tokens';
import { Touchable } from './Touchable';

type ButtonVariant = 'primary' | 'secondary' | 'tonal' | 'destructive' | 'text' | 'mutedText';

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  size?: keyof typeof SIZES;
  icon?: IconName;
  isLoading?: boolean;
  isDisabled?: boolean;
  isFloating?: boolean;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'medium',
  icon,
  isLoading = false,
  isDisabled = false,
  isFloating = false,
  accessibilityLabel = label,
  style,
}: ButtonProps): ReactElement {
  const { colors, shadows } = useTheme();
  const { background, foreground } = VARIANT_COLORS[variant];
  const { minHeight, paddingHorizontal, fontSize, iconSize } = SIZES[size];

  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={() => onPress()}
      style={[styles.target, style]}
    >
      <View
        style={[
          styles.pill,
          { minHeight },
          background && { backgroundColor: colors[background], paddingHorizontal },
          isFloating && { boxShadow: shadows.primary },
          isDisabled && styles.disabled,
        ]}
      >
        {isLoading && <Spinner color={foreground} />}
        {icon && !isLoading && <Icon name={icon} size={iconSize} color={foreground} />}
        <Text
          weight={variant === 'mutedText' ? 'medium' : 'semibold'}
          color={foreground}
          align="center"
          style={[styles.label, { fontSize }]}
        >
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

const VARIANT_COLORS: Record<ButtonVariant, { background?: ColorName; foreground: ColorName }> = {
  primary: { background: 'primary', foreground: 'onPrimary' },
  secondary: { background: 'fill', foreground: 'text' },
  tonal: { background: 'primaryContainer', foreground: 'primary' },
  destructive: { background: 'error', foreground: 'onPrimary' },
  text: { foreground: 'primary' },
  mutedText: { foreground: 'textSecondary' },
};

const SIZES = {
  small: { minHeight: 34, paddingHorizontal: 12, fontSize: 13, iconSize: 16 },
  medium: { minHeight: 44, paddingHorizontal: 16, fontSize: 15, iconSize: 20 },
  large: { minHeight: 58, paddingHorizontal: 24, fontSize: 17, iconSize: 24 },
};

const styles = StyleSheet.create({
  target: { justifyContent: 'center' },
  pill: {
    alignItems: 'center',
    borderRadius: radii.pill,
    flexDirection: 'row',
    gap: spacing.sm,
    justifyContent: 'center',
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
  },
  label: { flexShrink: 1 },
  disabled: { opacity: 0.45 },
});
