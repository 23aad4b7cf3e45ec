import { useState, type ReactElement } from 'react';

import { useListSpacesQuery } from '../api/api.generated';
import { useCurrentWorkspace } from '../auth/signedInScope';
import { Button, EmptyState, IconButton, QueryView, Screen, TabHeader } from '../design';
import { SpaceGrid, SpaceGridSkeleton } from '../spaces/SpaceGrid';
import { SpaceNameSheet } from '../spaces/SpaceNameSheet';

export function SpacesScreen(): ReactElement {
  const { id: workspaceId } = useCurrentWorkspace();
  const spacesQuery = useListSpacesQuery({ workspaceId });
  const [isCreating, setIsCreating] = useState(false);

  return (
    <Screen>
      <TabHeader
        title="Spaces"
        actions={
          <IconButton
            icon="plus"
            iconSize={28}
            label="New Space"
            onPress={() => setIsCreating(true)}
          />
        }
      />
      <QueryView
        query={spacesQuery}
        skeleton={<SpaceGridSkeleton />}
        isEmpty={spaces => spaces.items.length === 0}
        emptyState={
          <EmptyState
            illustration="spaces"
            title="No Spaces yet"
            message="Group conversations by client, project or person, then ask about them together."
            action={
              <Button label="Create a Space" icon="plus" onPress={() => setIsCreating(true)} />
            }
          />
        }
      >
        {spaces => (
          <SpaceGrid key={workspaceId} spaces={spaces.items} onRefresh={spacesQuery.refetch} />
        )}
      </QueryView>
      <SpaceNameSheet
        isVisible={isCreating}
        onClose={() => setIsCreating(false)}
        workspaceId={workspaceId}
      />
    </Screen>
  );
}
