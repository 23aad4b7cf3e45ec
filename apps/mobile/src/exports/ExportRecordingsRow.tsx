import type { ReactElement } from 'react';

import { useCreateExportUrlMutation } from '../api/api.generated';
import { Spinner, useErrorToast } from '../design';
import { SettingsRow } from '../settings/SettingsRow';
import { useOpenSignedUrl } from './useOpenSignedUrl';

export function ExportRecordingsRow(): ReactElement {
  const [createExportUrl, { isLoading }] = useCreateExportUrlMutation();
  const openSignedUrl = useOpenSignedUrl();
  const showError = useErrorToast();

  function downloadArchive(): void {
    createExportUrl().unwrap().then(openSignedUrl).catch(showError);
  }

  return (
    <SettingsRow
      icon="folder-zip-outline"
      title="Export with recordings"
      detail="Downloads a ZIP file in your browser"
      trailing={isLoading && <Spinner />}
      onPress={isLoading ? undefined : downloadArchive}
    />
  );
}
