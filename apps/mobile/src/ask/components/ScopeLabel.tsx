import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useListSpacesQuery, type AskTurn } from '../../api/api.generated';
import { spacing, Text } from '../../design';

/** Names the Space or context of a turn, below its question. */
export function ScopeLabel({ turn }: { turn: AskTurn }): ReactElement {
  const { workspaceId, scope, scopeId, citations } = turn;
  const { currentData } = useListSpacesQuery({ workspaceId }, { refetchOnMountOrArgChange: false });
  const spaceName = currentData?.items.find(space => space.id === scopeId)?.name ?? 'a Space';
  const contextTitle = citations[0]?.contextTitle ?? 'one conversation';

  return (
    <Text
      variant="detail"
      color="textSecondary"
      align="right"
      numberOfLines={1}
      style={styles.label}
    >
      In {scope === 'space' ? spaceName : contextTitle}
    </Text>
  );
}

const styles = StyleSheet.create({
  label: { marginBottom: spacing.sm, marginTop: -spacing.sm, paddingHorizontal: spacing.xs },
});
