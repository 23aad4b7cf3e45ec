import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from './Icon';
import { isSoftColorName } from './softColors';
import { Text } from './Text';
import { useTheme } from './theme';
import { radii, spacing, type SoftColorName } from './tokens';

const STATUS_BACKGROUNDS = {
  primary: 'primaryContainer',
  warning: 'highlight',
  error: 'errorContainer',
} as const;

interface BadgeProps {
  label: string;
  color?: SoftColorName | keyof typeof STATUS_BACKGROUNDS;
  icon?: IconName;
}

export function Badge({ label, color = 'gray', icon }: BadgeProps): ReactElement {
  const { colors, softColors } = useTheme();
  const { background, foreground } = isSoftColorName(color)
    ? softColors[color]
    : { background: colors[STATUS_BACKGROUNDS[color]], foreground: colors[color] };
  const iconColorProps = isSoftColorName(color) ? { softColor: color } : { color };

  return (
    <View style={[styles.badge, { backgroundColor: background }]}>
      {icon && <Icon name={icon} size={14} {...iconColorProps} />}
      <Text variant="caption" numberOfLines={1} style={[styles.label, { color: foreground }]}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    alignItems: 'center',
    borderRadius: radii.pill,
    flexDirection: 'row',
    gap: spacing.xs,
    maxWidth: '100%',
    paddingHorizontal: spacing.sm,
    paddingVertical: 2,
  },
  label: { flexShrink: 1 },
});
