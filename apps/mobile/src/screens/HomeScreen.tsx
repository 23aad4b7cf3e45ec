import type { ReactElement } from 'react';

import { useCurrentWorkspace } from '../auth/signedInScope';
import { ContextList } from '../contexts/list/ContextList';
import { useContextSections } from '../contexts/list/useContextSections';
import { EmptyState, Screen } from '../design';
import { CaptureButton } from '../home/CaptureButton';
import { CAPTURE_BUTTON_CLEARANCE, FloatingCaptureButton } from '../home/FloatingCaptureButton';
import { HomeHeader } from '../home/HomeHeader';

export function HomeScreen(): ReactElement {
  const workspace = useCurrentWorkspace();
  const list = useContextSections({ workspaceId: workspace.id });
  const isEmpty = list.currentData?.length === 0;

  return (
    <Screen>
      <HomeHeader />
      <ContextList
        key={workspace.id}
        list={list}
        bottomPadding={CAPTURE_BUTTON_CLEARANCE}
        emptyState={
          <EmptyState
            illustration="waveform"
            title="No conversations yet"
            message="Tap Capture and start talking. Saidso writes it up when you stop."
            action={<CaptureButton />}
          />
        }
      />
      {!isEmpty && <FloatingCaptureButton />}
    </Screen>
  );
}
