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
  useIsTextLarge,
} from '../design';
import { ImportButton } from '../imports/ImportButton';
import { SharingButton } from '../sharing/SharingButton';
import { selectIsOffline } from '../state/connectivitySlice';
import { useAppSelector } from '../state/hooks';
import { WorkspaceSwitcher } from '../workspaces/WorkspaceSwitcher';

const SEARCH_LABEL = 'Search or ask anything';

/** The Offline badge is in the search field, where it does not truncate the workspace's name. */
export function HomeHeader(): ReactElement {
  const styles = useStyles();
  const navigation = useNavigation();
  const user = useCurrentUser();
  const isOffline = useAppSelector(selectIsOffline);
  const isTextLarge = useIsTextLarge();

  return (
    <View style={styles.header}>
      <View style={[styles.row, styles.topRow]}>
        <View style={styles.workspace}>
          <WorkspaceSwitcher />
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
        <Touchable
          aria-label={isOffline ? `${SEARCH_LABEL}, offline` : SEARCH_LABEL}
          onPress={() => navigation.navigate('Ask')}
          style={styles.search}
        >
          <Icon name="magnify" size={22} color="textSecondary" />
          <Text color="textSecondary" numberOfLines={1} style={styles.searchText}>
            {isOffline || isTextLarge ? 'Search' : SEARCH_LABEL}
          </Text>
          <OfflineBadge />
        </Touchable>
        <View style={styles.importTile}>
          <ImportButton />
        </View>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  header: { paddingBottom: spacing.xs, paddingHorizontal: spacing.gutter },
  row: { alignItems: 'center', flexDirection: 'row', gap: spacing.sm },
  topRow: { gap: 0, minHeight: HEADER_HEIGHT },
  workspace: { flex: 1, flexDirection: 'row' },
  settings: { alignItems: 'flex-end', justifyContent: 'center' },
  search: {
    alignItems: 'center',
    backgroundColor: colors.fill,
    borderRadius: radii.lg,
    flex: 1,
    flexDirection: 'row',
    gap: spacing.sm,
    minHeight: 46,
    paddingHorizontal: spacing.md,
  },
  importTile: { backgroundColor: colors.fill, borderRadius: radii.lg, padding: 1 },
  searchText: { flex: 1 },
}));
