import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useListWorkspacesQuery } from '../api/api.generated';
import { useCurrentWorkspace } from '../auth/signedInScope';
import { CaptureBanner } from '../capture/components/CaptureBanner';
import { CaptureControls } from '../capture/components/CaptureControls';
import { CaptureDetailsForm } from '../capture/components/CaptureDetailsForm';
import { CaptureMonitor } from '../capture/components/CaptureMonitor';
import { DiscardButton } from '../capture/components/DiscardButton';
import { StartFailureView } from '../capture/components/StartFailureView';
import { selectActiveManifest, selectCaptureStatus } from '../capture/selectors';
import { Screen, ScreenScrollView, spacing, StackHeader } from '../design';
import { useAppSelector } from '../state/hooks';

/** Shows the capture that the service runs. Opening or leaving this screen never changes it. */
export function CaptureScreen(): ReactElement {
  const status = useAppSelector(selectCaptureStatus);
  const startFailure = useAppSelector(state => state.capture.startFailure);
  const manifest = useAppSelector(selectActiveManifest);
  const currentWorkspace = useCurrentWorkspace();
  const workspaceId = manifest?.workspaceId ?? currentWorkspace.id;
  const workspace = useListWorkspacesQuery().data?.items.find(({ id }) => id === workspaceId);

  return (
    <Screen>
      <StackHeader
        title="Capture"
        subtitle={workspace && `In ${workspace.name}`}
        backIcon="chevron-down"
        backLabel={manifest ? 'Minimize' : 'Back'}
        trailing={manifest && <DiscardButton />}
      />
      {startFailure ? (
        <StartFailureView failure={startFailure} />
      ) : (
        <>
          <ScreenScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
            <CaptureBanner />
            <CaptureMonitor status={status} />
            {manifest && <CaptureDetailsForm manifest={manifest} />}
          </ScreenScrollView>
          <CaptureControls status={status} />
        </>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.sm, paddingBottom: 0 },
});
