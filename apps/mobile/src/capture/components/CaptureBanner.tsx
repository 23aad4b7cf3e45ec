import { useEffect, type ReactElement, type ReactNode } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';

import { useGetServerInfoQuery } from '../../api/api.generated';
import { Button, Icon, radii, spacing, Text, useIsTextLarge, useTheme } from '../../design';
import { useAppDispatch, useAppSelector } from '../../state/hooks';
import { saveCapturePreferences } from '../capturePreferences';
import { WARNING_NOTICES } from '../captureTexts';

/** Shows the current warning or, until it is dismissed, the first-capture notice. */
export function CaptureBanner(): ReactElement | null {
  const warning = useAppSelector(({ capture }) =>
    capture.status === 'interrupted' ? capture.status : capture.warning
  );
  const { isFirstCaptureNoticeDismissed } = useAppSelector(state => state.capturePreferences);

  useEffect(() => {
    if (warning) AccessibilityInfo.announceForAccessibility(WARNING_NOTICES[warning].title);
  }, [warning]);

  if (warning) return <Banner isWarning {...WARNING_NOTICES[warning]} />;
  return isFirstCaptureNoticeDismissed ? null : <FirstCaptureNotice />;
}

function FirstCaptureNotice(): ReactElement {
  const dispatch = useAppDispatch();
  const language = useGetServerInfoQuery().data?.speechLanguage;
  const languageSentence = language ? ` Saidso understands ${language}.` : '';

  function dismissNotice(): void {
    dispatch(saveCapturePreferences({ isFirstCaptureNoticeDismissed: true }));
  }

  return (
    <Banner
      title="Tell everyone you’re recording"
      message={`Many places require their consent.${languageSentence}`}
      action={<Button label="Got it" variant="text" onPress={dismissNotice} />}
    />
  );
}

interface BannerProps {
  title: string;
  message: string;
  isWarning?: boolean;
  action?: ReactNode;
}

function Banner({ title, message, isWarning = false, action }: BannerProps): ReactElement {
  const { colors } = useTheme();
  const isTextLarge = useIsTextLarge();
  const backgroundColor = isWarning ? colors.highlight : colors.primaryContainer;

  return (
    <View style={[styles.banner, { backgroundColor }]}>
      {isWarning && <Icon name="alert-outline" size={22} color="warning" />}
      <View
        accessible
        role={isWarning ? 'alert' : 'note'}
        style={[styles.texts, isTextLarge && styles.fullWidth]}
      >
        <Text variant="label" color={isWarning ? 'warning' : 'text'}>
          {title}
        </Text>
        <Text variant="detail">{message}</Text>
      </View>
      {action}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    alignItems: 'center',
    borderRadius: radii.lg,
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  texts: { flex: 1, gap: 2 },
  fullWidth: { minWidth: '100%' },
});
