import { useNavigation } from '@react-navigation/native';
import { useRef, useState, type ReactElement } from 'react';

import { useCurrentWorkspace } from '../auth/signedInScope';
import { BottomSheet, Button, IconButton, InlineError, useSubmission } from '../design';
import { useAppDispatch, useDependencies } from '../state/hooks';
import { importFile } from './importFile';
import { ImportFormats, ImportProgress } from './ImportPanels';

/** Shown on Home, beside the search field. */
export function ImportButton(): ReactElement {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const { documentPicker } = useDependencies();
  const workspace = useCurrentWorkspace();
  const { isSubmitting, errorMessage, submit, clearError } = useSubmission();
  const [isVisible, setIsVisible] = useState(false);
  const [upload, setUpload] = useState<{ fileName: string; progress: number } | null>(null);
  const abortController = useRef<AbortController>(null);

  async function pickAndImport(): Promise<void> {
    const file = await documentPicker.pickDocument();
    if (!file) return;
    abortController.current = new AbortController();
    const { signal } = abortController.current;
    const onProgress = (progress: number): void => setUpload({ fileName: file.name, progress });
    onProgress(0);
    try {
      const context = await dispatch(
        importFile({ workspaceId: workspace.id, file, signal, onProgress })
      );
      setIsVisible(false);
      navigation.navigate('Context', { contextId: context.id });
    } catch (error) {
      if (!signal.aborted) throw error;
    } finally {
      setUpload(null);
    }
  }

  function closeSheet(): void {
    if (upload) return;
    setIsVisible(false);
    clearError();
  }

  return (
    <>
      <IconButton
        icon="file-plus-outline"
        iconSize={22}
        color="textSecondary"
        label="Import"
        onPress={() => setIsVisible(true)}
      />
      <BottomSheet
        isVisible={isVisible}
        onClose={closeSheet}
        title="Import a conversation"
        description={`It’s written up in ${workspace.name}, just like a capture.`}
      >
        {upload ? <ImportProgress {...upload} /> : <ImportFormats />}
        <InlineError message={errorMessage} />
        {upload ? (
          <Button
            label="Cancel"
            variant="secondary"
            onPress={() => abortController.current?.abort()}
          />
        ) : (
          <Button
            label="Choose a file"
            isLoading={isSubmitting}
            onPress={() => submit(pickAndImport)}
          />
        )}
      </BottomSheet>
    </>
  );
}
