import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AVATAR_RADIUS_RATIO } from './tokens';

interface TileProps extends PropsWithChildren {
  size: number;
  backgroundColor: string;
}

/** The decorative rounded square behind avatars, icons and illustrations. */
export function Tile({ size, backgroundColor, children }: TileProps): ReactElement {
  const borderRadius = size * AVATAR_RADIUS_RATIO;
  return (
    <View
      aria-hidden
      style={[styles.tile, { backgroundColor, borderRadius, height: size, width: size }]}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', borderCurve: 'continuous', justifyContent: 'center' },
});
