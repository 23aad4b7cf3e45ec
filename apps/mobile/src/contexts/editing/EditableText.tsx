import type { ReactElement } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';

import {
  createThemedStyles,
  MIN_TOUCH_SIZE,
  Text,
  Touchable,
  typography,
  useTheme,
  type ColorName,
  type TextVariant,
} from '../../design';
import { SaveError } from './SaveError';
import { useInlineEdit } from './useInlineEdit';

interface EditableTextProps {
  /** Names the input for screen readers. */
  label: string;
  value: string;
  variant: TextVariant;
  color?: ColorName;
  maxLength: number;
  isEditable: boolean;
  onSave: (text: string) => Promise<void>;
  onEditStart?: () => void;
}

/** Text that a press turns into an input of the same font and position. It saves on blur. */
export function EditableText(props: EditableTextProps): ReactElement {
  const { label, value, variant, color, maxLength, isEditable, onSave, onEditStart } = props;
  const styles = useStyles();
  const { colors } = useTheme();
  const edit = useInlineEdit({ value, onSave });

  function startEditing(): void {
    edit.startEditing();
    onEditStart?.();
  }

  const staticText = (
    <Text variant={variant} color={edit.isSaving ? 'textSecondary' : color}>
      {edit.text || value}
    </Text>
  );
  if (!isEditable) return staticText;

  // The touch target extends beyond the text without moving it.
  const overhang = (MIN_TOUCH_SIZE - typography[variant].lineHeight) / 2;
  return (
    <View>
      {edit.isEditing ? (
        <View style={styles.field}>
          {/* The hidden text gives the input the height of its content. */}
          <View aria-hidden style={styles.hidden}>
            {staticText}
          </View>
          <TextInput
            autoFocus
            multiline
            aria-label={label}
            value={edit.text}
            maxLength={maxLength}
            maxFontSizeMultiplier={2}
            cursorColor={colors.primary}
            enterKeyHint="done"
            submitBehavior="blurAndSubmit"
            scrollEnabled={false}
            onChangeText={nextText => edit.changeText(nextText.replaceAll('\n', ' '))}
            onBlur={edit.stopEditing}
            style={[StyleSheet.absoluteFill, typography[variant], styles.input]}
          />
        </View>
      ) : (
        <Touchable
          accessibilityHint="Edits the text"
          onPress={startEditing}
          style={{ marginVertical: -overhang, paddingVertical: overhang }}
        >
          {staticText}
        </Touchable>
      )}
      <SaveError message={edit.errorMessage} onRetry={edit.saveDraft} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  field: { backgroundColor: colors.fill, borderRadius: 2, boxShadow: `0 0 0 4px ${colors.fill}` },
  hidden: { opacity: 0 },
  input: { color: colors.text, padding: 0, paddingTop: 0, textAlignVertical: 'top' },
}));
