import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext, type PropsWithChildren, type ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { FormScrollView, type FormScrollViewProps } from './FormScrollView';
import { KeyboardSafeView } from './KeyboardSafeView';
import { createThemedStyles } from './theme';
import { spacing } from './tokens';

/** The root of every screen: background, safe areas and keyboard avoidance. It adds no gutter. */
export function Screen({ children }: PropsWithChildren): ReactElement {
  const styles = useStyles();
  const { top, right, bottom, left } = useSafeAreaInsets();
  const isAboveTabBar = useContext(BottomTabBarHeightContext) !== undefined;
  const bottomInset = isAboveTabBar ? 0 : bottom;
  const margins = {
    marginTop: top,
    marginRight: right,
    marginBottom: bottomInset,
    marginLeft: left,
  };

  return (
    <KeyboardSafeView bottomInset={bottomInset} style={styles.screen}>
      <View style={[styles.safeArea, margins]}>{children}</View>
    </KeyboardSafeView>
  );
}

/** The scrolling body, with gutters, of a screen whose content is not a long list. */
export function ScreenScrollView({
  contentContainerStyle,
  ...scrollViewProps
}: FormScrollViewProps): ReactElement {
  const styles = useStyles();
  return (
    <FormScrollView
      {...scrollViewProps}
      contentContainerStyle={[styles.scrollContent, contentContainerStyle]}
    />
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  screen: { backgroundColor: colors.background },
  safeArea: { flex: 1 },
  scrollContent: { flexGrow: 1, paddingBottom: spacing.xl, paddingHorizontal: spacing.gutter },
}));
