import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, Text, Tile, useTheme } from '../design';

export function Wordmark(): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={styles.row}>
      <Tile size={40} backgroundColor={colors.primary}>
        <Icon name="format-quote-close" size={28} color="onPrimary" />
      </Tile>
      <Text variant="heading">Saidso</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'center', flexDirection: 'row', gap: 10 },
});
