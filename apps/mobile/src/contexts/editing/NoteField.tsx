import type { ReactElement } from 'react';
import type { TextInputProps } from 'react-native';

import { TextField } from '../../design';

const MAX_NOTE_LENGTH = 10_000;

interface NoteFieldProps extends Pick<TextInputProps, 'placeholder' | 'onFocus' | 'onBlur'> {
  value: string;
  onChangeText: (note: string) => void;
}

/** The owner's note, on Capture and on Context. */
export function NoteField({ onChangeText, ...inputProps }: NoteFieldProps): ReactElement {
  // The server refuses U+0000, and a refused note would block the capture's upload.
  const changeNote = (note: string): void => onChangeText(note.replaceAll('\u0000', ''));
  return (
    <TextField
      {...inputProps}
      multiline
      isLabelHidden
      label="Your note"
      icon="pencil-outline"
      maxLength={MAX_NOTE_LENGTH}
      onChangeText={changeNote}
    />
  );
}
