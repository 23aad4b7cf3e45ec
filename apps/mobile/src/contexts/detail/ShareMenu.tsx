import type { ReactElement } from 'react';

import {
  useCreateAudioUrlMutation,
  type Context,
  type ExportedFile,
  type ExportFormat,
} from '../../api/api.generated';
import { ActionSheet, IconButton, useErrorToast, useToast, type SheetAction } from '../../design';
import { useDownloadContextMutation } from '../../exports/exportApi';
import { useOpenSignedUrl } from '../../exports/useOpenSignedUrl';
import { ShareSheet } from '../../sharing/ShareSheet';
import { useDependencies } from '../../state/hooks';
import { useOverlays } from '../../state/useOverlays';
import { useIsOwner } from '../useIsOwner';

interface ShareMenuProps {
  context: Context;
}

export function ShareMenu({ context }: ShareMenuProps): ReactElement {
  const { clipboard, shareSheet } = useDependencies();
  const { openOverlay, getOverlayProps } = useOverlays<'menu' | 'topic'>();
  const [downloadContext, exportRequest] = useDownloadContextMutation();
  const [createAudioUrl, audioUrlRequest] = useCreateAudioUrlMutation();
  const openSignedUrl = useOpenSignedUrl();
  const showToast = useToast();
  const showError = useErrorToast();
  const isOwner = useIsOwner(context);

  function exportAs(format: ExportFormat, deliverFile: (file: ExportedFile) => unknown): void {
    downloadContext({ id: context.id, format }).unwrap().then(deliverFile).catch(showError);
  }
  function downloadAudio(): void {
    createAudioUrl({ id: context.id }).unwrap().then(openSignedUrl).catch(showError);
  }
  function copyText({ content }: ExportedFile): void {
    clipboard.writeText(content);
    showToast({ message: 'Copied', icon: 'check' });
  }
  const shareText = ({ content }: ExportedFile): Promise<void> => shareSheet.shareText(content);
  const shareFile = (file: ExportedFile): Promise<void> => shareSheet.shareFile(file);

  const actions: (SheetAction | false)[] = [
    isOwner && {
      label: 'Share topic',
      detail: 'With a teammate in Saidso',
      icon: 'account-multiple-outline',
      onPress: () => openOverlay('topic'),
    },
    { label: 'Send recap', icon: 'send-outline', onPress: () => exportAs('recap', shareText) },
    { label: 'Copy recap', icon: 'content-copy', onPress: () => exportAs('recap', copyText) },
    {
      label: 'Transcript as Markdown',
      icon: 'text-box-outline',
      onPress: () => exportAs('markdown', shareFile),
    },
    {
      label: 'Transcript as WebVTT',
      icon: 'subtitles-outline',
      onPress: () => exportAs('webvtt', shareFile),
    },
    context.hasAudio && { label: 'Download recording', icon: 'waveform', onPress: downloadAudio },
  ];

  return (
    <>
      <IconButton
        icon="export-variant"
        label="Share"
        isLoading={exportRequest.isLoading || audioUrlRequest.isLoading}
        onPress={() => openOverlay('menu')}
      />
      <ActionSheet
        {...getOverlayProps('menu')}
        title="Share"
        actions={actions.filter(action => action !== false)}
      />
      {isOwner && <ShareSheet {...getOverlayProps('topic')} context={context} />}
    </>
  );
}
