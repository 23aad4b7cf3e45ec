import type { ReactElement } from 'react';

import { Panel } from '../design';
import { SettingsRow } from '../settings/SettingsRow';
import type { AddWorkspaceForm } from './AddWorkspaceSheets';

interface AddWorkspacePanelProps {
  onOpenForm: (form: AddWorkspaceForm) => void;
}

export function AddWorkspacePanel({ onOpenForm }: AddWorkspacePanelProps): ReactElement {
  return (
    <Panel>
      <SettingsRow icon="plus" title="New workspace" onPress={() => onOpenForm('create')} />
      <SettingsRow
        icon="ticket-confirmation-outline"
        title="Join with a code"
        onPress={() => onOpenForm('join')}
      />
    </Panel>
  );
}
