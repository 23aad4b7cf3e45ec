import type { ComponentProps, ReactElement } from 'react';

import {
  Icon,
  IconTile,
  ListRow,
  Tile,
  useTheme,
  type IconName,
  type SoftColorName,
} from '../design';

export const SETTINGS_ICON_SIZE = 36;

interface SettingsRowProps extends ComponentProps<typeof ListRow> {
  icon: IconName;
  iconColor?: SoftColorName;
  isDestructive?: boolean;
}

export function SettingsRow({
  icon,
  iconColor,
  isDestructive = false,
  ...rowProps
}: SettingsRowProps): ReactElement {
  const { colors } = useTheme();

  if (isDestructive) {
    const tile = (
      <Tile size={SETTINGS_ICON_SIZE} backgroundColor={colors.errorContainer}>
        <Icon name={icon} size={19} color="error" />
      </Tile>
    );
    return <ListRow leading={tile} titleColor="error" {...rowProps} />;
  }
  return (
    <ListRow
      leading={<IconTile icon={icon} color={iconColor} size={SETTINGS_ICON_SIZE} />}
      hasChevron={rowProps.onPress !== undefined}
      {...rowProps}
    />
  );
}
