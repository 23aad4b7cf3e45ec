import { useEffect, useRef, useState, type ReactElement } from 'react';
import type { TextInput } from 'react-native';

import { useReplaceTextMutation } from '../../api/api.generated';
import { UserFacingError } from '../../api/errorMessages';
import {
  Button,
  DraftSheet,
  formatCount,
  InlineError,
  TextField,
  useSubmission,
  useToast,
} from '../../design';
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
    <DraftSheet
      isVisible={isVisible}
      onClose={onClose}
      title="Fix a misheard name"
      description="It changes everywhere in this conversation."
    >
      {onDirtyChange => (
        <ReplacementForm contextId={contextId} onDirtyChange={onDirtyChange} onReplaced={onClose} />
      )}
    </DraftSheet>
  );
}

interface ReplacementFormProps {
  contextId: string;
  onDirtyChange: (isDirty: boolean) => void;
  onReplaced: () => void;
}

function ReplacementForm({
  contextId,
  onDirtyChange,
  onReplaced,
}: ReplacementFormProps): ReactElement {
  const [searchText, setSearchText] = useState('');
  const [replacementText, setReplacementText] = useState('');
  const replacementInput = useRef<TextInput>(null);
  const [replaceText] = useReplaceTextMutation();
  const { isSubmitting, errorMessage, submit } = useSubmission();
  const showToast = useToast();
  const isDirty = searchText !== '' || replacementText !== '';

  useEffect(() => onDirtyChange(isDirty), [isDirty, onDirtyChange]);

  async function applyReplacement(): Promise<void> {
    const textReplacement = { searchText, replacementText };
    const { changedSegmentCount } = await replaceText({ id: contextId, textReplacement }).unwrap();
    if (changedSegmentCount === 0)
      throw new UserFacingError(`No line says “${searchText.trim()}”.`);
    onReplaced();
    showToast({ message: `Fixed in ${formatCount(changedSegmentCount, 'line')}`, icon: 'check' });
  }

  return (
    <>
      <TextField
        {...fieldProps}
        autoFocus
        label="Heard as"
        placeholder="The wrong spelling"
        enterKeyHint="next"
        submitBehavior="submit"
        value={searchText}
        onChangeText={setSearchText}
        onSubmitEditing={() => replacementInput.current?.focus()}
      />
      <TextField
        {...fieldProps}
        ref={replacementInput}
        label="Should be"
        placeholder="The right spelling"
        enterKeyHint="done"
        value={replacementText}
        onChangeText={setReplacementText}
      />
      <InlineError message={errorMessage} />
      <Button
        label="Replace all"
        isLoading={isSubmitting}
        isDisabled={searchText.trim() === '' || replacementText.trim() === ''}
        onPress={() => submit(applyReplacement)}
      />
    </>
  );
}
