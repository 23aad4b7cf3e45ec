import type { ReactElement } from 'react';
import { View } from 'react-native';

import { CountBadge } from './CountBadge';
import { Icon, type IconName } from './Icon';
import { Spinner } from './Spinner';
import { createThemedStyles } from './theme';
import { radii, type ColorName } from './tokens';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: IconName;
  /** Read by screen readers. */
  label: string;
  onPress: () => void;
  /** `filled` draws the icon on a circle of the primary colour. */
  variant?: 'plain' | 'filled';
  color?: ColorName;
  iconSize?: number;
  badgeCount?: number;
  isSelected?: boolean;
  isLoading?: boolean;
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'plain',
  color = variant === 'filled' ? 'onPrimary' : 'text',
  iconSize = variant === 'filled' ? 22 : 24,
  badgeCount = 0,
  isSelected,
  isLoading = false,
  isDisabled = false,
}: IconButtonProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={badgeCount > 0 ? `${label}, ${badgeCount} new` : label}
      aria-busy={isLoading}
      aria-selected={isSelected}
      disabled={isDisabled || isLoading}
      onPress={() => onPress()}
      style={[styles.centered, isDisabled && styles.disabled]}
    >
      <View style={[styles.centered, variant === 'filled' && styles.circle]}>
        {isLoading ? <Spinner color={color} /> : <Icon name={icon} size={iconSize} color={color} />}
      </View>
      <CountBadge count={badgeCount} style={styles.badge} />
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  centered: { alignItems: 'center', justifyContent: 'center' },
  circle: { backgroundColor: colors.primary, borderRadius: radii.pill, height: 36, width: 36 },
  badge: { position: 'absolute', right: 0, top: 2 },
  disabled: { opacity: 0.45 },
}));
