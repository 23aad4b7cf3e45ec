import { useState, type ReactElement } from 'react';

import { useReplaceTextMutation } from '../../api/api.generated';
import { BottomSheet, Button, formatCount, TextField, useSubmission, useToast } from '../../design';
import type { OverlayProps } from '../../state/useOverlays';

const fieldProps = { autoCapitalize: 'words', autoCorrect: false, maxLength: 60 } as const;

interface ReplaceTextSheetProps extends OverlayProps {
  contextId: string;
}

export function ReplaceTextSheet({
  isVisible,
  onClose,
  contextId,
}: ReplaceTextSheetProps): ReactElement {
  return (
    <BottomSheet
      isVisible={isVisible}
      onClose={onClose}
      title="Fix a misheard name"
      description="It changes everywhere in this conversation."
    >
      <ReplacementForm contextId={contextId} onClose={onClose} />
    </BottomSheet>
  );
}

function ReplacementForm({
  contextId,
  onClose,
}: Omit<ReplaceTextSheetProps, 'isVisible'>): ReactElement {
  const [searchText, setSearchText] = useState('');
  const [replacementText, setReplacementText] = useState('');
  const [replaceText] = useReplaceTextMutation();
  const { isSubmitting, errorMessage, submit } = useSubmission();
  const showToast = useToast();

  async function applyReplacement(): Promise<void> {
    const textReplacement = { searchText, replacementText };
    const { changedSegmentCount } = await replaceText({ id: contextId, textReplacement }).unwrap();
    onClose();
    showToast({
      message:
        changedSegmentCount === 0
          ? `No line says “${searchText.trim()}”`
          : `Fixed in ${formatCount(changedSegmentCount, 'line')}`,
    });
  }

  return (
    <>
      <TextField
        {...fieldProps}
        autoFocus
        label="Heard as"
        value={searchText}
        onChangeText={setSearchText}
      />
      <TextField
        {...fieldProps}
        label="Should be"
        value={replacementText}
        onChangeText={setReplacementText}
        errorMessage={errorMessage}
      />
      <Button
        label="Replace all"
        isLoading={isSubmitting}
        isDisabled={searchText.trim() === '' || replacementText.trim() === ''}
        onPress={() => submit(applyReplacement)}
      />
    </>
  );
}
