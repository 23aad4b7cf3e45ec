import type { ReactElement, ReactNode, Ref } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';

import { FloatingBar } from './FloatingBar';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { createThemedStyles, useTheme } from './theme';
import { MIN_TOUCH_SIZE, spacing } from './tokens';
import { inputTypography } from './typography';

interface ComposerProps extends Omit<TextInputProps, 'style'> {
  value: string;
  /** Also the input's label for screen readers. */
  placeholder: string;
  /** Receives the trimmed, non-empty text. The caller clears `value`. */
  onSend: (text: string) => void;
  sendLabel?: string;
  isSending?: boolean;
  /** Replaces the sparkle icon, for example with an `IconButton`. */
  leading?: ReactNode;
  ref?: Ref<TextInput>;
}

/** The floating input pill. Render it as the last child of a `Screen`. */
export function Composer({
  onSend,
  sendLabel = 'Send',
  isSending = false,
  leading = <Icon name="creation" size={22} color="primary" />,
  ...inputProps
}: ComposerProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const text = inputProps.value.trim();

  function sendText(): void {
    if (text !== '' && !isSending) onSend(text);
  }

  return (
    <FloatingBar>
      <View style={styles.leading}>{leading}</View>
      <TextInput
        aria-label={inputProps.placeholder}
        cursorColor={colors.primary}
        placeholderTextColor={colors.textSecondary}
        maxFontSizeMultiplier={2}
        enterKeyHint="send"
        submitBehavior="submit"
        onSubmitEditing={sendText}
        {...inputProps}
        style={styles.input}
      />
      <IconButton
        variant="filled"
        icon="arrow-up"
        label={sendLabel}
        isLoading={isSending}
        isDisabled={text === '' && !isSending}
        onPress={sendText}
      />
    </FloatingBar>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  leading: { alignItems: 'center', width: MIN_TOUCH_SIZE },
  input: {
    ...inputTypography,
    color: colors.text,
    flex: 1,
    maxHeight: 132,
    minHeight: MIN_TOUCH_SIZE,
    minWidth: 0,
    paddingHorizontal: 0,
    paddingVertical: spacing.md,
  },
}));
