import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useCurrentWorkspace } from '../auth/signedInScope';
import { ContextList } from '../contexts/list/ContextList';
import { useContextSections } from '../contexts/list/useContextSections';
import { EmptyState, Screen, spacing } from '../design';
import { CaptureButton } from '../home/CaptureButton';
import { HomeHeader } from '../home/HomeHeader';

const CAPTURE_BUTTON_CLEARANCE = 96;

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
            message="Tap Capture and start talking. The write-up is ready moments after you stop."
            action={<CaptureButton />}
          />
        }
      />
      {!isEmpty && <CaptureButton style={styles.floating} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  floating: { alignSelf: 'center', bottom: spacing.lg, position: 'absolute' },
});
