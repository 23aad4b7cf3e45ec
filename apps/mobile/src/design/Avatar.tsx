import type { ReactElement } from 'react';

import { Text } from './Text';
import { useTheme } from './theme';
import { Tile } from './Tile';
import type { SoftColorName } from './tokens';

interface AvatarProps {
  name: string;
  color: SoftColorName;
  size?: number;
}

export function Avatar({ name, color, size = 32 }: AvatarProps): ReactElement {
  const { background, foreground } = useTheme().softColors[color];
  return (
    <Tile size={size} backgroundColor={background}>
      <Text
        weight="semibold"
        allowFontScaling={false}
        style={{ color: foreground, fontSize: Math.round(size * 0.4), lineHeight: size }}
      >
        {getInitials(name)}
      </Text>
    </Tile>
  );
}

function getInitials(name: string): string {
  const words = name.trim().split(/\s+/).slice(0, 2);
  return words
    .map(word => Array.from(word)[0])
    .join('')
    .toUpperCase();
}
