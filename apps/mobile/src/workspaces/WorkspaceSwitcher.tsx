import {
  useNavigation,
  useRoute,
  type NavigationProp,
  type RouteProp,
} from '@react-navigation/native';
import { useEffect, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useListInvitationsQuery } from '../api/api.generated';
import { useCurrentWorkspace } from '../auth/signedInScope';
import {
  COMPACT_FONT_SCALE_LIMIT,
  CountBadge,
  formatCount,
  Icon,
  spacing,
  Text,
  Touchable,
} from '../design';
import type { TabParamList } from '../navigation/routes';
import { useOverlays } from '../state/useOverlays';
import { AddWorkspaceSheets, type AddWorkspaceForm } from './AddWorkspaceSheets';
import { useRemovalNotice } from './useRemovalNotice';
import { WorkspaceAvatar } from './WorkspaceAvatar';
import { WorkspaceSheet } from './WorkspaceSheet';

export function WorkspaceSwitcher(): ReactElement {
  const navigation = useNavigation<NavigationProp<TabParamList, 'Home'>>();
  const requestedSheet = useRoute<RouteProp<TabParamList, 'Home'>>().params?.sheet;
  const workspace = useCurrentWorkspace();
  const invitations = useListInvitationsQuery().currentData?.items ?? [];
  const { openOverlay, getOverlayProps } = useOverlays<'list' | AddWorkspaceForm>();
  const invitationHint =
    invitations.length > 0 ? `, ${formatCount(invitations.length, 'invitation')}` : '';
  useRemovalNotice();

  useEffect(() => {
    if (requestedSheet !== 'workspaces') return;
    openOverlay('list');
    navigation.setParams({ sheet: undefined });
  }, [navigation, openOverlay, requestedSheet]);

  return (
    <>
      <Touchable
        aria-label={`${workspace.name}, switch workspace${invitationHint}`}
        onPress={() => openOverlay('list')}
        style={styles.button}
      >
        <View>
          <WorkspaceAvatar name={workspace.name} size={32} />
          <CountBadge count={invitations.length} style={styles.badge} />
        </View>
        <Text
          variant="heading"
          numberOfLines={1}
          maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}
          style={styles.name}
        >
          {workspace.name}
        </Text>
        <Icon name="chevron-down" size={22} color="textSecondary" />
      </Touchable>
      <WorkspaceSheet
        {...getOverlayProps('list')}
        invitations={invitations}
        onOpenForm={openOverlay}
      />
      <AddWorkspaceSheets getOverlayProps={getOverlayProps} />
    </>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', flexDirection: 'row', flexShrink: 1, gap: spacing.xs },
  badge: { position: 'absolute', right: -7, top: -6 },
  name: { flexShrink: 1, marginLeft: 6 },
});
