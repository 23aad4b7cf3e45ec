import type { ReactElement } from 'react';

import { Icon, type IconName } from './Icon';
import { useTheme } from './theme';
import { Tile } from './Tile';
import type { SoftColorName } from './tokens';

interface IconTileProps {
  icon: IconName;
  color?: SoftColorName;
  size?: number;
}

export function IconTile({ icon, color = 'gray', size = 44 }: IconTileProps): ReactElement {
  const { softColors } = useTheme();
  return (
    <Tile size={size} backgroundColor={softColors[color].background}>
      <Icon name={icon} size={Math.round(size * 0.52)} softColor={color} />
    </Tile>
  );
}
