import type { ReactElement } from 'react';
import { Animated, ScrollView, View } from 'react-native';

import { Button } from './Button';
import { InlineError } from './InlineError';
import { Overlay } from './Overlay';
import { Text } from './Text';
import { createThemedStyles } from './theme';
import { radii, spacing } from './tokens';
import { useSubmission } from './useSubmission';

interface ConfirmDialogProps {
  isVisible: boolean;
  onClose: () => void;
  title: string;
  /** Names the consequence. */
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  /** A returned promise is awaited: the dialog closes when it resolves, and shows a rejection. */
  onConfirm: () => unknown;
}

export function ConfirmDialog(props: ConfirmDialogProps): ReactElement {
  const styles = useStyles();

  function renderDialog(progress: Animated.Value): ReactElement {
    const scale = progress.interpolate({ inputRange: [0, 1], outputRange: [0.94, 1] });
    return (
      <Animated.View
        role="alertdialog"
        aria-label={props.title}
        style={[styles.dialog, { opacity: progress, transform: [{ scale }] }]}
      >
        <DialogContent {...props} />
      </Animated.View>
    );
  }

  return (
    <Overlay isVisible={props.isVisible} onClose={props.onClose} title={props.title}>
      {renderDialog}
    </Overlay>
  );
}

function DialogContent({
  onClose,
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  isDestructive = false,
  onConfirm,
}: ConfirmDialogProps): ReactElement {
  const styles = useStyles();
  const { isSubmitting, errorMessage, submit } = useSubmission();

  async function confirmAndClose(): Promise<void> {
    await onConfirm();
    onClose();
  }

  return (
    <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
      <Text role="heading" variant="section">
        {title}
      </Text>
      <Text variant="bodySmall" color="textSecondary">
        {message}
      </Text>
      <InlineError message={errorMessage} />
      <View style={styles.buttons}>
        <Button
          label={confirmLabel}
          variant={isDestructive ? 'destructive' : 'primary'}
          isLoading={isSubmitting}
          onPress={() => submit(confirmAndClose)}
        />
        <Button label={cancelLabel} variant="secondary" onPress={onClose} />
      </View>
    </ScrollView>
  );
}

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  dialog: {
    alignSelf: 'center',
    backgroundColor: colors.surface,
    borderColor: colors.border,
    borderRadius: radii.sheet,
    borderWidth: 1,
    boxShadow: shadows.floating,
    flexShrink: 1,
    marginVertical: 'auto',
    maxWidth: 340,
    width: '86%',
  },
  content: { gap: spacing.sm, padding: spacing.xl },
  buttons: { gap: spacing.sm, marginTop: spacing.md },
}));
