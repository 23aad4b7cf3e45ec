import type { ReactElement } from 'react';

import { useCurrentWorkspace } from '../auth/signedInScope';
import { Panel, Screen, ScreenScrollView, SectionLabel, StackHeader } from '../design';
import { ExportDataRow } from '../exports/ExportDataRow';
import { ExportRecordingsRow } from '../exports/ExportRecordingsRow';
import type { RootScreenProps } from '../navigation/routes';
import { AutoReplyRow } from '../settings/AutoReplyRow';
import { DeleteAccountRow } from '../settings/DeleteAccountRow';
import { ProfileSection } from '../settings/ProfileSection';
import { SettingsRow } from '../settings/SettingsRow';
import { SignOutRow } from '../settings/SignOutRow';
import { VoiceProfileRow } from '../settings/VoiceProfileRow';
import { useOverlays } from '../state/useOverlays';
import { AddWorkspacePanel } from '../workspaces/AddWorkspacePanel';
import { AddWorkspaceSheets, type AddWorkspaceForm } from '../workspaces/AddWorkspaceSheets';

export function SettingsScreen({ navigation }: RootScreenProps<'Settings'>): ReactElement {
  const workspace = useCurrentWorkspace();
  const { openOverlay, getOverlayProps } = useOverlays<AddWorkspaceForm>();

  return (
    <Screen isEdgeToEdge>
      <StackHeader title="Settings" hasDivider />
      <ScreenScrollView>
        <ProfileSection />

        <SectionLabel title={`In ${workspace.name}`} />
        <Panel>
          <SettingsRow
            icon="account-multiple-outline"
            iconColor="green"
            title="Workspace settings"
            onPress={() => navigation.navigate('WorkspaceSettings')}
          />
          <SettingsRow
            icon="pound"
            iconColor="teal"
            title="Topic shares"
            onPress={() => navigation.navigate('TopicShares')}
          />
          <SettingsRow
            icon="swap-horizontal"
            iconColor="blue"
            title="Move contexts"
            onPress={() => navigation.navigate('MoveContexts')}
          />
          {!workspace.isPersonal && <AutoReplyRow />}
        </Panel>

        <SectionLabel title="Capture" />
        <Panel>
          <SettingsRow
            icon="lightning-bolt-outline"
            iconColor="orange"
            title="Capture shortcuts"
            onPress={() => navigation.navigate('CaptureShortcuts')}
          />
          <VoiceProfileRow />
        </Panel>

        <SectionLabel title="More workspaces" />
        <AddWorkspacePanel onOpenForm={openOverlay} />

        <SectionLabel title="Account" />
        <Panel>
          <ExportDataRow />
          <ExportRecordingsRow />
          <SignOutRow />
          <DeleteAccountRow />
        </Panel>
      </ScreenScrollView>
      <AddWorkspaceSheets getOverlayProps={getOverlayProps} />
    </Screen>
  );
}
