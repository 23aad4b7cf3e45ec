import type { ReactElement, ReactNode, Ref } from 'react';
import { TextInput, useWindowDimensions, View, type TextInputProps } from 'react-native';

import { FloatingBar } from './FloatingBar';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { createThemedStyles, useTheme } from './theme';
import { MAX_FONT_SCALE, MIN_TOUCH_SIZE, spacing } from './tokens';
import { inputTypography } from './typography';

const LINE_HEIGHT = 20;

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

/** The input pill, as the last child of a `Screen`. Return sends, unless it is `multiline`. */
export function Composer({
  onSend,
  sendLabel = 'Send',
  isSending = false,
  leading = <Icon name="creation" size={22} color="primary" />,
  ...inputProps
}: ComposerProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const { fontScale } = useWindowDimensions();
  // The controls are centred on the input's last line.
  const controlHeight = 2 * spacing.md + LINE_HEIGHT * Math.min(fontScale, MAX_FONT_SCALE);
  const controlStyle = [styles.control, { minHeight: controlHeight }];
  const text = inputProps.value.trim();

  function sendText(): void {
    if (text !== '' && !isSending) onSend(text);
  }

  const submitProps: TextInputProps = {
    enterKeyHint: 'send',
    submitBehavior: 'submit',
    onSubmitEditing: sendText,
  };

  return (
    <FloatingBar>
      <View style={controlStyle}>{leading}</View>
      <TextInput
        aria-label={inputProps.placeholder}
        cursorColor={colors.primary}
        placeholderTextColor={colors.textSecondary}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        {...(!inputProps.multiline && submitProps)}
        {...inputProps}
        style={styles.input}
      />
      <View style={controlStyle}>
        <IconButton
          variant="filled"
          icon="arrow-up"
          label={sendLabel}
          isLoading={isSending}
          isDisabled={text === '' && !isSending}
          onPress={sendText}
        />
      </View>
    </FloatingBar>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  control: {
    alignItems: 'center',
    alignSelf: 'flex-end',
    justifyContent: 'center',
    width: MIN_TOUCH_SIZE,
  },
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
