import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import type { TextInputProps } from 'react-native';

import type { SheetProps } from './BottomSheet';
import { Button } from './Button';
import { DraftSheet } from './DraftSheet';
import { TextField } from './TextField';
import { useSubmission } from './useSubmission';

interface FieldProps extends Pick<
  TextInputProps,
  'placeholder' | 'maxLength' | 'multiline' | 'autoCapitalize' | 'autoCorrect'
> {
  label: string;
  initialValue?: string;
  submitLabel: string;
  /** Receives the trimmed, non-empty text. A rejection keeps the text and shows the error. */
  onSubmit: (value: string) => Promise<unknown>;
  /** Renders content for the current text, between the field and the button. */
  children?: (value: string) => ReactNode;
}

/** A sheet with one text field. It closes after `onSubmit`, and asks before discarding an edit. */
export function FormSheet({
  isVisible,
  onClose,
  title,
  description,
  ...fieldProps
}: SheetProps & FieldProps): ReactElement {
  return (
    <DraftSheet isVisible={isVisible} onClose={onClose} title={title} description={description}>
      {onDirtyChange => (
        <FieldForm {...fieldProps} onDirtyChange={onDirtyChange} onSubmitted={onClose} />
      )}
    </DraftSheet>
  );
}

interface FieldFormProps extends FieldProps {
  onDirtyChange: (isDirty: boolean) => void;
  onSubmitted: () => void;
}

function FieldForm({
  initialValue = '',
  submitLabel,
  onSubmit,
  onDirtyChange,
  onSubmitted,
  children,
  ...textFieldProps
}: FieldFormProps): ReactElement {
  const [value, setValue] = useState(initialValue);
  const { isSubmitting, errorMessage, submit, clearError } = useSubmission();
  const trimmedValue = value.trim();
  const isDirty = trimmedValue !== '' && trimmedValue !== initialValue;

  useEffect(() => onDirtyChange(isDirty), [isDirty, onDirtyChange]);

  function submitValue(): void {
    if (trimmedValue === '') return;
    submit(async () => {
      await onSubmit(trimmedValue);
      onSubmitted();
    });
  }

  return (
    <>
      <TextField
        autoFocus
        enterKeyHint="done"
        submitBehavior="submit"
        {...textFieldProps}
        value={value}
        errorMessage={errorMessage}
        onChangeText={text => {
          setValue(text);
          clearError();
        }}
        onSubmitEditing={submitValue}
      />
      {children?.(value)}
      <Button
        label={submitLabel}
        isLoading={isSubmitting}
        isDisabled={trimmedValue === ''}
        onPress={submitValue}
      />
    </>
  );
}
