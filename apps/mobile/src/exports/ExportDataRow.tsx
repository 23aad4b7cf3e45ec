import type { ReactElement } from 'react';

import { Spinner, useErrorToast } from '../design';
import { SettingsRow } from '../settings/SettingsRow';
import { useDependencies } from '../state/hooks';
import { useDownloadAccountMutation } from './exportApi';

export function ExportDataRow(): ReactElement {
  const { shareSheet } = useDependencies();
  const [downloadAccount, { isLoading }] = useDownloadAccountMutation();
  const showError = useErrorToast();

  async function shareAccountData(): Promise<void> {
    const content = await downloadAccount().unwrap();
    await shareSheet.shareFile({
      fileName: 'saidso-data.json',
      mimeType: 'application/json',
      content,
    });
  }

  return (
    <SettingsRow
      icon="tray-arrow-up"
      title="Export my data"
      detail="Write-ups, transcripts, to-dos, questions and messages"
      trailing={isLoading && <Spinner />}
      onPress={isLoading ? undefined : () => void shareAccountData().catch(showError)}
    />
  );
}
