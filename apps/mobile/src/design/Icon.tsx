import type { ReactElement } from 'react';
import type glyphMap from 'react-native-vector-icons/glyphmaps/MaterialCommunityIcons.json';
import MaterialCommunityIcon from 'react-native-vector-icons/MaterialCommunityIcons';

import { useTheme } from './theme';
import type { ColorName, SoftColorName } from './tokens';

export type IconName = keyof typeof glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
  /** Draws the icon in a soft colour's foreground instead of `color`. */
  softColor?: SoftColorName;
}

/** Hidden from screen readers: the control around it carries the label. */
export function Icon({ name, size = 24, color = 'text', softColor }: IconProps): ReactElement {
  const { colors, softColors } = useTheme();
  const tint = softColor ? softColors[softColor].foreground : colors[color];
  return <MaterialCommunityIcon aria-hidden name={name} size={size} color={tint} />;
}
