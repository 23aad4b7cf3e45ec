import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useCurrentUser } from '../auth/signedInScope';
import {
  Avatar,
  createThemedStyles,
  HEADER_HEIGHT,
  Icon,
  OfflineBadge,
  radii,
  spacing,
  Text,
  Touchable,
} from '../design';
import { ImportButton } from '../imports/ImportButton';
import { SharingButton } from '../sharing/SharingButton';
import { WorkspaceSwitcher } from '../workspaces/WorkspaceSwitcher';

export function HomeHeader(): ReactElement {
  const styles = useStyles();
  const navigation = useNavigation();
  const user = useCurrentUser();

  return (
    <View style={styles.header}>
      <View style={[styles.row, styles.topRow]}>
        <View style={styles.workspace}>
          <WorkspaceSwitcher />
          <OfflineBadge />
        </View>
        <SharingButton />
        <Touchable
          aria-label="Settings"
          onPress={() => navigation.navigate('Settings')}
          style={styles.settings}
        >
          <Avatar name={user.displayName} color={user.avatarColor} />
        </Touchable>
      </View>
      <View style={styles.row}>
        <Touchable onPress={() => navigation.navigate('Ask')} style={styles.search}>
          <Icon name="magnify" size={22} color="textSecondary" />
          <Text color="textSecondary" numberOfLines={1} style={styles.searchText}>
            Search or ask anything
          </Text>
        </Touchable>
        <ImportButton />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  header: { paddingBottom: spacing.xs, paddingHorizontal: spacing.gutter },
  row: { alignItems: 'center', flexDirection: 'row', gap: spacing.sm },
  topRow: { gap: 0, minHeight: HEADER_HEIGHT },
  workspace: { alignItems: 'center', flex: 1, flexDirection: 'row', gap: spacing.xs },
  settings: { alignItems: 'flex-end', justifyContent: 'center' },
  search: {
    alignItems: 'center',
    backgroundColor: colors.fill,
    borderRadius: radii.lg,
    flex: 1,
    flexDirection: 'row',
    gap: spacing.sm,
    minHeight: 46,
    paddingHorizontal: 14,
  },
  searchText: { flex: 1 },
}));
