import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import type { Space } from '../api/api.generated';
import {
  formatCount,
  formatDay,
  IconTile,
  Panel,
  spacing,
  Text,
  Touchable,
  type SoftColorName,
} from '../design';
import { useTodayMs } from '../state/useTodayMs';
import { SpaceMenu } from './SpaceMenu';

const MIN_REGULAR_WIDTH = 390;

interface SpaceCardProps {
  space: Space;
  color?: SoftColorName;
}

export function SpaceCard({ space, color }: SpaceCardProps): ReactElement {
  const navigation = useNavigation();
  const activity = describeActivity(space, useTodayMs());
  const isNarrow = useWindowDimensions().width < MIN_REGULAR_WIDTH;

  return (
    <Panel hasDividers={false} style={styles.card}>
      <Touchable
        aria-label={`${space.name}, ${activity.join(' · ')}`}
        onPress={() => navigation.navigate('Space', { spaceId: space.id })}
        style={styles.content}
      >
        <IconTile icon="folder-outline" color={color} />
        <View style={styles.texts}>
          <Text variant="rowTitle" numberOfLines={3}>
            {space.name}
          </Text>
          <Text variant="detail" color="textSecondary">
            {activity.join(isNarrow ? '\n' : ' · ')}
          </Text>
        </View>
      </Touchable>
      <View style={styles.menu}>
        <SpaceMenu space={space} color="textSecondary" />
      </View>
    </Panel>
  );
}

function describeActivity({ contextCount, lastContextAt }: Space, todayMs: number): string[] {
  if (lastContextAt === null) return ['No contexts yet'];
  return [formatCount(contextCount, 'context'), formatDay(lastContextAt, todayMs)];
}

const styles = StyleSheet.create({
  card: { flexGrow: 1 },
  content: { flexGrow: 1, gap: 22, padding: spacing.lg, paddingRight: spacing.sm },
  texts: { gap: spacing.xs },
  menu: { position: 'absolute', right: spacing.xs, top: spacing.xs },
});
