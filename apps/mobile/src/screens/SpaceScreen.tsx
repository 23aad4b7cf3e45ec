import type { ReactElement } from 'react';

import { useListSpacesQuery } from '../api/api.generated';
import { useCurrentWorkspace } from '../auth/signedInScope';
import { useIsCapturing, useStartCapture } from '../capture/hooks';
import { useContextSections } from '../contexts/list/useContextSections';
import {
  EmptyState,
  formatCount,
  GoBackButton,
  IconButton,
  IconTile,
  QueryView,
  Screen,
  StackHeader,
} from '../design';
import type { RootScreenProps } from '../navigation/routes';
import { assignSpaceColors } from '../spaces/spaceColors';
import { SpaceContent } from '../spaces/SpaceContent';
import { SpaceMenu } from '../spaces/SpaceMenu';

export function SpaceScreen({ navigation, route }: RootScreenProps<'Space'>): ReactElement {
  const { spaceId } = route.params;
  const { id: workspaceId } = useCurrentWorkspace();
  const spacesQuery = useListSpacesQuery({ workspaceId });
  const spaces = spacesQuery.currentData?.items ?? [];
  const space = spaces.find(({ id }) => id === spaceId);
  const color = assignSpaceColors(spaces).get(spaceId);
  const list = useContextSections({ workspaceId, spaceId });
  const startCapture = useStartCapture();
  const isCapturing = useIsCapturing();
  const isEmpty = list.currentData?.length === 0;

  if (!space) {
    return (
      <Screen>
        <StackHeader />
        <QueryView query={spacesQuery}>
          {() => (
            <EmptyState
              illustration="spaces"
              tone="muted"
              title="This Space is gone"
              message="Your contexts from it are still on Home."
              action={<GoBackButton />}
            />
          )}
        </QueryView>
      </Screen>
    );
  }
  return (
    <Screen>
      <StackHeader
        title={space.name}
        subtitle={formatCount(space.contextCount, 'context')}
        leading={<IconTile icon="folder-outline" color={color} size={36} />}
        actions={
          <>
            {!isCapturing && !isEmpty && (
              <IconButton
                icon="microphone-outline"
                label="Capture in this Space"
                onPress={() => startCapture(spaceId)}
              />
            )}
            <SpaceMenu space={space} onDeleted={() => navigation.goBack()} />
          </>
        }
      />
      <SpaceContent space={space} list={list} />
    </Screen>
  );
}
