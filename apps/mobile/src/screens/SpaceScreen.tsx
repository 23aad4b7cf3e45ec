import type { ReactElement } from 'react';

import { useListSpacesQuery } from '../api/api.generated';
import { AskComposer } from '../ask/components/AskComposer';
import { SuggestionChips } from '../ask/components/SuggestionChips';
import { useCurrentWorkspace } from '../auth/signedInScope';
import { useIsCapturing, useStartCapture } from '../capture/hooks';
import { ContextList } from '../contexts/list/ContextList';
import { useContextSections } from '../contexts/list/useContextSections';
import { EmptyState, formatCount, IconButton, IconTile, Screen, StackHeader } from '../design';
import { CaptureButton } from '../home/CaptureButton';
import type { RootScreenProps } from '../navigation/routes';
import { assignSpaceColors } from '../spaces/spaceColors';
import { SpaceMenu } from '../spaces/SpaceMenu';

export function SpaceScreen({ navigation, route }: RootScreenProps<'Space'>): ReactElement {
  const { spaceId } = route.params;
  const { id: workspaceId } = useCurrentWorkspace();
  const spaces = useListSpacesQuery({ workspaceId }).currentData?.items;
  const space = spaces?.find(({ id }) => id === spaceId);
  const color = assignSpaceColors(spaces ?? []).get(spaceId);
  const list = useContextSections({ workspaceId, spaceId });
  const startCapture = useStartCapture();
  const isCapturing = useIsCapturing();
  const isEmpty = list.currentData?.length === 0;

  if (spaces && !space) {
    return (
      <Screen>
        <StackHeader />
        <EmptyState
          illustration="spaces"
          tone="muted"
          title="This Space is gone"
          message="Your contexts from it are still on Home."
        />
      </Screen>
    );
  }
  return (
    <Screen>
      <StackHeader
        title={space?.name ?? 'Space'}
        subtitle={space && formatCount(space.contextCount, 'context')}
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
            {space && <SpaceMenu space={space} onDeleted={() => navigation.goBack()} />}
          </>
        }
      />
      <ContextList
        list={list}
        emptyState={
          <EmptyState
            illustration="spaces"
            title="Nothing here yet"
            message="Capture a conversation in this Space, or open one and choose Move to Space."
            action={<CaptureButton spaceId={spaceId} />}
          />
        }
      />
      {!isEmpty && (
        <>
          <SuggestionChips target={{ workspaceId, scope: 'space', scopeId: spaceId }} />
          <AskComposer scope="space" scopeId={spaceId} />
        </>
      )}
    </Screen>
  );
}
