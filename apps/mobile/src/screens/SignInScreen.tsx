import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { signIn } from '../auth/authThunks';
import { SignInIllustration } from '../auth/SignInIllustration';
import { Wordmark } from '../auth/Wordmark';
import { CaptureBar } from '../capture/CaptureBar';
import {
  Button,
  InlineError,
  Screen,
  ScreenScrollView,
  spacing,
  Text,
  useSubmission,
} from '../design';
import { useAppDispatch, useAppSelector } from '../state/hooks';

const MIN_REGULAR_WIDTH = 375;
const MIN_REGULAR_HEIGHT = 760;
const MIN_ILLUSTRATED_HEIGHT = 620;

export function SignInScreen(): ReactElement {
  const dispatch = useAppDispatch();
  const hasExpired = useAppSelector(state => state.auth.hasExpired);
  const { isSubmitting, errorMessage, submit } = useSubmission();
  const { width, height, fontScale } = useWindowDimensions();
  const isNarrow = width / fontScale < MIN_REGULAR_WIDTH;
  const isShort = height / fontScale < MIN_REGULAR_HEIGHT;

  return (
    <Screen>
      <ScreenScrollView
        alwaysBounceVertical={false}
        contentContainerStyle={[styles.content, isShort && styles.shortContent]}
      >
        <Wordmark />
        <View style={styles.illustration}>
          {height / fontScale >= MIN_ILLUSTRATED_HEIGHT && (
            <SignInIllustration isCompact={isShort} />
          )}
        </View>
        <Text
          role="heading"
          variant={isNarrow ? 'contextTitle' : 'display'}
          maxFontSizeMultiplier={1.5}
        >
          Remember what was said, decided and promised.
        </Text>
        <Text color="textSecondary">
          Record a conversation. Get the write-up, the to-dos and the exact quote.
        </Text>
        <View style={styles.spacer} />
      </ScreenScrollView>
      <CaptureBar />
      <View style={styles.footer}>
        {hasExpired && !errorMessage && (
          <Text role="alert" variant="detail" weight="medium" color="warning" align="center">
            You were signed out. Please sign in again.
          </Text>
        )}
        <InlineError message={errorMessage} />
        <Button
          label="Continue with your work account"
          size={isNarrow ? 'medium' : 'large'}
          isLoading={isSubmitting}
          onPress={() => submit(() => dispatch(signIn()))}
        />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: {
    gap: spacing.md,
    paddingBottom: 0,
    paddingHorizontal: spacing.xl,
    paddingTop: spacing.xxl,
  },
  shortContent: { paddingTop: spacing.lg },
  illustration: { flexGrow: 3, justifyContent: 'center' },
  spacer: { flexGrow: 1 },
  footer: {
    gap: spacing.md,
    paddingBottom: spacing.lg,
    paddingHorizontal: spacing.xl,
    paddingTop: spacing.sm,
  },
});
